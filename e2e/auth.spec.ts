import { expect, test } from './support/fixtures';
import { openApp, PASSWORD, submitCredentials } from './support/members';
import { getButton, getField, getSheet, getText } from './support/page';

const EMPTY_FEED_TITLE = 'Your feed starts with people';

test('acceptance 1: onboarding needs a practice area and leads to the empty feed', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Join for free').click();
  await getField(page, 'Email').fill(`${crypto.randomUUID()}@pilcrow.example`);
  await getField(page, 'Password').fill(PASSWORD);
  await page.getByRole('checkbox', { name: 'accept the terms' }).click();
  await getButton(page, 'Create account').click();
  await getField(page, 'Full name').fill('Anika Menon');
  await page.getByRole('radio', { name: 'Advocate' }).click();
  await getButton(page, 'Jurisdiction').click();
  await page.getByRole('radio', { name: 'Kerala, India' }).click();
  await expect(getButton(page, 'Continue')).toBeDisabled();

  await page.getByRole('checkbox', { name: 'Arbitration' }).click();
  await getButton(page, 'Continue').click();

  await expect(getText(page, EMPTY_FEED_TITLE)).toBeVisible();
});

test('resets the password with the emailed code', async ({ page, server, createMember }) => {
  const { email } = await createMember();
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Send code').click();
  await getField(page, 'New password').fill('another long password');
  const [message] = await server.getMailTo(email);

  await getField(page, 'Code').fill(message.text.match(/\d{8}/)[0]);
  await getButton(page, 'Set new password').click();

  await expect(getText(page, EMPTY_FEED_TITLE)).toBeVisible();
});

test('stays signed in after the access token expires', async ({ page, server, createMember }) => {
  const member = await createMember();
  await server.advanceTime(60 * 60_000);

  await openApp(page, member);

  await expect(getText(page, EMPTY_FEED_TITLE)).toBeVisible();
});

test('returns to Welcome when the session is revoked elsewhere', async ({ page, createMember }) => {
  const member = await createMember();
  await openApp(page, member);
  await expect(getText(page, EMPTY_FEED_TITLE)).toBeVisible();

  await member.api.post('/auth/sign-out', { refreshToken: member.session.refreshToken });

  await expect(getButton(page, 'Join for free')).toBeVisible();
});

test('opens a link after sign-in', async ({ page, createMember }) => {
  const { email } = await createMember();
  await page.goto('/settings');

  await getButton(page, 'Sign in').click();
  await submitCredentials(page, email);

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('erases the device data on sign-out', async ({ page, createMember }) => {
  const getStorageKeys = () =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => /^(account|secure):/.test(key)));
  await openApp(page, await createMember(), '/settings');
  await expect.poll(getStorageKeys).toContainEqual(expect.stringMatching(/^account:/));

  await getButton(page, 'Sign out').click();
  await getButton(getSheet(page), 'Sign out').click();

  await expect(getButton(page, 'Join for free')).toBeVisible();
  await expect.poll(getStorageKeys).toEqual([]);
});
