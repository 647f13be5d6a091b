import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { withdrawJudgment } from '../../support/citations.js';
import { createJudgment, type TestJudgment } from '../../support/judgments.js';
import { createMember, type TestMember } from '../../support/members.js';
import { setUpTestApp } from '../../support/test-app.js';

setUpTestApp();

let member: TestMember;
let judgment: TestJudgment;
let paragraphId: string;

beforeEach(async () => {
  member = await createMember();
  judgment = await createJudgment({
    text: '1. The facts are short.\n2. The notice was bad.\n3. The appeal is allowed.',
  });
  paragraphId = judgment.paragraphs[1].id;
});

const saveBookmark = (note: string) => member.put(`/bookmarks/${paragraphId}`, { note });
const listBookmarks = async (viewer = member) => (await viewer.get('/bookmarks')).json().items;
const getReaderBookmarks = async (viewer = member) => (await viewer.get(`/judgments/${judgment.id}`)).json().bookmarks;

it('replaces the note when a paragraph is bookmarked again', async () => {
  await Promise.all([saveBookmark('First'), saveBookmark('First')]);

  await saveBookmark('Second');

  expect(await listBookmarks()).toMatchObject([{ id: paragraphId, note: 'Second' }]);
});

it('returns the note with the judgment', async () => {
  await saveBookmark('Use in reply');

  expect(await getReaderBookmarks()).toEqual([{ paragraphId, note: 'Use in reply' }]);
});

it('shows another member nothing', async () => {
  await saveBookmark('Private');
  const otherMember = await createMember();

  expect([await listBookmarks(otherMember), await getReaderBookmarks(otherMember)]).toEqual([[], []]);
});

it("deletes only the caller's bookmark", async () => {
  const otherMember = await createMember();
  await otherMember.put(`/bookmarks/${paragraphId}`, { note: '' });
  await saveBookmark('');

  await member.delete(`/bookmarks/${paragraphId}`);

  expect([await listBookmarks(), await listBookmarks(otherMember)]).toMatchObject([[], [{ id: paragraphId }]]);
});

it('follows its paragraph when an import renumbers it', async () => {
  await saveBookmark('');
  const text = '1. Leave granted.\n2. The facts are short.\n3. The notice was bad.\n4. The appeal is allowed.';

  await createJudgment({ ...judgment.record, text });

  expect(await listBookmarks()).toMatchObject([{ quote: { label: '3', text: 'The notice was bad.' } }]);
});

it('keeps the note when an import removes its paragraph', async () => {
  await saveBookmark('Keep this');

  await createJudgment({ ...judgment.record, text: '1. The facts are short.' });

  expect(await listBookmarks()).toMatchObject([{ note: 'Keep this' }]);
});

it('keeps the note, without the quote, when the judgment is withdrawn', async () => {
  await saveBookmark('Keep this');

  await withdrawJudgment(judgment.id);

  expect(await listBookmarks()).toMatchObject([{ note: 'Keep this', quote: null }]);
});

it('keeps the note editable, without the text, when the judgment becomes locked', async () => {
  await saveBookmark('First');
  await createJudgment({ ...judgment.record, isFree: false });

  await saveBookmark('Second');

  expect(await listBookmarks()).toMatchObject([{ note: 'Second', quote: { text: null } }]);
});

it('refuses a new bookmark in a locked judgment', async () => {
  await createJudgment({ ...judgment.record, isFree: false });

  expect((await saveBookmark('')).statusCode).toBe(404);
});

it('refuses an unknown paragraph', async () => {
  expect((await member.put(`/bookmarks/${randomUUID()}`, { note: '' })).statusCode).toBe(404);
});

it('refuses a note over 2,000 characters', async () => {
  expect((await saveBookmark('a'.repeat(2001))).statusCode).toBe(400);
});
