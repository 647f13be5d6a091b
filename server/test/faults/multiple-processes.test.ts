import { expect, it } from 'vitest';
import { summariesWorker } from '../../src/workers/summaries.js';
import { PASSWORD, signIn, signUp } from '../support/auth.js';
import { pauseWrites } from '../support/database-faults.js';
import { createJudgment } from '../support/judgments.js';
import { productionServer, setUpProductionServer } from '../support/production-server.js';
import { enqueueWorkerRun, startScheduler } from '../support/scheduler.js';
import { setUpTestApp } from '../support/test-app.js';

const MAX_SIGN_IN_ATTEMPTS = 10;

setUpTestApp();
setUpProductionServer();

it('runs a worker in one process at a time', async () => {
  await startScheduler();
  const pause = await pauseWrites('insert', 'summaries');
  await createJudgment();
  await createJudgment();
  await enqueueWorkerRun(summariesWorker);
  await pause.waitForPausedWrite();

  const getSecondJobState = await enqueueWorkerRun(summariesWorker);

  await expect.poll(getSecondJobState).toBe('completed');
  expect(await pause.countPausedWrites()).toBe(1);
});

it('adds up the sign-in attempts of all processes', async () => {
  const { email } = await signUp();

  for (let attemptCount = 0; attemptCount < MAX_SIGN_IN_ATTEMPTS; attemptCount += 2) {
    await signIn(email, 'incorrect');
    await productionServer.sendRequest('/auth/sign-in', { body: { email, password: 'incorrect' } });
  }

  expect((await signIn(email, PASSWORD)).json().code).toBe('too_many_attempts');
});
