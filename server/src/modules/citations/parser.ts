import { CITATION_FORMATS, type CitationParts } from './formats.js';

export interface CitationMatch {
  /** UTF-16 offsets into the text; `end` is exclusive. */
  start: number;
  end: number;
  /** Equal for every spelling of one citation, such as `2020 99 SCC 101`. */
  key: string;
}

const YEAR_PATTERN = /(?:18|19|20)\d\d/;

function normalizeParts(groups: CitationParts = {}): CitationParts {
  return Object.fromEntries(
    Object.entries(groups).map(([name, value]) => [name, value?.toUpperCase().replace(/[^A-Z\d]|^0+(?=\d)/g, '')]),
  );
}

/** Finds the case citations in `text`, in order and without overlaps. */
export function findCitations(text: string): CitationMatch[] {
  if (!YEAR_PATTERN.test(text)) {
    return [];
  }
  const citations: CitationMatch[] = [];
  for (const { pattern, getKeyParts } of CITATION_FORMATS) {
    // `matchAll` would copy these long patterns on every call.
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      const start = match.index;
      const end = start + match[0].length;
      if (!citations.some((citation) => citation.start < end && start < citation.end)) {
        citations.push({ start, end, key: getKeyParts(normalizeParts(match.groups)).filter(Boolean).join(' ') });
      }
    }
  }
  return citations.sort((first, second) => first.start - second.start);
}

/**
 * The keys of a string that is expected to be a citation, in any letter case. The key of an unknown
 * format is its letters and numbers, so it still equals the same citation with other punctuation.
 */
export function getCitationKeys(citation: string): string[] {
  const upperCaseCitation = citation.toUpperCase();
  const keys = findCitations(upperCaseCitation).map(({ key }) => key);
  if (keys.length > 0) {
    return keys;
  }
  const parts = upperCaseCitation.replace(/(?<=\p{L})[.\s]+/gu, '').match(/[\p{L}\p{M}]+|\p{N}+/gu);
  return parts ? [parts.join(' ')] : [];
}
