import { findCitations } from '../../citations/parser.js';
import { parseParagraphs } from '../paragraphs/parser.js';
import type { ParsedParagraph } from '../paragraphs/types.js';
import { isProse } from '../paragraphs/lines.js';
import { FOOTNOTES_HEADING } from '../paragraphs/footnotes.js';
import type { JudgmentMetadata, SourceDocument } from '../sources/document.js';
import { findOwnCitations, getFrontMatter } from './citations.js';
import { findKnownCourt } from './courts.js';
import { findDecisionDates } from './dates.js';
import { findTitle } from './titles.js';

export interface ExtractedMetadata extends JudgmentMetadata {
  /** `decidedOn` is set only when there is exactly one. */
  candidateDates: string[];
}

const COURT_LINE = /^(?:(?:in|before) )?(?:the )?(?:[\p{L}'’&-]+ ){0,6}(?:court|tribunal|commission)\b[^\d]{0,80}$/iu;
const NON_COURT_WORD =
  /\b(?:v|vs|versus|from|justice [A-Z]|judge?ment|order|reports|through|appellant|petitioner|respondent)s?\b/i;
/** Citations and report series that belong to one court. */
const COURTS_BY_SERIES: [pattern: RegExp, court: string][] = [
  [/\bINSC\b|^AIR \d{4} (?:SC|SUPREME COURT) |\[\d{4}\] (?:SUPP\. )?\d+ S\.C\.R\./, 'Supreme Court of India'],
  [/\bUKSC\b/, 'Supreme Court of the United Kingdom'],
];
const MAX_SIGNATURE_LINE_COUNT = 20;

function findCourt(headerLines: string[]): string | undefined {
  const lines = headerLines.map((line) =>
    line.slice(findCitations(line)[0]?.end).replace(/^(?:court ?:)?\P{L}*/iu, ''),
  );
  const index = lines.findIndex((line) => COURT_LINE.test(line) && !NON_COURT_WORD.test(line));
  const [name, nextLine = ''] = index < 0 ? [] : lines.slice(index);
  // The seat can be on the next line: `HIGH COURT OF JUDICATURE` / `AT PATNA`.
  const fullName =
    /^(?:at|for|of) /i.test(nextLine) || / (?:at|for|of)$/i.test(name ?? '') ? `${name} ${nextLine}` : name;
  return fullName && (findKnownCourt(fullName) ?? fullName);
}

/** The signature blocks, without the footnotes, certificates and records that can follow them. */
function getSignatures(paragraphs: ParsedParagraph[]): string {
  return paragraphs
    .filter(({ kind, isContinuation }) => kind === 'end_matter' && !isContinuation)
    .flatMap(({ text }) => {
      const lines = text.split('\n').slice(0, MAX_SIGNATURE_LINE_COUNT);
      const endIndex = lines.findIndex(
        (line) => line === FOOTNOTES_HEADING || line.startsWith('ITEM NO') || isProse(line),
      );
      return endIndex < 0 ? lines : lines.slice(0, endIndex);
    })
    .join('\n');
}

/** Finds the title, court, date and citation of a document. A field that it does not state is undefined. */
export function extractMetadata({ text, pageHeaders = [], metadata = {} }: SourceDocument): ExtractedMetadata {
  const paragraphs = parseParagraphs(text);
  const frontMatter = getFrontMatter(paragraphs);
  const citation =
    metadata.citation ??
    findOwnCitations(frontMatter)[0] ??
    findOwnCitations(pageHeaders.join('\n')).find((header) => !header.includes('S.C.R'));
  const [, seriesCourt] =
    COURTS_BY_SERIES.find(([pattern]) => pattern.test([citation, ...pageHeaders].join('\n'))) ?? [];
  const candidateDates = metadata.decidedOn
    ? [metadata.decidedOn]
    : findDecisionDates(frontMatter, getSignatures(paragraphs));
  return {
    title: metadata.title ?? findTitle(frontMatter),
    court: seriesCourt ?? metadata.court ?? findCourt([...frontMatter.split('\n'), ...pageHeaders]),
    decidedOn: candidateDates.length === 1 ? candidateDates[0] : undefined,
    citation,
    candidateDates,
  };
}
