import { findCitations } from '../../citations/parser.js';
import type { TextRange } from './words.js';

/** A range that has many spellings and one meaning, such as `u/s`, `Cr.P.C.`, `19 (1) (a)` or a citation. */
export interface Compound extends TextRange {
  terms: string[];
  /** False for a provision: section 498-A is not an occurrence of section 498. */
  keepsFirstWord: boolean;
}

/** A letter after a space is a suffix, unless it is the article "a" or starts an abbreviation such as `C.P.C.`. */
const SPACED_SUFFIX = String.raw`\s(?:[A-Hb-h](?!\.\s?[A-Za-z]\b)|a(?=\s*(?:$|[(),;]|(?:of|and|ipc|IPC)\b)))`;
const NON_SUFFIX = String.raw`(?:st|nd|rd|th|\s?[-–]?\s?(?:ipc|IPC|cr?pc|C[Rr]?PC))\b`;
const SUFFIX = String.raw`(?:(?!${NON_SUFFIX})(?:\s?[-–]\s?(?:[A-Z]{1,4}|[a-z])|[A-Za-z]{1,4}|${SPACED_SUFFIX})\b)`;
const CLAUSE = String.raw`\s?\(\s?(?:\d{1,2}(?:-?[A-Za-z])?|[A-Za-z]{1,2}|[ivx]{3,5})\s?\)`;
const PROVISION_PATTERN = new RegExp(String.raw`\b(\d{1,3})(${SUFFIX})?((?:${CLAUSE}){0,4})`, 'g');
const DOTTED_ACRONYM_PATTERN = /\b(?:cr|[a-z])(?:\. ?[a-z]\b){1,5}/gi;

const SYNONYMS: [term: string, pattern: RegExp][] = [
  ['section', /\b(?<!['’./])(?:u\/ss?\b|(?:ss?|secs?)(?=\.?\s?\d))/gi],
  ['articl', /\barts?(?=\.?\s?\d)/gi],
  ['ipc', /\b(?:indian\s)?penal\scode\b/gi],
  ['crpc', /\b(?:code\sof\scriminal\sprocedure|criminal\sprocedure\scode|cr\.?\s?pc)\b/gi],
  ['cpc', /\b(?:code\sof\scivil\sprocedure|civil\sprocedure\scode)\b/gi],
];

const removePunctuation = (text: string): string => text.toLowerCase().replace(/[^a-z\d]/g, '');

/** `19(1)(a)` gives `19`, `19(1)` and `19(1)(a)`, so a search for a provision finds its clauses. */
function findProvisions(text: string): Compound[] {
  const provisions: Compound[] = [];
  for (const match of text.matchAll(PROVISION_PATTERN)) {
    const [provision, number = '', suffix = '', clauses = ''] = match;
    if (suffix || clauses) {
      const terms = [number + removePunctuation(suffix)];
      for (const clause of clauses.split(')').slice(0, -1)) {
        terms.push(`${terms.at(-1)}(${removePunctuation(clause)})`);
      }
      provisions.push({ start: match.index, end: match.index + provision.length, terms, keepsFirstWord: false });
    }
  }
  return provisions;
}

function findMatches(text: string, pattern: RegExp, getTerm: (match: string) => string): Compound[] {
  return Array.from(text.matchAll(pattern), ({ 0: match, index }) => ({
    start: index,
    end: index + match.length,
    terms: [getTerm(match)],
    keepsFirstWord: true,
  }));
}

/** Finds compounds in order. Of two that overlap, the earlier one stays, or else the longer one. */
export function findCompounds(text: string): Compound[] {
  const candidates = [
    ...findCitations(text).map(({ start, end, key }) => ({ start, end, terms: [key], keepsFirstWord: true })),
    ...findProvisions(text),
    ...SYNONYMS.flatMap(([term, pattern]) => findMatches(text, pattern, () => term)),
    ...findMatches(text, DOTTED_ACRONYM_PATTERN, removePunctuation),
  ].sort((first, second) => first.start - second.start || second.end - first.end);
  const compounds: Compound[] = [];
  for (const candidate of candidates) {
    if (candidate.start >= (compounds.at(-1)?.end ?? 0)) {
      compounds.push(candidate);
    }
  }
  return compounds;
}
