import { chooseParagraphAction, downloadJudgment, goToParagraph } from '../support/judgments';
import { openApp } from '../support/members';
import { getButton, getField, getSheet, getTab, getText, restartOffline } from '../support/page';
import { expect, test } from '../support/screens';
import type { TestServer } from '../support/server';

async function getJudgmentPath(server: TestServer, externalId: string) {
  const [{ id }] = await server.executeSql('select id from judgments where external_id = $1', [externalId]);
  return `/judgments/${id}`;
}

test('search screens', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('free', '/library');
  await expect(getText(page, 'Landmark judgments')).toBeVisible();
  await getField(page, 'Search judgments').fill('"show-cause notice" licence');
  await getField(page, 'Search judgments').press('Enter');
  await getButton(page, 'Years').click();
  await getField(page, 'First year').fill('2015');
  await checkScreen('library-years-sheet');

  await getButton(page, 'Apply').click();
  await expect(getSheet(page)).toBeHidden();
  await expect(getText(page, 'Searching…')).toBeHidden();
  await checkScreen('library-results');

  await getField(page, 'Search judgments').fill('"no such phrase"');
  await expect(getText(page, 'No judgments found')).toBeVisible();
  await checkScreen('library-no-results');

  await getButton(page, 'Clear filters').click();
  await getButton(page, 'Clear search').click();
  await expect(getButton(page, /^Harbour Mutual/)).toBeVisible();
  await checkScreen('library-browse');

  await getButton(page, /^Harbour Mutual/).click();
  await expect(getText(page, /50 GB/)).toBeVisible();
  await checkScreen('library-locked');

  await getButton(page, 'Browse free judgments').click();
  await expect(getText(page, /free judgments$/)).toBeVisible();
});

test('reader screens', async ({ page, server, openSeededApp, checkScreen }) => {
  await openSeededApp('free', await getJudgmentPath(server, 'varun-mills'));
  await expect(getText(page, 'Key holdings')).toBeVisible();
  await checkScreen('library-reader');

  await getTab(page, 'Cited by').click();
  await expect(getText(page, 'From this library only')).toBeVisible();
  await checkScreen('library-cited-by');

  await getTab(page, /Discussion \d/).click();
  await checkScreen('library-discussion');

  await getTab(page, 'Judgment').click();
  await getButton(page, 'Find in judgment').click();
  await getField(page, 'Find in judgment').fill('notice');
  await getButton(page, 'Next match').click();
  await checkScreen('library-find');

  await getButton(page, 'Done').click();
  await goToParagraph(page, '23');
  await getButton(page, 'Paragraph 24').click();
  await checkScreen('library-paragraph-sheet');

  await getButton(page, 'Bookmark with a note').click();
  await getField(page, 'Note').fill('The ratio, in one sentence.');
  await checkScreen('library-bookmark-sheet');

  await getButton(page, 'Close').click();
  await getButton(page, 'Text size').click();
  await getButton(page, 'Larger text').click();
  await checkScreen('library-text-size-sheet');

  await getButton(page, 'Close').click();
  await chooseParagraphAction(page, 'Paragraph 24', /^Quote in/);
  await expect(getButton(page, 'In a question')).toBeVisible();
  await checkScreen('library-quote-sheet');

  await getButton(page, 'In a question').click();
  await getButton(page, 'Remove quote').click();
  await getButton(page, 'Quote a paragraph').click();
  await expect(getButton(page, /^Quote paragraph 26/)).toBeVisible();
  await checkScreen('library-quote-picker');
});

test('opinions and generated numbers', async ({ page, server, openSeededApp, checkScreen }) => {
  await openSeededApp('free', await getJudgmentPath(server, 'ila-varghese'));
  await getButton(page, 'Go to paragraph').click();
  await checkScreen('library-go-to-sheet');

  await getField(page, 'Paragraph number').fill('1');
  await getButton(getSheet(page), /^Paragraph 1 .*dissenting/).click();
  await expect(getSheet(page)).toBeHidden();
  await checkScreen('library-dissent');

  await page.goto(await getJudgmentPath(server, 'neelam-lake'));
  await getButton(page, 'AI summary').click();
  await expect(getButton(page, 'Paragraph [1]')).toBeVisible();
  await checkScreen('library-generated-numbers');
});

test('summary states', async ({ page, server, openSeededApp, checkScreen }) => {
  const path = await getJudgmentPath(server, 'kaveri-transport');
  let summaryStatus = 'generating';
  await page.route(`**/api/v1${path}`, async (route) => {
    const judgment = await (await route.fetch()).json();
    await route.fulfill({ json: { ...judgment, summaryStatus, summary: null } });
  });
  await openSeededApp('free', path);
  await expect(getText(page, 'Preparing the summary')).toBeVisible();
  await checkScreen('library-summary-generating');

  summaryStatus = 'unavailable';
  await expect(getText(page, 'Summary unavailable')).toBeVisible();
  await checkScreen('library-summary-unavailable');
});

test('bookmarks and downloads', async ({ page, server, openSeededApp, checkScreen }) => {
  await openSeededApp('pro', await getJudgmentPath(server, 'varun-mills'));
  await downloadJudgment(page);
  await getButton(page, 'Back').click();
  await getTab(page, 'Library').click();
  await getButton(page, 'Bookmarks').click();
  await expect(getButton(page, /^Open paragraph 7 of Meridian/)).toBeVisible();
  await checkScreen('library-bookmarks');

  await getButton(page, /^Open paragraph 7 of Meridian/).click();
  await downloadJudgment(page);
  await restartOffline(page, '/library');
  await expect(getButton(page, 'Open Downloads')).toBeVisible();
  await checkScreen('library-offline');

  await getButton(page, 'Open Downloads').click();
  await checkScreen('library-downloads');
});

test('empty bookmarks and downloads', async ({ page, createMember, checkScreen }) => {
  await openApp(page, await createMember({ name: 'Ishaan Gill' }), '/library');
  await getButton(page, 'Bookmarks').click();
  await expect(getText(page, 'No bookmarks yet')).toBeVisible();
  await checkScreen('library-bookmarks-empty');

  await getButton(page, 'Browse the library').click();
  await getButton(page, 'Downloads').click();
  await checkScreen('library-downloads-empty');
});
