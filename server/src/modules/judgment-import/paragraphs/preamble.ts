import { countCharacters, endsSentence, isProse, type Line } from './lines.js';
import { parseMarker } from './markers.js';
import { parseInlineHeading, parseStandaloneHeading } from './opinion-headings.js';

export interface DocumentParts {
  frontMatter: Line[];
  headnote: Line[];
  /** The front matter after a headnote: case numbers, counsel and the like. */
  appearances: Line[];
  body: Line[];
  /** The judge that the front matter names as the author of the first opinion. */
  author: string | null;
}

const DOCUMENT_HEADING =
  /^(?:oral|common|cav|final)?(?:judge?ment|order)(?:(?:and)?order)?(?:oral|cav|ofthesupremecourt)?$/;
const DELIVERY_STATEMENT =
  /^The (?:following )?(?:judge?ments?|orders?|opinions?)\b.{0,120}\bw\w{2,3} (?:delivered by\b[\s:-]*(.{0,100})|(?:delivered|as follows)[\s:-]*)$/i;
const HEADNOTE_HEADING = /^(?:HEAD ?NOTES?|Head ?notes?†?|ACT|Issue for Consideration|SYLLABUS|CATCHWORDS)(?: ?:|$)/;
const HEADNOTE_END =
  /^(?:Case Arising From$|[A-Z /]{0,20}(?:ORIGINAL|APPELLATE|INHERENT|ADVISORY|REVIEW)[A-Z /]{0,20} JURISDICTION ?:)/;
const HEADER_FORMULA =
  /^(?:whether|to be referred|for (?:the )?(?:appell|petition|respond)|through|counsel for .{1,30}:|equivalent citations|\(|\[)|\bfor (?:the )?(?:appell|petition|respond)\w+\.?$|\b(?:reserved|pronounced|delivered|decided|heard) on\W*\d[^a-z]*(?:\w+\W+\d{4})?$/i;
const CASE_DESCRIPTION = /^.{0,45}\d+ of \d{4}\b|^.{1,200} (?:v|vs|versus)\.? /i;
/** Notices and the like can put this much running text before the heading of the judgment. */
const MAX_FRONT_MATTER_PROSE_LENGTH = 1200;

function isDocumentHeading(text: string): boolean {
  return (
    text.length < 50 && /^\P{Ll}/u.test(text) && DOCUMENT_HEADING.test(text.toLowerCase().replace(/[^a-z\d]/g, ''))
  );
}

function isOpinionHeading(text: string): boolean {
  // A list of the bench also has lines such as `Justice Rao`.
  const isBenchMember = /^(?:\w+\.? )?(?:justice|lord|lady)\b[^:(]*$/i.test(text);
  return !isBenchMember && (parseStandaloneHeading(text) ?? parseInlineHeading(text)) !== undefined;
}

function isBodyText({ text }: Line): boolean {
  const hasVerb = /\b(?:is|are|was|were|has|have|had|this|these|we)\b/i.test(text);
  return isProse(text) && !HEADER_FORMULA.test(text.slice(0, 200)) && (hasVerb || !CASE_DESCRIPTION.test(text));
}

function isNumberedBodyText(line: Line): boolean {
  const marker = parseMarker(line.text);
  return marker !== undefined && (marker.text.length > 200 || isBodyText({ ...line, text: marker.text }));
}

/** The index of the line after the last announcement of the judgment that precedes its text, or -1. */
function findAnnouncedStart(lines: Line[], fromIndex: number): number {
  let startIndex = -1;
  let proseLength = 0;
  const maxProseLength = Math.min(MAX_FRONT_MATTER_PROSE_LENGTH, countCharacters(lines) / 10);
  for (const [offset, line] of lines.slice(fromIndex).entries()) {
    const index = fromIndex + offset;
    if (DELIVERY_STATEMENT.test(line.text)) {
      return index + 1;
    }
    if (isDocumentHeading(line.text)) {
      startIndex = index + 1;
    } else if (isOpinionHeading(line.text)) {
      startIndex = index;
    }
    proseLength += isBodyText(line) ? line.text.length : 0;
    if (proseLength > maxProseLength || isNumberedBodyText(line)) {
      break;
    }
  }
  return startIndex;
}

/** The index of the first line of running text, or of the number that it follows. */
function findUnannouncedStart(lines: Line[], fromIndex: number): number {
  const index = lines.findIndex((line, lineIndex) => {
    const marker = parseMarker(line.text);
    const isFirstParagraph =
      marker?.number === 1 && marker.style !== 'bare' && (lineIndex === 0 || endsSentence(line.text));
    return lineIndex >= fromIndex && (isFirstParagraph || isBodyText(line));
  });
  const followsNumber = index > fromIndex && parseMarker(lines[index - 1]?.text ?? '')?.style === 'period';
  return Math.max(fromIndex, followsNumber ? index - 1 : index);
}

/** The range of a publisher's headnote. Without an announcement of the judgment, it ends at paragraph 1. */
function findHeadnote(lines: Line[]): { start: number; end: number } | undefined {
  const start = lines.findIndex(({ text }) => HEADNOTE_HEADING.test(text));
  const earlierLines = lines.slice(0, Math.max(start, 0));
  const isInBody =
    earlierLines.some((line) => isNumberedBodyText(line) || isDocumentHeading(line.text)) ||
    countCharacters(earlierLines.filter(isBodyText)) > MAX_FRONT_MATTER_PROSE_LENGTH;
  if (start < 0 || isInBody) {
    return findUntitledHeadnote(lines);
  }
  const findEnd = (isEnd: (text: string) => boolean): number =>
    lines.findIndex(({ text }, index) => index > start && isEnd(text));
  const end = [
    findEnd((text) => HEADNOTE_END.test(text)),
    findEnd((text) => DELIVERY_STATEMENT.test(text) || (isDocumentHeading(text) && /^J[^.]*$/.test(text))),
    findEnd(isOpinionHeading),
    findEnd((text) => parseMarker(text)?.number === 1),
  ].find((index) => index >= 0);
  return end === undefined ? undefined : { start, end };
}

/** A printed report puts its headnote, with no heading, between the bracketed bench and the jurisdiction. */
function findUntitledHeadnote(lines: Line[]): { start: number; end: number } | undefined {
  const start = lines.slice(0, 20).findIndex(({ text }) => /\bJJ?\.? ?\]/.test(text) && !isProse(text)) + 1;
  const end = start > 0 ? lines.findIndex(({ text }) => HEADNOTE_END.test(text)) : -1;
  return end > start ? { start, end } : undefined;
}

/** Separates the cause title and a publisher's headnote from the court's text. */
export function splitPreamble(lines: Line[]): DocumentParts {
  const headnote = findHeadnote(lines);
  const fromIndex = headnote?.end ?? 0;
  const announcedStart = findAnnouncedStart(lines, fromIndex);
  const bodyStart =
    announcedStart >= 0 && announcedStart < lines.length ? announcedStart : findUnannouncedStart(lines, fromIndex);
  const { start, end } = headnote ?? { start: bodyStart, end: bodyStart };
  return {
    frontMatter: lines.slice(0, start),
    headnote: lines.slice(start, end),
    appearances: lines.slice(end, bodyStart),
    body: lines.slice(bodyStart),
    author: DELIVERY_STATEMENT.exec(lines[bodyStart - 1]?.text ?? '')?.[1] || null,
  };
}
