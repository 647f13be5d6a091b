import type { Page } from '@playwright/test';
import { chooseFiles, createImageFile } from './support/files';
import { expect, test } from './support/fixtures';
import { createFirm } from './support/jobs';
import { openApp, type Member } from './support/members';
import { getButton, getField, getSheet, getTab, getText, openAccountMenuItem } from './support/page';

async function pressCreateFirm(page: Page, member: Member) {
  await openApp(page, member);
  await openAccountMenuItem(page, 'Firms');
  await getButton(page, 'Create firm').click();
}

async function submitFirmForm(page: Page, name: string) {
  await getField(page, 'Firm name').fill(name);
  await page.getByRole('checkbox', { name: 'Tax' }).click();
  await getButton(page, 'Create page').click();
}

async function chooseFirmOption(page: Page, label: string) {
  await getButton(page, 'Firm options').click();
  await getButton(getSheet(page), label).click();
}

test('acceptance 11: a free member who owns a firm page sees the quota notice', async ({ page, createMember }) => {
  const member = await createMember();
  await pressCreateFirm(page, member);
  await submitFirmForm(page, 'Teak Chambers');
  await expect(page.getByRole('heading', { name: 'Teak Chambers' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Teak Chambers')).toBeVisible();

  await getButton(page, 'Create firm').click();

  await expect(getText(getSheet(page), 'Firm page limit reached')).toBeVisible();
  expect((await member.api.get('/account/firms')).data.items).toHaveLength(1);
});

test('the quota notice appears when another device created a firm first', async ({ page, createMember }) => {
  const member = await createMember();
  await pressCreateFirm(page, member);
  await createFirm(member, 'Sal Chambers');

  await submitFirmForm(page, 'Second Chambers');

  await expect(getText(getSheet(page), 'Firm page limit reached')).toBeVisible();
  await expect(getField(page, 'Firm name')).toHaveValue('Second Chambers');
});

test('an admin edits the about text and the logo', async ({ page, createMember }) => {
  const admin = await createMember();
  const firmId = await createFirm(admin, 'Neem Legal');
  await openApp(page, admin, `/firms/${firmId}`);

  await chooseFirmOption(page, 'Edit page');
  await page.getByRole('textbox', { name: 'About' }).fill('Tax appeals since 1990.');
  await chooseFiles(page, getButton(page, 'Add logo'), [createImageFile()]);
  await expect(getButton(page, 'Change logo')).toBeVisible();
  await getButton(page, 'Save changes').click();

  await expect(getButton(page, 'Firm options')).toBeVisible();
  await expect(getText(page, 'Tax appeals since 1990.')).toBeVisible();
  expect((await admin.api.get(`/firms/${firmId}`)).data.logoUploadId).not.toBeNull();
});

test('an invited colleague is listed after accepting', async ({ page, secondPage, createMember }) => {
  const [admin, colleague] = await Promise.all([createMember(), createMember({ name: 'Quentin Zachariah' })]);
  const firmPath = `/firms/${await createFirm(admin, 'Mahua Partners')}`;
  await openApp(page, admin, firmPath);
  await getButton(page, '1 Member').click();
  await getButton(page, 'Invite').click();
  await getField(page, 'Search by name').fill('Quentin');
  await getButton(page, 'Invite Quentin Zachariah').click();
  await expect(getText(page, 'Invited')).toBeVisible();

  await openApp(secondPage, colleague, firmPath);
  await expect(getButton(secondPage, '1 Member')).toBeVisible();
  await getButton(secondPage, 'Accept invitation').click();

  await expect(getButton(secondPage, '2 Members')).toBeVisible();
  await expect(getButton(secondPage, 'Quentin Zachariah')).toBeVisible();
});

test("an update appears on the firm page and in a follower's feed", async ({ page, secondPage, createMember }) => {
  const [admin, follower] = await Promise.all([createMember(), createMember()]);
  const firmPath = `/firms/${await createFirm(admin, 'Kadamba Law')}`;
  await openApp(page, admin, firmPath);

  await getButton(page, 'Post update').click();
  await page.getByRole('textbox').fill('We have opened an office in Nashik.');
  await getButton(page, 'Post').click();
  await getTab(page, 'Updates').click();
  await expect(getText(page, 'We have opened an office in Nashik.')).toBeVisible();

  await openApp(secondPage, follower, firmPath);
  await getButton(secondPage, 'Follow Kadamba Law').click();
  await getButton(secondPage, 'Back').click();
  await expect(getText(secondPage, 'We have opened an office in Nashik.')).toBeVisible();
});

test('a deleted firm page is no longer available', async ({ page, createMember }) => {
  const admin = await createMember();
  const firmPath = `/firms/${await createFirm(admin, 'Amla Associates')}`;
  await openApp(page, admin, firmPath);

  await chooseFirmOption(page, 'Delete page');
  await getButton(page, 'Delete permanently').click();
  await expect(getText(page, 'Firm page deleted')).toBeVisible();

  await page.goto(firmPath);
  await expect(getText(page, 'No longer available')).toBeVisible();
});
