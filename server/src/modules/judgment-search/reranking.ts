import { sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { searchDocuments, searchPostings } from '../../db/schema/judgment-search.js';
import { getFrequencyWeight } from './bm25.js';
import type { Search } from './matching.js';
import { decodePositions, getPassageIndex, TITLE_PASSAGE_INDEX } from './positions.js';
import type { WeightedTerm } from './terms.js';

export interface ScoredDocument {
  id: number;
  score: number;
  /** The passages that have the most of the query, best first. */
  passageIndexes: number[];
}

interface DocumentPostings {
  wordCount: number;
  byTermId: Map<number, { weight: number; positions: number[] }>;
}

type TermPair = [WeightedTerm, WeightedTerm];

const MAX_SCORED_TERM_COUNT = 32;
const MAX_SNIPPET_PASSAGE_COUNT = 8;
/** A snippet may come from a passage with this fraction of the best passage's score. */
const MIN_SNIPPET_SCORE_RATIO = 0.8;
/** Leaves room for two stop words, as in "right to be heard". */
const MAX_PAIR_DISTANCE = 3;
const PAIR_WEIGHT = 0.5;
const PASSAGE_WEIGHT = 0.5;
const PASSAGE_SATURATION = 0.5;

async function loadPostings(
  db: Database,
  documentIds: number[],
  terms: WeightedTerm[],
): Promise<Map<number, DocumentPostings>> {
  type Row = { documentId: number; wordCount: number; termId: number; weight: number; positions: Buffer };
  const { rows } = await db.execute<Row>(sql`
    select document_id as "documentId", word_count as "wordCount", term_id as "termId", weight, positions
    from ${searchDocuments} document join ${searchPostings} posting on posting.document_id = document.id
    where document.id = any(${sql.param(documentIds)}) and term_id = any(${sql.param(terms.map(({ id }) => id))})
  `);
  const documents = new Map<number, DocumentPostings>();
  for (const { documentId, wordCount, termId, weight, positions } of rows) {
    const document = documents.get(documentId) ?? { wordCount, byTermId: new Map() };
    document.byTermId.set(termId, { weight, positions: decodePositions(positions) });
    documents.set(documentId, document);
  }
  return documents;
}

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

/** The passages of the text that have a term, best first. */
function scorePassages({ byTermId }: DocumentPostings, terms: WeightedTerm[]): { index: number; score: number }[] {
  const scores = new Map<number, number>();
  for (const term of terms) {
    const frequencies = new Map<number, number>();
    for (const position of byTermId.get(term.id)?.positions ?? []) {
      const index = getPassageIndex(position);
      frequencies.set(index, (frequencies.get(index) ?? 0) + 1);
    }
    for (const [index, frequency] of frequencies) {
      scores.set(index, (scores.get(index) ?? 0) + (term.weight * frequency) / (frequency + PASSAGE_SATURATION));
    }
  }
  scores.delete(TITLE_PASSAGE_INDEX);
  return Array.from(scores, ([index, score]) => ({ index, score })).sort(
    (first, second) => second.score - first.score || first.index - second.index,
  );
}

/**
 * Scores documents from their word positions: BM25 of the terms, BM25 of adjacent pairs of terms, and the best
 * passage. The result has the order of `documentIds`.
 */
export async function scoreDocuments(db: Database, search: Search, documentIds: number[]): Promise<ScoredDocument[]> {
  const terms = search.terms.slice(0, MAX_SCORED_TERM_COUNT);
  const pairs = getTermPairs(search.query.terms, terms);
  const postingsByDocumentId = await loadPostings(db, documentIds, terms);
  return documentIds.map((id) => {
    const postings = postingsByDocumentId.get(id) ?? { wordCount: 0, byTermId: new Map() };
    const passages = scorePassages(postings, terms).slice(0, MAX_SNIPPET_PASSAGE_COUNT);
    const passageScore = passages[0]?.score ?? 0;
    return {
      id,
      score: scoreTerms(postings, terms) + PAIR_WEIGHT * scorePairs(postings, pairs) + PASSAGE_WEIGHT * passageScore,
      passageIndexes: passages
        .filter(({ score }) => score >= MIN_SNIPPET_SCORE_RATIO * passageScore)
        .map(({ index }) => index),
    };
  });
}
