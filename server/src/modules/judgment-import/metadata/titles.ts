import { findCitations } from '../../citations/parser.js';

const ROLE =
  '(?:appellant|petitioner|applicant|plaintiff|complainant|claimant|respondent|defendant|opposite part(?:y|ies))';
const ROLE_SUFFIX = new RegExp(
  `(?:\\s*(?:…|\\.{2}|-{2})[\\s.…-]*|\\s+|^)\\(?${ROLE}(?: ?\\(s\\)|s)?\\)?(?: ?/.*)?[.:]?$`,
  'i',
);
const ROLE_PREFIX = new RegExp(`^${ROLE}s? ?:[- ]*`, 'i');
const VERSUS_LINE = /^[-: ]*(?:versus|v e r s u s|vs?|v\/s)[-.: ]*$/i;
const INLINE_TITLE = /^(.{2,}?) (?:versus|vs\.?|Vs\.?|VS\.?|Versus|VERSUS|v\.?|v\/s) (.{2,})$/;
const TITLE_LABEL = /^(?:title|case(?: title| name)?) ?: ?/i;
const KANOON_DATE_SUFFIX = / on \d{1,2} \w+, \d{4}$/;
/** Lines that border a party's name and are not part of it. */
const BOUNDARY_LINE =
  /\b(?:of |\/ ?)\d{4}\b|\d{4}[.)\] ]*$|jurisdiction|^(?:\W*in the )?(?:supreme|high) court|^(?:between|in the matter of|coram|w ?i ?t ?h|before|author|bench|date|j ?u ?d ?g ?e? ?m ?e ?n ?t|o ?r ?d ?e ?r)\b|court$|^[+$*%]|^[^(\d]*\)$/i;
const COUNSEL_LINE =
  /^\(?(?:through|thr\.|by (?:sri|smt|adv|mr)|rep(?:resented|\.)|for (?:the )?(?:appell|petition|respond))/i;
const PARTICULARS = /^(?:aged?|[sdwr]\/o|son of|wife of|residing|resident|advocate$|\d+[,/-])\b/i;
const MAX_NAME_LINE_COUNT = 4;

function endsPartyName(line: string): boolean {
  return [BOUNDARY_LINE, COUNSEL_LINE, PARTICULARS, ROLE_PREFIX, /^2[.)]/].some((pattern) => pattern.test(line));
}

/** Joins the lines of a party's name, up to its counsel, its particulars or the next numbered party. */
function readPartyName([firstLine = '', ...otherLines]: string[]): string {
  const lines = [firstLine.replace(ROLE_PREFIX, ''), ...otherLines].filter(Boolean);
  const endIndex = lines.findIndex(endsPartyName);
  const candidateLines = endIndex < 0 ? lines : lines.slice(0, endIndex);
  const roleLineCount = candidateLines.findIndex((line) => ROLE_SUFFIX.test(line)) + 1;
  // More lines than a name can have include an address.
  const lineCount = [candidateLines.length, roleLineCount].find((count) => count > 0 && count <= MAX_NAME_LINE_COUNT);
  return candidateLines
    .slice(0, lineCount ?? 1)
    .map((line) => line.replace(ROLE_SUFFIX, '').replace(/^1[.)] ?| \.$/g, ''))
    .filter(Boolean)
    .join(' ');
}

/** Reads a cause title that prints the parties above and below a line such as `Versus`. */
function findCauseTitle(lines: string[]): string | undefined {
  const separator = lines.some((line) => VERSUS_LINE.test(line)) ? VERSUS_LINE : /^-? ?and ?[-:]?$/i;
  const separatorIndex = lines.findIndex((line) => separator.test(line));
  const precedingLines = lines.slice(0, Math.max(0, separatorIndex));
  const counselIndex = precedingLines.findIndex((line) => COUNSEL_LINE.test(line));
  const headerLines = counselIndex < 0 ? precedingLines : precedingLines.slice(0, counselIndex);
  const startIndex = Math.max(
    headerLines.findLastIndex((line) => BOUNDARY_LINE.test(line) || findCitations(line).length > 0) + 1,
    headerLines.findLastIndex((line) => ROLE_PREFIX.test(line)),
  );
  const parties = [headerLines.slice(startIndex), lines.slice(separatorIndex + 1)].map(readPartyName);
  return parties.every(Boolean) ? parties.join(' v. ') : undefined;
}

/** Finds a title on one line, or Indian Kanoon's `A vs B on 1 May, 2020` on up to two. */
function findInlineTitle(lines: string[]): string | undefined {
  const index = lines.findIndex((line) => VERSUS_LINE.test(line) || INLINE_TITLE.test(line));
  const line = lines[index];
  if (!line || VERSUS_LINE.test(line)) {
    return undefined;
  }
  const kanoonTitle = [line, `${line} ${lines[index + 1]}`].find((text) => KANOON_DATE_SUFFIX.test(text));
  return (kanoonTitle ?? line)
    .replace(KANOON_DATE_SUFFIX, '')
    .replace(TITLE_LABEL, '')
    .replace(INLINE_TITLE, '$1 v. $2');
}

/** Finds the names of the parties. A title that its publisher abbreviated with `...` is the last resort. */
export function findTitle(frontMatter: string): string | undefined {
  const lines = frontMatter.split('\n');
  const inlineTitle = findInlineTitle(lines);
  if (inlineTitle && !inlineTitle.includes('...')) {
    return inlineTitle;
  }
  return (
    findCauseTitle(lines) ?? inlineTitle ?? lines.find((line) => /^in re\W+\w/i.test(line))?.replace(ROLE_SUFFIX, '')
  );
}
