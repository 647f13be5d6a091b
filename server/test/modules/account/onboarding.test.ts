import { expect, it } from 'vitest';
import { ONBOARDING_BODY, signUp } from '../../support/auth.js';
import { setUpTestApp } from '../../support/test-app.js';

setUpTestApp();

it('saves the onboarding fields', async () => {
  const member = await signUp();

  await member.put('/account/onboarding', ONBOARDING_BODY);

  expect((await member.get('/account')).json()).toMatchObject({ ...ONBOARDING_BODY, isOnboarded: true });
});

it('refuses onboarding without a practice area', async () => {
  const member = await signUp();

  const response = await member.put('/account/onboarding', { ...ONBOARDING_BODY, practiceAreas: [] });

  expect(response.statusCode).toBe(400);
});

it('ignores a second onboarding', async () => {
  const member = await signUp();
  await member.put('/account/onboarding', ONBOARDING_BODY);

  const response = await member.put('/account/onboarding', { ...ONBOARDING_BODY, name: 'Another Name' });

  expect(response.json().name).toBe(ONBOARDING_BODY.name);
});

it('refuses member routes before onboarding', async () => {
  const member = await signUp();

  const response = await member.post('/posts', {});

  expect(response.json().code).toBe('onboarding_required');
});
