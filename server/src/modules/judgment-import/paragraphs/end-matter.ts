import { endsSentence, isProse, type Line } from './lines.js';
import { parseStandaloneHeading } from './opinion-headings.js';

const DOTTED_SIGNATURE = /^[.…_ -]{4,200},? ?(?:C\.?J\.?I?|J)\b/;
const CLOSING_LINES = [
  /^\(?sd\//i,
  /^(?:[([][\p{L} .]{3,50}[)\]] |.{0,25}\d{4}\.? )?(?:Judge|JUDGE|Chief Justice|CHIEF JUSTICE)$/u,
  /^(?:Member ?\(\w+\)|Chairperson)$/i,
  /^[([]Justice [\p{L} .]{3,50}[)\]]/iu,
  /^Headnotes prepared by/,
];
const RECORD_OF_PROCEEDINGS = /^ITEM NO\b/;
/** A judge's name, the place and the date can precede the line that identifies a signature. */
const MAX_LINES_BEFORE_SIGNATURE = 3;
/** A shorter line after a signature can be a registry's note. */
const MIN_TEXT_LINE_LENGTH = 60;

function isClosingLine(text: string): boolean {
  return CLOSING_LINES.some((pattern) => pattern.test(text)) || parseStandaloneHeading(text) !== undefined;
}

/** The index of the first line of the signatures at or after `fromIndex`, or the line count. */
export function findEndMatterStart(lines: Line[], fromIndex: number): number {
  // A closing line that running text follows belongs to a quoted letter or order.
  const lastTextIndex = lines.findLastIndex(({ text }) => text.length >= MIN_TEXT_LINE_LENGTH && isProse(text));
  const signatureIndex = lines.findIndex(
    ({ text }, index) =>
      index >= fromIndex && (DOTTED_SIGNATURE.test(text) || (index >= lastTextIndex && isClosingLine(text))),
  );
  if (signatureIndex < 0) {
    return lines.length;
  }
  const startIndex =
    lines.slice(0, signatureIndex).findLastIndex(({ text }) => isProse(text) || endsSentence(text)) + 1;
  return startIndex >= Math.max(fromIndex, signatureIndex - MAX_LINES_BEFORE_SIGNATURE) ? startIndex : signatureIndex;
}

/** Omits the registry's record of proceedings, which follows the signatures and has numbers of its own. */
export function omitRecordOfProceedings(lines: Line[]): Line[] {
  const signatureIndex = lines.findLastIndex(({ text }) => DOTTED_SIGNATURE.test(text));
  const recordIndex = lines.findIndex(({ text }, index) => index > signatureIndex && RECORD_OF_PROCEEDINGS.test(text));
  return signatureIndex >= 0 && recordIndex >= 0 ? lines.slice(0, recordIndex) : lines;
}
