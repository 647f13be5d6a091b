import { and, arrayOverlaps, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { judgmentCitationKeys, searchDocuments, searchPartySpellings } from '../../db/schema/judgment-search.js';
import { judgments } from '../../db/schema/judgments.js';
import { buildFilterCondition } from './filters.js';
import type { ParsedQuery } from './query-parser.js';
import type { JudgmentSearchQuery } from './schemas.js';
import type { WeightedTerm } from './terms.js';
import { getDeletionVariants, isSpellingVariant } from './text/spelling.js';
import { isNumber } from './text/words.js';

const MAX_NAME_COUNT = 24;
const MAX_MATCH_COUNT = 20;
/** Without "v.", the words may be a topic such as "income tax", so few titles precede the ranked results. */
const MAX_UNCERTAIN_MATCH_COUNT = 3;
const MIN_NAME_LENGTH = 3;

/** For each name, the words of titles that equal it or differ by a typo. */
async function findSpellings(db: Executor, names: string[]): Promise<string[][]> {
  const rows = await db
    .selectDistinct({ word: searchPartySpellings.word })
    .from(searchPartySpellings)
    .where(sql`${searchPartySpellings.deletionVariant} = any(${sql.param(names.flatMap(getDeletionVariants))})`);
  return names.map((name) => rows.map(({ word }) => word).filter((word) => isSpellingVariant(name, word)));
}

async function findByCitation(db: Executor, request: JudgmentSearchQuery, keys: string[]): Promise<number[]> {
  const rows = await db
    .selectDistinct({ id: searchDocuments.id })
    .from(judgmentCitationKeys)
    .innerJoin(judgments, eq(judgments.id, judgmentCitationKeys.judgmentId))
    .innerJoin(searchDocuments, eq(searchDocuments.judgmentId, judgments.id))
    .where(and(inArray(judgmentCitationKeys.key, keys), buildFilterCondition(request)))
    .orderBy(searchDocuments.id)
    .limit(MAX_MATCH_COUNT);
  return rows.map(({ id }) => id);
}

/** Titles that have every name of the query. Initials and numbers only affect the order. */
async function findByPartyNames(
  db: Executor,
  request: JudgmentSearchQuery,
  query: ParsedQuery,
  terms: WeightedTerm[],
): Promise<number[]> {
  const names = query.partyWords.filter((word) => word.length >= MIN_NAME_LENGTH && !isNumber(word));
  const isSingleKnownWord = names.length === 1 && terms.length > 0 && !query.hasPartySeparator;
  if (names.length === 0 || names.length > MAX_NAME_COUNT || isSingleKnownWord) {
    return [];
  }
  const spellings = await findSpellings(db, names);
  if (spellings.some((words) => words.length === 0)) {
    return [];
  }
  const rows = await db
    .select({ id: searchDocuments.id })
    .from(searchDocuments)
    .innerJoin(judgments, eq(judgments.id, searchDocuments.judgmentId))
    .where(
      and(...spellings.map((words) => arrayOverlaps(searchDocuments.partyWords, words)), buildFilterCondition(request)),
    )
    .orderBy(
      sql`array_to_string(${searchDocuments.partyWords}, ' ') <-> ${query.partyWords.join(' ')}`,
      desc(judgments.isLandmark),
      sql`${judgments.title} <-> ${request.query}`,
      desc(judgments.decidedOn),
      searchDocuments.id,
    )
    .limit(query.hasPartySeparator ? MAX_MATCH_COUNT : MAX_UNCERTAIN_MATCH_COUNT);
  return rows.map(({ id }) => id);
}

/** The document ids of the judgments that a query names by citation or else by parties, best first. */
export async function findNamedDocuments(
  db: Executor,
  request: JudgmentSearchQuery,
  query: ParsedQuery,
  terms: WeightedTerm[],
): Promise<number[]> {
  if (query.phrases.length > 0) {
    return [];
  }
  const citedIds = await findByCitation(db, request, query.citationKeys);
  return citedIds.length > 0 ? citedIds : findByPartyNames(db, request, query, terms);
}
