const K1 = 1.2;
const B = 0.75;
/** A constant instead of the library's average, so that a stored weight does not depend on other judgments. */
const TYPICAL_WORD_COUNT = 4000;

/** BM25's term frequency component, from 0 to 1. */
export function getFrequencyWeight(frequency: number, documentWordCount: number): number {
  return frequency / (frequency + K1 * (1 - B + (B * documentWordCount) / TYPICAL_WORD_COUNT));
}

export function getInverseDocumentFrequency(termDocumentCount: number, libraryDocumentCount: number): number {
  return Math.log(1 + (libraryDocumentCount - termDocumentCount + 0.5) / (termDocumentCount + 0.5));
}
