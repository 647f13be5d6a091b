import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { questions } from '../../src/db/schema/questions.js';
import { summaries } from '../../src/db/schema/summaries.js';
import { summariesWorker } from '../../src/workers/summaries.js';
import { dropConnections, pauseWrites, startDatabaseOutage } from '../support/database-faults.js';
import { createJudgment } from '../support/judgments.js';
import { createMember } from '../support/members.js';
import { createConnectedMembers, createMessage } from '../support/messages.js';
import { APPLICATION_NAME, productionServer, setUpProductionServer } from '../support/production-server.js';
import { QUESTION_BODY } from '../support/questions.js';
import { enqueueWorkerRun } from '../support/scheduler.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { setUpTestApp, testApp } from '../support/test-app.js';

const CLIENT_COUNT = 12;
const WRITES_PER_CLIENT = 12;
const WRITES_PER_DROP = 10;

setUpTestApp();
setUpProductionServer();
beforeEach(waitForSocketAdapter);

async function waitForSocketAdapter() {
  const isListening = sql`datname = current_database() and application_name = ${APPLICATION_NAME} and query like 'LISTEN%'`;
  await expect.poll(() => testApp.db.$count(sql`pg_stat_activity`, isListening)).toBeGreaterThan(0);
}

it('stores each acknowledged write once while connections drop under load', async () => {
  const acknowledgedIds = [];
  const errorCodes = new Set();

  async function runClient() {
    const { accessToken } = await createMember();
    for (let index = 0; index < WRITES_PER_CLIENT; index++) {
      const request = { accessToken, body: { ...QUESTION_BODY, clientId: randomUUID() } };
      let response = await productionServer.sendRequest('/questions', request);
      while (response.status >= 500) {
        errorCodes.add(response.body.code);
        response = await productionServer.sendRequest('/questions', request);
      }
      acknowledgedIds.push(response.body.id);
      if (acknowledgedIds.length % WRITES_PER_DROP === 0) {
        await dropConnections();
      }
    }
  }
  await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));

  const rows = await testApp.db.select({ id: questions.id }).from(questions).orderBy(questions.id);
  expect(rows.map(({ id }) => id)).toEqual(acknowledgedIds.sort());
  expect([...errorCodes]).toEqual(['database_unavailable']);
});

it('answers 503 during an outage and 200 after it', async () => {
  const { accessToken } = await createMember();

  const endOutage = await startDatabaseOutage();
  const outageResponse = await productionServer.sendRequest('/account', { accessToken });
  await endOutage();

  expect(outageResponse).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
  expect((await productionServer.sendRequest('/account', { accessToken })).status).toBe(200);
});

it('completes scheduled work that an outage interrupted', async () => {
  const pause = await pauseWrites('insert', 'summaries');
  const judgment = await createJudgment();
  await enqueueWorkerRun(summariesWorker);
  await pause.waitForPausedWrite();

  const endOutage = await startDatabaseOutage();
  await expect.poll(() => productionServer.logLines.join()).toContain('Worker failed');
  await endOutage();
  await pause.resumeWrites();
  await enqueueWorkerRun(summariesWorker);

  await expect.poll(() => testApp.db.$count(summaries, eq(summaries.judgmentId, judgment.id))).toBe(1);
});

it("makes sockets reconnect after a dropped connection, then delivers another process's events", async () => {
  const { sender, recipient } = await createConnectedMembers();
  const connectRecipient = () =>
    connectSocket(recipient.accessToken, productionServer.origin, { extraHeaders: { 'x-forwarded-proto': 'https' } });
  const socket = await connectRecipient();
  // Outlasts the queries of the handshake.
  await socket.emitWithAck('typing', { memberId: sender.id });
  const disconnection = waitForEvent(socket, 'disconnect');

  await dropConnections();
  expect(await disconnection).toBe('transport close');
  const event = waitForEvent(await connectRecipient(), 'message:new');
  const message = await createMessage(sender, recipient);

  expect(await event).toEqual(message);
});
