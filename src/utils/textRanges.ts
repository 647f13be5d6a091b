export interface TextRange {
  start: number;
  end: number;
}

const MIN_FIND_LENGTH = 2;

/** Matches `searchText` literally, ignoring case, spacing and the style of quotation marks and dashes. */
export function buildFindPattern(searchText: string): RegExp | undefined {
  const trimmedText = searchText.trim();
  if (trimmedText.length < MIN_FIND_LENGTH) {
    return undefined;
  }
  const source = trimmedText
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(/\s+/g, '\\s+')
    .replace(/['‘’]/g, "['‘’]")
    .replace(/["“”]/g, '["“”]')
    .replace(/[-–—]/g, '[-–—]');
  return new RegExp(source, 'gi');
}

export function findRanges(text: string, pattern: RegExp | undefined): TextRange[] {
  return pattern
    ? Array.from(text.matchAll(pattern), (match) => ({ start: match.index, end: match.index + match[0].length }))
    : [];
}

/** Splits a text of `textLength` at every boundary of `ranges`, which may overlap. */
export function splitAtRanges(textLength: number, ranges: TextRange[]): TextRange[] {
  const boundaries = new Set([0, ...ranges.flatMap(({ start, end }) => [start, end])]);
  const starts = [...boundaries].filter((offset) => offset < textLength).sort((first, second) => first - second);
  return starts.map((start, index) => ({ start, end: starts[index + 1] ?? textLength }));
}

export function findEnclosingRange<Range extends TextRange>(ranges: Range[], offset: number): Range | undefined {
  return ranges.find(({ start, end }) => start <= offset && offset < end);
}
