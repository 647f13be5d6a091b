import { expect, it, vi } from 'vitest';
import { addCitationLinks } from '../../../src/modules/citations/links.js';
import { createUniqueCitation } from '../../support/citations.js';
import { createJudgment } from '../../support/judgments.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

async function findLinks(...texts: string[]) {
  const items = await addCitationLinks(
    testApp.db,
    texts.map((text) => ({ text })),
    ({ text }) => text,
  );
  return items.flatMap(({ citationLinks }) => citationLinks);
}

it('links a citation in another spelling', async () => {
  const { id } = await createJudgment({ citation: '(2021) 99 SCC 101' });

  expect(await findLinks('See 2021 (99) S.C.C. 101.')).toEqual([{ start: 4, end: 24, judgmentId: id }]);
});

it.each([0, 2])('gives no judgmentId to a citation that matches %i judgments', async (judgmentCount) => {
  const citation = createUniqueCitation();
  for (let index = 0; index < judgmentCount; index++) {
    await createJudgment({ citation });
  }

  expect(await findLinks(citation)).toEqual([{ start: 0, end: citation.length, judgmentId: null }]);
});

it.each([
  [0, ['No authority.', 'None here.']],
  [1, ['See (2021) 98 SCC 1.', 'See (2021) 98 SCC 2.']],
])('runs %i queries for %j', async (expectedQueryCount, texts) => {
  const querySpy = vi.spyOn(testApp.db.$client, 'query').mockClear();

  await findLinks(...texts);

  expect(querySpy).toHaveBeenCalledTimes(expectedQueryCount);
});
