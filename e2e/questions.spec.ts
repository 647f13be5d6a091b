import { expect, test } from './support/fixtures';
import { openApp } from './support/members';
import { getButton, getField, getSheet, getText, openAccountMenuItem } from './support/page';
import { createAnswer, createQuestion } from './support/questions';

const getAnswer = (page, authorName) => page.getByRole('article', { name: `Answer by ${authorName}` });

/** Opens, as its asker, a question that Dev and then Sana have answered. */
async function openAnsweredQuestion(page, createMember) {
  const asker = await createMember();
  const question = await createQuestion(asker);
  await createAnswer(await createMember({ name: 'Dev Prakash' }), question);
  await createAnswer(await createMember({ name: 'Sana Idris' }), question);
  await openApp(page, asker, question.path);
}

test('acceptance 4: accepting an answer gives 15 reputation, and accepting another moves it', async ({
  page,
  createMember,
}) => {
  await openAnsweredQuestion(page, createMember);

  await getButton(getAnswer(page, 'Sana Idris'), 'Accept').click();

  await expect(page.getByRole('article').first()).toContainText(/Sana Idris.*15 reputation/);

  await getButton(getAnswer(page, 'Dev Prakash'), 'Accept').click();

  await expect(page.getByRole('article').first()).toContainText(/Dev Prakash.*15 reputation/);
  await expect(getAnswer(page, 'Sana Idris')).toContainText(' 0 reputation');
});

test("acceptance 5: the vote control is disabled on the member's own answer", async ({ page, createMember }) => {
  const author = await createMember({ name: 'Sana Idris' });
  const question = await createQuestion(await createMember());
  await createAnswer(author, question);
  await openApp(page, author, question.path);
  const upvoteButton = getButton(getAnswer(page, 'Sana Idris'), 'Upvote');

  await upvoteButton.click({ force: true });

  await expect(upvoteButton).toBeDisabled();
  await expect(getAnswer(page, 'Sana Idris').getByRole('group', { name: 'Score 0' })).toBeVisible();
});

test('keeps the order of the answers after a vote', async ({ page, createMember }) => {
  await openAnsweredQuestion(page, createMember);

  await Promise.all([page.waitForResponse('**/vote'), getButton(getAnswer(page, 'Sana Idris'), 'Upvote').click()]);

  await expect(page.getByRole('article').last().getByRole('group', { name: 'Score 1' })).toBeVisible();
});

test('rolls a vote back when the request fails', async ({ page, createMember }) => {
  const question = await createQuestion(await createMember());
  await openApp(page, await createMember(), question.path);
  await page.route('**/vote', (route) => route.abort());

  await getButton(page, 'Upvote').click();

  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Score 0' })).toBeVisible();
});

test('posts a question from a draft that was written before a restart', async ({ page, createMember }) => {
  await openApp(page, await createMember(), '/questions');
  await getButton(page, 'Ask').click();
  await getField(page, 'Title').fill('Does a caveat lapse after ninety days?');
  await getField(page, 'Details').fill('It was lodged in March.');
  await page.getByRole('checkbox', { name: 'Civil' }).click();
  await page.goto('/questions');
  await getButton(page, 'Ask').click();

  await getButton(page, 'Post question').click();

  await expect(page.getByRole('heading', { name: 'Does a caveat lapse after ninety days?' })).toBeVisible();
});

test('suggests similar questions while the title is typed', async ({ page, createMember }) => {
  const member = await createMember();
  const { title } = await createQuestion(member);
  await openApp(page, member, '/questions');
  await getButton(page, 'Ask').click();

  await getField(page, 'Title').fill('cancellation without notice');

  await expect(getButton(page, title).first()).toBeVisible();
});

test('writes and edits an answer', async ({ page, createMember }) => {
  const question = await createQuestion(await createMember());
  await openApp(page, await createMember(), question.path);
  await getButton(page, 'Write an answer').click();
  await getField(page, 'Your answer').fill('Yes.');
  await getButton(page, 'Post answer').click();
  await getButton(page, 'Answer options').click();
  await getButton(page, 'Edit answer').click();

  await getField(page, 'Your answer').fill('Only for a new ground.');
  await getButton(page, 'Save changes').click();

  await expect(page.getByRole('article')).toContainText(/Only for a new ground.*Edited/);
});

test('staff remove a reported question', async ({ page, secondPage, createMember }) => {
  const { path } = await createQuestion(await createMember());
  await openApp(page, await createMember(), path);
  await getButton(page, 'Question options').click();
  await getButton(page, 'Report question').click();
  await page.getByRole('radio', { name: 'Breach of client confidentiality' }).click();
  await getButton(page, 'Send report').click();
  await expect(getText(page, 'Report sent')).toBeVisible();
  await openApp(secondPage, await createMember({ isStaff: true }));
  await openAccountMenuItem(secondPage, 'Review queue');
  await secondPage.getByRole('tab', { name: 'Reports' }).click();

  await getButton(secondPage, 'Remove').first().click();
  await getField(secondPage, 'Reason').fill('It names a client.');
  await getButton(getSheet(secondPage), 'Remove').click();

  await expect(getSheet(secondPage)).toBeHidden();
  await page.goto(path);
  await expect(getText(page, 'No longer available')).toBeVisible();
});
