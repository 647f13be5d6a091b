import type { Page } from '@playwright/test';
import { chooseFiles, createImageFile, createPdfFile } from './support/files';
import { expect, test } from './support/fixtures';
import { openApp } from './support/members';
import {
  getButton,
  getField,
  getSheet,
  getTab,
  getText,
  openAccountMenuItem,
  waitUntilSocketConnects,
} from './support/page';

const getVerifiedBadge = (page: Page) => page.getByRole('img', { name: 'Verified' });

test('acceptance 10: approval adds the verified badge and editing the bar number removes it', async ({
  page,
  secondPage: staffPage,
  createMember,
}) => {
  const member = await createMember({ name: 'Ishaan Varkey' });
  await openApp(page, member, `/members/${member.id}`);
  await getButton(page, 'Get verified').click();
  await getField(page, 'Bar or enrolment number').fill('S/1204/2018');
  await getField(page, 'Issuing body').fill('Sample Bar Council');
  await getButton(page, 'Attach certificate').click();
  await chooseFiles(page, getButton(page, 'Choose a file'), [createPdfFile('Certificate.pdf')]);
  await getButton(page, 'Submit for review').click();
  await expect(getButton(page, 'Edit details')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Verification in review')).toBeVisible();

  await openApp(staffPage, await createMember({ isStaff: true }));
  await openAccountMenuItem(staffPage, 'Review queue');
  await getButton(staffPage, 'Approve Ishaan Varkey').click();
  await getButton(getSheet(staffPage), 'Approve').click();
  await expect(getVerifiedBadge(page)).toBeVisible();

  await getButton(page, 'Profile options').click();
  await getButton(page, 'Verification').click();
  await getButton(page, 'Edit details').click();
  await getField(page, 'Bar or enrolment number').fill('S/1205/2018');
  await getButton(page, 'Submit for review').click();
  await getButton(page, 'Remove badge and submit').click();
  await expect(getButton(page, 'Edit details')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Verification in review')).toBeVisible();
  await expect(getVerifiedBadge(page)).toBeHidden();
});

test('a request sent from search is accepted on another device', async ({ page, secondPage, createMember }) => {
  await openApp(secondPage, await createMember({ name: 'Eleanor Whitcombe' }));
  await openApp(page, await createMember({ name: 'Gautam Baruah' }));
  await getButton(page, 'Search people and firms').click();
  await page.getByRole('searchbox').fill('Adv. whitcome elea');
  await expect(getText(page, 'People you may know')).toBeHidden();
  await getButton(page, 'Connect with Eleanor Whitcombe').click();

  await getButton(secondPage, 'Connections, 1 new').click();
  await getButton(secondPage, 'Accept Gautam Baruah').click();
  await getTab(secondPage, 'Connected').click();

  await expect(getButton(secondPage, 'Message Gautam Baruah')).toBeVisible();
  await expect(getButton(page, 'Message Eleanor Whitcombe')).toBeVisible();
});

test('a new headline and photo are saved to the profile', async ({ page, createMember }) => {
  const member = await createMember();
  await openApp(page, member, `/members/${member.id}`);

  await getButton(page, 'Edit profile').click();
  await chooseFiles(page, getButton(page, 'Add a photo'), [createImageFile()]);
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getField(page, 'Headline').fill('Writs and appeals');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Writs and appeals')).toBeVisible();
});

test('an experience is added to the profile and deleted from it', async ({ page, createMember }) => {
  const member = await createMember();
  await openApp(page, member, `/members/${member.id}`);

  await getButton(page, 'Add experience').click();
  await getField(page, 'Position').fill('Associate');
  await getField(page, 'Organisation').fill('Iyer & Sethi');
  await getButton(page, 'Start month').click();
  await page.getByRole('radio', { name: 'July' }).click();
  await getField(page, 'Start year').fill('2019');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Jul 2019 to present')).toBeVisible();

  await getButton(page, 'Associate').click();
  await getButton(page, 'Delete experience').click();
  await getButton(getSheet(page), 'Delete').click();
  await expect(getText(page, 'Add experience')).toBeVisible();
  await expect(getButton(page, 'Edit profile')).toBeVisible();
});

test('the profile of a blocked member is unavailable', async ({ page, createMember }) => {
  const blockedMember = await createMember({ name: 'Manoj Sahay' });
  await openApp(page, await createMember(), `/members/${blockedMember.id}`);

  await getButton(page, 'Profile options').click();
  await getButton(page, 'Block').click();
  await expect(getText(page, 'Block Manoj Sahay?')).toBeVisible();
  await getButton(page, 'Block').click();
  await expect(getText(page, 'Manoj Sahay is blocked.')).toBeVisible();
  await page.goto(`/members/${blockedMember.id}`);

  await expect(getText(page, 'No longer available')).toBeVisible();
});

test('the badge and the inbox work when notification permission is denied', async ({ page, createMember }) => {
  const [member, follower] = await Promise.all([createMember(), createMember({ name: 'Riya Solanki' })]);
  await page.addInitScript(() => localStorage.setItem('push:permission', 'denied'));
  await openApp(page, member);
  await expect(getButton(page, 'Notifications')).toBeVisible();

  await follower.api.put(`/follows/${member.id}`);
  await getButton(page, 'Notifications, 1 new').click();
  await getButton(page, 'Riya Solanki started following you, unread').click();
  await expect(getButton(page, 'Connect with Riya Solanki')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Riya Solanki started following you')).toBeVisible();
});

test('a socket event raises a local notification that opens its subject', async ({ page, createMember }) => {
  const [member, sender] = await Promise.all([createMember(), createMember({ name: 'Yash Rathore' })]);
  await Promise.all([waitUntilSocketConnects(page), openApp(page, member, '/notifications')]);
  await getButton(page, 'Turn on').click();

  await sender.api.put(`/connection-requests/sent/${member.id}`);
  await expect
    .poll(() => page.evaluate('fakePush.shownNotifications'))
    .toMatchObject([{ title: 'Yash Rathore wants to connect' }]);
  await page.evaluate('fakePush.emitNotification(fakePush.shownNotifications[0])');

  await expect(getButton(page, 'Accept Yash Rathore')).toBeVisible();
});
