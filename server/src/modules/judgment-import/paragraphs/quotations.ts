import type { Line } from './lines.js';

const QUOTATION_MARK = /["“”]/g;

function isOpeningMark(text: string, index: number): boolean {
  if (text[index] !== '"') {
    return text[index] === '“';
  }
  const isAfterSeparator = /^[\s([:\-–—]?$/.test(text.charAt(index - 1));
  return index === 0 ? /^" ?[^\s,;)]/.test(text) : isAfterSeparator && /\S/.test(text.charAt(index + 1));
}

/** Finds the lines that start inside a block quotation. A quotation that never closes covers no lines. */
export function findQuotedLines(lines: Line[]): Set<Line> {
  const quotedLines = new Set<Line>();
  let startIndex = 0;
  let depth = 0;
  for (const [lineIndex, { text }] of lines.entries()) {
    for (const { index } of text.matchAll(QUOTATION_MARK)) {
      const isOpening = isOpeningMark(text, index);
      const isBlockStart = index === 0 || /:[\s\-–—]*$/.test(text.slice(Math.max(0, index - 4), index));
      const isInlineTerm = depth > 0 && index === 0 && /[\p{Ll},]$/u.test(lines[lineIndex - 1]?.text.slice(-1) ?? '');
      if (isOpening && isBlockStart && !isInlineTerm) {
        startIndex = lineIndex;
        depth = 1;
      } else if (depth > 0) {
        depth += isOpening ? 1 : -1;
        if (depth === 0) {
          lines.slice(startIndex + 1, lineIndex + 1).forEach((line) => quotedLines.add(line));
        }
      }
    }
  }
  return quotedLines;
}
