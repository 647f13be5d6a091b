import { PASSWORD } from '../support/members';
import { getButton, getField, getText } from '../support/page';
import { expect, test } from '../support/screens';

test('sign-up screens', async ({ page, checkScreen }) => {
  await page.goto('/');
  await expect(getButton(page, 'Join for free')).toBeVisible();
  await checkScreen('auth-welcome');

  await getButton(page, 'Join for free').click();
  await getButton(page, 'Create account').click();
  await checkScreen('auth-sign-up-invalid');

  await getButton(page, 'Terms of use').click();
  await expect(getText(page, 'Who may join')).toBeVisible();
  await checkScreen('auth-terms');

  await getButton(page, 'Back').click();
  await getField(page, 'Email').fill(`${crypto.randomUUID()}@pilcrow.example`);
  await getField(page, 'Password').fill(PASSWORD);
  await page.getByRole('checkbox').click();
  await getButton(page, 'Create account').click();
  await getField(page, 'Full name').fill('Anika Menon');
  await page.getByRole('radio', { name: 'Advocate' }).click();
  await checkScreen('auth-onboarding');

  await getButton(page, 'Jurisdiction').click();
  await checkScreen('auth-jurisdiction-sheet');
});

test('sign-in screens', async ({ page, checkScreen }) => {
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill('new.member@pilcrow.example');
  await checkScreen('auth-sign-in');

  await getButton(page, 'Forgot your password?').click();
  await checkScreen('auth-request-reset');

  await getButton(page, 'Send code').click();
  await expect(getText(page, 'Check your email')).toBeVisible();
  await checkScreen('auth-reset-password');
});
