import { endsIntroduction, type Line } from './lines.js';

/** Some PDF fonts map the curly quotation marks to U+2015 and U+2016. */
const QUOTATION_MARK = /["“”―‖]/g;

interface OpenQuotation {
  lineIndex: number;
  isBlock: boolean;
}

function isOpeningMark(text: string, index: number): boolean {
  if (text[index] !== '"') {
    return text[index] === '“' || text[index] === '―';
  }
  const isAfterSeparator = /^[\s([:\-–—]?$/.test(text.charAt(index - 1));
  return index === 0 ? /^" ?[^\s,;)]/.test(text) : isAfterSeparator && /\S/.test(text.charAt(index + 1));
}

/** Finds the lines that start inside a block quotation. A quotation that never closes covers no lines. */
export function findQuotedLines(lines: Line[]): Set<Line> {
  const quotedLines = new Set<Line>();
  let stack: OpenQuotation[] = [];
  for (const [lineIndex, { text }] of lines.entries()) {
    for (const { index } of text.matchAll(QUOTATION_MARK)) {
      const leadingText = index === 0 ? (lines[lineIndex - 1]?.text ?? '') : text.slice(0, index);
      if (!isOpeningMark(text, index)) {
        const quotation = stack.pop();
        const coveredLines = quotation?.isBlock ? lines.slice(quotation.lineIndex + 1, lineIndex + 1) : [];
        coveredLines.forEach((line) => quotedLines.add(line));
      } else if (endsIntroduction(leadingText)) {
        stack = [...stack.filter(({ isBlock }) => isBlock).slice(-1), { lineIndex, isBlock: true }];
      } else if (index === 0 && !/[\p{Ll},]/u.test(leadingText.slice(-1))) {
        // Each paragraph of a long quotation can open again without closing.
        stack = [{ lineIndex, isBlock: true }];
      } else {
        stack.push({ lineIndex, isBlock: false });
      }
    }
  }
  return quotedLines;
}
