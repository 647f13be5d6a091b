import type { Page } from '@playwright/test';
import { createPdfFile, uploadFile } from '../support/files';
import { openApp, type Member } from '../support/members';
import { getButton, getField, getTab, getText, openAccountMenuItem } from '../support/page';
import { expect, test } from '../support/screens';

async function openOwnProfile(page: Page, member: Member) {
  await page.goto(`/members/${member.id}`);
  await expect(getButton(page, 'Edit profile')).toBeVisible();
}

/** `name` must match no member that another test creates. */
async function openProfile(page: Page, viewer: Member, name: string) {
  const { data } = await viewer.api.get('/members', { params: { query: name } });
  await page.goto(`/members/${data.items[0].id}`);
  await expect(getButton(page, 'Profile options')).toBeVisible();
}

const waitUntilLoaded = (page: Page) => expect(page.getByRole('progressbar')).toHaveCount(0);

test('profiles of other members', async ({ page, openSeededApp, checkScreen }) => {
  const member = await openSeededApp('free');
  await openProfile(page, member, 'Leela Nair');
  await checkScreen('people-profile');

  for (const tabName of ['Posts', 'Answers']) {
    await getTab(page, tabName).click();
    await waitUntilLoaded(page);
    await checkScreen(`people-profile-${tabName.toLowerCase()}`);
  }

  await getButton(page, 'Profile options').click();
  await checkScreen('people-profile-menu');

  await getButton(page, 'Block').click();
  await expect(getText(page, 'Block Leela Nair?')).toBeVisible();
  await checkScreen('people-block-confirmation');

  await openProfile(page, member, 'Priyamvada');
  await checkScreen('people-profile-long-name');

  await openProfile(page, member, 'Ishaan Varkey');
  await checkScreen('people-profile-request');

  await openProfile(page, member, 'Zoya');
  await checkScreen('people-profile-limited');
});

test('own profile and its forms', async ({ page, openSeededApp, checkScreen }) => {
  await openOwnProfile(page, await openSeededApp('free'));
  await checkScreen('people-own-profile');

  const screens = [
    ['Edit profile', 'people-edit-profile'],
    ['Privacy', 'people-privacy'],
    [/\d+ Followers/, 'people-followers'],
    ['Junior', 'people-edit-experience'],
  ] as const;
  for (const [buttonName, screenName] of screens) {
    await getButton(page, buttonName).click();
    await waitUntilLoaded(page);
    await checkScreen(screenName);
    await getButton(page, 'Back').click();
  }

  await getButton(page, 'Add a qualification').click();
  await getButton(page, 'Save').click();
  await checkScreen('people-qualification-invalid');

  await getButton(page, 'Back').click();
  await getButton(page, 'Profile options').click();
  await getButton(page, 'Verification').click();
  await expect(getButton(page, 'Edit details')).toBeVisible();
  await checkScreen('people-verification-approved');

  await getButton(page, 'Edit details').click();
  await checkScreen('people-verification-edit');
});

test('connections and search', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('free', '/connections');
  for (const tabName of ['Received', 'Sent', 'Connected']) {
    await getTab(page, tabName).click();
    await waitUntilLoaded(page);
    await checkScreen(`people-connections-${tabName.toLowerCase()}`);
  }

  await getButton(page, 'Search people').click();
  await waitUntilLoaded(page);
  await checkScreen('people-search-suggestions');

  await page.getByRole('searchbox').fill('zzzz');
  await expect(getText(page, 'No one found')).toBeVisible();
  await checkScreen('people-search-empty');

  await page.getByRole('searchbox').fill('family');
  await expect(getButton(page, 'अदिति जोशी')).toBeVisible();
  await checkScreen('people-search-results');

  await getButton(page, 'Clear search').click();
  await getTab(page, 'Firms').click();
  await expect(getText(page, /\d\sfollowers?/).first()).toBeVisible();
  await checkScreen('people-search-firms');
});

test('notifications and their settings', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('free', '/notifications');
  await expect(getButton(page, 'Mark all as read')).toBeVisible();
  await waitUntilLoaded(page);
  await checkScreen('people-notifications');

  await page.evaluate(() => localStorage.setItem('push:permission', 'denied'));
  await getButton(page, 'Notification settings').click();
  await expect(getText(page, 'Badges in the app work either way')).toBeVisible();
  await checkScreen('people-notification-settings');

  await page.goto('/settings');
  await getButton(page, 'Blocked members').click();
  await expect(getButton(page, 'Unblock Manoj Sahay')).toBeVisible();
  await checkScreen('people-blocked');
});

test('a new member', async ({ page, createMember, checkScreen }) => {
  const member = await createMember({ name: 'Noor Fernandes' });
  await openApp(page, member, '/notifications');
  await expect(getText(page, 'No notifications yet')).toBeVisible();
  await checkScreen('people-notifications-empty');

  await openOwnProfile(page, member);
  await checkScreen('people-new-profile');

  await getButton(page, 'Get verified').click();
  await expect(getField(page, 'Issuing body')).toBeVisible();
  await getButton(page, 'Submit for review').click();
  await checkScreen('people-verification-invalid');

  const { uploadId } = await uploadFile(member, createPdfFile('Certificate.pdf'), 'certificate');
  const { data } = await member.api.put('/verification', {
    barNumber: 'S/88/2021',
    issuingBody: 'Sample Bar Council',
    certificateUploadId: uploadId,
  });
  const reviewer = await createMember({ name: 'Irfan Lone', isStaff: true });
  await reviewer.api.post(`/review/verification-requests/${data.latestRequest.id}/decision`, {
    status: 'rejected',
    reason: 'The number does not match',
  });
  await getButton(page, 'Back').click();
  await getButton(page, 'Get verified').click();
  await expect(getButton(page, 'Send a new request')).toBeVisible();
  await checkScreen('people-verification-rejected');
});

test('verification review', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('staff');
  await openAccountMenuItem(page, 'Review queue');
  await expect(getButton(page, 'Reject Harpreet Bedi')).toBeVisible();
  await checkScreen('people-review-queue');

  await getButton(page, 'Reject Harpreet Bedi').click();
  await checkScreen('people-review-rejection');

  await getButton(page, 'Close').click();
  await getTab(page, 'Decided').click();
  await waitUntilLoaded(page);
  await checkScreen('people-review-decided');
});
