import { and, eq, gt, isNotNull, notLike, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../src/db/client.js';
import { judgments, paragraphs } from '../../src/db/schema/judgments.js';
import { readLines } from '../../src/modules/judgment-import/sources/json-lines.js';
import { judgmentSearchQuerySchema, type JudgmentListItem } from '../../src/modules/judgment-search/schemas.js';
import { searchJudgments } from '../../src/modules/judgment-search/service.js';
import { addTypo, getCitationSpellings, KEYWORD_QUERIES, PHRASE_QUERIES, shortenTitle } from './queries.js';

export interface Measure {
  measure: string;
  queries: number;
  result: string;
  target: string;
  status: 'met' | 'MISSED';
}

type Judgment = typeof judgments.$inferSelect;

const SAMPLE_SIZE = 250;
const PASTED_QUERY_COUNT = 40;
const PASTED_QUERY_LENGTH = 2000;
const LATENCY_RUN_COUNT = 3;
const MAX_P95_LATENCY_MS = 100;
/** A member without a subscription. */
const VIEWER_ID = '00000000-0000-0000-0000-000000000000';

const retrievalQuerySchema = z.object({ text: z.string(), relevantIds: z.array(z.string()) });

export type RetrievalQuery = z.output<typeof retrievalQuerySchema>;

export async function readRetrievalQueries(filePaths: string[]): Promise<RetrievalQuery[]> {
  const queries: RetrievalQuery[] = [];
  for (const filePath of filePaths) {
    for await (const { bytes } of readLines(filePath)) {
      queries.push(retrievalQuerySchema.parse(JSON.parse(bytes.toString())));
    }
  }
  return queries;
}

async function runSearch(db: Database, query: string, limit: number): Promise<JudgmentListItem[]> {
  const request = judgmentSearchQuerySchema.parse({ query, limit });
  const { items } = await searchJudgments({ db, clock: { getNow: () => new Date() } }, VIEWER_ID, request);
  return items;
}

function sampleJudgments(db: Database, condition?: SQL): Promise<Judgment[]> {
  return db
    .select()
    .from(judgments)
    .where(condition)
    .orderBy(sql`md5(${judgments.externalId})`)
    .limit(SAMPLE_SIZE);
}

function summarizeScores(measure: string, scores: number[], target: number): Measure {
  const mean = scores.reduce((sum, score) => sum + score, 0) / scores.length;
  const status = mean >= target ? 'met' : 'MISSED';
  return { measure, queries: scores.length, result: mean.toFixed(3), target: String(target), status };
}

/** Another edition with the same citation counts as the judgment. */
export async function measureCitations(db: Database): Promise<Measure> {
  const scores: number[] = [];
  for (const { citation } of await sampleJudgments(db, isNotNull(judgments.citation))) {
    for (const spelling of getCitationSpellings(citation ?? '')) {
      const [firstItem] = await runSearch(db, spelling, 1);
      scores.push(Number(firstItem?.citation === citation));
    }
  }
  return summarizeScores('First for its citation, in three spellings', scores, 0.99);
}

export async function measurePartyNames(db: Database): Promise<Measure[]> {
  const sample = await sampleJudgments(db);
  const queryBuilders: Record<string, (title: string, seed: number) => string> = {
    'as printed': (title) => title,
    shortened: shortenTitle,
    'with a typo': (title, seed) => addTypo(shortenTitle(title), seed),
  };
  const measures: Measure[] = [];
  for (const [form, buildQuery] of Object.entries(queryBuilders)) {
    const scores: number[] = [];
    for (const [index, judgment] of sample.entries()) {
      const items = await runSearch(db, buildQuery(judgment.title, index), 3);
      scores.push(Number(items.some(({ id }) => id === judgment.id)));
    }
    measures.push(summarizeScores(`Top 3 for its party names, ${form}`, scores, 0.98));
  }
  return measures;
}

/**
 * Only the AILA judgments have relevance labels, so one figure ranks among those and the other counts every
 * judgment. A relevant judgment below rank 50 scores 0.
 */
export async function measureReciprocalRanks(db: Database, queries: RetrievalQuery[]): Promise<Measure[]> {
  const rows = await db.select({ id: judgments.id, externalId: judgments.externalId }).from(judgments);
  const externalIdsById = new Map(rows.map(({ id, externalId }) => [id, externalId]));
  const collectionScores: number[] = [];
  const libraryScores: number[] = [];
  for (const { text, relevantIds } of queries) {
    const externalIds = (await runSearch(db, text, 50)).map(({ id }) => externalIdsById.get(id) ?? '');
    const getReciprocalRank = (rankedIds: string[]): number => {
      const index = rankedIds.findIndex((id) => relevantIds.includes(id));
      return index === -1 ? 0 : 1 / (index + 1);
    };
    collectionScores.push(getReciprocalRank(externalIds.filter((id) => id.startsWith('aila-'))));
    libraryScores.push(getReciprocalRank(externalIds));
  }
  return [
    summarizeScores('Mean reciprocal rank, among AILA judgments', collectionScores, 0.88),
    summarizeScores('Mean reciprocal rank, whole library', libraryScores, 0.88),
  ];
}

async function samplePastedQueries(db: Database): Promise<string[]> {
  const rows = await db
    .select({ text: sql<string>`left(${paragraphs.text}, ${PASTED_QUERY_LENGTH})` })
    .from(paragraphs)
    .innerJoin(judgments, eq(judgments.id, paragraphs.judgmentId))
    .where(and(notLike(judgments.externalId, '%#%'), gt(sql`octet_length(${paragraphs.text})`, PASTED_QUERY_LENGTH)))
    .orderBy(sql`md5(${judgments.externalId} || ${paragraphs.position})`)
    .limit(PASTED_QUERY_COUNT);
  return rows.map(({ text }) => text);
}

/** Times pages of 20 results with snippets, one request at a time, after one untimed run that fills the caches. */
async function measureLatency(db: Database, name: string, queries: string[]): Promise<Measure> {
  const durations: number[] = [];
  for (let run = 0; run <= LATENCY_RUN_COUNT; run += 1) {
    for (const query of queries) {
      const startTime = performance.now();
      await runSearch(db, query, 20);
      durations.push(performance.now() - startTime);
    }
  }
  const sortedDurations = durations.slice(queries.length).sort((first, second) => first - second);
  const getPercentile = (fraction: number): number =>
    Math.round(sortedDurations[Math.ceil(fraction * sortedDurations.length) - 1] ?? NaN);
  return {
    measure: `Latency, ${name}`,
    queries: queries.length,
    result: `p50 ${getPercentile(0.5)} ms, p95 ${getPercentile(0.95)} ms`,
    target: `p95 < ${MAX_P95_LATENCY_MS} ms`,
    status: getPercentile(0.95) < MAX_P95_LATENCY_MS ? 'met' : 'MISSED',
  };
}

export async function measureLatencies(db: Database, retrievalQueries: RetrievalQuery[]): Promise<Measure[]> {
  const sample = (await sampleJudgments(db, isNotNull(judgments.citation))).slice(0, PASTED_QUERY_COUNT);
  const querySets = {
    citations: sample.map(({ citation }) => citation ?? ''),
    'party names': sample.map(({ title }) => shortenTitle(title)),
    keywords: KEYWORD_QUERIES,
    phrases: PHRASE_QUERIES,
    'retrieval/': retrievalQueries.map(({ text }) => text),
    'pasted paragraphs': await samplePastedQueries(db),
  };
  const measures: Measure[] = [];
  for (const [name, queries] of Object.entries(querySets)) {
    measures.push(await measureLatency(db, name, queries));
  }
  return measures;
}
