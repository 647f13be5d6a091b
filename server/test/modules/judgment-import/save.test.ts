import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { judgments } from '../../../src/db/schema/judgments.js';
import { saveBookmark } from '../../../src/modules/bookmarks/service.js';
import { createJudgment } from '../../support/judgments.js';
import { createMember } from '../../support/members.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

const FACTS = 'The appellant holds a warehousing licence at the port.';
const HOLDING = 'A licence cannot be cancelled on a ground that the notice never put to its holder.';
const ORDER = 'The appeal is allowed.';

function numberParagraphs(...texts: string[]) {
  return texts.map((text, index) => `${index + 1}. ${text}`).join('\n');
}

async function getJudgment(id: string) {
  const [judgment] = await testApp.db.select().from(judgments).where(eq(judgments.id, id));
  return judgment;
}

describe('identity', () => {
  it('updates the judgment with the same id', async () => {
    const { id, record } = await createJudgment();

    await createJudgment({ ...record, title: 'Corrected v. Title' });

    expect((await getJudgment(id)).title).toBe('Corrected v. Title');
  });

  it('matches a record without an id by court, date, title and citation', async () => {
    const { id, record } = await createJudgment({ id: null, title: randomUUID() });

    expect((await createJudgment({ ...record, court: 'IN THE SAMPLE COURT' })).id).toBe(id);
  });

  it('keeps judgments apart that differ only in citation', async () => {
    const { id, record } = await createJudgment({ id: null, title: randomUUID() });

    expect((await createJudgment({ ...record, citation: '2020 SMPL 2' })).id).not.toBe(id);
  });

  it('inserts one judgment when two imports run at once', async () => {
    const record = { id: null, title: randomUUID() };

    const [first, second] = await Promise.all([createJudgment(record), createJudgment(record)]);

    expect(second.id).toBe(first.id);
  });
});

describe('importing again', () => {
  it('keeps the flags that the record omits', async () => {
    const { id, record } = await createJudgment({ isFree: true, isLandmark: true });

    await createJudgment({ ...record, isFree: undefined, isLandmark: undefined });

    expect(await getJudgment(id)).toMatchObject({ isFree: true, isLandmark: true });
  });

  it('changes nothing for the same text', async () => {
    const { id, record, paragraphs } = await createJudgment();
    const judgment = await getJudgment(id);

    expect((await createJudgment(record)).paragraphs).toEqual(paragraphs);
    expect(await getJudgment(id)).toEqual(judgment);
  });

  it.each([
    ['is renumbered', ['Leave granted.', FACTS, HOLDING, ORDER], '3'],
    ['is corrected', [FACTS, HOLDING.replace('cancelled', 'revoked'), ORDER], '2'],
    ['is renumbered and corrected', [HOLDING.replace('cancelled', 'revoked'), ORDER], '1'],
  ])('keeps the id of a paragraph that %s', async (_, texts, expectedLabel) => {
    const { record, paragraphs } = await createJudgment({ text: numberParagraphs(FACTS, HOLDING, ORDER) });

    const updated = await createJudgment({ ...record, text: numberParagraphs(...texts) });

    expect(updated.paragraphs.find(({ id }) => id === paragraphs[1].id)?.label).toBe(expectedLabel);
  });

  it('keeps identical paragraphs of two opinions apart', async () => {
    const dissent = `B. Sen, J.\n${numberParagraphs(FACTS, ORDER)}`;
    const { record, paragraphs } = await createJudgment({ text: `${numberParagraphs(FACTS, ORDER)}\n${dissent}` });

    const updated = await createJudgment({ ...record, text: `${numberParagraphs(FACTS, HOLDING)}\n${dissent}` });

    expect(updated.paragraphs[3].id).toBe(paragraphs[3].id);
  });

  it('keeps the bookmark and the text of a paragraph that was removed', async () => {
    const member = await createMember();
    const { record, paragraphs } = await createJudgment({ text: numberParagraphs(FACTS, HOLDING, ORDER) });
    await saveBookmark(testApp.context, member.id, paragraphs[1].id, 'For Monday');

    await createJudgment({ ...record, text: numberParagraphs(FACTS, 'Costs follow the event.', ORDER) });

    const { items } = (await member.get('/bookmarks')).json();
    expect(items).toMatchObject([{ note: 'For Monday', quote: { text: HOLDING } }]);
  });

  it('restores the id of a paragraph that returns', async () => {
    const { record, paragraphs } = await createJudgment({ text: numberParagraphs(FACTS, HOLDING, ORDER) });
    await createJudgment({ ...record, text: numberParagraphs(FACTS) });

    expect((await createJudgment(record)).paragraphs).toEqual(paragraphs);
  });
});

describe('practice areas', () => {
  const text = '1. The accused was convicted of theft and applies for bail.';

  it('infers them when the record has none', async () => {
    const { id } = await createJudgment({ text });

    expect((await getJudgment(id)).practiceAreas).toEqual(['Criminal']);
  });

  it("prefers the record's", async () => {
    const { id } = await createJudgment({ text, practiceAreas: ['Tax'] });

    expect((await getJudgment(id)).practiceAreas).toEqual(['Tax']);
  });
});
