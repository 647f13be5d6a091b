export interface Line {
  /** Trimmed, with single spaces, and never empty. */
  text: string;
  indent: number;
  hasBlankLineBefore: boolean;
}

const TAB_WIDTH = 4;
const MAX_WRAPPED_LINE_LENGTH = 140;
/** Patterns anchored at the end of a line read only this many characters. */
const SUFFIX_LENGTH = 40;

const SENTENCE_END = /[.?!।…]["'”’)\]\s]*(?:\[?\d{1,3}\]?)?$|["”]$/;
const ABBREVIATION_END =
  /(?:^|[\s(])(?:mrs?|ms|dr|smt|sri|shri|nos?|rs|vs?|arts?|ss?|secs?|pp?|cl|paras?|vol|exh?|m\/s|u\/s|i\.e|e\.g|p\.?w)\.\d*$/i;
const INTRODUCTION_END =
  /(?::[\s\-–—]*|\b(?:follows|under|below|thus|namely|viz|following \w+)[\s.,;\-–—]*[.,;\-–—])$/i;
const FUNCTION_WORD = /\b(?:the|is|are|was|were|has|have|had|be|that|this|to|not|we|it|in|an?|shall|granted|heard)\b/g;

export function splitLines(text: string): Line[] {
  const lines: Line[] = [];
  let hasBlankLineBefore = false;
  for (const rawLine of text.split(/\r\n|[\n\r\f\v\u0085\u2028\u2029]/)) {
    // PDF producers encode a printed hyphen as U+00AD.
    const line = rawLine
      .replaceAll('\t', ' '.repeat(TAB_WIDTH))
      .replace(/[\p{Cc}\u200B\u200E\u200F\uFEFF]/gu, '')
      .replaceAll('\u00AD', '-');
    const content = line.replace(/\s{2,}|[^\S ]/g, ' ').trim();
    if (content) {
      lines.push({ text: content, indent: line.length - line.trimStart().length, hasBlankLineBefore });
    }
    hasBlankLineBefore = !content;
  }
  return lines;
}

/** The length of a full line in text that is broken into printed lines. Null where each line is a whole block. */
export function measureWrapWidth(lines: Line[]): number | null {
  const lengths = lines.map(({ text }) => text.length).sort((first, second) => first - second);
  const width = lengths[Math.floor(lengths.length * 0.9)] ?? 0;
  const hasBrokenSentence = lines.some(({ text }) => /^[\p{Ll}\p{Lo}][\p{L}\p{M}]+ /u.test(text));
  return width <= MAX_WRAPPED_LINE_LENGTH && hasBrokenSentence ? width : null;
}

export function countCharacters(lines: Line[]): number {
  return lines.reduce((count, { text }) => count + text.length, 0);
}

export function endsSentence(text: string): boolean {
  const suffix = text.slice(-SUFFIX_LENGTH);
  return SENTENCE_END.test(suffix) && !ABBREVIATION_END.test(suffix);
}

/** True for text that leads into a list or a quotation. */
export function endsIntroduction(text: string): boolean {
  return INTRODUCTION_END.test(text.slice(-SUFFIX_LENGTH));
}

/** True for a list item that another item must follow. */
export function endsListItem(text: string): boolean {
  return /(?:;|[;,] (?:and|or),?)$/.test(text.slice(-SUFFIX_LENGTH));
}

export function isUpperCase(text: string): boolean {
  return !/\p{Ll}/u.test(text) && /\p{Lu}{2}/u.test(text);
}

/** True for running text, as opposed to a name, an address, a citation or a table row. */
export function isProse(text: string): boolean {
  const sample = text.slice(0, 300);
  if (/\p{Lo}/u.test(sample)) {
    return sample.includes('।') || sample.length > 50;
  }
  const lowerCaseWordCount = sample.match(/ \p{Ll}/gu)?.length ?? 0;
  const capitalizedWordCount = sample.match(/ \p{Lu}/gu)?.length ?? 0;
  const functionWordCount = sample.toLowerCase().match(FUNCTION_WORD)?.length ?? 0;
  return lowerCaseWordCount > capitalizedWordCount
    ? functionWordCount > 0
    : lowerCaseWordCount > 4 && functionWordCount > 2;
}
