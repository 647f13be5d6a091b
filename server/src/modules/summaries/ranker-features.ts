import { CUE_NAMES, type DocumentSentence, type Passage } from './document.js';
import { deduplicateHashes } from './hashing.js';
import { computeMean, computeSum, predictClasses, ROLES, type Classifiers } from './model.js';
import { extractPassageFeatures, extractRoleFeatures } from './word-features.js';

export interface ClassifiedSentence extends DocumentSentence {
  roleProbabilities: number[];
  holdingProbability: number;
}

export interface ClassifiedPassage extends Passage {
  sentences: ClassifiedSentence[];
  wordProbability: number;
}

export function classifyPassages(classifiers: Classifiers, passages: Passage[]): ClassifiedPassage[] {
  const allSentences = passages.flatMap(({ sentences }) => sentences);
  let sentenceIndex = 0;
  return passages.map((passage) => ({
    ...passage,
    wordProbability: predictClasses(classifiers.passage, extractPassageFeatures(passage))[1]!,
    sentences: passage.sentences.map((sentence) => ({
      ...sentence,
      roleProbabilities: predictClasses(classifiers.role, extractRoleFeatures(sentence, sentenceIndex++, allSentences)),
      holdingProbability: predictClasses(classifiers.holding, sentence.features)[1]!,
    })),
  }));
}

interface WordStatistics {
  passageCount: number;
  weight: number;
}

/** For each passage, the TF-IDF cosine similarity of its words to those of the other passages, weighted by `weights`. */
function computeCentralities(passages: Passage[], weights: number[]): number[] {
  const vocabulary = new Map<number, WordStatistics>();
  const wordsByPassage = passages.map(({ sentences }, index) =>
    deduplicateHashes(Array<number>().concat(...sentences.map(({ wordHashes }) => wordHashes))).map((wordHash) => {
      const word = vocabulary.get(wordHash) ?? { passageCount: 0, weight: 0 };
      word.passageCount += 1;
      word.weight += weights[index]!;
      vocabulary.set(wordHash, word);
      return word;
    }),
  );
  const getRarity = (word: WordStatistics): number => Math.log((passages.length + 1) / word.passageCount);
  const centroidLength = Math.sqrt(
    computeSum([...vocabulary.values()].map((word) => (word.weight * getRarity(word)) ** 2)),
  );
  return wordsByPassage.map((words, index) => {
    const product = computeSum(words.map((word) => getRarity(word) ** 2 * (word.weight - weights[index]!)));
    return product / (centroidLength * Math.sqrt(computeSum(words.map((word) => getRarity(word) ** 2))) || 1);
  });
}

/** Describes each value by itself, against the judgment's other values, and by its neighbours. */
function addContext(values: number[]): number[][] {
  const total = computeSum(values);
  const mean = total / values.length;
  const deviation = Math.sqrt(computeMean(values.map((value) => (value - mean) ** 2))) || 1;
  const sortedValues = values.toSorted((first, second) => second - first);
  let precedingSum = 0;
  return values.map((value, index) => {
    precedingSum += value;
    return [
      value,
      (value - mean) / deviation,
      Math.log1p(sortedValues.indexOf(value)),
      precedingSum / (total || 1),
      values[index - 1] ?? mean,
      values[index + 1] ?? mean,
      computeMean(values.slice(Math.max(0, index - 3), index + 4)),
    ];
  });
}

const computeShare = (sentences: ClassifiedSentence[], predicate: (sentence: ClassifiedSentence) => boolean): number =>
  sentences.filter(predicate).length / sentences.length;

/** Signals whose value in neighbouring passages also matters. */
const CONTEXT_SIGNALS: ((passage: ClassifiedPassage) => number)[] = [
  ({ wordProbability }) => wordProbability,
  ({ sentences }) => Math.max(...sentences.map(({ holdingProbability }) => holdingProbability)),
  ({ sentences }) =>
    Math.log1p(computeSum(sentences.map(({ holdingProbability, isQuoted }) => (isQuoted ? 0 : holdingProbability)))),
  ({ sentences }) =>
    Math.log1p(computeSum(sentences.map(({ wordHashes, isQuoted }) => (isQuoted ? 0 : wordHashes.length)))),
  ({ sentences }) => computeShare(sentences, ({ isQuoted }) => isQuoted),
  ({ sentences }) => computeShare(sentences, ({ cues }) => cues.includes('submission')),
  ({ sentences }) => computeShare(sentences, ({ cues }) => cues.includes('disposition')),
];

/** The ranker's input for each passage of one judgment. */
export function extractRankerFeatures(passages: ClassifiedPassage[]): number[][] {
  const centralities = computeCentralities(
    passages,
    passages.map(({ wordProbability }) => wordProbability),
  );
  const signals = [centralities, ...CONTEXT_SIGNALS.map((getSignal) => passages.map(getSignal))].map(addContext);
  return passages.map(({ sentences }, index) => [
    (index + 1) / passages.length,
    Math.log1p(index),
    Math.log(passages.length - index),
    Math.log(passages.length),
    Math.log(sentences.length),
    computeMean(sentences.map(({ holdingProbability }) => holdingProbability)),
    ...ROLES.map((_role, roleIndex) =>
      computeMean(sentences.map(({ roleProbabilities }) => roleProbabilities[roleIndex]!)),
    ),
    ...CUE_NAMES.map((name) =>
      Math.sqrt(computeShare(sentences, ({ cues, isQuoted }) => !isQuoted && cues.includes(name))),
    ),
    ...signals.flatMap((signal) => signal[index]!),
  ]);
}
