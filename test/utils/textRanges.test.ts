import { buildFindPattern, findRanges, splitAtRanges } from '../../src/utils/textRanges';

it.each([
  ['NOTICE', 'Notice, and a second notice', ['Notice', 'notice']],
  ['19(1)(a)', 'Article 19(1)(a) and 191a', ['19(1)(a)']],
  ['s. 3', 'S. 302 and so 3', ['S. 3']],
  ['holder’s right', "the holder's\nright", ["holder's\nright"]],
  ['498-A', 'Section 498–A', ['498–A']],
  ['आदेश', 'यह आदेश है', ['आदेश']],
  ['[\\', 'no brackets', []],
  ['a', 'a single letter', []],
])('finds %j in %j', (searchText, text, expectedMatches) => {
  const ranges = findRanges(text, buildFindPattern(searchText));

  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expectedMatches);
});

it('splits at overlapping ranges without losing or repeating text', () => {
  const text = 'abcdefgh';

  const ranges = splitAtRanges(text.length, [
    { start: 4, end: 8 },
    { start: 2, end: 6 },
  ]);

  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(['ab', 'cd', 'ef', 'gh']);
});
