import { endsIntroduction, endsSentence, isProse, type Line } from './lines.js';
import { parseMarker } from './markers.js';

/** A line that can open an opinion. */
export interface OpinionHeading {
  lineIndex: number;
  title: string;
  /** True where the opinion's first sentence is on the same line. */
  isInline: boolean;
  /** False for a bare surname, which can also attribute a quotation. */
  isCertain: boolean;
}

const NAME_WORD = String.raw`\p{Lu}[\p{L}'’-]*(?:\. ?| |(?=,))`;
const UPPER_CASE_WORD = String.raw`(?:Dr|\p{Lu}[\p{Lu}'’-]*)(?:\. ?| |(?=,))`;
const OFFICE = String.raw`(?:, ?)?(?:C\.? ?J\.? ?I|A?\.?C\.? ?J|JJ|LJ|J|(?<=, )(?:Judge|JUDGE|Chief Justice))\b\.?`;
const STANCE = String.raw`(?:[Dd]issent|DISSENT|[Cc]oncur|CONCUR|[Mm]ajority|MAJORITY|[Mm]inority|[Oo]ral|ORAL|[Ff]or |[Oo]n behalf|with whom|[Ss]upplement|[Ss]eparate)`;
const QUALIFIER = String.raw`(?:[:,]? ?[([][^()]{0,30}${STANCE}[^()]{0,150}[)\]]|,? (?:partly )?(?:dissenting|concurring)(?: in part)?(?=[.:]|$))`;
const JUDGE = String.raw`(?:${NAME_WORD}){1,6}(?:(?:and|AND|&) (?:${NAME_WORD}){1,6})?${OFFICE}`;
const TITLED_JUDGE = String.raw`(?:(?:M[Rr][Ss]?|M[Ss]|LORD|LADY|Lord|Lady|CHIEF|Chief)\.? )?(?:JUSTICE|Justice|LORD|LADY|Lord|Lady)(?: \p{Lu}[\p{L}.'’-]*){1,5}`;
const OPENING_WORD = '(?:I|We|The|This|These|Leave|Heard|Delay|In|By)';
const SEPARATOR = String.raw`[\s.:\-–—]*`;

const STANDALONE_HEADING = new RegExp(
  String.raw`^(?:\(?(?:Per|PER):? )?((?:${JUDGE}|${TITLED_JUDGE})${QUALIFIER}?)\)?${SEPARATOR}$`,
  'u',
);
const INLINE_HEADING = new RegExp(
  String.raw`^((?=[^,]{0,30}\p{Lu}{3})(?:${UPPER_CASE_WORD}){1,6}${OFFICE}${QUALIFIER}?|${JUDGE}${QUALIFIER}|${JUDGE}(?= ?[:\-–—]| ${OPENING_WORD} ))${SEPARATOR}(?=\p{Lu}[\p{Ll} ])`,
  'u',
);
const DESCRIPTIVE_HEADING =
  /^(?:(?:partly )?(?:dissenting|concurring|separate|majority|minority) (?:opinion|judgment)|dissent|opinion of the court)(?:(?: of| by| per| ?[:(\-–—,]) ?.{1,60})?$/i;
const HEADING_BEFORE_NUMBER = new RegExp(
  String.raw`^(${JUDGE}(?: (?:and|&) ${JUDGE})?${QUALIFIER}?)${SEPARATOR} (?=\d{1,4}\. )`,
  'u',
);
const REFERENCE_TO_COLLEAGUE = /\b(?:I|we)\b.{0,120}\b(?:agree|concur|dissent|regret|brother|sister|brethren)/i;
const SECTION_LABEL = /^(?:part|annexure|schedule|appendix|section|exhibit|form)\b/i;
const OPINION_VOCABULARY = /^(?=.{1,80}$).*(?:dissent|concurr|opinion|justice|judge\b|\bJ\b|order of the court)/i;
const MAX_HEADING_LENGTH = 250;
const MAX_EPIGRAPH_LINE_COUNT = 20;

/** The title in a line that holds only a judge's name or the description of an opinion. */
export function parseStandaloneHeading(text: string): string | undefined {
  if (text.length > MAX_HEADING_LENGTH || SECTION_LABEL.test(text)) {
    return undefined;
  }
  return /^\p{Lu}/u.test(text) && DESCRIPTIVE_HEADING.test(text) ? text : STANDALONE_HEADING.exec(text)?.[1];
}

export function parseInlineHeading(text: string): string | undefined {
  return INLINE_HEADING.exec(text.slice(0, MAX_HEADING_LENGTH))?.[1];
}

/** Splits `Rao, J. 1. Leave granted.` into the heading and the paragraph. */
export function splitHeadingFromNumber(text: string): string[] {
  const [prefix, heading] = HEADING_BEFORE_NUMBER.exec(text.slice(0, MAX_HEADING_LENGTH)) ?? [];
  return prefix && heading ? [heading, text.slice(prefix.length)] : [text];
}

/** True for a short line about a judge or an opinion, in any wording, that paragraph 1 follows. */
function isFreeFormHeading(text: string, nextText: string): boolean {
  const isSentence = isProse(text) && (endsSentence(text) || endsIntroduction(text));
  return OPINION_VOCABULARY.test(text) && parseMarker(nextText)?.number === 1 && !isSentence && !parseMarker(text);
}

/** Finds the lines that name an opinion's author and neither continue a sentence nor follow an introduction. */
export function findOpinionHeadings(lines: Line[]): OpinionHeading[] {
  return lines.flatMap(({ text }, lineIndex) => {
    const standaloneTitle = parseStandaloneHeading(text);
    const title = standaloneTitle ?? parseInlineHeading(parseMarker(text)?.text ?? text);
    const previousText = lines[lineIndex - 1]?.text ?? '';
    const nextText = lines[lineIndex + 1]?.text ?? '';
    if (!title) {
      const isHeading = endsSentence(previousText) && isFreeFormHeading(text, nextText);
      return isHeading ? [{ lineIndex, title: text, isInline: false, isCertain: false }] : [];
    }
    const isPreviousOpen = (isProse(previousText) && previousText.length > 40) || /^\p{Ll}/u.test(previousText);
    const isInSentence = isPreviousOpen && (!endsSentence(previousText) || endsIntroduction(previousText));
    const precedesNumber = lines
      .slice(lineIndex + 1, lineIndex + MAX_EPIGRAPH_LINE_COUNT)
      .map((line) => parseMarker(line.text)?.number)
      .some((number, offset) => standaloneTitle && (number === 1 || (offset === 0 && number !== undefined)));
    if ((isInSentence && !precedesNumber) || (standaloneTitle && /^[\p{Ll},;]/u.test(nextText))) {
      return [];
    }
    const isFullName = /^(?:Dr|\p{Lu})\b|\p{Lu}{3}|JJ|dissent|concur|opinion/u.test(title);
    const isCertain = isFullName || REFERENCE_TO_COLLEAGUE.test(`${text} ${nextText}`.slice(0, 400));
    return [{ lineIndex, title, isInline: !standaloneTitle, isCertain }];
  });
}
