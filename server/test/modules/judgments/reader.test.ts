import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { judgments } from '../../../src/db/schema/judgments.js';
import { summaries } from '../../../src/db/schema/summaries.js';
import { encodeCursor } from '../../../src/utils/pagination.js';
import { createUniqueCitation, withdrawJudgment } from '../../support/citations.js';
import { createJudgment } from '../../support/judgments.js';
import { listItemIds } from '../../support/lists.js';
import { createMember } from '../../support/members.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

const SUMMARY = { ratio: [{ text: 'The appeal is allowed.', paragraphIndex: 2 }], holdings: [], paragraphRefs: [2] };

async function insertSummary(judgmentId: string, summary: typeof SUMMARY | null) {
  const [{ textHash }] = await testApp.db.select().from(judgments).where(eq(judgments.id, judgmentId));
  await testApp.db.insert(summaries).values({ judgmentId, textHash, summaryModel: 'test', summary });
}

async function getAsFreeMember(path: string, query = {}) {
  return (await createMember()).get(path, query);
}

describe('summary', () => {
  it('is generating while no row exists', async () => {
    const { id } = await createJudgment();

    const response = await getAsFreeMember(`/judgments/${id}`);

    expect(response.json()).toMatchObject({ summaryStatus: 'generating', summary: null });
  });

  it.each([
    ['ready', SUMMARY],
    ['unavailable', null],
  ])('is %s when the stored summary is %j', async (summaryStatus, summary) => {
    const { id } = await createJudgment();
    await insertSummary(id, summary);

    const response = await getAsFreeMember(`/judgments/${id}`);

    expect(response.json()).toMatchObject({ summaryStatus, summary });
  });

  it('is generating again after the text changes', async () => {
    const { id, record } = await createJudgment();
    await insertSummary(id, SUMMARY);
    await createJudgment({ ...record, text: '1. The appeal is late.\n2. It is dismissed.' });

    const response = await getAsFreeMember(`/judgments/${id}`);

    expect(response.json()).toMatchObject({ summaryStatus: 'generating', summary: null });
  });
});

describe('lock', () => {
  it('gives a free member the title but no summary', async () => {
    const { id, record } = await createJudgment({ isFree: false });
    await insertSummary(id, SUMMARY);

    const response = await getAsFreeMember(`/judgments/${id}`);

    expect(response.json()).toMatchObject({
      title: record.title,
      isLocked: true,
      summaryStatus: 'locked',
      summary: null,
    });
  });

  it('refuses the paragraphs to a free member', async () => {
    const { id } = await createJudgment({ isFree: false });

    const response = await getAsFreeMember(`/judgments/${id}/paragraphs`);

    expect([response.statusCode, response.json().code]).toEqual([403, 'judgment_locked']);
  });

  it('gives a Pro member the paragraphs', async () => {
    const { id, paragraphs } = await createJudgment({ isFree: false });

    const paragraphIds = await listItemIds(await createMember({ plan: 'pro' }), `/judgments/${id}/paragraphs`);

    expect(paragraphIds).toEqual(paragraphs.map((paragraph) => paragraph.id));
  });
});

describe('paragraphs', () => {
  it('pages through a long judgment in order', async () => {
    const text = Array.from({ length: 600 }, (_, index) => `${index + 1}. The court heard the parties.`).join('\n');
    const { id, paragraphs } = await createJudgment({ text });

    const paragraphIds = await listItemIds(await createMember(), `/judgments/${id}/paragraphs`);

    expect(paragraphIds).toHaveLength(600);
    expect(paragraphIds).toEqual(paragraphs.map((paragraph) => paragraph.id));
  });

  it('refuses the textHash of an earlier import', async () => {
    const { id, record } = await createJudgment();
    const { textHash } = (await getAsFreeMember(`/judgments/${id}`)).json();
    await createJudgment({ ...record, text: `${record.text}\n4. No costs.` });

    const response = await getAsFreeMember(`/judgments/${id}/paragraphs`, { textHash });

    expect([response.statusCode, response.json().code]).toEqual([409, 'judgment_changed']);
  });

  it('links only the citations of other judgments in the library', async () => {
    const citation = createUniqueCitation();
    const cited = await createJudgment({ citation: createUniqueCitation() });
    const text = `1. This case, ${citation}, follows ${cited.record.citation} and not (1999) 98 SCC 1.`;
    const { id } = await createJudgment({ citation, text });

    const [paragraph] = (await getAsFreeMember(`/judgments/${id}/paragraphs`)).json().items;

    const links = paragraph.citationLinks.map(({ start, end, judgmentId }) => [
      paragraph.text.slice(start, end),
      judgmentId,
    ]);
    expect(links).toEqual([[cited.record.citation, cited.id]]);
  });
});

it.each(['', '/paragraphs', '/citing-judgments', '/discussion'])(
  'gives a withdrawn and a missing judgment the same 404 at /judgments/:id%s',
  async (suffix) => {
    const { id } = await createJudgment();
    await withdrawJudgment(id);

    const response = await getAsFreeMember(`/judgments/${id}${suffix}`);

    expect(response.statusCode).toBe(404);
    expect(response.body).toBe((await getAsFreeMember(`/judgments/${randomUUID()}${suffix}`)).body);
  },
);

it.each([
  ['paragraphs', 1e20],
  ['citing-judgments', ['0000-01-01', randomUUID()]],
  ['discussion', 'text'],
])('refuses an out-of-range cursor for %s', async (listName, key) => {
  const { id } = await createJudgment();

  const response = await getAsFreeMember(`/judgments/${id}/${listName}`, { cursor: encodeCursor(key) });

  expect(response.json().code).toBe('invalid_cursor');
});
