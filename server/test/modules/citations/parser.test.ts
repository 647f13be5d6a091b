import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findCitations, getCitationKeys } from '../../../src/modules/citations/parser.js';
import { PROPERTY_OPTIONS, searchTextArbitrary } from '../../support/search-arbitraries.js';

const findKeys = (text: string) => findCitations(text).map(({ key }) => key);

describe('findCitations', () => {
  test.each([
    ['(2020) 99 SCC 101', '2020 99 SCC 101'],
    ['2020 (99) S.C.C. 101', '2020 99 SCC 101'],
    ['2020 99 scc 101', '2020 99 SCC 101'],
    ['(2020)99SCC101', '2020 99 SCC 101'],
    ['(2020) 101 SCC 99', '2020 101 SCC 99'],
    ['2020 Supp(9) SCC 101', '2020 SUPP 9 SCC 101'],
    ['2020 SCC (Crl.) 9001', '2020 SCC CRI 9001'],
    ['(2020) 99 SCC (L & S) 101', '2020 99 SCC LS 101'],
    ['[2020] 99 S.C.R. 101', '2020 99 SCR 101'],
    ['[2020) 99 SCR\n101', '2020 99 SCR 101'],
    ['2020 SCR (99) 101', '2020 99 SCR 101'],
    ['[2020] SUPP. 9 S.C.R. 101', '2020 SUPP 9 SCR 101'],
    ['2020 SCR Supl. (9) 101', '2020 SUPP 9 SCR 101'],
    ['AIR 2020 SC 99001', 'AIR 2020 SC 99001'],
    ['A.I.R. 2020 Supreme Court 99001', 'AIR 2020 SC 99001'],
    ['2020 AIR 99001', 'AIR 2020 SC 99001'],
    ['2020 AIR(Bombay) 9001', 'AIR 2020 BOM 9001'],
    ['2020 AIR SCW 9001', 'AIR 2020 SCW 9001'],
    ['AIRONLINE 2020 PAT 99001', 'AIRONLINE 2020 PAT 99001'],
    ['2020 SCC OnLine P&H 99001', '2020 SCCONLINE PH 99001'],
    ['2020 scc online delhi 99001', '2020 SCCONLINE DEL 99001'],
    ['2020 insc 9001', '2020 INSC 9001'],
    ['2020:PHHC:099001-DB', '2020 PHHC 99001'],
    ['[2020] EWCA Crim 9001', '2020 EWCA CRIM 9001'],
    ['2023 SMPL 41', '2023 SMPL 41'],
  ])('finds the range and key of %j', (citation, key) => {
    expect(findCitations(`(see ${citation}).`)).toEqual([{ start: 5, end: 5 + citation.length, key }]);
  });

  test.each([
    'In 2019 about 40 workers left',
    'THE SAMPLE ACT, 1950 SECTION 3',
    'between 1950 AND 1951',
    'paid on 12.03.2020 INR 500',
    'heard on 12.03.2020 WP 41',
    'Code of 1860 IPC 302',
    '12020 99 SCC 101',
  ])('finds nothing in %j', (text) => {
    expect(findCitations(text)).toEqual([]);
  });

  test('leaves out a parenthesis that encloses the citation', () => {
    expect(findCitations('(2023 SMPL 41)')).toMatchObject([{ start: 1, end: 13 }]);
  });

  test('finds parallel citations in order', () => {
    expect(findKeys('(2020) 99 SCC 101 : AIR 2020 SC 99001')).toEqual(['2020 99 SCC 101', 'AIR 2020 SC 99001']);
  });

  test('gives every spelling of a report citation the same key', () => {
    const parts = fc.tuple(
      fc.integer({ min: 1900, max: 2099 }),
      fc.integer({ min: 1, max: 999 }),
      fc.integer({ min: 1, max: 9999 }),
    );
    const property = fc.property(parts, ([year, volume, page]) => {
      const spellings = `(${year}) ${volume} SCR ${page}; ${year} (${volume}) S.C.R. ${page}; ${year} ${volume} scr ${page}`;
      expect(findKeys(spellings)).toEqual(Array(3).fill(`${year} ${volume} SCR ${page}`));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('returns ascending, disjoint ranges for any text', () => {
    const property = fc.property(searchTextArbitrary, (text) => {
      const offsets = [0, ...findCitations(text).flatMap(({ start, end }) => [start, end]), text.length];
      expect(offsets).toEqual(offsets.toSorted((first, second) => first - second));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('getCitationKeys', () => {
  test('accepts any court code in lower case', () => {
    expect(getCitationKeys('2023 smpl 41')).toEqual(['2023 SMPL 41']);
  });

  test('ignores the punctuation of an unknown format', () => {
    expect(['(2020) 9 Smp. L.R. 78', '2020 9 smplr 78'].flatMap(getCitationKeys)).toEqual(
      Array(2).fill('2020 9 SMPLR 78'),
    );
  });
});
