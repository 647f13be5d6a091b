import { expect, test } from './support/fixtures';
import { buildJudgmentText, downloadJudgment, importJudgments, type ImportedJudgment } from './support/judgments';
import { openApp } from './support/members';
import { getButton, getTab, getText, restartOffline } from './support/page';
import type { TestServer } from './support/server';

const OPENING_TEXT = 'The appellant has run a ferry since 2009.';
const RATIO_TEXT = 'We hold that a permit cannot be cancelled on a ground that the notice never stated.';
const SUMMARY = { ratio: [{ text: RATIO_TEXT, paragraphIndex: 23 }], holdings: [], paragraphRefs: [23] };

let judgment: ImportedJudgment;

test.beforeAll(async ({ server }) => {
  const text = buildJudgmentText(30, { 1: OPENING_TEXT, 24: RATIO_TEXT, 30: 'The appeal is allowed.' });
  [judgment] = await importJudgments(server, { title: 'Heron Ferries v. River Board', text });
});

test.beforeEach(({ server }) => server.executeSql('delete from summaries where judgment_id = $1', [judgment.id]));

function insertSummary(server: TestServer, summary: object | null) {
  return server.executeSql(
    `insert into summaries (judgment_id, text_hash, summary_model, summary)
     select id, text_hash, 'test', $2 from judgments where id = $1`,
    [judgment.id, summary],
  );
}

test('acceptance 7: a download shows its text and summary with no network', async ({ page, server, createMember }) => {
  await server.runCommand('generate-summaries');
  await openApp(page, await createMember(), judgment.path);
  await downloadJudgment(page);

  await restartOffline(page);
  await getTab(page, 'Library').click();
  await getButton(page, 'Downloads').click();
  await getButton(page, judgment.title).click();

  await expect(getButton(page, `${RATIO_TEXT} Paragraph 24`)).toBeVisible();
  await expect(getText(page, OPENING_TEXT).last()).toBeVisible();
});

test('a summary sentence opens its paragraph', async ({ page, server, createMember }) => {
  await insertSummary(server, SUMMARY);
  await openApp(page, await createMember(), judgment.path);

  await getButton(page, `${RATIO_TEXT} Paragraph 24`).click();

  await expect(getButton(page, 'Paragraph 24')).toBeInViewport();
});

test('a summary appears in the open reader once it is generated', async ({ page, server, createMember }) => {
  await openApp(page, await createMember(), judgment.path);
  await expect(getText(page, 'Preparing the summary')).toBeVisible();

  await insertSummary(server, SUMMARY);

  await expect(getText(page, 'The summary may contain errors')).toBeVisible();
});

test('the text is readable when generation failed', async ({ page, server, createMember }) => {
  await insertSummary(server, null);

  await openApp(page, await createMember(), judgment.path);

  await expect(getText(page, 'Summary unavailable')).toBeVisible();
  await expect(getText(page, OPENING_TEXT)).toBeVisible();
});
