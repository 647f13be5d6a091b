import type { Summary, SummarySentence } from '../../db/schema/summaries.js';
import {
  countSpecificWords,
  hasBackReference,
  hasDependentOpening,
  isAncillaryOrder,
  isCompleteSentence,
} from './cues.js';
import { buildPassages, type CueName } from './document.js';
import { predictImportance, ROLES, type SummaryModel } from './model.js';
import type { JudgmentRow } from './opinions.js';
import { classifyPassages, extractRankerFeatures, type ClassifiedSentence } from './ranker-features.js';

const MAX_RATIO_COUNT = 3;
/** With the final order, and before any direction that accompanies it. */
const MAX_HOLDING_COUNT = 4;
const MIN_HOLDING_COUNT = 3;
const RANKED_PARAGRAPH_COUNT = 5;
const MIN_WORD_COUNT = 9;
const MAX_WORD_COUNT = 110;
const SUFFICIENT_SPECIFIC_WORD_COUNT = 5;
/** A further ratio sentence must score at least this fraction of the best sentence. */
const RATIO_SCORE_FRACTION = 0.7;
const MAX_WORD_OVERLAP = 0.7;
/** The final order is among this many closing sentences. */
const CLOSING_SENTENCE_COUNT = 60;
/** Within this many closing sentences, the first disposition is the main one. */
const OPERATIVE_SENTENCE_COUNT = 6;

const EXCLUDING_CUES: CueName[] = ['submission', 'lowerCourtView', 'issue', 'formality'];

interface Candidate extends ClassifiedSentence {
  /** The ranker's probability for the sentence's paragraph. */
  importance: number;
}

function getRoleProbability(sentence: Candidate, role: (typeof ROLES)[number]): number {
  return sentence.roleProbabilities[ROLES.indexOf(role)]!;
}

function sortByScore(candidates: Candidate[], getScore: (candidate: Candidate) => number): Candidate[] {
  return candidates
    .map((candidate) => ({ candidate, score: getScore(candidate) }))
    .sort((first, second) => second.score - first.score)
    .map(({ candidate }) => candidate);
}

function isOwnStatement({ text, cues, isQuoted, wordHashes: { length: wordCount } }: Candidate): boolean {
  return (
    !isQuoted &&
    wordCount >= MIN_WORD_COUNT &&
    wordCount <= MAX_WORD_COUNT &&
    isCompleteSentence(text) &&
    !cues.some((cue) => cue === 'disposition' || EXCLUDING_CUES.includes(cue))
  );
}

function scoreStatement(sentence: Candidate): number {
  const { text, cues } = sentence;
  const learnedScore = sentence.importance * sentence.holdingProbability * getRoleProbability(sentence, 'reasoning');
  return (
    learnedScore *
    Math.min(1, countSpecificWords(text) / SUFFICIENT_SPECIFIC_WORD_COUNT) ** 2 *
    (cues.includes('ownView') || cues.includes('principle') ? 1.5 : 1) *
    (cues.includes('precedent') ? 0.3 : 1) *
    (cues.includes('relief') ? 0.5 : 1) *
    (hasDependentOpening(text) ? 0.1 : 1) *
    (hasBackReference(text) ? 0.5 : 1)
  );
}

/** The sentence that disposes of the case, or else the closing sentence most likely to be a ruling. */
function findFinalOrder(candidates: Candidate[]): Candidate | undefined {
  const closingSentences = candidates.slice(-CLOSING_SENTENCE_COUNT);
  const dispositions = closingSentences.filter(
    ({ cues, text, isQuoted }) => cues.includes('disposition') && !isQuoted && !isAncillaryOrder(text),
  );
  // A law report closes with its own two or three words, such as "Appeal dismissed."
  const courtDispositions = dispositions.filter(({ wordHashes }) => wordHashes.length > 3);
  const operativeSentences = candidates.slice(-OPERATIVE_SENTENCE_COUNT);
  return (
    courtDispositions.find((sentence) => operativeSentences.includes(sentence)) ??
    courtDispositions.at(-1) ??
    dispositions.at(-1) ??
    sortByScore(
      closingSentences,
      (sentence) => getRoleProbability(sentence, 'ruling') * (sentence.cues.includes('formality') ? 0.1 : 1),
    )[0]
  );
}

