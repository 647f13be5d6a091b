import { describe, expect, test } from 'vitest';
import { createJudgment } from '../../support/judgments.js';
import { searchIds, setUpEmptyLibrary } from '../../support/search.js';

setUpEmptyLibrary();

describe('citations', () => {
  test.each(['2020 (99) S.C.C. 101', '2020 99 scc 101', '"(2020) 99 SCC 101"'])(
    '%s finds the judgment, then those that cite it',
    async (query) => {
      await createJudgment({ citation: '(2020) 101 SCC 99' });
      const citing = await createJudgment({ text: '1. We follow [2020] 99 SCC 101.' });
      const cited = await createJudgment({ citation: '(2020) 99 SCC 101' });
      expect(await searchIds(query)).toEqual([cited.id, citing.id]);
    },
  );

  test.each([
    ['2023 SMPL 41', '2023 smpl 41'],
    ['(2020) 9 Smp. L.R. 78', '2020 9 smp lr 78'],
  ])('finds %s as %s', async (citation, query) => {
    const { id } = await createJudgment({ citation });
    expect(await searchIds(query)).toEqual([id]);
  });

  test('filters apply to a cited judgment', async () => {
    await createJudgment({ citation: '2023 SMPL 41' });
    expect(await searchIds('2023 SMPL 41', { court: 'Other Court' })).toEqual([]);
  });
});

describe('party names', () => {
  test.each([
    'Varunika Mills v. State of Uttar Pradesh',
    'varunika mills vs state of up',
    'State of U.P. versus Varunika Mills Limited',
    'varunika mills',
    'Varunika Mills case 2020',
    'varunika',
    'varunkia',
    'Varoonika Mils v State',
  ])('%j puts the case before a judgment that discusses it', async (query) => {
    await createJudgment({ text: '1. Varunika Mills v. State of Uttar Pradesh binds us. Varunika Mills is followed.' });
    const { id } = await createJudgment({
      title: 'M/s Varunika Mills Ltd. & Ors. v. The State of Uttar Pradesh',
      text: '1. Varunika Mills appeals.',
    });
    expect((await searchIds(query))[0]).toBe(id);
  });

  test('an exact name precedes a similar one', async () => {
    const exact = await createJudgment({ title: 'Taran v. Port Authority', decidedOn: '2001-01-01' });
    const similar = await createJudgment({ title: 'Tarun v. Port Authority' });
    expect(await searchIds('Taran v Port Authority')).toEqual([exact.id, similar.id]);
  });

  test('initials separate two parties with one surname', async () => {
    const { id } = await createJudgment({ title: 'D.K. Velan v. Port Authority', decidedOn: '2001-01-01' });
    await createJudgment({ title: 'R.S. Velan v. Port Authority' });
    expect((await searchIds('dk velan'))[0]).toBe(id);
  });
});
