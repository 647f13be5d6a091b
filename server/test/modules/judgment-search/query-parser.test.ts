import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPhraseQuery, parseQuery } from '../../../src/modules/judgment-search/query-parser.js';
import { tokenizeText } from '../../../src/modules/judgment-search/text/tokenizer.js';
import { PROPERTY_OPTIONS, searchTextArbitrary } from '../../support/search-arbitraries.js';

test.each([
  ['cancellation of the licences', ['cancel', 'licenc']],
  ['to be', ['to', 'be']],
  ['not guilty', ['not', 'guilti']],
  ['498A', ['498a']],
  ['u/s 498 A', ['section', '498a']],
  ['sec.498-a i.p.c.', ['section', '498a', 'ipc']],
  ['498 a ipc', ['498a', 'ipc']],
  ['section 302 a murder', ['section', '302', 'murder']],
  ['S. 151 C.P.C.', ['section', '151', 'cpc']],
  ['Section 302-IPC', ['section', '302', 'ipc']],
  ['302ipc', ['302', 'ipc']],
  ['482 Cr. P.C.', ['482', 'crpc']],
  ['Code of Criminal Procedure', ['crpc']],
  ['Art. 19 (1) (a)', ['articl', '19', '19(1)', '19(1)(a)']],
  ['2020 (99) S.C.C. 101', ['2020 99 SCC 101']],
  ['धारा ३०२', ['धारा', '302']],
  ['Café ﬁre', ['cafe', 'fire']],
])('%j has the terms %j', (query, terms) => {
  expect(parseQuery(query).terms).toEqual(terms);
});

test.each([
  ['"right to be heard"', [['right', 'to', 'be', 'heard']]],
  ['“show-cause notices” licence', [['show', 'cause', 'notices']]],
  ['"bail" "surety"', [['bail'], ['surety']]],
  ['"right to be', []],
  ['"" " & "', []],
  ['"(2020) 99 SCC 101"', []],
])('%j has the phrases %j', (query, phrases) => {
  expect(parseQuery(query).phrases).toEqual(phrases);
});

test.each(['D.K. Rao & Ors. vs State of U.P.', 'Shri D K Rao v/s The State Of Uttar Pradesh, 2023 SMPL 41'])(
  'normalizes the party names of %j',
  (query) => {
    expect(parseQuery(query).partyWords).toEqual(['dk', 'rao', 'state', 'uttar', 'pradesh']);
  },
);

test('no query puts tsquery syntax inside a phrase', () => {
  const property = fc.property(searchTextArbitrary, (text) => {
    for (const phrase of parseQuery(`"${text}"`).phrases) {
      expect(formatPhraseQuery(phrase)).toMatch(/^'[^'\\\s]+'( <-> '[^'\\\s]+')*$/);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the index of a text has every term of that text as a query', () => {
  const property = fc.property(searchTextArbitrary, (text) => {
    expect(tokenizeText(text).map(({ term }) => term)).toEqual(expect.arrayContaining(parseQuery(text).terms));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the index of a text has every term that the text requires as a phrase', () => {
  const property = fc.property(searchTextArbitrary, (text) => {
    const { phraseTerms } = parseQuery(`"${text}"`);
    expect(tokenizeText(text).map(({ term }) => term)).toEqual(expect.arrayContaining(phraseTerms));
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, examples: [['498-A'], ['19(1)']] });
});
