import { createHash } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { getOnlyRow } from '../../db/queries.js';
import {
  judgmentCitationKeys,
  searchDocuments,
  searchDocumentTerms,
  searchPartySpellings,
  searchPassages,
  searchPhraseFilters,
  searchPostings,
  searchTerms,
} from '../../db/schema/judgment-search.js';
import { getCitationKeys } from '../citations/parser.js';
import { analyzeDocument, type Passage, type Posting, type SourceParagraph } from './document.js';
import { encodePositions } from './positions.js';
import { getPartyWords } from './text/party-names.js';
import { getDeletionVariants } from './text/spelling.js';

export interface IndexedJudgment {
  id: string;
  title: string;
  /** The judgment's own citations: its main one and any parallel ones. */
  citations: string[];
  paragraphs: SourceParagraph[];
}

/** Increment after a change to tokens or weights, so that importing again rebuilds each judgment's rows. */
const INDEX_VERSION = 1;

function getContentHash({ title, citations, paragraphs }: IndexedJudgment): string {
  const content = [INDEX_VERSION, title, citations, paragraphs.map(({ id, text }) => [id, text])];
  return createHash('sha256').update(JSON.stringify(content)).digest('hex');
}

async function findIndexedHash(transaction: Executor, judgmentId: string): Promise<string | undefined> {
  const [row] = await transaction
    .select({ contentHash: searchDocumentTerms.contentHash })
    .from(searchDocuments)
    .innerJoin(searchDocumentTerms, eq(searchDocumentTerms.documentId, searchDocuments.id))
    .where(eq(searchDocuments.judgmentId, judgmentId));
  return row?.contentHash;
}

/** Any two judgments share dictionary rows, so concurrent imports would deadlock without this lock. */
async function lockDictionaries(transaction: Executor): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended('search_terms', 0))`);
}

async function deleteIndexRows(transaction: Executor, judgmentId: string): Promise<void> {
  await lockDictionaries(transaction);
  await transaction.delete(judgmentCitationKeys).where(eq(judgmentCitationKeys.judgmentId, judgmentId));
  await transaction.delete(searchDocuments).where(eq(searchDocuments.judgmentId, judgmentId));
}

async function insertCitationKeys(transaction: Executor, judgmentId: string, citations: string[]): Promise<void> {
  const keys = [...new Set(citations.flatMap(getCitationKeys))];
  if (keys.length > 0) {
    await transaction.insert(judgmentCitationKeys).values(keys.map((key) => ({ key, judgmentId })));
  }
}

async function insertPassages(transaction: Executor, documentId: number, passages: Passage[]): Promise<void> {
  await transaction.execute(sql`
    insert into ${searchPassages} (document_id, passage_index, paragraph_id, start_offset, end_offset, words)
    select ${documentId}::integer, * from json_to_recordset(${JSON.stringify(passages)}) as passage(
      "passageIndex" integer, "paragraphId" uuid, "startOffset" integer, "endOffset" integer, words tsvector
    )
  `);
}

async function insertPartySpellings(transaction: Executor, words: string[]): Promise<void> {
  const rows = words.flatMap((word) => getDeletionVariants(word).map((variant) => ({ variant, word })));
  await transaction.execute(sql`
    insert into ${searchPartySpellings} (deletion_variant, word)
    select * from json_to_recordset(${JSON.stringify(rows)}) as spelling(variant text, word text)
    on conflict do nothing
  `);
}

async function insertPostings(
  transaction: Executor,
  documentId: number,
  postings: Posting[],
  contentHash: string,
): Promise<void> {
  const rows = postings.map((posting) => ({
    ...posting,
    positions: encodePositions(posting.positions).toString('base64'),
  }));
  // ON CONFLICT would consume an identity value for every existing term.
  await transaction.execute(sql`
    with posting as (
      select * from json_to_recordset(${JSON.stringify(rows)}) as posting(term text, weight real, positions text)
    ), existing_term as (
      update ${searchTerms} set document_count = document_count + 1
      where term = any(array(select term from posting))
      returning id, term
    ), new_term as (
      insert into ${searchTerms} (term, document_count)
      select term, 1 from (select term from posting except select term from existing_term) missing_term
      returning id, term
    ), new_posting as (
      insert into ${searchPostings} (term_id, document_id, weight, positions)
      select id, ${documentId}::integer, weight, decode(positions, 'base64')
      from posting join (table existing_term union all table new_term) stored_term using (term)
      order by id
      returning term_id
    )
    insert into ${searchDocumentTerms} (document_id, term_ids, content_hash)
    values (${documentId}, array(select term_id from new_posting), ${contentHash})
  `);
}

/** Adds a judgment to the search index, or replaces its rows. Call it last: it holds a global lock until commit. */
export async function indexJudgment(transaction: Executor, judgment: IndexedJudgment): Promise<void> {
  const contentHash = getContentHash(judgment);
  const indexedHash = await findIndexedHash(transaction, judgment.id);
  if (indexedHash === contentHash) {
    return;
  }
  const { passages, postings, phraseFilter, wordCount } = analyzeDocument(judgment.title, judgment.paragraphs);
  const partyWords = getPartyWords(judgment.title);
  if (indexedHash) {
    await deleteIndexRows(transaction, judgment.id);
  }
  const { documentId } = await transaction
    .insert(searchDocuments)
    .values({ judgmentId: judgment.id, partyWords, wordCount })
    .returning({ documentId: searchDocuments.id })
    .then(getOnlyRow);
  await insertCitationKeys(transaction, judgment.id, judgment.citations);
  await insertPassages(transaction, documentId, passages);
  await transaction.insert(searchPhraseFilters).values({ documentId, bits: phraseFilter });
  await lockDictionaries(transaction);
  await insertPartySpellings(transaction, partyWords);
  await insertPostings(transaction, documentId, postings, contentHash);
}
