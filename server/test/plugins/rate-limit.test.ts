import { expect, it } from 'vitest';
import { developmentSettings } from '../../dev/settings.js';
import { createClient, signedOutClient } from '../support/client.js';
import { createMember } from '../support/members.js';
import { setUpTestApp } from '../support/test-app.js';

setUpTestApp({ settings: { ...developmentSettings, memberRequestsPerMinute: 1, addressRequestsPerMinute: 1 } });

it('refuses a member past the limit', async () => {
  const member = await createMember();
  await member.get('/account');

  expect((await member.get('/account')).json().code).toBe('rate_limited');
});

it('counts members at one IP address separately', async () => {
  const [first, second] = [await createMember(), await createMember()];
  await first.get('/account');

  expect((await second.get('/account')).statusCode).toBe(200);
});

it('refuses an invalid token past the limit', async () => {
  await createClient('revoked').get('/account');

  expect((await createClient('revoked').get('/account')).json().code).toBe('rate_limited');
});

it('answers 401 to an expired token while another token at its IP address is past the limit', async () => {
  await createClient('repeated').get('/account');
  await createClient('repeated').get('/account');

  expect((await createClient('expired').get('/account')).statusCode).toBe(401);
});

it('limits unknown routes separately from public routes', async () => {
  await signedOutClient.get('/unknown');

  expect((await signedOutClient.get('/unknown')).statusCode).toBe(429);
  expect((await signedOutClient.get('/legal/terms')).statusCode).toBe(200);
});
