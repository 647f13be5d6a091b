import { readFile } from 'node:fs/promises';
import { createImageFile, createPdfFile } from './support/files';
import { expect, test } from './support/fixtures';
import { openApp, submitCredentials, type Member } from './support/members';
import { getButton, getField, getSheet, getTab, getText } from './support/page';
import {
  addStorageUsage,
  chooseEntryAction,
  createFolder,
  createLargeFile,
  createStoredFile,
  UPLOAD_URL_PATTERN,
  uploadToStorage,
} from './support/storage';

let member: Member;

test.beforeEach(async ({ createMember }) => {
  member = await createMember();
});

const getUsedBytes = async () => (await member.api.get('/plan')).data.storage.used;

test('acceptance 9: a free member with 990 MB used cannot upload 20 MB', async ({ page, server }) => {
  await addStorageUsage(server, member, 990e6);
  await openApp(page, member, '/storage');
  await expect(getText(page, '990 MB of 1 GB used')).toBeVisible();

  await uploadToStorage(page, [createLargeFile(20e6)]);

  await expect(getSheet(page)).toContainText('Not enough storage');
  await expect(getSheet(page)).toContainText('Upgrade to Pro for 50 GB of storage');
  await expect(getText(page, 'This would go over your storage quota.')).toBeVisible();
  expect(await getUsedBytes()).toBe(990e6);
});

test('uploads several files into a new folder without overwriting', async ({ page }) => {
  await openApp(page, member, '/storage');
  await getButton(page, 'New folder').click();
  await getField(page, 'Name').fill('Matters');
  await getButton(page, 'Create folder').click();
  await getButton(page, 'Matters').click();

  await uploadToStorage(page, [createPdfFile('Order.pdf'), createPdfFile('Order.pdf')]);

  await expect(getButton(page, 'Order (2).pdf')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Matters')).toContainText('2 items');
});

test('retries an upload after a network error', async ({ page }) => {
  await openApp(page, member, '/storage');
  await page.route(UPLOAD_URL_PATTERN, (route) => route.abort(), { times: 1 });
  await uploadToStorage(page, [createImageFile('Site.png')], 'Photos');

  await getButton(page, 'Retry Site.png').click();

  await expect(getButton(page, 'Actions for Site.png')).toBeVisible();
});

test('finds a file by name after renaming and moving it', async ({ page }) => {
  await createFolder(member, 'Matters');
  await createStoredFile(member, createPdfFile('Draft.pdf'));
  await openApp(page, member, '/storage');
  await chooseEntryAction(page, 'Draft.pdf', 'Rename');
  await getField(page, 'Name').fill('Rejoinder');
  await getButton(page, 'Save').click();
  await chooseEntryAction(page, 'Rejoinder.pdf', 'Move');
  await getButton(getSheet(page), 'Matters').click();
  await getButton(page, 'Move here').click();

  await getButton(page, 'Search Storage').click();
  await getField(page, 'Search by name').fill('rejoin');

  await expect(getButton(page, 'Rejoinder.pdf')).toContainText('in Matters');
});

test('deletes a file from Favourites and frees its space', async ({ page }) => {
  await createStoredFile(member, createPdfFile());
  await openApp(page, member, '/storage');
  await chooseEntryAction(page, 'Order.pdf', 'Add to favourites');
  await getTab(page, 'Favourites').click();
  await expect(getButton(page, 'Order.pdf')).toContainText('in Storage');

  await chooseEntryAction(page, 'Order.pdf', 'Delete');
  await getButton(page, 'Delete file').click();

  await expect(getText(page, 'No favourites yet')).toBeVisible();
  await expect(getText(page, /^0 B of 1 GB used/)).toBeVisible();
});

test('shows a PDF without putting the token in a URL', async ({ page }) => {
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await createStoredFile(member, createPdfFile('Order.pdf', 'The stay is vacated.'));
  await openApp(page, member, '/storage');

  await getButton(page, 'Order.pdf').click();

  await expect(page.frameLocator('iframe').getByText('The stay is vacated.')).toBeVisible();
  expect(requestedUrls.join()).not.toContain(member.session.accessToken);
});

test('passes another type to the share sheet with its name and bytes', async ({ page }) => {
  const file = { name: '50% share #2.txt', mimeType: 'text/plain', buffer: Buffer.from('आदेश') };
  await createStoredFile(member, file);
  await openApp(page, member, '/storage');

  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, file.name).click()]);

  expect(download.suggestedFilename()).toBe(file.name);
  expect(await readFile(await download.path())).toEqual(file.buffer);
});

test('opens the web account page from the limit notice', async ({ page, server }) => {
  await addStorageUsage(server, member, 1e9);
  await openApp(page, member, '/storage');

  const [accountPage] = await Promise.all([
    page.context().waitForEvent('page'),
    getButton(page, 'Manage plan').click(),
  ]);
  await submitCredentials(accountPage, member.email);

  await expect(getText(accountPage, '1 GB of 1 GB')).toBeVisible();
});
