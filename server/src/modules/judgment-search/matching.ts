import { and, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import {
  searchDocuments,
  searchPassages,
  searchPhraseFilters,
  searchPostings,
} from '../../db/schema/judgment-search.js';
import { judgments } from '../../db/schema/judgments.js';
import { buildFilterCondition, hasFilters } from './filters.js';
import { getWordPairHashes } from './phrase-filter.js';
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
const MAX_POSTING_COUNT = 25_000;
/** Higher, because reading a posting costs less than verifying a candidate that it would exclude. */
const MAX_PHRASE_POSTING_COUNT = 50_000;
const MAX_PHRASE_HASH_COUNT = 32;
const MAX_SEEK_COUNT = 2000;

const NO_MATCHES: Matches = { documentIds: [], totalCount: 0 };

const SORT_ORDERS: Record<JudgmentSearchQuery['sort'], SQL> = {
  relevance: sql`named_rank, score desc, document_id`,
  newest: sql`decided_on desc, document_id`,
  oldest: sql`decided_on, document_id`,
};

/** The required terms, then the others by descending weight while their postings fit `maxPostingCount`. */
function selectScannedTerms(
  terms: WeightedTerm[],
  requiredTerms: WeightedTerm[],
  maxPostingCount: number,
): WeightedTerm[] {
  const scannedTerms = [...requiredTerms];
  let postingCount = requiredTerms.reduce((sum, { documentCount }) => sum + documentCount, 0);
  for (const term of terms) {
    const isWithinLimit = postingCount === 0 || postingCount + term.documentCount <= maxPostingCount;
    if (isWithinLimit && !requiredTerms.includes(term)) {
      scannedTerms.push(term);
      postingCount += term.documentCount;
    }
  }
  return scannedTerms;
}

/** With a rare required term, seeking its documents is faster than reading the other terms' whole posting lists. */
function buildSeekCondition(requiredTerm: WeightedTerm | undefined): SQL {
  return requiredTerm && requiredTerm.documentCount <= MAX_SEEK_COUNT
    ? sql`posting.document_id = any(array(select document_id from ${searchPostings} where term_id = ${requiredTerm.id}))`
    : sql`true`;
}

/** `substr` reads one chunk of a filter that is stored out of line, where `get_bit` alone would read all of it. */
function buildFilterBitCondition(hash: number): SQL {
  return sql`get_bit(substr(bits, 1 + ${Math.floor(hash / 8)} % octet_length(bits), 1), ${hash % 8}) = 1`;
}

/** A scalar subquery runs once per candidate and stops at the outer limit. `EXISTS` may become a full scan. */
function buildPhraseCondition(phrases: string[][]): SQL {
  const hashes = phrases.flatMap(getWordPairHashes).slice(0, MAX_PHRASE_HASH_COUNT);
  return sql`(
    select (
      select bool_and((
        select true from ${searchPassages} passage
        where passage.document_id = phrase_filter.document_id and passage.words @@ phrase
        limit 1
      ) is not null)
      from unnest(${sql.param(phrases.map(formatPhraseQuery))}::tsquery[]) phrase
    )
    from ${searchPhraseFilters} phrase_filter
    where ${and(sql`phrase_filter.document_id = candidate.document_id`, ...hashes.map(buildFilterBitCondition))}
  )`;
}

/** The rows of `scored` that pass the filters. Looking up each row's judgment would cost more than scoring it. */
function buildFilteredSource(request: JudgmentSearchQuery): SQL {
  const documents = sql`${searchDocuments} join ${judgments} on ${judgments.id} = ${searchDocuments.judgmentId}`;
  const condition = buildFilterCondition(request);
  if (request.sort === 'relevance' && !hasFilters(request)) {
    return sql`scored where document_id not in (select ${searchDocuments.id} from ${documents} where not ${condition})`;
  }
  // OFFSET 0 keeps the subquery whole, so PostgreSQL hashes it once.
  return sql`scored join (
    select ${searchDocuments.id} as document_id, decided_on from ${documents} where ${condition} offset 0
  ) filtered using (document_id)`;
}

/** The rarest words of the phrases select the candidates. Verification checks the others. */
function selectRequiredPhraseTerms({ query, terms }: Search): string[] {
  const phraseTerms = terms.filter(({ term }) => query.phraseTerms.includes(term));
  return selectScannedTerms(phraseTerms, [], MAX_PHRASE_POSTING_COUNT).map(({ term }) => term);
}

/** Ranks by BM25, then verifies phrases in rank order until it has `rowLimit` documents. */
async function matchDocuments(db: Executor, search: Search, keywords: string[], rowLimit: number): Promise<Matches> {
  const { request, query, terms, namedIds } = search;
  const requiredTerms = new Set([...keywords, ...selectRequiredPhraseTerms(search)]);
  const isRequired = ({ term }: WeightedTerm): boolean => requiredTerms.has(term);
  const scannedTerms = selectScannedTerms(terms, terms.filter(isRequired), MAX_POSTING_COUNT);
  const { rows } = await db.execute<{ documentId: number; candidateCount: number }>(sql`
    with scored as (
      select document_id, sum(posting.weight * term.weight) as score, null::bigint as named_rank
      from unnest(
        ${sql.param(scannedTerms.map(({ id }) => id))}::integer[],
        ${sql.param(scannedTerms.map(({ weight }) => weight))}::float8[],
        ${sql.param(scannedTerms.map(isRequired))}::boolean[]
      ) as term(id, weight, is_required)
      join ${searchPostings} posting on posting.term_id = term.id and ${buildSeekCondition(terms.find(isRequired))}
      group by document_id
      having count(*) filter (where is_required) = ${requiredTerms.size}
        and document_id <> all(${sql.param(namedIds)}::integer[])
      union all
      select id, 0, rank from unnest(${sql.param(namedIds)}::integer[]) with ordinality as named(id, rank)
    ), candidate as (
      select *, count(*) over ()::integer as candidate_count from ${buildFilteredSource(request)}
      order by ${SORT_ORDERS[request.sort]}
    )
    select document_id as "documentId", candidate_count as "candidateCount" from candidate
    where ${query.phrases.length > 0 ? buildPhraseCondition(query.phrases) : sql`true`}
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
export async function findMatches(db: Executor, search: Search, rowLimit: number): Promise<Matches> {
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
