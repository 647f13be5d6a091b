import { expect, it } from 'vitest';
import { tokenPairs } from '../../../src/db/schema/auth.js';
import { signUp } from '../../support/auth.js';
import { createClient, signedOutClient } from '../../support/client.js';
import { connectSocket, waitForEvent } from '../../support/sockets.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

const refreshSession = ({ refreshToken }) => signedOutClient.post('/auth/refresh', { refreshToken });
const getAccountStatus = async ({ accessToken }) => (await createClient(accessToken).get('/account')).statusCode;

it('expires an access token after 15 minutes', async () => {
  const member = await signUp();

  testApp.clock.advanceTime(15 * 60_000);

  expect(await getAccountStatus(member)).toBe(401);
});

it('accepts a refresh token again while its successor is unused', async () => {
  const member = await signUp();
  await refreshSession(member);

  const retry = await refreshSession(member);

  expect(await getAccountStatus(retry.json())).toBe(200);
});

it('revokes the session when a refresh token is used after its successor', async () => {
  const member = await signUp();
  const secondTokens = (await refreshSession(member)).json();
  const thirdTokens = (await refreshSession(secondTokens)).json();

  const reuse = await refreshSession(member);

  expect(reuse.statusCode).toBe(401);
  expect(await getAccountStatus(thirdTokens)).toBe(401);
});

it('expires a refresh token after 90 days', async () => {
  const member = await signUp();

  testApp.clock.advanceTime(91 * 86_400_000);

  expect((await refreshSession(member)).statusCode).toBe(401);
});

it('refuses the access token on the first request after sign-out', async () => {
  const member = await signUp();

  await signedOutClient.post('/auth/sign-out', { refreshToken: member.refreshToken });

  expect(await getAccountStatus(member)).toBe(401);
});

it('closes the open socket on sign-out', async () => {
  const member = await signUp();
  const disconnection = waitForEvent(await connectSocket(member.accessToken), 'disconnect');

  await signedOutClient.post('/auth/sign-out', { refreshToken: member.refreshToken });

  expect(await disconnection).toBe('io server disconnect');
});

it('refuses a socket with an unknown access token', async () => {
  await expect(connectSocket('unknown')).rejects.toThrow('unauthorized');
});

it('stores neither token in plain text', async () => {
  const member = await signUp();

  const storedRows = JSON.stringify(await testApp.db.select().from(tokenPairs));

  expect(storedRows).not.toContain(member.accessToken);
  expect(storedRows).not.toContain(member.refreshToken);
});
