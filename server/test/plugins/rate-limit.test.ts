import { expect, it } from 'vitest';
import { developmentSettings } from '../../dev/settings.js';
import { createMember } from '../support/members.js';
import { setUpTestApp } from '../support/test-app.js';

setUpTestApp({ settings: { ...developmentSettings, memberRequestsPerMinute: 1 } });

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
