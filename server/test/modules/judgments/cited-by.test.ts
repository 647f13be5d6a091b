import { beforeEach, expect, it } from 'vitest';
import { createUniqueCitation, withdrawJudgment } from '../../support/citations.js';
import { createJudgment } from '../../support/judgments.js';
import { listItemIds } from '../../support/lists.js';
import { createMember, type TestMember } from '../../support/members.js';
import { setUpTestApp } from '../../support/test-app.js';

setUpTestApp();

let viewer: TestMember;
let citation: string;

beforeEach(async () => {
  viewer = await createMember();
  citation = createUniqueCitation();
});

function createCitingJudgment(overrides = {}) {
  return createJudgment({
    text: `1. The facts are short.\n2. We follow ${citation}.\n3. See again ${citation}.`,
    ...overrides,
  });
}

async function getCitedBy(judgmentId: string) {
  const { citedByCount } = (await viewer.get(`/judgments/${judgmentId}`)).json();
  const { items } = (await viewer.get(`/judgments/${judgmentId}/citing-judgments`)).json();
  return { citedByCount, items };
}

it('lists an earlier import once, at the first paragraph that cites the judgment', async () => {
  const citing = await createCitingJudgment();
  const cited = await createJudgment({ citation });

  expect(await getCitedBy(cited.id)).toMatchObject({
    citedByCount: 1,
    items: [{ id: citing.id, citingParagraph: { paragraphId: citing.paragraphs[1].id, label: '2' } }],
  });
});

it('counts a judgment that uses two parallel citations once', async () => {
  citation = `${citation} : AIR 2020 SC 9901`;
  const cited = await createJudgment({ citation });
  const citing = await createCitingJudgment();

  expect(await getCitedBy(cited.id)).toMatchObject({ citedByCount: 1, items: [{ id: citing.id }] });
});

it('pages newest first', async () => {
  const cited = await createJudgment({ citation });
  const older = await createCitingJudgment({ decidedOn: '2021-01-01' });
  const newer = await createCitingJudgment({ decidedOn: '2022-01-01' });

  expect(await listItemIds(viewer, `/judgments/${cited.id}/citing-judgments`, { limit: 1 })).toEqual([
    newer.id,
    older.id,
  ]);
});

it('gives no paragraph of a locked judgment', async () => {
  const cited = await createJudgment({ citation });
  await createCitingJudgment({ isFree: false });

  expect((await getCitedBy(cited.id)).items).toMatchObject([{ isLocked: true, citingParagraph: null }]);
});

it("ignores a judgment's own citation in its text", async () => {
  const { id } = await createCitingJudgment({ citation });

  expect(await getCitedBy(id)).toEqual({ citedByCount: 0, items: [] });
});

it('ignores a citation that two judgments share', async () => {
  const cited = await createJudgment({ citation });
  await createJudgment({ citation });
  await createCitingJudgment();

  expect(await getCitedBy(cited.id)).toEqual({ citedByCount: 0, items: [] });
});

it('omits a withdrawn judgment', async () => {
  const cited = await createJudgment({ citation });
  await withdrawJudgment((await createCitingJudgment()).id);

  expect(await getCitedBy(cited.id)).toEqual({ citedByCount: 0, items: [] });
});

it('drops a citation that a later import removes', async () => {
  const cited = await createJudgment({ citation });
  const { record } = await createCitingJudgment();
  await createJudgment({ ...record, text: '1. The facts are short.' });

  expect(await getCitedBy(cited.id)).toEqual({ citedByCount: 0, items: [] });
});
