import { z } from 'zod';
import type { Context } from '../../context.js';
import type { Database } from '../../db/client.js';
import { runWithCustomPlans } from '../../db/transactions.js';
import { decodeCursor, encodeCursor } from '../../utils/pagination.js';
import { browseJudgments } from './browsing.js';
import { findMatches, type Search } from './matching.js';
import { findNamedDocuments } from './named-judgments.js';
import { parseQuery } from './query-parser.js';
import { scoreDocuments, type ScoredDocument } from './reranking.js';
import { loadResults } from './results.js';
import type { JudgmentSearchPage, JudgmentSearchQuery } from './schemas.js';
import { getWeightedTerms } from './terms.js';

/** Independent of the page size, so that every page is a slice of the same order. */
const RERANKED_DOCUMENT_COUNT = 40;

/** A score has no index to seek in and changes with each import, so the cursor of a query is a rank. */
const rankKeySchema = z.number().int().min(0).max(1_000_000);

/** The documents from rank `start` up to `end`, after reranking the first results of a search by relevance. */
async function rankPage(
  db: Database,
  search: Search,
  documentIds: number[],
  start: number,
  end: number,
): Promise<ScoredDocument[]> {
  if (search.request.sort !== 'relevance' || start >= RERANKED_DOCUMENT_COUNT) {
    return scoreDocuments(db, search, documentIds.slice(start, end));
  }
  const documents = await scoreDocuments(db, search, documentIds.slice(0, Math.max(end, RERANKED_DOCUMENT_COUNT)));
  const namedCount = search.namedIds.length;
  return [
    ...documents.slice(0, namedCount),
    ...documents.slice(namedCount, RERANKED_DOCUMENT_COUNT).sort((first, second) => second.score - first.score),
    ...documents.slice(RERANKED_DOCUMENT_COUNT),
  ].slice(start, end);
}

export async function searchJudgments(
  context: Pick<Context, 'db' | 'clock'>,
  viewerId: string,
  request: JudgmentSearchQuery,
): Promise<JudgmentSearchPage> {
  if (request.query === '') {
    return browseJudgments(context, viewerId, request);
  }
  const { db } = context;
  const start = request.cursor ? decodeCursor(request.cursor, rankKeySchema) : 0;
  const end = start + request.limit;
  const query = parseQuery(request.query);
  const terms = await getWeightedTerms(db, query);
  const namedIds = await runWithCustomPlans(db, (executor) => findNamedDocuments(executor, request, query, terms));
  const search = { request, query, terms, namedIds };
  const rowLimit = Math.max(end + 1, RERANKED_DOCUMENT_COUNT);
  const { documentIds, totalCount } = await runWithCustomPlans(db, (executor) =>
    findMatches(executor, search, rowLimit),
  );
  const documents = await rankPage(db, search, documentIds, start, end);
  return {
    items: await loadResults(context, viewerId, search, documents),
    nextCursor: documentIds.length > end ? encodeCursor(end) : null,
    totalCount: request.cursor ? null : totalCount,
  };
}
