import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../../../src/db/schema/users.js';
import { ONBOARDING_BODY, PASSWORD, signIn, signUp } from '../../support/auth.js';
import { createClient, signedOutClient } from '../../support/client.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

const exhaustAttempts = (email) => Promise.all(Array.from({ length: 10 }, () => signIn(email, 'incorrect password')));

describe('sign-up', () => {
  it('stores the password as an Argon2id hash', async () => {
    const { userId } = await signUp();

    const [user] = await testApp.db.select().from(users).where(eq(users.id, userId));

    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('refuses an address that differs from a registered one only in case', async () => {
    const { email } = await signUp();

    const response = await signedOutClient.post('/auth/sign-up', {
      email: email.toUpperCase(),
      password: PASSWORD,
      hasAcceptedTerms: true,
    });

    expect(response.json().code).toBe('email_taken');
  });

  it.each([
    ['/email', { email: 'anika' }],
    ['/password', { password: 'short' }],
    ['/hasAcceptedTerms', { hasAcceptedTerms: false }],
  ])('names an invalid %s', async (path, fields) => {
    const response = await signedOutClient.post('/auth/sign-up', {
      email: 'a@pilcrow.example',
      password: PASSWORD,
      hasAcceptedTerms: true,
      ...fields,
    });

    expect(response.json()).toMatchObject({ code: 'validation_failed', details: { issues: [{ path }] } });
  });
});

describe('sign-in', () => {
  it('ignores case and surrounding spaces in the address', async () => {
    const { email, userId } = await signUp();

    const response = await signIn(` ${email.toUpperCase()} `);

    expect(response.json().userId).toBe(userId);
  });

  it('gives the same response for an incorrect password and an unknown address', async () => {
    const { email } = await signUp();

    const incorrectPassword = await signIn(email, 'incorrect password');
    const unknownAddress = await signIn('unknown@pilcrow.example');

    expect(incorrectPassword.statusCode).toBe(401);
    expect(unknownAddress.body).toBe(incorrectPassword.body);
  });

  it('refuses the attempt after ten failures', async () => {
    const { email } = await signUp();
    await exhaustAttempts(email);

    expect((await signIn(email)).json().code).toBe('too_many_attempts');
  });

  it('accepts attempts again after 15 minutes', async () => {
    const { email } = await signUp();
    await exhaustAttempts(email);

    testApp.clock.advanceTime(15 * 60_000);

    expect((await signIn(email)).statusCode).toBe(200);
  });

  it('does not limit another member at the same IP address', async () => {
    const { email } = await signUp();

    await exhaustAttempts('colleague@pilcrow.example');

    expect((await signIn(email)).statusCode).toBe(200);
  });
});

describe('password change', () => {
  async function signUpAndOnboard() {
    const member = await signUp();
    await member.put('/account/onboarding', ONBOARDING_BODY);
    return member;
  }
  const body = { currentPassword: PASSWORD, newPassword: 'another long password' };

  it('replaces the password', async () => {
    const member = await signUpAndOnboard();

    const response = await member.put('/auth/password', body);

    expect(response.statusCode).toBe(204);
    expect((await signIn(member.email, body.newPassword)).statusCode).toBe(200);
  });

  it('revokes only the other sessions', async () => {
    const member = await signUpAndOnboard();
    const otherDevice = createClient((await signIn(member.email)).json().accessToken);

    await member.put('/auth/password', body);

    expect((await otherDevice.get('/account')).statusCode).toBe(401);
    expect((await member.get('/account')).statusCode).toBe(200);
  });

  it('refuses an incorrect current password', async () => {
    const member = await signUpAndOnboard();

    const response = await member.put('/auth/password', { ...body, currentPassword: 'incorrect' });

    expect(response.json().code).toBe('incorrect_password');
  });
});
