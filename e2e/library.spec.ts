import { expect, test } from './support/fixtures';
import {
  buildJudgmentText,
  downloadJudgment,
  goToParagraph,
  importJudgments,
  type ImportedJudgment,
} from './support/judgments';
import { openApp, submitCredentials } from './support/members';
import { getButton, getField, getSheet, getTab, getText, restartOffline } from './support/page';
import { setPlan } from './support/plans';
import { publishPost } from './support/posts';

const LOCKED_TEXT = 'The laboratory report was withheld.';
const DISSENT_TEXT = 'I would uphold the levy as a fee.';

let lockedJudgment: ImportedJudgment;
let longJudgment: ImportedJudgment;
let dividedJudgment: ImportedJudgment;

test.beforeAll(async ({ server }) => {
  [lockedJudgment, longJudgment, dividedJudgment] = await importJudgments(
    server,
    { title: 'Osprey Foods v. Safety Board', isFree: false, text: buildJudgmentText(3, { 1: LOCKED_TEXT }) },
    {
      title: 'Tamarind Shipping v. Harbour Trust',
      text: buildJudgmentText(600, {
        40: 'Demurrage runs from the notice of readiness.',
        520: `${'The charter is silent on the point. '.repeat(80)}No demurrage is payable on a wharfage dispute.`,
      }),
    },
    {
      title: 'Quillon Mills v. Town Council',
      decidedOn: '2020-01-01',
      text: `Rao, J.\n${buildJudgmentText(3)}\nSen, J. (dissenting)\n${buildJudgmentText(6, { 2: DISSENT_TEXT })}`,
    },
  );
});

test('acceptance 6: a locked judgment opens once the plan is Pro', async ({ page, server, createMember }) => {
  const member = await createMember();
  await openApp(page, member, '/library');
  await getField(page, 'Search judgments').fill('Osprey Foods');
  await getButton(page, `${lockedJudgment.title}, locked`).click();
  await expect(getText(page, 'This judgment is in the Pro library')).toBeVisible();
  await expect(page.getByText(LOCKED_TEXT)).toHaveCount(0);

  await server.runCommand('set-plan', member.email, 'pro');
  await page.reload();

  await expect(getText(page, LOCKED_TEXT)).toBeVisible();
});

test('a quote in an open post unlocks once the app learns that the plan is Pro', async ({
  page,
  server,
  createMember,
}) => {
  const [member, author] = await Promise.all([createMember(), createMember({ plan: 'pro' })]);
  const { data: paragraphPage } = await author.api.get(`${lockedJudgment.path}/paragraphs`);
  const post = await publishPost(author, { quotedParagraphId: paragraphPage.items[0].id });
  await openApp(page, member, `/posts/${post.id}`);
  await expect(getText(page, 'This paragraph is in the Pro library.')).toBeVisible();

  await setPlan(server, member, 'pro');
  await getButton(page, /^Open paragraph 1 of/).click();
  await expect(getButton(page, 'Paragraph 1')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('article')).toContainText(LOCKED_TEXT);
});

test('a snippet opens at its late paragraph without rendering the whole text', async ({ page, createMember }) => {
  await openApp(page, await createMember(), '/library');
  await getField(page, 'Search judgments').fill('"wharfage dispute"');

  await getText(page, '¶ 520').click();

  await expect(getButton(page, 'Paragraph 520')).toBeInViewport();
  expect(await getButton(page, /^Paragraph \d+/).count()).toBeLessThan(40);
});

test('the reader reopens at the paragraph where the member left', async ({ page, createMember }) => {
  await openApp(page, await createMember(), '/library');
  await getField(page, 'Search judgments').fill('Tamarind Shipping');
  await getButton(page, longJudgment.title).click();
  await goToParagraph(page, '431');
  await expect(getButton(page, 'Go to paragraph')).toHaveText('¶ 431');
  await getButton(page, 'Back').click();

  await page.goto(longJudgment.path);

  await expect(getButton(page, 'Paragraph 431')).toBeInViewport();
});

