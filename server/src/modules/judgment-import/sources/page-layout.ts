import { FOOTNOTES_HEADING } from '../paragraphs/footnotes.js';
import { isProse } from '../paragraphs/lines.js';
import type { SourceDocument } from './document.js';
import { buildPrintedLines, findMode, type TextRun } from './printed-lines.js';

type Page = TextRun[];

/** The number of lines at the top, and at the bottom, that can be a header or a footer. */
const MARGIN_LINE_COUNT = 4;
/** Odd and even pages can have different headers. */
const MIN_HEADER_PAGE_SHARE = 0.3;
const MAX_HEADER_OFFSET = 6;
const POINTS_PER_INDENT = 9;
const MIN_PARAGRAPH_GAP_RATIO = 1.25;
const MAX_FOOTNOTE_SIZE_RATIO = 0.9;
const PAGE_NUMBER = /^(?:page ?)?[-:[ ]*\d{1,4}[-:\] ]*(?:(?:of|\/) ?\d+)?$/i;

function getMinHeaderCount(pages: Page[]): number {
  return Math.max(2, pages.length * MIN_HEADER_PAGE_SHARE);
}

function getTemplate({ text }: TextRun): string {
  // The number of a paragraph or a footnote is not masked: `7. Dismissed.` differs from `9. Dismissed.`
  return /^\d+[.)] |^\d+ ?(?:ibid|supra|id\b)/i.test(text) ? text : text.replaceAll(' ', '').replace(/\d+/g, '#');
}

/** Finds the top lines, such as `64 LAW REPORTS`, that start or end with a number that counts the pages. */
function findNumberedHeaders(pages: Page[]): TextRun[] {
  const candidates = pages.flatMap(([line], pageIndex) => {
    const number =
      line && !isProse(line.text) ? /^\d{1,4}(?= \p{Lu}{2})|(?<= )\d{1,4}$/u.exec(line.text)?.[0] : undefined;
    return line && number ? [{ line, firstPageNumber: Number(number) - pageIndex }] : [];
  });
  const usualNumber = findMode(candidates.map(({ firstPageNumber }) => firstPageNumber));
  const headers = candidates.filter(({ firstPageNumber }) => firstPageNumber === usualNumber).map(({ line }) => line);
  return headers.length >= getMinHeaderCount(pages) ? headers : [];
}

/** Finds page numbers, and the lines that repeat at one height near the edge of many pages. */
function findHeadersAndFooters(pages: Page[]): Set<TextRun> {
  const linesByTemplate = new Map<string, TextRun[]>();
  for (const page of pages) {
    for (const line of new Set([...page.slice(0, MARGIN_LINE_COUNT), ...page.slice(-MARGIN_LINE_COUNT)])) {
      linesByTemplate.set(getTemplate(line), [...(linesByTemplate.get(getTemplate(line)) ?? []), line]);
    }
  }
  const isArtifact = (line: TextRun): boolean => {
    const repetitions = linesByTemplate.get(getTemplate(line)) ?? [];
    const alignedCount = repetitions.filter(
      ({ baseline }) => Math.abs(baseline - line.baseline) <= MAX_HEADER_OFFSET,
    ).length;
    return alignedCount >= getMinHeaderCount(pages);
  };
  const takeArtifacts = (lines: TextRun[]): TextRun[] => {
    const count = lines.findIndex((line, index) => !isArtifact(line) && !(index === 0 && PAGE_NUMBER.test(line.text)));
    return count < 0 ? lines : lines.slice(0, count);
  };
  return new Set(pages.flatMap((page) => [...takeArtifacts(page), ...takeArtifacts(page.toReversed())]));
}

/** The index of a page's first footnote: a line that starts with the number of a superscript above it. */
function findFootnoteStart(lines: TextRun[], runs: TextRun[], bodyFontSize: number): number {
  const superscripts = runs.filter(
    ({ text, fontSize }) => /^\d{1,3}$/.test(text.trim()) && fontSize < bodyFontSize * 0.8,
  );
  const startIndex = lines.findIndex((line, index) => {
    const number = /^\d{1,3}(?![\d.)])/.exec(line.text)?.[0];
    const isReferenced = superscripts.some(
      ({ text, baseline }) => text.trim() === number && baseline < line.baseline - line.fontSize,
    );
    const isSmallToPageEnd = (): boolean =>
      lines.slice(index).every(({ fontSize }) => fontSize <= bodyFontSize * MAX_FOOTNOTE_SIZE_RATIO);
    return isReferenced && isSmallToPageEnd();
  });
  return startIndex < 0 ? lines.length : startIndex;
}

function getLineGaps(page: Page): number[] {
  return page.map((line, index) => Math.round(line.baseline - (page[index - 1] ?? line).baseline));
}

/** Writes lines with their indents, and with a blank line where the page has extra space. */
function formatPages(pages: Page[]): string[] {
  const usualGap = findMode(pages.flatMap(getLineGaps).filter((gap) => gap > 0));
  const margin = pages.flat().reduce((minLeft, { left }) => Math.min(minLeft, left), Infinity);
  return pages.flatMap((page) => {
    const gaps = getLineGaps(page);
    return page.flatMap(({ text, left }, index) => {
      const line = ' '.repeat(Math.round((left - margin) / POINTS_PER_INDENT)) + text;
      return (gaps[index] ?? 0) > usualGap * MIN_PARAGRAPH_GAP_RATIO ? ['', line] : [line];
    });
  });
}

/** Converts positioned text into plain text without headers and footers, with the footnotes at its end. */
export function convertPagesToDocument(runsByPage: TextRun[][]): SourceDocument {
  const printedPages = runsByPage.map(buildPrintedLines);
  const artifacts = new Set([...findHeadersAndFooters(printedPages), ...findNumberedHeaders(printedPages)]);
  const pages = printedPages.map((page) => page.filter((line) => !artifacts.has(line)));
  const bodyFontSize = findMode(pages.flat().map(({ fontSize }) => Math.round(fontSize)));
  const footnoteLines = pages.flatMap((page, index) =>
    page.splice(findFootnoteStart(page, runsByPage[index] ?? [], bodyFontSize)),
  );
  const footnotes = footnoteLines
    .map(({ text }) => (/^\d{1,3}(?![\d.)])/.test(text) ? `\n${text}` : ` ${text}`))
    .join('');
  return {
    text: [...formatPages(pages), ...(footnotes ? ['', FOOTNOTES_HEADING + footnotes] : [])].join('\n'),
    pageHeaders: [...new Set([...artifacts].map(({ text }) => text))],
  };
}
