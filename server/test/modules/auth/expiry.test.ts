import { expect, it } from 'vitest';
import { attemptCounters, passwordResetCodes, sessions, tokenPairs } from '../../../src/db/schema/auth.js';
import { deleteExpiredCredentials } from '../../../src/modules/auth/expiry.js';
import { signUp } from '../../support/auth.js';
import { signedOutClient } from '../../support/client.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

async function signUpAndRequestReset() {
  await signedOutClient.post('/auth/password-reset/request', { email: (await signUp()).email });
}

it('deletes only the expired sessions, tokens, reset codes and attempt counters', async () => {
  await signUpAndRequestReset();
  testApp.clock.advanceTime(91 * 86_400_000);
  await signUpAndRequestReset();

  await deleteExpiredCredentials(testApp.context);

  const tables = [sessions, tokenPairs, passwordResetCodes, attemptCounters];
  expect(await Promise.all(tables.map((table) => testApp.db.$count(table)))).toEqual([1, 1, 1, 1]);
});
