import { measureWrapWidth, type Line } from './lines.js';

const MIN_PAGE_LENGTH = 300;
const MAX_PAGE_LENGTH = 7000;
/** Bare numbers are page numbers once this many count upwards at page intervals. */
const MIN_PAGE_SEQUENCE_LENGTH = 4;
const MIN_HEADER_REPETITION_COUNT = 3;
const MIN_HEADER_SHARE = 0.75;

const PAGE_LABEL =
  /^(?:Page (?:No\.? ?|\| ?)?\d+(?: of \d+)?|\d+ ?\| ?P ?a ?g ?e|[-:]+ ?\d{1,4} ?[-:]+|Indian Kanoon - http\S+(?: \d+)?)$/i;
const LINE_WITH_PAGE_LABEL = /^(?:.{0,120} Page \d+ of \d+|Page \d+ of \d+ .{0,120})$/;
const KANOON_TITLE = /^.{1,200} vs .{1,200} on \d{1,2} \w+, \d{4}$/;

/** Finds the lines that hold only a page number. */
function findBarePageNumbers(lines: Line[]): Line[] {
  const sequences: { members: Line[]; isolatedCount: number; lastNumber: number; lastOffset: number }[] = [];
  let offset = 0;
  for (const [index, line] of lines.entries()) {
    offset += line.text.length;
    // A number that punctuation follows is the text of a hyperlink, such as the 32 of `Articles 21 and 32.`
    if (!/^\d{1,4}$/.test(line.text) || /^[,.;)](?!\.)/.test(lines[index + 1]?.text ?? '')) {
      continue;
    }
    const number = Number(line.text);
    const existing = sequences.findLast(
      ({ lastNumber, lastOffset }) =>
        lastNumber === number - 1 && offset - lastOffset >= MIN_PAGE_LENGTH && offset - lastOffset <= MAX_PAGE_LENGTH,
    );
    const sequence = existing ?? { members: [], isolatedCount: 0, lastNumber: number, lastOffset: offset };
    sequence.members.push(line);
    sequence.isolatedCount += Number(lines[index + 1]?.hasBlankLineBefore ?? true);
    sequence.lastNumber = number;
    sequence.lastOffset = offset;
    if (!existing) {
      sequences.push(sequence);
    }
  }
  return sequences
    .filter(({ members, isolatedCount }) => members.length >= MIN_PAGE_SEQUENCE_LENGTH || isolatedCount > 1)
    .flatMap(({ members }) => members);
}

/** Finds lines such as `Appeal 12 of 2020 Page 3 of 9`, where the text beside the label repeats. */
function findLabelledFooters(lines: Line[]): Line[] {
  const candidates = lines.filter(({ text }) => LINE_WITH_PAGE_LABEL.test(text));
  const templates = candidates.map(({ text }) => text.replace(/Page \d+/i, ''));
  const repeatedTemplates = new Set(templates.filter((template, index) => templates.indexOf(template) < index));
  return candidates.filter((_, index) => repeatedTemplates.has(templates[index] ?? ''));
}

/** Finds the lines that repeat beside the page numbers of consecutive pages. */
function findRunningHeaders(lines: Line[], pageNumbers: Set<Line>): Line[] {
  const neighborsByPage = lines.flatMap((line, index) =>
    pageNumbers.has(line) ? [lines.slice(Math.max(0, index - 2), index + 3)] : [],
  );
  const repeatedLines = neighborsByPage.flatMap((neighbors, pageIndex) => {
    const pages = neighborsByPage.slice(pageIndex, pageIndex + MIN_HEADER_REPETITION_COUNT);
    return neighbors
      .filter(({ text }) => /\p{Lu}/u.test(text))
      .map(({ text }) => pages.flatMap((page) => page.find((line) => line.text === text) ?? []))
      .filter((repetitions) => new Set(repetitions).size === MIN_HEADER_REPETITION_COUNT)
      .flat();
  });
  // A line that is as common elsewhere is beside the page numbers by chance.
  const neighborLines = new Set(neighborsByPage.flat());
  const headerTexts = [...new Set(repeatedLines.map(({ text }) => text))].filter((text) => {
    const occurrences = lines.filter((line) => line.text === text);
    return occurrences.filter((line) => neighborLines.has(line)).length >= occurrences.length * MIN_HEADER_SHARE;
  });
  return repeatedLines.filter(({ text }) => headerTexts.includes(text));
}

/** Removes page numbers, headers and footers. A header at the very top stays, because it can name the case. */
export function removePageArtifacts(lines: Line[]): Line[] {
  const pageNumbers = new Set([
    ...lines.filter(({ text }) => PAGE_LABEL.test(text)),
    ...findLabelledFooters(lines),
    ...(measureWrapWidth(lines) === null ? [] : findBarePageNumbers(lines)),
  ]);
  const [kanoonTitle, ...laterTitles] = lines.filter(({ text }) => KANOON_TITLE.test(text));
  const headers = new Set([
    ...findRunningHeaders(lines, pageNumbers).filter((line) => line !== lines[0] && line !== kanoonTitle),
    ...laterTitles.filter(({ text }) => text === kanoonTitle?.text),
  ]);
  const isArtifact = (line?: Line): boolean => line !== undefined && (pageNumbers.has(line) || headers.has(line));
  return lines.flatMap((line, index) => {
    if (isArtifact(line)) {
      return [];
    }
    return [isArtifact(lines[index - 1]) ? { ...line, hasBlankLineBefore: false } : line];
  });
}
