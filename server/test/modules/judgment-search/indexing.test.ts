import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { searchPostings, searchTerms } from '../../../src/db/schema/judgment-search.js';
import { judgments } from '../../../src/db/schema/judgments.js';
import { createJudgment } from '../../support/judgments.js';
import { searchIds, searchLibrary, setUpEmptyLibrary } from '../../support/search.js';
import { testApp } from '../../support/test-app.js';

setUpEmptyLibrary();

async function getDocumentCount(term: string) {
  const [row] = await testApp.db.select().from(searchTerms).where(eq(searchTerms.term, term));
  return row.documentCount;
}

test.each([
  ['text', 'Estoppel', 'Waiver'],
  ['title', 'Varun Mills', 'Kaveri Transport'],
  ['citation', '2023 SMPL 41', '2023 SMPL 42'],
])('importing again replaces the indexed %s', async (field, oldValue, newValue) => {
  const { id, record } = await createJudgment({ [field]: oldValue });
  await createJudgment({ ...record, [field]: newValue });
  expect([await searchIds(oldValue), await searchIds(newValue)]).toEqual([[], [id]]);
});

test('importing again counts the judgment once', async () => {
  const { record } = await createJudgment({ text: '1. Bail is granted.' });
  await createJudgment(record);
  await createJudgment({ ...record, text: '1. Bail is refused.' });
  expect(await getDocumentCount('bail')).toBe(1);
});

test('concurrent imports share a new term', async () => {
  await Promise.all(Array.from({ length: 6 }, () => createJudgment({ text: '1. The lien subsists.' })));
  expect(await getDocumentCount('lien')).toBe(6);
});

test('deleting a judgment deletes its postings', async () => {
  await createJudgment();
  await testApp.db.delete(judgments);
  expect(await testApp.db.$count(searchPostings)).toBe(0);
});

test('indexes a word that exceeds the size of an index entry', async () => {
  const word = 'क'.repeat(1500);
  const { id } = await createJudgment({ text: `1. ${word}` });
  expect(await searchIds(word)).toEqual([id]);
});

test('a title without words does not displace the first paragraph', async () => {
  await createJudgment({ title: '***', text: '1. Bail is granted.' });
  const { items } = await searchLibrary('bail');
  expect(items).toMatchObject([{ snippet: { label: '1' } }]);
});
