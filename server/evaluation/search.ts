import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { Command } from 'commander';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { createMigratedDatabase, dropDatabase, getDatabaseUrl } from '../dev/databases.js';
import { runWithDatabase, type Database } from '../src/db/client.js';
import { judgments } from '../src/db/schema/judgments.js';
import { exitWithError } from '../src/utils/errors.js';
import { importCorpus, multiplyCorpus } from './search/corpus.js';
import {
  measureCitations,
  measureLatencies,
  measurePartyNames,
  measureReciprocalRanks,
  readRetrievalQueries,
  type Measure,
} from './search/measures.js';

const optionsSchema = z.object({ copies: z.coerce.number().int().min(1).max(100), database: z.string().optional() });

async function prepareLibrary(db: Database, dataDirectory: string, copyCount: number): Promise<void> {
  if ((await db.$count(judgments)) > 0) {
    return;
  }
  const startTime = performance.now();
  await importCorpus(db, path.join(dataDirectory, 'corpus'));
  console.log(`Imported the corpus in ${Math.round((performance.now() - startTime) / 1000)} s`);
  if (copyCount > 1) {
    await multiplyCorpus(db, copyCount);
  }
  await db.execute(sql`vacuum analyze`);
}

async function measureSearch(db: Database, dataDirectory: string, copyCount: number): Promise<Measure[]> {
  const retrievalDirectory = path.join(dataDirectory, 'retrieval');
  const fileNames = await readdir(retrievalDirectory);
  const queries = await readRetrievalQueries(fileNames.map((fileName) => path.join(retrievalDirectory, fileName)));
  const latencies = await measureLatencies(db, queries);
  // Copies of a judgment tie with it, which makes ranks meaningless.
  if (copyCount > 1) {
    return latencies;
  }
  return [
    await measureCitations(db),
    ...(await measurePartyNames(db)),
    ...(await measureReciprocalRanks(db, queries)),
    ...latencies,
  ];
}

async function evaluateSearch(dataDirectory: string, options: unknown): Promise<void> {
  const { copies, database } = optionsSchema.parse(options);
  const databaseName = database ?? `pilcrow_search_evaluation_${process.pid}`;
  await createMigratedDatabase(databaseName);
  try {
    await runWithDatabase(getDatabaseUrl(databaseName), async (db) => {
      await prepareLibrary(db, dataDirectory, copies);
      console.log(`Searching ${await db.$count(judgments)} judgments`);
      const measures = await measureSearch(db, dataDirectory, copies);
      console.table(measures);
      process.exitCode = measures.every(({ status }) => status === 'met') ? 0 : 1;
    });
  } finally {
    if (!database) {
      await dropDatabase(databaseName);
    }
  }
}

await new Command('evaluate:search')
  .description('Measures the accuracy and latency of judgment search. Exits with 1 if a target is missed.')
  .argument('<data-directory>', 'the directory that holds corpus/ and retrieval/')
  .option('--copies <count>', 'measure only latency, on this many copies of the corpus', '1')
  .option('--database <name>', 'keep the library in this database, and skip the import if it has judgments')
  .action(evaluateSearch)
  .parseAsync()
  .catch(exitWithError);
