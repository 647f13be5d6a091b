import { createPdfFile } from '../support/files';
import { openApp, PASSWORD, submitCredentials } from '../support/members';
import { getButton, getField, getSheet, getTab, getText } from '../support/page';
import { expect, test } from '../support/screens';
import {
  addStorageUsage,
  chooseEntryAction,
  createLargeFile,
  createStoredFile,
  UPLOAD_URL_PATTERN,
  uploadToStorage,
} from '../support/storage';

test('Storage lists', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('free', '/storage');
  await expect(getButton(page, 'Matters')).toBeVisible();
  await checkScreen('storage');

  await getButton(page, 'Matters').click();
  await getButton(page, 'Port licence appeal').click();
  await expect(getButton(page, 'Written submissions.pdf')).toBeVisible();
  await checkScreen('storage-folder');

  await getTab(page, 'Favourites').click();
  await expect(getButton(page, 'Curriculum vitae.pdf')).toBeVisible();
  await checkScreen('storage-favourites');

  await getButton(page, 'Search Storage').click();
  await getField(page, 'Search by name').fill('annexure');
  await expect(getButton(page, 'Annexure 1, licence.pdf')).toBeVisible();
  await checkScreen('storage-search');
});

test('Storage sheets', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('pro', '/storage');
  await getButton(page, 'Actions for Site plan.png').click();
  await checkScreen('storage-file-actions');

  await getButton(page, 'Move').click();
  await expect(getButton(getSheet(page), 'Matters')).toBeVisible();
  await checkScreen('storage-move');
  await getButton(page, 'Close').click();

  await chooseEntryAction(page, 'Templates', 'Rename');
  await getField(page, 'Name').fill('Matters');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'already has something with this name')).toBeVisible();
  await checkScreen('storage-rename-conflict');
  await getButton(page, 'Close').click();

  await chooseEntryAction(page, 'Matters', 'Delete');
  await expect(getButton(page, 'Delete folder')).toBeVisible();
  await checkScreen('storage-delete');
});

test('file picker', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('free', '/messages');
  await getButton(page, /^Rohan Kapadia/).click();
  await getButton(page, /^Attach/).click();
  await getButton(page, 'File').click();
  await getButton(getSheet(page), 'Matters').click();
  await expect(getButton(getSheet(page), 'Engagement letter.pdf')).toBeVisible();
  await checkScreen('file-picker');
});

test('file viewer', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('free', '/storage');
  await getButton(page, 'Site plan.png').click();
  await expect(page.getByRole('img', { name: 'Site plan.png' })).toBeVisible();
  await checkScreen('viewer-image');
  await getButton(page, 'Back').click();

  await getTab(page, 'Recent').click();
  await getButton(page, 'Written submissions.pdf').click();
  await expect(page.frameLocator('iframe').getByText('Written submissions')).toBeVisible();
  await checkScreen('viewer-pdf');

  await page.route('**/content', (route) => route.abort());
  await getButton(page, 'Save or open in another app').click();
  await expect(getButton(getSheet(page), 'Retry')).toBeVisible();
  await checkScreen('viewer-download-failed');
});

test('damaged PDF', async ({ page, createMember, checkScreen }) => {
  const member = await createMember();
  await createStoredFile(member, createLargeFile(100, 'Scan.pdf'));
  await openApp(page, member, '/storage');
  await getButton(page, 'Scan.pdf').click();
  await expect(page.frameLocator('iframe').getByText('This PDF is damaged.')).toBeVisible();
  await checkScreen('viewer-pdf-damaged');
});

test('uploads and the limit notice', async ({ page, server, createMember, checkScreen }) => {
  const member = await createMember();
  await addStorageUsage(server, member, 610e6, 'post_video');
  await addStorageUsage(server, member, 388e6);
  await openApp(page, member, '/storage');
  await expect(getText(page, 'No files yet')).toBeVisible();
  await checkScreen('storage-empty');

  await uploadToStorage(page, [createLargeFile(3e6)]);
  await expect(getText(page, 'Not enough storage')).toBeVisible();
  await checkScreen('storage-limit-notice');
  await getButton(page, 'Close').click();

  // An unanswered request keeps the upload in progress.
  await page.route(UPLOAD_URL_PATTERN, () => undefined);
  await uploadToStorage(page, [createPdfFile('Rejoinder.pdf')]);
  await expect(getButton(page, 'Cancel Rejoinder.pdf')).toBeVisible();
  await checkScreen('storage-uploads');
});

test('web account page', async ({ page, createMember, checkScreen }) => {
  const member = await createMember();
  await createStoredFile(member, createLargeFile(2e6));
  await page.goto('/manage-plan');
  await submitCredentials(page, member.email, 'not the password');
  await expect(page.getByRole('alert')).toBeVisible();
  await checkScreen('web-sign-in');

  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Sign in').click();
  await expect(getText(page, 'Free plan')).toBeVisible();
  await checkScreen('web-account');

  await getButton(page, 'Delete my account').scrollIntoViewIfNeeded();
  await checkScreen('web-account-data');

  await page.getByRole('link', { name: 'Privacy' }).click();
  await expect(page.getByRole('article')).toBeVisible();
  await checkScreen('web-privacy');
});
