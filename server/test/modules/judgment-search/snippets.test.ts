import { expect, test } from 'vitest';
import { createJudgment } from '../../support/judgments.js';
import { createMember } from '../../support/members.js';
import { searchLibrary, setUpEmptyLibrary } from '../../support/search.js';

setUpEmptyLibrary();

async function getSnippet(query: string) {
  const { items } = await searchLibrary(query);
  return items[0]?.snippet;
}

test.each([
  ['"right to be heard"', 'The right to be heard is a right.', ['right to be heard']],
  ['"show cause notice" licences', 'The show-cause notice named the licence.', ['show-cause notice', 'licence']],
  ['u/s 498A', 'A charge under Section 498-A lies.', ['Section 498-A']],
  ['2020 99 scc 101', 'We follow (2020) 99 S.C.C. 101 here.', ['(2020) 99 S.C.C. 101']],
  ['bail', 'Exhibit 𝐀 says <b>bail</b>.', ['bail']],
])('highlights the matches of %s', async (query, text, expected) => {
  await createJudgment({ text: `1. ${text}` });
  const snippet = await getSnippet(query);
  expect(snippet?.highlights.map(({ start, end }) => snippet.text.slice(start, end))).toEqual(expected);
});

test('names the paragraph that has the most of the query', async () => {
  const { paragraphs } = await createJudgment({
    text: '1. The licence was issued.\n2. The licence was cancelled.\n3. The hearing was cancelled.',
  });
  expect(await getSnippet('licence cancelled')).toMatchObject({
    paragraphId: paragraphs[1].id,
    label: '2',
    isLabelGenerated: false,
    text: 'The licence was cancelled.',
  });
});

test('names the paragraph with the phrase when many others have its words', async () => {
  const lines = Array.from({ length: 12 }, (_, index) => `${index + 1}. Justice is natural, and justice is natural.`);
  await createJudgment({ text: [...lines, '13. Natural justice applies.'].join('\n') });
  expect(await getSnippet('"natural justice"')).toMatchObject({ label: '13' });
});

test('cuts a long paragraph between words, around the match', async () => {
  await createJudgment({ text: `1. ${'before '.repeat(300)}estoppel${' after'.repeat(100)}` });
  expect((await getSnippet('estoppel'))?.text).toMatch(/^…(before ){4}estoppel( after){20}…$/);
});

test.each(['warehousing', '"warehousing licence"', ''])('%j gives no text of a locked judgment', async (query) => {
  await createJudgment({ isFree: false });
  const { items } = await searchLibrary(query);
  expect(items).toMatchObject([{ isLocked: true, snippet: null }]);
});

test('a Pro member gets the snippet of a judgment outside the free set', async () => {
  await createJudgment({ isFree: false });
  const { items } = await searchLibrary('warehousing', {}, await createMember({ plan: 'pro' }));
  expect(items).toMatchObject([{ isLocked: false, snippet: { label: '1' } }]);
});
