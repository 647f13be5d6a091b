import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { getTableName, sql, type SQL, type Table } from 'drizzle-orm';
import type { Database, Executor } from '../../src/db/client.js';
import { getOnlyRow } from '../../src/db/queries.js';
import { outgoingCitations } from '../../src/db/schema/citations.js';
import {
  searchDocuments,
  searchDocumentTerms,
  searchPassages,
  searchPhraseFilters,
  searchPostings,
  searchTerms,
} from '../../src/db/schema/judgment-search.js';
import { judgments, paragraphs } from '../../src/db/schema/judgments.js';
import { parseJudgmentRecord } from '../../src/modules/judgment-import/record.js';
import { saveJudgment } from '../../src/modules/judgment-import/save.js';
import { readLines } from '../../src/modules/judgment-import/sources/json-lines.js';

const POSTINGS_INDEX_NAME = 'search_postings_covering_index';

/** Imports every judgment as free, so that each result has a snippet. */
export async function importCorpus(db: Database, corpusDirectory: string): Promise<void> {
  for (const fileName of await readdir(corpusDirectory)) {
    for await (const { bytes } of readLines(path.join(corpusDirectory, fileName))) {
      const record = parseJudgmentRecord(JSON.parse(bytes.toString()));
      await saveJudgment(db, { ...record, isFree: true, isLandmark: fileName.startsWith('landmarks') });
    }
  }
}

/** Inserts the copies of each row of `table`. An override may use `copy`, the copy's number from 1. */
async function copyRows(
  transaction: Executor,
  table: Table,
  copyCount: number,
  overrides: Record<string, SQL>,
): Promise<void> {
  const originalTable = sql.identifier(`original_${getTableName(table)}`);
  await transaction.execute(sql`create temporary table ${originalTable} on commit drop as table ${table}`);
  const { fields } = await transaction.execute(sql`select * from ${table} limit 0`);
  const values = fields.map(({ name }) => overrides[name] ?? sql.identifier(name));
  for (let copy = 1; copy < copyCount; copy += 1) {
    await transaction.execute(sql`
      insert into ${table} select ${sql.join(values, sql`, `)}
      from ${originalTable}, cast(${copy} as integer) as copy
    `);
  }
}

/** Multiplies the library by copying its rows, which is several times faster than importing it again. */
export async function multiplyCorpus(db: Database, copyCount: number): Promise<void> {
  const copyUuid = (column: string): SQL => sql`md5(${sql.identifier(column)}::text || copy)::uuid`;
  const documentIdOffset = sql`copy * (select max(id) from original_search_documents)`;
  const documentOverride = { document_id: sql`document_id + ${documentIdOffset}` };
  const tables: [Table, Record<string, SQL>][] = [
    [judgments, { id: copyUuid('id'), external_id: sql`external_id || '#' || copy` }],
    [paragraphs, { id: copyUuid('id'), judgment_id: copyUuid('judgment_id') }],
    [outgoingCitations, { citing_judgment_id: copyUuid('citing_judgment_id') }],
    [searchDocuments, { id: sql`id + ${documentIdOffset}`, judgment_id: copyUuid('judgment_id') }],
    [searchDocumentTerms, documentOverride],
    [searchPassages, { ...documentOverride, paragraph_id: copyUuid('paragraph_id') }],
    [searchPhraseFilters, documentOverride],
    [searchPostings, documentOverride],
  ];
  await db.transaction(async (transaction) => {
    const { rows } = await transaction.execute<{ definition: string }>(
      sql`select pg_get_indexdef(${POSTINGS_INDEX_NAME}::regclass) as definition`,
    );
    await transaction.execute(sql`drop index ${sql.identifier(POSTINGS_INDEX_NAME)}`);
    for (const [table, overrides] of tables) {
      await copyRows(transaction, table, copyCount, overrides);
    }
    await transaction.execute(getOnlyRow(rows).definition);
    await transaction.update(searchTerms).set({ documentCount: sql`document_count * ${copyCount}` });
    await transaction.execute(
      sql`select setval(pg_get_serial_sequence('search_documents', 'id'), max(id)) from ${searchDocuments}`,
    );
  });
}
