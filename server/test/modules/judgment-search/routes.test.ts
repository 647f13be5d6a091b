import { describe, expect, test } from 'vitest';
import type { JudgmentRecord } from '../../../src/modules/judgment-import/record.js';
import { MAX_QUERY_LENGTH } from '../../../src/modules/judgment-search/schemas.js';
import { encodeCursor } from '../../../src/utils/pagination.js';
import { withdrawJudgment } from '../../support/citations.js';
import { signedOutClient } from '../../support/client.js';
import { createJudgment } from '../../support/judgments.js';
import { freeMember, searchAllPages, searchIds, searchLibrary, setUpEmptyLibrary } from '../../support/search.js';
import { testApp } from '../../support/test-app.js';

setUpEmptyLibrary();

async function createWithdrawnJudgment(overrides: Partial<JudgmentRecord>) {
  const { id } = await createJudgment(overrides);
  await withdrawJudgment(id);
}

describe.each(['', 'licence', '"warehousing licence"'])('with the query %j', (query) => {
  test.each<[object, Partial<JudgmentRecord>, Partial<JudgmentRecord>]>([
    [{ court: 'Sample Tribunal' }, { court: 'Sample Tribunal' }, {}],
    [{ yearFrom: 2020 }, { decidedOn: '2020-01-01' }, { decidedOn: '2019-12-31' }],
    [{ yearTo: 2020 }, { decidedOn: '2020-12-31' }, { decidedOn: '2021-01-01' }],
    [{ practiceArea: 'Tax' }, { practiceAreas: ['Civil', 'Tax'] }, { practiceAreas: ['Civil'] }],
    [{ freeOnly: true }, { isFree: true }, { isFree: false }],
    [{ landmarkOnly: true }, { isLandmark: true }, {}],
  ])('filters by %j', async (filter, included, excluded) => {
    const { id } = await createJudgment(included);
    await createJudgment(excluded);
    expect(await searchLibrary(query, filter)).toMatchObject({ items: [{ id }], totalCount: 1 });
  });

  test.each([
    ['newest', [1, 0, 2]],
    ['oldest', [2, 0, 1]],
  ])('sorts %s first', async (sort, indexes) => {
    const created = await Promise.all([2010, 2020, 2000].map((year) => createJudgment({ decidedOn: `${year}-01-01` })));
    expect(await searchAllPages(query, { sort, limit: 2 })).toEqual(indexes.map((index) => created[index].id));
  });

  test('small pages are slices of one large page', async () => {
    for (let index = 0; index < 45; index += 1) {
      await createJudgment({ text: `1. A warehousing licence.\n2. ${'The licence lapsed. '.repeat(index % 7)}` });
    }
    const expected = await searchIds(query, { limit: 50 });
    expect(new Set(expected).size).toBe(45);
    expect(await searchAllPages(query, { limit: 7 })).toEqual(expected);
  });
});

test('a false flag does not filter', async () => {
  const { id } = await createJudgment({ isFree: false });
  expect(await searchIds('', { freeOnly: false, landmarkOnly: false })).toEqual([id]);
});

test('the total is null while phrases remain unverified', async () => {
  await Promise.all(Array.from({ length: 45 }, () => createJudgment()));
  const pages = [await searchLibrary('warehousing licence'), await searchLibrary('"warehousing licence"')];
  expect(pages).toMatchObject([{ totalCount: 45 }, { totalCount: null }]);
});

test.each(['', 'licence', '"warehousing licence"', '2023 SMPL 41', 'Test Traders v. Test Authority'])(
  '%j does not find a withdrawn judgment',
  async (query) => {
    await createWithdrawnJudgment({ citation: '2023 SMPL 41' });
    expect(await searchLibrary(query)).toEqual({ items: [], nextCursor: null, totalCount: 0 });
  },
);

test('a result counts the judgments that cite it', async () => {
  await createJudgment({ title: 'Varun Mills v. Port Authority', citation: '2023 SMPL 41' });
  await createJudgment({ text: '1. We follow 2023 SMPL 41.' });
  expect((await searchLibrary('Varun Mills')).items).toMatchObject([{ citedByCount: 1 }]);
});

test('the longest query in an Indian script fits an HTTP request', async () => {
  const url = new URL('/api/v1/judgments', testApp.app.listeningOrigin);
  url.searchParams.set('query', 'क'.repeat(MAX_QUERY_LENGTH));
  const response = await fetch(url, { headers: { authorization: `Bearer ${freeMember.accessToken}` } });
  expect(response.status).toBe(200);
});

test.each([
  ['a query over the limit', { query: 'a'.repeat(MAX_QUERY_LENGTH + 1) }],
  ['a NUL character', { query: 'a\0b' }],
  ['year 0', { yearFrom: 0 }],
  ['an unknown practice area', { practiceArea: 'Maritime' }],
  ['a negative rank cursor', { query: 'bail', cursor: encodeCursor(-1) }],
  ['a rank cursor without a query', { cursor: encodeCursor(20) }],
])('refuses %s', async (_, parameters) => {
  expect((await freeMember.get('/judgments', parameters)).statusCode).toBe(400);
});

test.each(['/judgments', '/judgment-filters'])('%s needs a session', async (path) => {
  expect((await signedOutClient.get(path)).statusCode).toBe(401);
});

describe('GET /judgment-filters', () => {
  test('lists the courts and years of visible judgments', async () => {
    await createJudgment({ court: 'Sample Tribunal', decidedOn: '2011-05-05' });
    await createJudgment({ court: 'Sample Court', decidedOn: '2024-12-31' });
    await createJudgment({ court: 'Sample Court' });
    await createWithdrawnJudgment({ court: 'Sample Commission', decidedOn: '1990-01-01' });
    const response = await freeMember.get('/judgment-filters');
    expect(response.json()).toEqual({ courts: ['Sample Court', 'Sample Tribunal'], firstYear: 2011, lastYear: 2024 });
  });

  test('has no years for an empty library', async () => {
    const response = await freeMember.get('/judgment-filters');
    expect(response.json()).toEqual({ courts: [], firstYear: null, lastYear: null });
  });
});
