/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface Word extends TextRange {
  /** Lower case, without accents, and only letters, marks and digits. */
  text: string;
}

const MAX_WORD_LENGTH = 40;
/** Vowel signs, zero-width joiners and soft hyphens occur inside words. Letters and digits never share a word. */
const WORD_PATTERN = /\p{L}(?:[\p{L}\p{M}\u00ad]|\u200c|\u200d)*|\p{Nd}+/gu;
const ASCII_WORD_PATTERN = /^[A-Za-z\d]+$/;
/** Latin accents, the Devanagari nukta, which writers often omit, and invisible characters. */
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f]|\u093c|[^\p{L}\p{M}\p{Nd}]/gu;
/** In every script from Devanagari to Sinhala, the code point of zero ends in hexadecimal 6. */
const INDIC_DIGIT_PATTERN = /(?=\p{Nd})[\u0966-\u0def]/gu;

function normalizeWord(word: string): string {
  if (ASCII_WORD_PATTERN.test(word)) {
    return word.slice(0, MAX_WORD_LENGTH).toLowerCase();
  }
  const normalizedWord = word
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(INDIC_DIGIT_PATTERN, (digit) => String((digit.charCodeAt(0) % 16) - 6));
  return [...normalizedWord].slice(0, MAX_WORD_LENGTH).join('');
}

/** Splits judgments and queries alike. `498-A`, `498A` and `498 A` all give `498` and `a`. */
export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  for (const { 0: word, index } of text.matchAll(WORD_PATTERN)) {
    const normalizedWord = normalizeWord(word);
    if (normalizedWord) {
      words.push({ text: normalizedWord, start: index, end: index + word.length });
    }
  }
  return words;
}

export function isNumber(word: string): boolean {
  return /^\d+$/.test(word);
}
