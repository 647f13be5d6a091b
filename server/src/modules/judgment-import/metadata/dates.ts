import { format, isValid, parse } from 'date-fns';

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\\.?';
const DAY = '\\d{1,2}(?: ?(?:st|nd|rd|th))?';
const DATE = [
  `${DAY}(?: day)?(?: of)?[ ,-]{0,2}${MONTH}[ ,-]{0,3}\\d{4}`,
  `${MONTH} ${DAY}[ ,]{1,3}\\d{4}`,
  '\\d{1,2}[./-]\\d{1,2}[./-]\\d{4}',
  '\\d{4}[./-]\\d\\d[./-]\\d\\d',
].join('|');
const DECISION_LABEL =
  '(?:decided|pronounced|delivered|given|handed down) on(?: this)?(?: the)?|date of (?:the )?(?:judge?ment|decision|order|pronouncement)|(?:decision|judgment|order) date|dated this(?: the)?|(?:decided|pronounced|delivered)(?= ?:)';
const WEEKDAY = '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day,? (?:the )?)?';

const LABELLED_DATE = new RegExp(
  `(?:${DECISION_LABEL})(?<!\\b(?:impugned|from|against|arising)\\b.{0,200})[\\s:.\\-–]*${WEEKDAY}(${DATE})(?!\\d)`,
  'gi',
);
const DATE_LINE = new RegExp(
  `(?<!(?:reserved|heard|hearing|argued)[a-z :.-]{0,12}\\n|dated\\n)^(?:dated?[ :.-]*(?:the )?)?${WEEKDAY}(${DATE})\\.?$`,
  'gim',
);
/** A place, a judge's name or a stenographer's initials can share the line. */
const SIGNATURE_DATE = new RegExp(`(?<!\\d)(?<!(?:uploaded|corrected|reserved).{0,12})(${DATE})(?!\\d)`, 'gi');
const KANOON_DATE = new RegExp(` vs .* on (${DATE})$`, 'gim');
/** Numeric dates are day first, as Indian and British courts write them. */
const DATE_FORMATS = ['d MMM yyyy', 'MMM d yyyy', 'd M yyyy', 'yyyy M d'];

function parseDate(text: string): string[] {
  const tokens = text.match(/\d+|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec/gi) ?? [];
  const date = DATE_FORMATS.map((pattern) => parse(tokens.join(' '), pattern, 0)).find(isValid);
  return date ? [format(date, 'yyyy-MM-dd')] : [];
}

function findDates(text: string, pattern: RegExp): string[] {
  // OCR reads the digit 1 as I or l.
  const repairedText = text.replace(/(?<=\b\d) ?[Il](?=, ?\d{4})|\b[Il] ?(?=\d?, ?\d{4})/g, '1');
  return [...new Set([...repairedText.matchAll(pattern)].flatMap(([, date = '']) => parseDate(date)))];
}

/**
 * Finds the date of the decision in the most authoritative position that has one: a label such as `Decided on`, the
 * signatures, a line of its own in the front matter, or the publisher's title. Several results are a conflict.
 */
export function findDecisionDates(frontMatter: string, signatures: string): string[] {
  const candidates = [
    findDates(frontMatter, LABELLED_DATE),
    findDates(signatures, SIGNATURE_DATE),
    findDates(frontMatter, DATE_LINE),
    findDates(frontMatter, KANOON_DATE),
  ].filter((dates) => dates.length > 0);
  const [bestDates = [], ...otherDates] = candidates;
  const confirmedDates = bestDates.filter((date) => otherDates.flat().includes(date));
  return confirmedDates.length > 0 ? confirmedDates : bestDates;
}
