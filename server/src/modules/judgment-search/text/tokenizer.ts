import { stem } from 'porter2';
import { findCompounds } from './compounds.js';
import { splitWords, type TextRange, type Word } from './words.js';

export interface Token extends TextRange {
  /** A word's Snowball stem, or a compound's canonical form. */
  term: string;
  /** The index of the token's first word. */
  wordIndex: number;
  /** True for a word inside a compound. The index holds both; a query uses only the compound. */
  isCompoundPart: boolean;
}

export function stemWord(word: string): string {
  return /^[a-z]+$/.test(word) ? stem(word) : word;
}

/** The one tokenizer of judgments, queries and snippets. It removes no stop words. */
export function tokenizeText(text: string, words: Word[] = splitWords(text)): Token[] {
  const remainingCompounds = findCompounds(text).reverse();
  const tokens: Token[] = [];
  let compoundEnd = 0;
  for (const [wordIndex, { text: word, start, end }] of words.entries()) {
    const compound = end > (remainingCompounds.at(-1)?.start ?? Infinity) ? remainingCompounds.pop() : undefined;
    if (compound) {
      compoundEnd = compound.end;
      for (const term of compound.terms) {
        tokens.push({ term, start: compound.start, end: compound.end, wordIndex, isCompoundPart: false });
      }
    }
    if (!compound || compound.keepsFirstWord) {
      tokens.push({ term: stemWord(word), start, end, wordIndex, isCompoundPart: start < compoundEnd });
    }
  }
  return tokens;
}
