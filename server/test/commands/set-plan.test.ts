import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { createMember } from '../support/members.js';
import { getPlanStatus } from '../support/storage.js';
import { setUpTestApp, testApp } from '../support/test-app.js';

setUpTestApp();

const runSetPlan = (...commandArguments: string[]) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/cli.ts', 'set-plan', ...commandArguments], {
    env: { ...process.env, DATABASE_URL: testApp.databaseUrl },
  });

it('sets the plan with its expiry, ignoring the case of the email', async () => {
  const member = await createMember();

  await runSetPlan(member.email.toUpperCase(), 'pro', '--expires-at', '2090-03-31T23:30:00+05:30');

  expect(await getPlanStatus(member)).toMatchObject({ plan: 'pro', expiresAt: '2090-03-31T18:00:00.000Z' });
});

it.each([
  [['pro'], 'No member has the email nobody@pilcrow.example'],
  [['gold'], 'Allowed choices are free, pro'],
  [['pro', '--expires-at', '2030-02-31'], 'Expected YYYY-MM-DD'],
])('exits with code 1 for the arguments %j', async (commandArguments, expectedMessage) => {
  await expect(runSetPlan('nobody@pilcrow.example', ...commandArguments)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
