import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 500 };

const FRAGMENTS = [
  ...`"“”'\\&|!:*()[]{}%_.,-/\n`,
  ...'<-> v. licence notice the u/s Art. 498-A 19(1)(a) Cr.P.C. 2020 SCC AIR SC ज़मानत ജാമ്യം ﬁ İ ŉ'.split(' '),
  '(2020) 99 SCC 101',
  '2023 SMPL 41',
];

/** Mixes legal notation, `tsquery` syntax and arbitrary Unicode. */
export const searchTextArbitrary = fc.string({
  unit: fc.oneof(
    { arbitrary: fc.constantFrom(...FRAGMENTS), weight: 5 },
    { arbitrary: fc.constant(' '), weight: 3 },
    { arbitrary: fc.string({ unit: 'grapheme', maxLength: 3 }), weight: 1 },
  ),
  maxLength: 40,
  size: 'max',
});
