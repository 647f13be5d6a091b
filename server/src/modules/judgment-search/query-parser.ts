import { findCitations, getCitationKeys } from '../citations/parser.js';
import { PASSAGE_OVERLAP_WORD_COUNT } from './positions.js';
import { getPartyWords, hasPartySeparator } from './text/party-names.js';
import { stemWord, tokenizeText, type Token } from './text/tokenizer.js';
import { isNumber, splitWords } from './text/words.js';

export interface ParsedQuery {
  /** The terms that rank results, in order and with repetitions. */
  terms: string[];
  /** The terms outside quotation marks. */
  unquotedTerms: string[];
  /** The number of words that `unquotedTerms` came from. A compound counts once. */
  unquotedWordCount: number;
  /** The unstemmed words of each quoted phrase. */
  phrases: string[][];
  /** Terms that every judgment with those phrases has. */
  phraseTerms: string[];
  citationKeys: string[];
  partyWords: string[];
  hasPartySeparator: boolean;
}

/** Indexed and matched in phrases, but not ranked unless a query has no other words. */
const STOP_WORDS = new Set(
  `a an and anr are as at be been by can did do does for from had has have how i if in into is it its of on or ors s
  that the their there this to v versus vs was were what when where whether which who with`
    .split(/\s+/)
    .map(stemWord),
);

/** Phone keyboards replace straight quotation marks with typographic ones. */
const PHRASE_PATTERN = /["“”„«»]([^"“”„«»]*)["“”„«»]/g;

/** Removes the items that match `shouldRemove`, unless none would remain. */
function removeUnlessAll<Item>(items: Item[], shouldRemove: (item: Item) => boolean): Item[] {
  return items.every(shouldRemove) ? items : items.filter((item) => !shouldRemove(item));
}

function removeCitations(text: string): string {
  return findCitations(text).reduceRight((rest, { start, end }) => `${rest.slice(0, start)} ${rest.slice(end)}`, text);
}

/** Splits a phrase that is longer than the overlap of passages into overlapping parts that are not. */
function splitLongPhrase(words: string[]): string[][] {
  if (words.length <= PASSAGE_OVERLAP_WORD_COUNT) {
    return [words];
  }
  return [words.slice(0, PASSAGE_OVERLAP_WORD_COUNT), ...splitLongPhrase(words.slice(PASSAGE_OVERLAP_WORD_COUNT / 2))];
}

/** Omits numbers, because the index holds the number of `498-A` only as part of `498a`. */
function getPhraseTerms(words: string[]): string[] {
  return removeUnlessAll(removeUnlessAll(words, isNumber).map(stemWord), (term) => STOP_WORDS.has(term));
}

function getQueryTokens(text: string): Token[] {
  return tokenizeText(text).filter(({ isCompoundPart }) => !isCompoundPart);
}

/** Parses any string. A pair of quotation marks is the only syntax; other punctuation separates words. */
export function parseQuery(text: string): ParsedQuery {
  // A quoted citation is a citation, so that its other spellings match too.
  const isPhrase = (quotation: string): boolean => splitWords(removeCitations(quotation)).length > 0;
  const phrases = (text.match(PHRASE_PATTERN) ?? [])
    .filter(isPhrase)
    .flatMap((quotation) => splitLongPhrase(splitWords(quotation).map((word) => word.text)));
  const unquotedText = text.replace(PHRASE_PATTERN, (quotation) => (isPhrase(quotation) ? ' , ' : quotation));
  const terms = removeUnlessAll(
    getQueryTokens(text).map(({ term }) => term),
    (term) => STOP_WORDS.has(term),
  );
  const rankedTerms = new Set(terms);
  const unquotedTokens = getQueryTokens(unquotedText).filter(({ term }) => rankedTerms.has(term));
  return {
    terms,
    unquotedTerms: unquotedTokens.map(({ term }) => term),
    unquotedWordCount: new Set(unquotedTokens.map(({ wordIndex }) => wordIndex)).size,
    phrases,
    phraseTerms: phrases.flatMap(getPhraseTerms),
    citationKeys: getCitationKeys(unquotedText),
    partyWords: getPartyWords(removeCitations(unquotedText)),
    hasPartySeparator: hasPartySeparator(unquotedText),
  };
}

/** A `tsquery` literal for consecutive words. A word holds no quote or backslash, so it needs no escaping. */
export function formatPhraseQuery(words: string[]): string {
  return words.map((word) => `'${word}'`).join(' <-> ');
}
