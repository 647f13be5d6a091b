import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { openApp, PASSWORD, submitCredentials } from './support/members';
import { getButton, getField, getText } from './support/page';

async function confirmDeletion(page) {
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account').click();
}

async function searchPeople(page, member, name) {
  await openApp(page, member);
  await getButton(page, 'Search people and firms').click();
  await page.getByRole('searchbox').fill(name);
}

test('acceptance 12: a deleted account cannot sign in and is absent from search', async ({
  page,
  secondPage,
  createMember,
}) => {
  const [member, colleague] = [await createMember({ name: 'Zubin Wadekar' }), await createMember()];
  await searchPeople(secondPage, colleague, 'Zubin Wadekar');
  await expect(getButton(secondPage, 'Zubin Wadekar')).toBeVisible();
  await openApp(page, member, '/settings');
  await getButton(page, 'Delete account').click();
  await expect(getButton(page, 'Delete my account')).toBeDisabled();

  await confirmDeletion(page);

  await getButton(page, 'Sign in').click();
  await submitCredentials(page, member.email);
  await expect(getText(page, 'do not match an account')).toBeVisible();
  await searchPeople(secondPage, colleague, 'Zubin Wadekar');
  await expect(secondPage.getByRole('heading', { name: /^No/ })).toBeVisible();
});

test('downloads the data from the web account page', async ({ page, createMember }) => {
  await page.goto('/account');
  await submitCredentials(page, (await createMember()).email);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Download your data' }).click(),
  ]);

  expect((await readFile(await download.path())).includes('data/profile.json')).toBe(true);
});

test('signs the app out when the account is deleted on the web account page', async ({
  page,
  secondPage,
  createMember,
}) => {
  const member = await createMember();
  await openApp(secondPage, member);
  await page.goto('/account');
  await submitCredentials(page, member.email);

  await confirmDeletion(page);

  await expect(getText(page, 'Your account has been deleted').first()).toBeVisible();
  await expect(getButton(secondPage, 'Join for free')).toBeVisible();
});

test('changes the password', async ({ page, createMember }) => {
  const member = await createMember();
  await openApp(page, member, '/settings');
  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill(PASSWORD);
  await getField(page, 'New password').fill('another long password');

  await getButton(page, 'Save password').click();

  await expect(getText(page, 'Password changed')).toBeVisible();
  expect(
    (await member.api.post('/auth/sign-in', { email: member.email, password: 'another long password' })).status,
  ).toBe(200);
});

test('keeps the dark appearance after a restart', async ({ page, createMember }) => {
  await openApp(page, await createMember(), '/settings');
  await getButton(page, 'Appearance').click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(226, 232, 240)');
});
