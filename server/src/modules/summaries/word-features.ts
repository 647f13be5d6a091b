import type { DocumentSentence, Passage } from './document.js';
import { deduplicateHashes, hashText } from './hashing.js';

export function extractPassageFeatures(passage: Passage): number[] {
  return deduplicateHashes(Array<number>().concat(...passage.sentences.map(({ features }) => features)));
}

/** Repeating a context feature gives it more weight than one word. */
const CONTEXT_REPEAT_COUNT = 3;

/** A sentence's words, its position in `sentences` and the cues of its neighbours. */
export function extractRoleFeatures(
  sentence: DocumentSentence,
  index: number,
  sentences: DocumentSentence[],
): number[] {
  const contextNames = [
    `decile ${Math.floor((10 * index) / sentences.length)}`,
    `remaining ${Math.floor(Math.log2(sentences.length - index))}`,
    ...[-3, -2, -1, 0, 1].flatMap((offset) => sentences[index + offset]?.cues.map((cue) => `${offset} ${cue}`) ?? []),
  ];
  const contextHashes = contextNames.flatMap((name) => Array<number>(CONTEXT_REPEAT_COUNT).fill(hashText(name)));
  return sentence.features.concat(contextHashes);
}
