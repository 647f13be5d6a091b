import type { ParsedQuery } from './query-parser.js';
import type { Snippet } from './schemas.js';
import type { WeightedTerm } from './terms.js';
import { tokenizeText } from './text/tokenizer.js';
import { splitWords, type TextRange, type Word } from './text/words.js';

interface Match extends TextRange {
  /** The matched term or phrase. */
  key: string;
  weight: number;
}

export interface Highlighting {
  phrases: string[][];
  termWeights: Map<string, number>;
}

/** About three lines of a result card. */
const SNIPPET_LENGTH = 160;
const LEADING_CONTEXT_LENGTH = 30;
/** Exceeds the IDF of any term. */
const PHRASE_WEIGHT = 100;
/** Highlighting the common words of a long description would cover the whole snippet. */
const MAX_HIGHLIGHTED_TERM_COUNT = 24;
const ELLIPSIS = '…';

export function getHighlighting({ phrases, unquotedTerms }: ParsedQuery, terms: WeightedTerm[]): Highlighting {
  const highlightedTerms = terms
    .filter(({ term }) => unquotedTerms.includes(term))
    .slice(0, MAX_HIGHLIGHTED_TERM_COUNT);
  return { phrases, termWeights: new Map(highlightedTerms.map(({ term, weight }) => [term, weight])) };
}

function findPhraseMatches(words: Word[], phrase: string[]): Match[] {
  const matches: Match[] = [];
  words.forEach(({ start }, wordIndex) => {
    const lastWord = words[wordIndex + phrase.length - 1];
    if (lastWord && phrase.every((word, offset) => words[wordIndex + offset]?.text === word)) {
      matches.push({ start, end: lastWord.end, key: `"${phrase.join(' ')}"`, weight: PHRASE_WEIGHT });
    }
  });
  return matches;
}

function findTextMatches(text: string, words: Word[], { phrases, termWeights }: Highlighting): Match[] {
  const matches = phrases.flatMap((phrase) => findPhraseMatches(words, phrase));
  for (const { term, start, end } of tokenizeText(text, words)) {
    const weight = termWeights.get(term);
    if (weight !== undefined) {
      matches.push({ start, end, key: term, weight });
    }
  }
  return matches.sort((first, second) => first.start - second.start || second.end - first.end);
}

/** The match that starts the window with the highest total weight of distinct matches. */
function findAnchor(matches: Match[]): Match | undefined {
  const scores = matches.map((anchor, index) => {
    const windowEnd = Math.max(anchor.end, anchor.start + SNIPPET_LENGTH - LEADING_CONTEXT_LENGTH);
    const windowMatches = matches.slice(index).filter(({ end }) => end <= windowEnd);
    const weights = new Map(windowMatches.map(({ key, weight }) => [key, weight]));
    return [...weights.values()].reduce((sum, weight) => sum + weight, 0);
  });
  return matches[scores.indexOf(Math.max(...scores))];
}

/** A range of about `SNIPPET_LENGTH` that contains `anchor` and splits no word. */
function getWindow(text: string, words: Word[], anchor: TextRange): TextRange {
  const minStart = Math.min(anchor.start - LEADING_CONTEXT_LENGTH, text.length - SNIPPET_LENGTH);
  const firstWord = minStart > 0 ? words.find((word) => word.start >= minStart) : undefined;
  const start = Math.min(firstWord?.start ?? 0, anchor.start);
  const maxEnd = start + SNIPPET_LENGTH;
  const end = maxEnd < text.length ? (words.findLast((word) => word.end <= maxEnd)?.end ?? 0) : text.length;
  return { start, end: Math.max(end, anchor.end) };
}

/** Merges ascending ranges that overlap, or that only a space or a hyphen separates. */
function mergeRanges(text: string, ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const { start, end } of ranges) {
    const previous = mergedRanges.at(-1);
    if (previous && /^[ -]?$/.test(text.slice(previous.end, start))) {
      previous.end = Math.max(previous.end, end);
    } else {
      mergedRanges.push({ start, end });
    }
  }
  return mergedRanges;
}

/** The excerpt of a paragraph's passage that has the most of the query. Null if it has none of it. */
export function buildExcerpt(
  paragraphText: string,
  passage: TextRange,
  highlighting: Highlighting,
): Pick<Snippet, 'text' | 'highlights'> | null {
  const text = paragraphText.slice(passage.start, passage.end).replace(/\s+/g, ' ').trim();
  const words = splitWords(text);
  const matches = findTextMatches(text, words, highlighting);
  const anchor = findAnchor(matches);
  if (!anchor) {
    return null;
  }
  const window = getWindow(text, words, anchor);
  const prefix = passage.start > 0 || window.start > 0 ? ELLIPSIS : '';
  const suffix = passage.end < paragraphText.length || window.end < text.length ? ELLIPSIS : '';
  const getExcerptOffset = (offset: number): number =>
    prefix.length + Math.min(Math.max(offset, window.start), window.end) - window.start;
  return {
    text: prefix + text.slice(window.start, window.end) + suffix,
    highlights: mergeRanges(text, matches)
      .map(({ start, end }) => ({ start: getExcerptOffset(start), end: getExcerptOffset(end) }))
      .filter(({ start, end }) => start < end),
  };
}
