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
const KANOON_DATE_SUFFIX = / on \d{1,2} \w+, \d{4}$/;
/** Lines that border a party's name and are not part of it. */
const BOUNDARY_LINE =
  /\b(?:of |\/ ?)\d{4}\b|\d{4}[.)\] ]*$|jurisdiction|^(?:\W*in the )?(?:supreme|high) court|^(?:between|in the matter of|coram|with|before|judge?ment|order)\b|court$|^[+$*%]/i;
const COUNSEL_LINE =
  /^\(?(?:through|thr\.|by (?:sri|smt|adv|mr)|rep(?:resented|\.)|for (?:the )?(?:appell|petition|respond))/i;
const PARTICULARS = /^(?:aged?|[sdwr]\/o|son of|wife of|residing|resident|advocate$|\d+[,/-])\b/i;
const MAX_NAME_LINE_COUNT = 4;

/** Joins the lines of a party's name, up to its role, counsel, particulars or the next numbered party. */
function readPartyName(lines: string[]): string {
  const nameLines: string[] = [];
  for (const line of lines
    .map((text) => text.replace(ROLE_PREFIX, ''))
    .filter(Boolean)
    .slice(0, MAX_NAME_LINE_COUNT)) {
    if (BOUNDARY_LINE.test(line) || COUNSEL_LINE.test(line) || PARTICULARS.test(line) || /^2[.)]/.test(line)) {
      break;
    }
    nameLines.push(line.replace(ROLE_SUFFIX, '').replace(/^1[.)] ?/, ''));
    if (ROLE_SUFFIX.test(line)) {
      return nameLines.join(' ').trim();
    }
  }
  // Without a role, nothing shows where a name of several lines ends.
  return nameLines[0] ?? '';
}

/** Reads a cause title that prints the parties above and below a line such as `Versus`. */
function findCauseTitle(lines: string[]): string | undefined {
  const separator = lines.some((line) => VERSUS_LINE.test(line)) ? VERSUS_LINE : /^(?:-? ?and ?[-:]?)$/i;
  const separatorIndex = lines.findIndex((line) => separator.test(line));
  const precedingLines = lines.slice(0, Math.max(0, separatorIndex));
  const boundaryIndex = precedingLines.findLastIndex(
    (line) => BOUNDARY_LINE.test(line) || findCitations(line).length > 0,
  );
  const parties = [precedingLines.slice(boundaryIndex + 1), lines.slice(separatorIndex + 1)].map(readPartyName);
  return parties.every(Boolean) ? parties.join(' v. ') : undefined;
}

/** Finds the names of the parties. A title that its publisher abbreviated with `...` is the last resort. */
export function findTitle(frontMatter: string): string | undefined {
  const lines = frontMatter.split('\n');
  const versusIndex = lines.findIndex((line) => VERSUS_LINE.test(line));
  const inlineTitle = lines
    .slice(0, versusIndex < 0 ? undefined : versusIndex)
    .find((line) => INLINE_TITLE.test(line))
    ?.replace(KANOON_DATE_SUFFIX, '')
    .replace(INLINE_TITLE, '$1 v. $2');
  return inlineTitle && !inlineTitle.includes('...') ? inlineTitle : (findCauseTitle(lines) ?? inlineTitle);
}
