import { getFrequencyWeight } from './bm25.js';
import { buildPhraseFilter, getWordPairHashes } from './phrase-filter.js';
import {
  getPassageIndex,
  getPosition,
  MAX_PASSAGE_WORD_COUNT,
  PASSAGE_OVERLAP_WORD_COUNT,
  TITLE_PASSAGE_INDEX,
} from './positions.js';
import { tokenizeText } from './text/tokenizer.js';
import { splitWords, type Word } from './text/words.js';

export interface SourceParagraph {
  id: string;
  text: string;
}

export interface Passage {
  passageIndex: number;
  paragraphId: string | null;
  startOffset: number;
  endOffset: number;
  /** A `tsvector` literal. */
  words: string;
}

export interface Posting {
  term: string;
  weight: number;
  positions: number[];
}

export interface AnalyzedDocument {
  passages: Passage[];
  postings: Posting[];
  phraseFilter: Buffer;
  wordCount: number;
}

const PASSAGE_STRIDE = MAX_PASSAGE_WORD_COUNT - PASSAGE_OVERLAP_WORD_COUNT;
/** Added to the weight of a term in the title, so that a case outranks the judgments that discuss it. */
const TITLE_WEIGHT = 0.5;

function addPosition(positionsByKey: Map<string, number[]>, key: string, position: number): void {
  const positions = positionsByKey.get(key);
  if (!positions) {
    positionsByKey.set(key, [position]);
  } else if (positions.at(-1) !== position) {
    positions.push(position);
  }
}

/** A word holds no quote or backslash, so it needs no escaping. */
function formatTsvector(words: Word[]): string {
  const positionsByWord = new Map<string, number[]>();
  words.forEach(({ text }, index) => addPosition(positionsByWord, text, index + 1));
  return Array.from(positionsByWord, ([word, positions]) => `'${word}':${positions.join(',')}`).join(' ');
}

function buildPosting(term: string, positions: number[], wordCount: number): Posting {
  const isInTitle = positions.some((position) => getPassageIndex(position) === TITLE_PASSAGE_INDEX);
  return { term, positions, weight: getFrequencyWeight(positions.length, wordCount) + (isInTitle ? TITLE_WEIGHT : 0) };
}

/** Converts a judgment into the rows of the search index. */
export function analyzeDocument(title: string, paragraphs: SourceParagraph[]): AnalyzedDocument {
  const passages: Passage[] = [];
  const positionsByTerm = new Map<string, number[]>();
  const wordPairHashes: number[] = [];
  let wordCount = 0;
  for (const { id, text } of [{ id: null, text: title }, ...paragraphs]) {
    const words = splitWords(text);
    wordCount += words.length;
    getWordPairHashes(words.map((word) => word.text)).forEach((hash) => wordPairHashes.push(hash));
    for (const { term, wordIndex } of tokenizeText(text, words)) {
      const passageIndex = passages.length + Math.floor(wordIndex / PASSAGE_STRIDE);
      addPosition(positionsByTerm, term, getPosition(passageIndex, wordIndex % PASSAGE_STRIDE));
    }
    // A text without words gets an empty passage, so the title always has TITLE_PASSAGE_INDEX.
    for (let wordIndex = 0; wordIndex < Math.max(words.length, 1); wordIndex += PASSAGE_STRIDE) {
      passages.push({
        passageIndex: passages.length,
        paragraphId: id,
        startOffset: words[wordIndex - 1]?.end ?? 0,
        endOffset: words[wordIndex + MAX_PASSAGE_WORD_COUNT]?.start ?? text.length,
        words: formatTsvector(words.slice(wordIndex, wordIndex + MAX_PASSAGE_WORD_COUNT)),
      });
    }
  }
  const postings = Array.from(positionsByTerm, ([term, positions]) => buildPosting(term, positions, wordCount));
  return { passages, postings, phraseFilter: buildPhraseFilter(wordPairHashes), wordCount };
}