test('find moves to a match at the end of a distant, long paragraph', async ({ page, createMember }) => {
  await openApp(page, await createMember(), longJudgment.path);
  await getButton(page, 'Find in judgment').click();
  await getField(page, 'Find in judgment').fill('demurrage');
  await expect(getText(page, '1 of 2')).toBeVisible();
  await expect(getText(page, /^Demurrage$/)).toBeInViewport();

  await getButton(page, 'Next match').click();

  await expect(getText(page, /^demurrage$/)).toBeInViewport();
});

test("a link to the second opinion's paragraph 2 opens under that opinion", async ({ page, server, createMember }) => {
  const [paragraph] = await server.executeSql(
    "select id from paragraphs where judgment_id = $1 and opinion_index = 1 and label = '2'",
    [dividedJudgment.id],
  );

  await openApp(page, await createMember(), `${dividedJudgment.path}/${paragraph.id}`);

  await expect(getText(page, DISSENT_TEXT)).toBeInViewport();
  await expect(getButton(page, 'Go to paragraph')).toHaveText('¶ 2');
  await expect(getText(page, 'Sen, J. (dissenting)').last()).toBeInViewport();
});

test.describe('in America/Los_Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a judgment of 2020-01-01 keeps its date and its year', async ({ page, createMember }) => {
    await openApp(page, await createMember(), '/library');
    await getButton(page, 'Years').click();
    await getField(page, 'First year').fill('2020');
    await getField(page, 'Last year').fill('2020');
    await getButton(page, 'Apply').click();
    await expect(getButton(page, longJudgment.title)).toBeHidden();

    await getButton(page, dividedJudgment.title).click();

    await expect(getText(page, 'Sample Court · 1 January 2020')).toBeVisible();
  });
});

test('a Pro download is locked, not deleted, after Pro lapses', async ({ page, server, createMember }) => {
  const member = await createMember({ plan: 'pro' });
  await openApp(page, member, lockedJudgment.path);
  await downloadJudgment(page);

  await setPlan(server, member, 'free');
  await page.goto('/downloads');
  const lockedDownload = getButton(page, `${lockedJudgment.title}, locked`);
  await expect(lockedDownload).toBeVisible();
  await page.context().setOffline(true);
  await lockedDownload.click();

  await expect(getText(page, 'Your download stays on this phone')).toBeVisible();
  await expect(page.getByText(LOCKED_TEXT)).toHaveCount(0);
});

test('Downloads filters and removes after a cold start with no network', async ({ page, createMember }) => {
  await openApp(page, await createMember({ plan: 'pro' }), lockedJudgment.path);
  await downloadJudgment(page);
  await page.goto(dividedJudgment.path);
  await downloadJudgment(page);
  await restartOffline(page, '/downloads');

  await getField(page, 'Filter downloads').fill('quillon');
  await expect(getButton(page, lockedJudgment.title)).toBeHidden();
  await getButton(page, `Remove ${dividedJudgment.title}`).click();
  await getButton(page, 'Remove download').click();
  await getButton(page, 'Clear filter').click();

  await expect(getButton(page, lockedJudgment.title)).toBeVisible();
  await expect(getButton(page, dividedJudgment.title)).toBeHidden();
});

test('the next member sees no download of a member who signed out offline', async ({ page, createMember }) => {
  const nextMember = await createMember({ plan: 'pro' });
  await openApp(page, await createMember({ plan: 'pro' }), lockedJudgment.path);
  await downloadJudgment(page);
  await page.goto('/settings');
  await getButton(page, 'Sign out').click();
  await page.context().setOffline(true);
  await getButton(getSheet(page), /^Sign out/).click();
  await getButton(page, 'Sign in').click();
  await page.context().setOffline(false);

  await submitCredentials(page, nextMember.email);
  await getTab(page, 'Library').click();
  await getButton(page, 'Downloads').click();

  await expect(getText(page, 'No downloads yet')).toBeVisible();
  expect(await page.evaluate(() => caches.keys())).toEqual([]);
});
