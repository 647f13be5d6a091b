import { endsIntroduction, endsListItem, endsSentence, isUpperCase, type Line } from './lines.js';

/** A longer paragraph is stored as several rows. */
export const MAX_ROW_LENGTH = 4000;
/** A wrapped line shorter than this share of the width is the last of its block. */
const SHORT_LINE_RATIO = 0.75;

const ITEM_LABEL =
  /^["“'‘]?(?:\(?(?:\d{1,3}|[a-zA-Z]|[ivx]{1,5}|[IVX]{1,5})\)|(?:\d{1,3}(?:\.\d{1,2})*|[a-uw-z]|[ivx]{2,5})\.(?: |$)|\d{1,3}(?:\.\d{1,2})+ \p{Lu}|[•▪])/u;
const UNFINISHED_PHRASE = / (?:the|an|of|to|in|by|for|with)$/;
const SENTENCE_CONTINUATION = /^(?:[\p{Ll},;:)\]]|\.(?!\.))/u;

export function startsListItem(text: string): boolean {
  return ITEM_LABEL.test(text);
}

function startsBlock(line: Line, previous: Line, wrapWidth: number | null): boolean {
  const isPreviousComplete = endsSentence(previous.text) || endsIntroduction(previous.text);
  if (previous.text.length < 8 && !previous.text.replace(ITEM_LABEL, '')) {
    return false;
  }
  if (startsListItem(line.text)) {
    const isPreviousItem = endsListItem(previous.text) || startsListItem(previous.text);
    return wrapWidth === null || isPreviousComplete || isPreviousItem;
  }
  if (SENTENCE_CONTINUATION.test(line.text)) {
    return wrapWidth === null && isPreviousComplete;
  }
  if (wrapWidth === null) {
    return !UNFINISHED_PHRASE.test(previous.text.slice(-10));
  }
  const isPreviousShort = previous.text.length < wrapWidth * SHORT_LINE_RATIO;
  // Double-spaced text has a blank line before every line.
  const isSeparated = line.hasBlankLineBefore && !previous.hasBlankLineBefore;
  if (isPreviousComplete) {
    return isPreviousShort || isSeparated || /^["“]/.test(line.text);
  }
  return isPreviousShort && (isSeparated || (line.hasBlankLineBefore && isUpperCase(previous.text)));
}

function getLineSeparator(previousText: string, text: string): string {
  return /[\p{L}\d]-$|[([“]$/u.test(previousText.slice(-2)) || /^(?:[,;:)\]]|\.(?!\.))/.test(text) ? '' : ' ';
}

function joinLinesWhere(lines: Line[], isBlockStart: (line: Line, previous: Line) => boolean): string[] {
  const parts = lines.map((line, index) => {
    const previous = lines[index - 1];
    if (!previous) {
      return line.text;
    }
    return (isBlockStart(line, previous) ? '\n' : getLineSeparator(previous.text, line.text)) + line.text;
  });
  return lines.length > 0 ? parts.join('').split('\n') : [];
}

/** Joins printed lines into blocks: runs of text, list items and quotations. */
export function joinLines(lines: Line[], wrapWidth: number | null): string[] {
  return joinLinesWhere(lines, (line, previous) => startsBlock(line, previous, wrapWidth));
}

/** Keeps the line breaks of a cause title or a signature block, except those around a lone comma. */
export function joinDisplayLines(lines: Line[]): string[] {
  return joinLinesWhere(lines, (line, previous) => !line.text.startsWith(',') && previous.text !== ',');
}

/** The length of the first row of `text`: up to a block's end if possible, then a sentence's, then a word's. */
function findRowLength(text: string, maxLength: number): number {
  const targetLength = Math.min(maxLength, Math.ceil(text.length * 0.75));
  const prefix = text.slice(0, targetLength);
  const sentenceEnds = [...prefix.matchAll(/(?<=\p{Ll}{4}[.?]["”]?) (?=["“]?\p{Lu})|(?<=।) /gu)];
  const boundaries = [prefix.lastIndexOf('\n'), sentenceEnds.at(-1)?.index ?? -1, prefix.lastIndexOf(' ')];
  return (
    boundaries.find((index) => index > targetLength / 4) ?? (prefix.isWellFormed() ? targetLength : targetLength - 1)
  );
}

/** Splits `text` into rows of at most `maxLength` characters. */
export function splitIntoRows(text: string, maxLength = MAX_ROW_LENGTH): string[] {
  const rows: string[] = [];
  let remainder = text;
  while (remainder.length > maxLength) {
    const length = findRowLength(remainder, maxLength);
    rows.push(remainder.slice(0, length));
    remainder = remainder.slice(length).trimStart();
  }
  return remainder ? [...rows, remainder] : rows;
}
