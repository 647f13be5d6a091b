import { hashText, type DocumentSentence, type Passage } from './document.js';

const combineHashes = (first: number, second: number): number => Math.imul(first, 0x9e3779b1) ^ (second >>> 1);

function hashWordsAndPairs({ wordHashes, cues, isQuoted }: DocumentSentence): number[] {
  const pairHashes = wordHashes.map((hash, index) => combineHashes(wordHashes[index - 1] ?? 1, hash));
  return wordHashes.concat(
    pairHashes,
    [...cues, `quoted ${isQuoted}`].map((name) => hashText(`cue ${name}`)),
  );
}

const deduplicateHashes = (hashes: number[]): Uint32Array => new Uint32Array(new Set(hashes));

export function extractSentenceFeatures(sentence: DocumentSentence): Uint32Array {
  return deduplicateHashes(hashWordsAndPairs(sentence));
}

export function extractPassageFeatures(passage: Passage): Uint32Array {
  return deduplicateHashes(passage.sentences.flatMap(hashWordsAndPairs));
}

/** Repeating a context feature gives it more weight than one word. */
const CONTEXT_REPEAT_COUNT = 3;

/** A sentence's words, its position in `sentences` and the cues of its neighbours. */
export function extractRoleFeatures(
  sentence: DocumentSentence,
  index: number,
  sentences: DocumentSentence[],
): Uint32Array {
  const contextNames = [
    `decile ${Math.floor((10 * index) / sentences.length)}`,
    `remaining ${Math.floor(Math.log2(sentences.length - index))}`,
    ...[-3, -2, -1, 0, 1].flatMap((offset) => sentences[index + offset]?.cues.map((cue) => `${offset} ${cue}`) ?? []),
  ];
  const contextHashes = contextNames.flatMap((name) => Array<number>(CONTEXT_REPEAT_COUNT).fill(hashText(name)));
  return Uint32Array.from([...extractSentenceFeatures(sentence), ...contextHashes]);
}
