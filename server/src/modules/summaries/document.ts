import { CUES } from './cues.js';
import { findDissents, type JudgmentRow } from './opinions.js';
import { splitSentences, type Sentence } from './sentences.js';

export type CueName = keyof typeof CUES;

export interface DocumentSentence extends Sentence {
  paragraphIndex: number;
  wordHashes: number[];
  cues: CueName[];
}

/** A numbered paragraph, with its continuation rows. */
export interface Passage {
  paragraphIndex: number;
  sentences: DocumentSentence[];
}

export const CUE_NAMES = Object.keys(CUES) as CueName[];

/** 32-bit FNV-1a. The committed weights depend on this exact function. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash;
}

/** The training reports lack every occurrence of "judgment" and "order", so no feature may contain them. */
function hashWords(text: string): number[] {
  const words = text
    .toLowerCase()
    .replace(/judgment|order/g, '')
    .replace(/\d+/g, '0')
    .match(/[\p{L}\p{M}]+|0/gu);
  return words?.map(hashText) ?? [];
}

/** The body of the judgment, without headnote, front matter, footnotes or dissents. */
export function buildPassages(rows: JudgmentRow[]): Passage[] {
  const dissents = findDissents(rows);
  const passages: Passage[] = [];
  for (const [paragraphIndex, row] of rows.entries()) {
    if (row.kind !== 'body' || dissents.includes(row.opinionIndex)) {
      continue;
    }
    const sentences = splitSentences(row.text).map((sentence) => ({
      ...sentence,
      paragraphIndex,
      wordHashes: hashWords(sentence.text),
      cues: CUE_NAMES.filter((name) => CUES[name].test(sentence.text)),
    }));
    const previousPassage = passages.at(-1);
    if (row.isContinuation && previousPassage) {
      previousPassage.sentences.push(...sentences);
    } else if (sentences.length > 0) {
      passages.push({ paragraphIndex, sentences });
    }
  }
  return passages;
}
