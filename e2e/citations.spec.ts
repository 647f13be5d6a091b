import { expect, test } from './support/fixtures';
import {
  buildJudgmentText,
  chooseParagraphAction,
  downloadJudgment,
  goToParagraph,
  importJudgments,
  type ImportedJudgment,
} from './support/judgments';
import { openApp } from './support/members';
import { getButton, getField, getTab, getText, restartOffline } from './support/page';
import { createQuestion } from './support/questions';

const CITATION = '2018 SMPL 701';
const QUOTED_TEXT = 'A notice that allows one day to reply is no notice at all.';
const NOTE = 'Cite this in the rejoinder';

let citedJudgment: ImportedJudgment;
let citingJudgment: ImportedJudgment;

test.beforeAll(async ({ server }) => {
  [citedJudgment, citingJudgment] = await importJudgments(
    server,
    { title: 'Ibis Carriers v. Permit Office', citation: CITATION, text: buildJudgmentText(30, { 19: QUOTED_TEXT }) },
    {
      title: 'Plover Stores v. Market Board',
      text: buildJudgmentText(3, { 1: `We follow Ibis Carriers, ${CITATION}.` }),
    },
  );
});

test('a paragraph quoted in an answer opens for a second member and lists the answer', async ({
  page,
  secondPage,
  createMember,
}) => {
  const asker = await createMember();
  const question = await createQuestion(asker, { title: 'Is one day enough to answer a notice?' });
  await openApp(page, await createMember({ name: 'Leela Nair' }), citedJudgment.path);
  await goToParagraph(page, '19');
  await chooseParagraphAction(page, 'Paragraph 19', /^Quote in/);
  await getButton(page, 'In an answer').click();
  await getButton(page, question.title).click();
  await getField(page, 'Your answer').fill('No. The point is settled.');
  await getButton(page, 'Post answer').click();
  await expect(getButton(page, 'Post answer')).toBeHidden();

  await openApp(secondPage, asker, question.path);
  await getButton(secondPage, `Open paragraph 19 of ${citedJudgment.title}`).click();
  await expect(getText(secondPage, QUOTED_TEXT)).toBeInViewport();
  await expect(getButton(secondPage, 'Go to paragraph')).toHaveText('¶ 19');
  await getButton(secondPage, 'Go to paragraph').click();
  await getButton(secondPage, 'Title and summary').click();
  await getTab(secondPage, 'Discussion').click();

  await expect(getButton(secondPage, 'Answer by Leela Nair')).toContainText('No. The point is settled.');
});

test('a typed citation opens its judgment, and an unmatched one says so', async ({ page, createMember }) => {
  const member = await createMember();
  const question = await createQuestion(member, { body: `Compare ${CITATION} with (1999) 98 SCC 1.` });
  await openApp(page, member, question.path);

  await page.getByRole('link', { name: '(1999) 98 SCC 1' }).click();
  await expect(getText(page, 'Not found in this library')).toBeVisible();
  await page.getByRole('link', { name: CITATION }).click();

  await expect(page.getByRole('heading', { name: citedJudgment.title })).toBeVisible();
});

test('a citation in a judgment opens the cited judgment, which lists it under Cited by', async ({
  page,
  createMember,
}) => {
  await openApp(page, await createMember(), citingJudgment.path);

  await page.getByRole('link', { name: CITATION }).click();
  await getTab(page, 'Cited by 1').click();

  await expect(getButton(page, citingJudgment.title)).toBeVisible();
});

test('copying a paragraph adds its citation', async ({ page, createMember }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, await createMember(), citedJudgment.path);
  await goToParagraph(page, '19');

  await chooseParagraphAction(page, 'Paragraph 19', 'Copy with citation');

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`“${QUOTED_TEXT}”\n\n${citedJudgment.title}, ${CITATION}, para 19`);
});

test('a bookmark reaches another device and an earlier download', async ({ page, secondPage, createMember }) => {
  const member = await createMember();
  await openApp(page, member, citedJudgment.path);
  await downloadJudgment(page);
  await chooseParagraphAction(page, 'Paragraph 1', 'Bookmark with a note');
  await getField(page, 'Note').fill(NOTE);
  await getButton(page, 'Save bookmark').click();
  await expect(getButton(page, 'Paragraph 1, bookmarked')).toBeVisible();

  await openApp(secondPage, member, '/library');
  await getButton(secondPage, 'Bookmarks').click();
  await restartOffline(page, citedJudgment.path);

  await expect(getText(secondPage, NOTE)).toBeVisible();
  await expect(getText(page, NOTE)).toBeVisible();
});
