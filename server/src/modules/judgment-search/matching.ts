import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { searchDocuments, searchPassages, searchPostings } from '../../db/schema/judgment-search.js';
import { judgments } from '../../db/schema/judgments.js';
import { buildFilterCondition } from './filters.js';
import { formatPhraseQuery, type ParsedQuery } from './query-parser.js';
import type { JudgmentSearchQuery } from './schemas.js';
import type { WeightedTerm } from './terms.js';

export interface Search {
  request: JudgmentSearchQuery;
  query: ParsedQuery;
  terms: WeightedTerm[];
  /** Documents that match whatever their terms, and precede the others by relevance. */
  namedIds: number[];
}

export interface Matches {
  documentIds: number[];
  /** Null when counting would need every phrase verified or every posting read. */
  totalCount: number | null;
}

/** A query of more words is a description, and a result need not have all of them. */
const MAX_KEYWORD_COUNT = 4;
/** Bounds the latency of a long query. Reranking adds the scores of the terms that this omits. */
const MAX_POSTING_COUNT = 60_000;
/** The rarest words of the phrases select the candidates; verification checks the others. */
const MAX_REQUIRED_PHRASE_TERM_COUNT = 5;

const NO_MATCHES: Matches = { documentIds: [], totalCount: 0 };

const SORT_ORDERS: Record<JudgmentSearchQuery['sort'], SQL> = {
  relevance: sql`named_rank, score desc, document_id`,
  newest: sql`decided_on desc, document_id`,
  oldest: sql`decided_on, document_id`,
};

/** The required terms, then the others by descending weight while their postings fit `MAX_POSTING_COUNT`. */
function selectScannedTerms(terms: WeightedTerm[], requiredTerms: WeightedTerm[]): WeightedTerm[] {
  const scannedTerms = [...requiredTerms];
  let postingCount = requiredTerms.reduce((sum, { documentCount }) => sum + documentCount, 0);
  for (const term of terms) {
    const isWithinLimit = postingCount === 0 || postingCount + term.documentCount <= MAX_POSTING_COUNT;
    if (isWithinLimit && !requiredTerms.includes(term)) {
      scannedTerms.push(term);
      postingCount += term.documentCount;
    }
  }
  return scannedTerms;
}

/** A scalar subquery runs once per candidate and stops at the outer limit. `EXISTS` may become a full scan. */
function buildPhraseCondition(words: string[]): SQL {
  return sql`(
    select true from ${searchPassages} passage
    where passage.document_id = candidate.document_id and passage.words @@ ${formatPhraseQuery(words)}::tsquery
    limit 1
  )`;
}

/** Ranks by BM25, then verifies phrases in rank order until it has `rowLimit` documents. */
async function matchDocuments(
  db: Database,
  { request, query, terms, namedIds }: Search,
  keywords: string[],
  rowLimit: number,
): Promise<Matches> {
  const phraseTerms = terms
    .filter(({ term }) => query.phraseTerms.includes(term))
    .slice(0, MAX_REQUIRED_PHRASE_TERM_COUNT);
  const requiredTerms = new Set([...keywords, ...phraseTerms.map(({ term }) => term)]);
  const isRequired = ({ term }: WeightedTerm): boolean => requiredTerms.has(term);
  const scannedTerms = selectScannedTerms(terms, terms.filter(isRequired));
  const { rows } = await db.execute<{ documentId: number; candidateCount: number }>(sql`
    with scored as (
      select document_id, sum(posting.weight * term.weight) as score, null::bigint as named_rank
      from unnest(
        ${sql.param(scannedTerms.map(({ id }) => id))}::integer[],
        ${sql.param(scannedTerms.map(({ weight }) => weight))}::float8[],
        ${sql.param(scannedTerms.map(isRequired))}::boolean[]
      ) as term(id, weight, is_required)
      join ${searchPostings} posting on posting.term_id = term.id
      group by document_id
      having count(*) filter (where is_required) = ${requiredTerms.size}
        and document_id <> all(${sql.param(namedIds)}::integer[])
      union all
      select id, 0, rank from unnest(${sql.param(namedIds)}::integer[]) with ordinality as named(id, rank)
    ), candidate as (
      select scored.*, decided_on, count(*) over ()::integer as candidate_count
      from scored
      join ${searchDocuments} on ${searchDocuments.id} = scored.document_id
      join ${judgments} on ${judgments.id} = ${searchDocuments.judgmentId}
      where ${buildFilterCondition(request)}
      order by ${SORT_ORDERS[request.sort]}
    )
    select document_id as "documentId", candidate_count as "candidateCount" from candidate
    where ${sql.join([sql`true`, ...query.phrases.map(buildPhraseCondition)], sql` and `)}
    order by ${SORT_ORDERS[request.sort]}
    limit ${rowLimit}
  `);
  const hasEveryCandidate = requiredTerms.size > 0 || scannedTerms.length === terms.length;
  const verifiedCount = rows.length < rowLimit ? rows.length : null;
  const matchCount = query.phrases.length > 0 ? verifiedCount : (rows[0]?.candidateCount ?? 0);
  return { documentIds: rows.map(({ documentId }) => documentId), totalCount: hasEveryCandidate ? matchCount : null };
}

/**
 * The first `rowLimit` matches in the requested order. A match has every phrase. It has every word of a short
 * query too, unless no judgment does.
 */
export async function findMatches(db: Database, search: Search, rowLimit: number): Promise<Matches> {
  const { query, terms, namedIds } = search;
  const knownTerms = new Set(terms.map(({ term }) => term));
  if (!query.phraseTerms.every((term) => knownTerms.has(term))) {
    return NO_MATCHES;
  }
  const isCaseTitle =
    namedIds.length > 0 && query.hasPartySeparator && query.unquotedWordCount <= 2 * MAX_KEYWORD_COUNT;
  if (query.unquotedWordCount > 0 && (query.unquotedWordCount <= MAX_KEYWORD_COUNT || isCaseTitle)) {
    const matches = await matchDocuments(db, search, query.unquotedTerms, rowLimit);
    if (matches.documentIds.length > 0) {
      return matches;
    }
  }
  return matchDocuments(db, search, [], rowLimit);
}