/** The relief or direction that accompanies the final order, such as a remand or a release. */
function findDirection(candidates: Candidate[], finalOrder: Candidate): Candidate | undefined {
  const directions = candidates
    .slice(-OPERATIVE_SENTENCE_COUNT)
    .filter((sentence) => sentence !== finalOrder && getRoleProbability(sentence, 'ruling') > 0.5)
    .filter(
      ({ cues, text, isQuoted, wordHashes }) =>
        !isQuoted &&
        wordHashes.length >= MIN_WORD_COUNT &&
        isCompleteSentence(text) &&
        !hasDependentOpening(text) &&
        !cues.some((cue) => EXCLUDING_CUES.includes(cue)),
    );
  return sortByScore(directions, (sentence) => getRoleProbability(sentence, 'ruling'))[0];
}

function repeatsSentence(candidate: Candidate, selected: Candidate): boolean {
  const selectedWords = new Set(selected.wordHashes);
  const candidateWords = [...new Set(candidate.wordHashes)];
  return candidateWords.filter((word) => selectedWords.has(word)).length > MAX_WORD_OVERLAP * candidateWords.length;
}

/** The court's own best statements, best first, without near repeats. */
function selectStatements(candidates: Candidate[]): Candidate[] {
  const statements: Candidate[] = [];
  for (const candidate of sortByScore(candidates.filter(isOwnStatement), scoreStatement)) {
    if (
      statements.length < MAX_RATIO_COUNT + MAX_HOLDING_COUNT &&
      !statements.some((selected) => repeatsSentence(candidate, selected))
    ) {
      statements.push(candidate);
    }
  }
  return statements;
}

/** Selects sentences from the judgment and writes none. Returns null when the court states no reasons of its own. */
export function summarizeJudgment({ classifiers, ranker }: SummaryModel, rows: JudgmentRow[]): Summary | null {
  const passages = classifyPassages(classifiers, buildPassages(rows));
  const importances = extractRankerFeatures(passages).map((features) => predictImportance(ranker, features));
  const rankedPassages = passages.map((passage, index) => ({ ...passage, importance: importances[index]! }));
  const candidates = rankedPassages.flatMap(({ sentences, importance }) =>
    sentences.map((sentence) => ({ ...sentence, importance })),
  );

  const finalOrder = findFinalOrder(candidates);
  const statements = selectStatements(candidates.filter((candidate) => candidate !== finalOrder));
  const [bestStatement] = statements;
  if (!bestStatement || !finalOrder) {
    return null;
  }
  // A short judgment keeps enough statements for its holdings, of which the final order is one.
  const maxRatioCount = Math.max(1, Math.min(MAX_RATIO_COUNT, statements.length - (MIN_HOLDING_COUNT - 1)));
  const ratio = statements
    .slice(0, maxRatioCount)
    .filter((statement) => scoreStatement(statement) >= RATIO_SCORE_FRACTION * scoreStatement(bestStatement));
  const direction = findDirection(candidates, finalOrder);
  const holdings = [...statements.slice(ratio.length, ratio.length + MAX_HOLDING_COUNT - 1), finalOrder];
  if (direction && !ratio.includes(direction)) {
    holdings.push(direction);
  }
  const bestPassages = rankedPassages
    .sort((first, second) => second.importance - first.importance)
    .slice(0, RANKED_PARAGRAPH_COUNT);

  const listInReadingOrder = (selected: Candidate[]): SummarySentence[] =>
    candidates
      .filter((candidate) => selected.includes(candidate))
      .map(({ text, paragraphIndex }) => ({ text, paragraphIndex }));
  return {
    ratio: listInReadingOrder(ratio),
    holdings: listInReadingOrder(holdings),
    paragraphRefs: [...new Set([...bestPassages, ...ratio, ...holdings].map(({ paragraphIndex }) => paragraphIndex))],
  };
}
