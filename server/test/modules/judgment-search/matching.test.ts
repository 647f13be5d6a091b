import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createJudgment } from '../../support/judgments.js';
import { PROPERTY_OPTIONS, searchTextArbitrary } from '../../support/search-arbitraries.js';
import { searchIds, searchLibrary, setUpEmptyLibrary } from '../../support/search.js';

setUpEmptyLibrary();

async function createJudgments(...texts: string[]) {
  const ids: string[] = [];
  for (const text of texts) {
    ids.push((await createJudgment({ text: `1. ${text}` })).id);
  }
  return ids;
}

describe('provisions', () => {
  test.each([
    ['498A', 0],
    ['u/s 498 A', 0],
    ['section 498', 1],
    ['Art. 19 (1) (a)', 2],
  ])('%j finds only judgment %i', async (query, index) => {
    const ids = await createJudgments('Section 498-A', 'Section 498', 'Article 19(1)(a)', 'Article 19(1)(g)');
    expect(await searchIds(query)).toEqual([ids[index]]);
  });

  test('an article finds its clauses', async () => {
    const ids = await createJudgments('Article 19(1)(a) applies.');
    expect(await searchIds('article 19')).toEqual(ids);
  });
});

describe('phrases', () => {
  test.each([
    ['"right to be heard"', 'He has a right to be heard.', 'His right was not heard, to be sure.'],
    ['"not guilty"', 'She is not guilty.', 'She is guilty, not innocent.'],
    ['"the will"', 'He proved the will.', 'The willing buyer will pay.'],
    ['"Section 498A"', 'Section 498-A applies.', 'Section 498 is a bar.'],
  ])('%s matches only those words', async (query, matchingText, otherText) => {
    const [id] = await createJudgments(matchingText, otherText);
    expect(await searchIds(query)).toEqual([id]);
  });

  test('finds a phrase after more words and repetitions than a tsvector holds', async () => {
    const ids = await createJudgments(`${'the a '.repeat(9000)} the will`);
    expect(await searchIds('"the will"')).toEqual(ids);
  });

  test('finds a quotation that spans two passages', async () => {
    const words = Array.from({ length: 400 }, (_, index) => String(3000 + index));
    const ids = await createJudgments(words.join(' '));
    expect(await searchIds(`"${words.slice(190, 290).join(' ')}"`)).toEqual(ids);
  });

  test('requires every phrase', async () => {
    const [id] = await createJudgments('Mens rea and strict liability.', 'Mens rea, but liability is not strict.');
    expect(await searchIds('"mens rea" "strict liability"')).toEqual([id]);
  });

  test('finds a phrase in the title', async () => {
    const { id } = await createJudgment({ title: 'Varun Mills v. Port Authority' });
    expect(await searchIds('"Varun Mills"')).toEqual([id]);
  });
});

describe('words', () => {
  test('a short query requires every word, in any inflection', async () => {
    const [id] = await createJudgments('The licence was cancelled.', 'The licence was renewed.');
    expect(await searchIds('cancellation of licences')).toEqual([id]);
  });

  test('a short query falls back to some words when no judgment has them all', async () => {
    const [id] = await createJudgments('The licence was cancelled.', 'Bail is granted.');
    expect(await searchIds('licence zeppelin')).toEqual([id]);
  });

  test('a pasted description ranks the closest judgment first', async () => {
    const ids = await createJudgments('The landlord sold the shop.', 'The tenant was evicted for arrears of rent.');
    const description = 'My client is a tenant whose landlord wants to evict him over three months of rent arrears. ';
    expect(await searchIds(description.repeat(50))).toEqual(ids.toReversed());
  });

  test('adjacent words outrank scattered ones', async () => {
    const ids = await createJudgments(
      'Natural heirs came here seeking justice.',
      'Heirs came here seeking natural justice.',
    );
    expect(await searchIds('natural justice')).toEqual(ids.toReversed());
  });

  test.each([
    ['जमानत', 'अभियुक्त की ज़मानत स्वीकार।', 'जमीन का विवाद।'],
    ['ജാമ്യം', 'പ്രതിക്ക് ജാമ്യം അനുവദിച്ചു.', 'ഹർജി തള്ളി.'],
    ['"முன் ஜாமீன்"', 'முன் ஜாமீன் மனு.', 'ஜாமீன் மனு முன்.'],
  ])('finds %s', async (query, matchingText, otherText) => {
    const [id] = await createJudgments(matchingText, otherText);
    expect(await searchIds(query)).toEqual([id]);
  });

  test('a landmark outranks a judgment with the same text', async () => {
    await createJudgment();
    const { id } = await createJudgment({ isLandmark: true });
    expect((await searchIds('licence'))[0]).toBe(id);
  });

  test('punctuation alone finds nothing', async () => {
    await createJudgment();
    expect(await searchLibrary('&|!:*')).toEqual({ items: [], nextCursor: null, totalCount: 0 });
  });

  test('no query causes an error', { timeout: 60_000 }, async () => {
    await createJudgments('The notice u/s 498-A and Art. 19(1)(a) cancelled the licence: 2023 SMPL 41.');
    const property = fc.asyncProperty(searchTextArbitrary, async (query) => {
      expect((await searchIds(query)).length).toBeLessThanOrEqual(1);
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 100 });
  });
});
