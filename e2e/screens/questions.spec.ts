import { getButton, getField, getTab, getText } from '../support/page';
import { expect, test } from '../support/screens';

const OWN_QUESTION = 'Can a cancellation order rely on a ground missing from the notice?';

test('question screens', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('free', '/questions');
  await expect(getButton(page, OWN_QUESTION)).toBeVisible();
  await checkScreen('questions-list');

  await getButton(page, OWN_QUESTION).click();
  await expect(getText(page, 'Accepted')).toBeVisible();
  await checkScreen('questions-detail');

  await getButton(page, 'Answer options').first().click();
  await getButton(page, 'Report answer').click();
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await checkScreen('questions-report-sheet');

  await getButton(page, 'Close').click();
  await getButton(page, 'Write an answer').click();
  await checkScreen('questions-write-answer');

  await getButton(page, 'Back').click();
  await getButton(page, 'Question options').click();
  await getButton(page, 'Edit question').click();
  await getField(page, 'Details').fill('The notice alleged only late fees.');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Keep editing')).toBeVisible();
  await checkScreen('questions-edit-discard');
});

test('asking and reputation screens', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('free', '/questions');
  await getField(page, 'Search questions').fill('admiralty');
  await expect(getButton(page, 'Clear filters')).toBeVisible();
  await checkScreen('questions-no-results');

  await getButton(page, 'Ask').click();
  await getField(page, 'Title').fill('Can an order add a ground to the notice?');
  await getButton(page, 'Post question').click();
  await expect(getText(page, 'Similar questions')).toBeVisible();
  await checkScreen('questions-ask-invalid');

  await getButton(page, 'Back').click();
  await getButton(page, 'Leaderboard').click();
  await expect(getButton(page, /^Rank 1/)).toBeVisible();
  await checkScreen('questions-leaderboard');

  await getText(page, 'See your points').click();
  await expect(getText(page, 'Question upvoted').first()).toBeVisible();
  await checkScreen('questions-reputation');
});

test('loading, failed, offline and unavailable states', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('free', `/questions/${crypto.randomUUID()}`);
  await expect(getText(page, 'No longer available')).toBeVisible();
  await checkScreen('state-unavailable');

  const pendingRoute = new Promise((resolve) => page.route('**/api/v1/questions?*', resolve));
  await getButton(page, 'Go back').click();
  await getTab(page, 'Q&A').click();
  await checkScreen('state-loading');

  await (await pendingRoute).abort();
  await expect(getText(page, 'This didn’t load')).toBeVisible();
  await checkScreen('state-failed');

  await page.context().setOffline(true);
  await getTab(page, 'Unanswered').click();
  await expect(getText(page, 'No connection')).toBeVisible();
  await checkScreen('state-offline');
});
