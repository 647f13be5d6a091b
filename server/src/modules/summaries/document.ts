import { CUES } from './cues.js';
import { deduplicateHashes, hashText, hashWordPairs, hashWords } from './hashing.js';
import { findDissents, type JudgmentRow } from './opinions.js';
import { splitSentences, type Sentence } from './sentences.js';

export type CueName = keyof typeof CUES;

export interface DocumentSentence extends Sentence {
  paragraphIndex: number;
  wordHashes: number[];
  cues: CueName[];
  /** The distinct hashes of the words, word pairs and cues. */
  features: number[];
}

/** A numbered paragraph, with its continuation rows. */
export interface Passage {
  paragraphIndex: number;
  sentences: DocumentSentence[];
}

export const CUE_NAMES = Object.keys(CUES) as CueName[];

function analyzeSentence({ text, isQuoted }: Sentence, paragraphIndex: number): DocumentSentence {
  const wordHashes = hashWords(text);
  const cues = CUE_NAMES.filter((name) => CUES[name].test(text));
  const cueHashes = [...cues, `quoted ${isQuoted}`].map((name) => hashText(`cue ${name}`));
  const features = deduplicateHashes(wordHashes.concat(hashWordPairs(wordHashes), cueHashes));
  return { text, isQuoted, paragraphIndex, wordHashes, cues, features };
}

/** The body of the judgment, without headnote, front matter, footnotes or dissents. */
export function buildPassages(rows: JudgmentRow[]): Passage[] {
  const dissents = findDissents(rows);
  const passages: Passage[] = [];
  for (const [paragraphIndex, row] of rows.entries()) {
    if (row.kind !== 'body' || dissents.includes(row.opinionIndex)) {
      continue;
    }
    const sentences = splitSentences(row.text).map((sentence) => analyzeSentence(sentence, paragraphIndex));
    const previousPassage = passages.at(-1);
    if (row.isContinuation && previousPassage) {
      previousPassage.sentences.push(...sentences);
    } else if (sentences.length > 0) {
      passages.push({ paragraphIndex, sentences });
    }
  }
  return passages;
}
