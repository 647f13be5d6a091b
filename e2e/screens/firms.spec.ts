import { openApp } from '../support/members';
import { getButton, getTab, getText, openAccountMenuItem } from '../support/page';
import { expect, test } from '../support/screens';

test('firm page for an admin', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('pro');
  await openAccountMenuItem(page, 'Firms');
  await expect(getText(page, 'Admin')).toBeVisible();
  await checkScreen('firms-own');

  await getButton(page, 'Iyer & Sethi').click();
  await expect(getButton(page, 'Requests to join')).toBeVisible();
  await checkScreen('firms-page');

  await getTab(page, 'Updates').click();
  await checkScreen('firms-page-updates');

  await getTab(page, 'Jobs').click();
  await expect(getText(page, 'Senior associate, arbitration')).toBeVisible();
  await checkScreen('firms-page-jobs');

  await getButton(page, 'Firm options').click();
  await checkScreen('firms-menu');

  await getButton(page, 'Edit page').click();
  await expect(getButton(page, 'Save changes')).toBeVisible();
  await checkScreen('firms-edit');
});

test('firm members and followers', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('pro');
  await openAccountMenuItem(page, 'Firms');
  await getButton(page, 'Iyer & Sethi').click();
  await getButton(page, /Followers$/).click();
  await expect(getButton(page, 'Back')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await checkScreen('firms-followers');

  await getButton(page, 'Back').click();
  await getButton(page, 'Requests to join').click();
  await expect(getButton(page, 'Approve Ishaan Varkey')).toBeVisible();
  await checkScreen('firms-requests');

  await getButton(page, 'Invite').click();
  await expect(getButton(page, /^Invite /).first()).toBeVisible();
  await checkScreen('firms-invite');

  await getButton(page, 'Back').click();
  await getTab(page, 'Members').click();
  await expect(getButton(page, 'Manage Bhavna Trivedi')).toBeVisible();
  await checkScreen('firms-members');

  await getButton(page, 'Manage Bhavna Trivedi').click();
  await getButton(page, 'Make admin').click();
  await expect(getText(page, 'Make Bhavna Trivedi an admin?')).toBeVisible();
  await checkScreen('firms-admin-confirmation');
});

test('firm page for an invited member', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('free');
  await openAccountMenuItem(page, 'Firms');
  await getButton(page, 'Backwater Chambers').click();
  await expect(getButton(page, 'Accept invitation')).toBeVisible();
  await checkScreen('firms-page-invitation');
});

test('firm screens for a new member', async ({ page, createMember, checkScreen }) => {
  await openApp(page, await createMember({ name: 'Noor Fernandes' }));
  await openAccountMenuItem(page, 'Firms');
  await expect(getButton(page, 'Follow Narmada Chambers')).toBeVisible();
  await checkScreen('firms-own-empty');

  await getButton(page, 'Narmada Chambers').click();
  await expect(getButton(page, 'Ask to join')).toBeVisible();
  await checkScreen('firms-page-visitor');

  await getButton(page, 'Back').click();
  await getButton(page, 'Create firm').click();
  await getButton(page, 'Create page').click();
  await expect(getText(page, 'Enter the firm’s name')).toBeVisible();
  await checkScreen('firms-create-invalid');
});
