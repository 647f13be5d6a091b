import type { Line } from './lines.js';

/** The line under which the file readers collect a document's footnotes. */
export const FOOTNOTES_HEADING = 'Footnotes';

const MAX_PAGE_LINE_COUNT = 70;
const MAX_FOOTNOTE_LINE_COUNT = 6;
/** A footnote that is not recognised must not hide the ones after it. */
const MAX_NUMBER_STEP = 3;

function isBareNumber(line?: Line): boolean {
  return /^\d{1,3}$/.test(line?.text ?? '');
}

/** The text lines of the footnote whose number is alone on the line at `index`. Empty if it is not a footnote. */
function findFootnoteLines(lines: Line[], index: number, number: number): Line[] {
  const reference = new RegExp(`(?:[\\p{L})”’"] ?|\\D[.,]|\\d{4} ?)${number}(?!\\d)`, 'u');
  const pageLines = lines.slice(Math.max(0, index - MAX_PAGE_LINE_COUNT), index);
  const nextLines = lines.slice(index + 1, index + MAX_FOOTNOTE_LINE_COUNT + 2);
  const endIndex = nextLines.findIndex((line) => line.hasBlankLineBefore || line.text === String(number + 1));
  const noteLines = endIndex < 0 ? nextLines : nextLines.slice(0, endIndex);
  const isFootnote =
    noteLines.length <= MAX_FOOTNOTE_LINE_COUNT &&
    !noteLines.some(({ text }) => /^\d{1,3}\. /.test(text)) &&
    pageLines.some(({ text }) => reference.test(text));
  return isFootnote ? noteLines : [];
}

/** Moves footnotes out of the sentences that a page break made them interrupt. */
export function separateFootnotes(allLines: Line[]): { lines: Line[]; footnotes: string[] } {
  const headingIndex = allLines.findLastIndex(({ text }) => text === FOOTNOTES_HEADING);
  const pageLines = headingIndex > 0 && headingIndex < allLines.length - 1 ? allLines.slice(0, headingIndex) : allLines;
  const footnotes: string[] = [];
  const movedLines = new Set<Line>();
  let lastNumber = 0;
  for (const [index, line] of pageLines.entries()) {
    const number = isBareNumber(line) ? Number(line.text) : 0;
    const isInSequence = number === 1 || (number > lastNumber && number <= lastNumber + MAX_NUMBER_STEP);
    const noteLines = isInSequence && !movedLines.has(line) ? findFootnoteLines(pageLines, index, number) : [];
    if (noteLines.length > 0) {
      footnotes.push([line, ...noteLines].map(({ text }) => text).join(' '));
      [line, ...noteLines].forEach((movedLine) => movedLines.add(movedLine));
      lastNumber = number;
    }
  }
  return {
    lines: pageLines.filter((line) => !movedLines.has(line)),
    footnotes: [...footnotes, ...allLines.slice(pageLines.length + 1).map(({ text }) => text)],
  };
}
