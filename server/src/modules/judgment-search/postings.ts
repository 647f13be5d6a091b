import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { definePreparedQuery } from '../../db/queries.js';
import { searchDocuments, searchPostings } from '../../db/schema/judgment-search.js';
import { judgments } from '../../db/schema/judgments.js';
import { decodePositions } from './positions.js';
import type { WeightedTerm } from './terms.js';

export interface DocumentPostings {
  id: number;
  wordCount: number;
  isLandmark: boolean;
  byTermId: Map<number, { weight: number; positions: number[] }>;
}

const documentIdsPlaceholder = sql`${sql.placeholder('documentIds')}::integer[]`;

const getDocumentsQuery = definePreparedQuery((db) =>
  db
    .select({ id: searchDocuments.id, wordCount: searchDocuments.wordCount, isLandmark: judgments.isLandmark })
    .from(searchDocuments)
    .innerJoin(judgments, eq(judgments.id, searchDocuments.judgmentId))
    .where(sql`${searchDocuments.id} = any(${documentIdsPlaceholder})`)
    .orderBy(sql`array_position(${documentIdsPlaceholder}, ${searchDocuments.id})`)
    .prepare('list_search_documents'),
);

const getPostingsQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(searchPostings)
    .where(sql`term_id = any(${sql.placeholder('termIds')}) and document_id = any(${documentIdsPlaceholder})`)
    .prepare('list_search_postings'),
);

/** The postings of `terms` in each document, in the order of `documentIds`. */
export async function loadPostings(
  db: Database,
  documentIds: number[],
  terms: WeightedTerm[],
): Promise<DocumentPostings[]> {
  const [rows, postings] = await Promise.all([
    getDocumentsQuery(db).execute({ documentIds }),
    getPostingsQuery(db).execute({ documentIds, termIds: terms.map(({ id }) => id) }),
  ]);
  const documents = new Map<number, DocumentPostings>(rows.map((row) => [row.id, { ...row, byTermId: new Map() }]));
  for (const { documentId, termId, weight, positions } of postings) {
    documents.get(documentId)?.byTermId.set(termId, { weight, positions: decodePositions(positions) });
  }
  return [...documents.values()];
}
