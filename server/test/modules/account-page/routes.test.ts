import { hash as hashPassword } from '@node-rs/argon2';
import { millisecondsInMinute } from 'date-fns/constants';
import { expect, it, onTestFinished } from 'vitest';
import { developmentSettings } from '../../../dev/settings.js';
import { buildApp } from '../../../src/app.js';
import { openDatabase } from '../../../src/db/client.js';
import { findUserByEmail } from '../../../src/modules/auth/credentials.js';
import { PASSWORD } from '../../support/auth.js';
import { createMember } from '../../support/members.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';
import { createUpload } from '../../support/uploads.js';

const SIGN_IN_FORM = 'action="/account/sign-in"';
const httpsOptions = { settings: { ...developmentSettings, requiresHttps: true }, trustedProxies: '127.0.0.1' };

setUpTestApp(httpsOptions);

/** Keeps cookies between requests, as a browser does. */
function createBrowser(app = testApp.app, cookies: Record<string, string> = {}) {
  async function sendRequest(url: string, form?: Record<string, string>) {
    const response = await app.inject({
      url,
      cookies,
      method: form ? 'POST' : 'GET',
      headers: { 'x-forwarded-proto': 'https', 'content-type': 'application/x-www-form-urlencoded' },
      payload: form && new URLSearchParams(form).toString(),
    });
    for (const { name, value } of response.cookies) {
      cookies[name] = value;
    }
    return response;
  }

  const getAccountPage = async () => (await sendRequest('/account')).body;
  const getCsrfToken = async () => (await getAccountPage()).match(/name="_csrf" value="(.+?)"/)[1];
  const submitForm = async (url: string, form = {}) => sendRequest(url, { _csrf: await getCsrfToken(), ...form });
  return { cookies, sendRequest, getAccountPage, getCsrfToken, submitForm };
}

async function signIn(memberOptions = {}, formOverrides = {}) {
  const member = await createMember({ passwordHash: await hashPassword(PASSWORD), ...memberOptions });
  const browser = createBrowser();
  const form = { email: member.email, password: PASSWORD, ...formOverrides };
  return { member, browser, response: await browser.submitForm('/account/sign-in', form) };
}

async function buildSecondApp(settings = httpsOptions.settings) {
  const app = await buildApp({ ...testApp.context, ...httpsOptions, settings, db: openDatabase(testApp.databaseUrl) });
  onTestFinished(() => app.close());
  return app;
}

it('shows the plan, the usage and how to get Pro', async () => {
  const { member, browser } = await signIn();
  await createUpload(member, { sizeBytes: 620e6 });

  expect(await browser.getAccountPage()).toMatch(/Free plan.*620 MB of 1 GB.*Get Pro.*support@pilcrow\.example/s);
});

it('sets a host-only, secure session cookie', async () => {
  const { response } = await signIn();

  expect(response.cookies).toMatchObject([
    { name: '__Host-pilcrow-session', path: '/', httpOnly: true, secure: true, sameSite: 'Lax' },
  ]);
});

it('escapes the member’s name', async () => {
  const { browser } = await signIn({ name: '<b>Anika</b>' });

  expect(await browser.getAccountPage()).toContain('&lt;b&gt;Anika&lt;/b&gt;');
});

it('escapes the email that it returns to the form', async () => {
  const { response } = await signIn({}, { email: '"><b>' });

  expect(response.body).toContain('value="&quot;&gt;&lt;b&gt;"');
});

it.each([
  [{ password: 'wrong password' }, 401, 'do not match an account'],
  [{ email: '' }, 400, 'Enter your email address'],
  [{ _csrf: '' }, 403, 'That form had expired'],
])('refuses a sign-in with %j', async (formOverrides, expectedStatus, expectedMessage) => {
  const { response, browser } = await signIn({}, formOverrides);

  expect(response.statusCode).toBe(expectedStatus);
  expect(response.headers['content-type']).toContain('text/html');
  expect(response.body).toContain(expectedMessage);
  expect(await browser.getAccountPage()).toContain(SIGN_IN_FORM);
});

it.each(['/account/sign-out', '/account/deletion'])('refuses the CSRF token of another browser at %s', async (url) => {
  const { browser } = await signIn();

  const response = await browser.sendRequest(url, {
    _csrf: await createBrowser().getCsrfToken(),
    confirmation: 'DELETE',
  });

  expect(response.statusCode).toBe(403);
});

it('revokes the session on sign-out', async () => {
  const { browser } = await signIn();
  const browserWithCopiedCookies = createBrowser(testApp.app, { ...browser.cookies });

  await browser.submitForm('/account/sign-out');

  expect(await browserWithCopiedCookies.getAccountPage()).toContain(SIGN_IN_FORM);
});

it('ends the session after 15 minutes', async () => {
  const { browser } = await signIn();

  testApp.clock.advanceTime(15 * millisecondsInMinute);

  expect(await browser.getAccountPage()).toContain(SIGN_IN_FORM);
});

it('accepts a session and a form that another server issued', async () => {
  const { member, browser } = await signIn();
  const form = { _csrf: await browser.getCsrfToken() };

  const secondServerBrowser = createBrowser(await buildSecondApp(), browser.cookies);

  expect(await secondServerBrowser.getAccountPage()).toContain(member.email);
  expect((await secondServerBrowser.sendRequest('/account/sign-out', form)).statusCode).toBe(303);
});

it.each([
  [undefined, '/account'],
  ['https://billing.pilcrow.example/', 'https://billing.pilcrow.example/'],
])('with managePlanUrl %s, redirects "Manage plan" to %s', async (managePlanUrl, expectedLocation) => {
  const browser = createBrowser(await buildSecondApp({ ...httpsOptions.settings, managePlanUrl }));

  expect((await browser.sendRequest('/manage-plan')).headers.location).toBe(expectedLocation);
});

it('redirects a signed-out export to the sign-in form', async () => {
  expect((await createBrowser().sendRequest('/account/export')).headers.location).toBe('/account');
});

it('limits exports for each member, not for their shared address', async () => {
  const [first, second] = await Promise.all([signIn(), signIn()]);
  await Promise.all(Array.from({ length: 5 }, () => first.browser.sendRequest('/account/export')));

  expect((await first.browser.sendRequest('/account/export')).statusCode).toBe(429);
  expect((await second.browser.sendRequest('/account/export')).headers['content-type']).toBe('application/zip');
});

it.each([
  ['DELETE', 'Your account has been deleted', true],
  ['delete', 'Nothing was deleted', false],
])('answers the confirmation %s with "%s"', async (confirmation, expectedMessage, isDeleted) => {
  const { member, browser } = await signIn();

  const response = await browser.submitForm('/account/deletion', { confirmation });

  expect(response.body).toContain(expectedMessage);
  expect((await findUserByEmail(testApp.db, member.email)) === undefined).toBe(isDeleted);
});
