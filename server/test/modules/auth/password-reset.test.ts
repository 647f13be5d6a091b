import { expect, it } from 'vitest';
import { signIn, signUp } from '../../support/auth.js';
import { signedOutClient } from '../../support/client.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

const NEW_PASSWORD = 'another long password';

const requestReset = (email) => signedOutClient.post('/auth/password-reset/request', { email });
const confirmReset = (email, code) =>
  signedOutClient.post('/auth/password-reset/confirm', { email, code, newPassword: NEW_PASSWORD });

async function signUpAndRequestCode() {
  const member = await signUp();
  await requestReset(member.email);
  const [message] = testApp.mailer.getMessagesTo(member.email);
  return { member, email: member.email, code: message.text.match(/\d{8}/)[0] };
}

it('sets the password with the emailed code', async () => {
  const { email, code } = await signUpAndRequestCode();

  await confirmReset(email, code);

  expect((await signIn(email, NEW_PASSWORD)).statusCode).toBe(200);
});

it('accepts a code pasted with spaces', async () => {
  const { email, code } = await signUpAndRequestCode();

  expect((await confirmReset(email, ` ${code.slice(0, 4)} ${code.slice(4)}`)).statusCode).toBe(200);
});

it('revokes existing sessions', async () => {
  const { member, email, code } = await signUpAndRequestCode();

  await confirmReset(email, code);

  expect((await member.get('/account')).statusCode).toBe(401);
});

it('accepts a code once under concurrent requests', async () => {
  const { email, code } = await signUpAndRequestCode();

  const responses = await Promise.all([confirmReset(email, code), confirmReset(email, code)]);

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 400]);
});

it('refuses a code after 15 minutes', async () => {
  const { email, code } = await signUpAndRequestCode();

  testApp.clock.advanceTime(15 * 60_000);

  expect((await confirmReset(email, code)).json().code).toBe('invalid_reset_code');
});

it('refuses the correct code after five incorrect ones', async () => {
  const { email, code } = await signUpAndRequestCode();

  await Promise.all(Array.from({ length: 5 }, () => confirmReset(email, '1')));

  expect((await confirmReset(email, code)).json().code).toBe('too_many_attempts');
});

it('answers 204 for an unknown address and sends no email', async () => {
  const response = await requestReset('unknown@pilcrow.example');

  expect(response.statusCode).toBe(204);
  expect(testApp.mailer.getMessagesTo('unknown@pilcrow.example')).toEqual([]);
});
