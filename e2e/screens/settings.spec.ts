import { getButton, getTab, getText, openAccountMenuItem } from '../support/page';
import { expect, test } from '../support/screens';

test('settings screens', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('free');
  await getButton(page, 'Account menu').click();
  await checkScreen('settings-account-menu');

  await getButton(page, 'Settings').click();
  await expect(getButton(page, 'Manage plan')).toBeVisible();
  await checkScreen('settings-top');

  await getButton(page, 'Change password').click();
  await checkScreen('settings-change-password');

  await getButton(page, 'Back').click();
  await getButton(page, 'Delete account').click();
  await checkScreen('settings-delete-account');

  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();
  await checkScreen('settings-sign-out');
});

test('moderation screens', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('staff');
  await openAccountMenuItem(page, 'Review queue');
  await getTab(page, 'Reports').click();
  await expect(getButton(page, 'Dismiss').first()).toBeVisible();
  await checkScreen('review-reports');

  await getButton(page, 'Remove').first().click();
  await checkScreen('review-removal-sheet');

  await getButton(page, 'Close').click();
  await getButton(page, 'Suspended members').click();
  await expect(getText(page, 'Nobody is suspended')).toBeVisible();
  await checkScreen('review-suspended-members');
});
