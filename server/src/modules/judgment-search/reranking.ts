import type { Database } from '../../db/client.js';
import { getFrequencyWeight } from './bm25.js';
import type { Search } from './matching.js';
import { getPassageIndex, TITLE_PASSAGE_INDEX } from './positions.js';
import { loadPostings, type DocumentPostings } from './postings.js';
import type { WeightedTerm } from './terms.js';

export interface ScoredDocument {
  id: number;
  score: number;
  /** The passages that have the most of the query, best first. */
  passageIndexes: number[];
}

type TermPair = [WeightedTerm, WeightedTerm];

const MAX_SCORED_TERM_COUNT = 24;
const MAX_SNIPPET_PASSAGE_COUNT = 8;
/** A snippet may come from a passage with this fraction of the best passage's score. */
const MIN_SNIPPET_SCORE_RATIO = 0.8;
/** Leaves room for two stop words, as in "right to be heard". */
const MAX_PAIR_DISTANCE = 3;
/** A constant, so it lifts the leading cases on a short topic and hardly affects a long description. */
const LANDMARK_SCORE = 2;
const PAIR_WEIGHT = 0.5;
const OPENING_WEIGHT = 0.5;
/** A term that first occurs in this passage gets half of its opening score. */
const OPENING_PASSAGE_COUNT = 8;
/** BM25's k1 within a passage. It is low, so that distinct terms count for more than repetitions. */
const PASSAGE_SATURATION = 0.5;

/** The distinct pairs of `terms` that are adjacent in `queryTerms`. */
function getTermPairs(queryTerms: string[], terms: WeightedTerm[]): TermPair[] {
  const sequence = queryTerms.map((queryTerm) => terms.find(({ term }) => term === queryTerm));
  const pairs = new Map<string, TermPair>();
  sequence.forEach((second, index) => {
    const first = sequence[index - 1];
    if (first && second && first !== second) {
      pairs.set(`${first.id} ${second.id}`, [first, second]);
    }
  });
  return [...pairs.values()];
}

/** Counts the first positions that a second position follows within `MAX_PAIR_DISTANCE`. Both lists ascend. */
function countPairs(firstPositions: number[] = [], secondPositions: number[] = []): number {
  let pairCount = 0;
  let secondIndex = 0;
  for (const position of firstPositions) {
    while ((secondPositions[secondIndex] ?? Infinity) <= position) {
      secondIndex += 1;
    }
    if ((secondPositions[secondIndex] ?? Infinity) - position <= MAX_PAIR_DISTANCE) {
      pairCount += 1;
    }
  }
  return pairCount;
}

function scoreTerms({ byTermId }: DocumentPostings, terms: WeightedTerm[]): number {
  return terms.reduce((score, term) => score + term.weight * (byTermId.get(term.id)?.weight ?? 0), 0);
}

function scorePairs({ byTermId, wordCount }: DocumentPostings, pairs: TermPair[]): number {
  return pairs.reduce((score, [first, second]) => {
    const pairCount = countPairs(byTermId.get(first.id)?.positions, byTermId.get(second.id)?.positions);
    return score + ((first.weight + second.weight) / 2) * getFrequencyWeight(pairCount, wordCount);
  }, 0);
}

/** Favours early occurrences, because a judgment states its subject in its opening paragraphs. */
function scoreOpening({ byTermId }: DocumentPostings, terms: WeightedTerm[]): number {
  return terms.reduce((score, term) => {
    const firstPassageIndex = getPassageIndex(byTermId.get(term.id)?.positions[0] ?? Infinity);
    return score + term.weight / (1 + firstPassageIndex / OPENING_PASSAGE_COUNT);
  }, 0);
}

/** The score of each passage of the text, by passage index. */
function scorePassages({ byTermId }: DocumentPostings, terms: WeightedTerm[]): Float64Array {
  const lastPosition = Math.max(0, ...Array.from(byTermId.values(), ({ positions }) => positions.at(-1) ?? 0));
  const scores = new Float64Array(getPassageIndex(lastPosition) + 1);
  for (const term of terms) {
    const indexes = byTermId.get(term.id)?.positions.map(getPassageIndex) ?? [];
    let frequency = 0;
    indexes.forEach((index, offset) => {
      frequency += 1;
      if (indexes[offset + 1] !== index) {
        scores[index] = (scores[index] ?? 0) + (term.weight * frequency) / (frequency + PASSAGE_SATURATION);
        frequency = 0;
      }
    });
  }
  scores[TITLE_PASSAGE_INDEX] = 0;
  return scores;
}

function getSnippetPassageIndexes(scores: Float64Array, bestScore: number): number[] {
  const getScore = (index: number): number => scores[index] ?? 0;
  return [...scores.keys()]
    .filter((index) => getScore(index) > MIN_SNIPPET_SCORE_RATIO * bestScore)
    .sort((first, second) => getScore(second) - getScore(first))
    .slice(0, MAX_SNIPPET_PASSAGE_COUNT);
}

/**
 * Scores documents from their word positions: BM25 of the terms, BM25 of adjacent pairs of terms, the best
 * passage, the opening and the landmark flag. The result has the order of `documentIds`.
 */
export async function scoreDocuments(db: Database, search: Search, documentIds: number[]): Promise<ScoredDocument[]> {
  const terms = search.terms.slice(0, MAX_SCORED_TERM_COUNT);
  const pairs = getTermPairs(search.query.terms, terms);
  const documents = await loadPostings(db, documentIds, terms);
  return documents.map((postings) => {
    const passageScores = scorePassages(postings, terms);
    const bestPassageScore = passageScores.reduce((best, score) => Math.max(best, score));
    const score =
      scoreTerms(postings, terms) +
      bestPassageScore +
      PAIR_WEIGHT * scorePairs(postings, pairs) +
      OPENING_WEIGHT * scoreOpening(postings, terms) +
      (postings.isLandmark ? LANDMARK_SCORE : 0);
    return { id: postings.id, score, passageIndexes: getSnippetPassageIndexes(passageScores, bestPassageScore) };
  });
}
