import { customType, index, integer, pgTable, primaryKey, real, text, uuid } from 'drizzle-orm/pg-core';
import { judgments, paragraphs } from './judgments.js';
import { tsvector } from './word-vector.js';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** The citations under which a judgment is itself reported, as keys of the citation parser. */
export const judgmentCitationKeys = pgTable(
  'judgment_citation_keys',
  {
    key: text().notNull(),
    judgmentId: uuid()
      .notNull()
      .references(() => judgments.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.key, table.judgmentId] }), index().on(table.judgmentId)],
);

/** One row per indexed judgment. Postings reference its 4-byte id instead of the judgment's UUID. */
export const searchDocuments = pgTable(
  'search_documents',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    judgmentId: uuid()
      .notNull()
      .unique('search_documents_judgment_id_unique')
      .references(() => judgments.id, { onDelete: 'cascade' }),
    partyWords: text().array().notNull(),
    wordCount: integer().notNull(),
  },
  (table) => [index().using('gin', table.partyWords).with({ fastupdate: false })],
);

const defineDocumentReference = () =>
  integer()
    .notNull()
    .references(() => searchDocuments.id, { onDelete: 'cascade' });

export const searchTerms = pgTable('search_terms', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  term: text().notNull().unique(),
  documentCount: integer().notNull(),
});

/** Deleting a row runs a trigger that deletes the document's postings and decrements its terms' counts. */
export const searchDocumentTerms = pgTable('search_document_terms', {
  documentId: defineDocumentReference().primaryKey(),
  termIds: integer().array().notNull(),
  /** A hash of the indexed input. An import skips a judgment whose hash is unchanged. */
  contentHash: text().notNull(),
});

/**
 * About 800 rows per judgment. Foreign keys would add two checks per row and a second index, so
 * `searchDocumentTerms` cascades deletions instead.
 */
export const searchPostings = pgTable(
  'search_postings',
  {
    termId: integer().notNull(),
    documentId: integer().notNull(),
    /** The term's BM25 score in the document, before multiplication by its IDF. */
    weight: real().notNull(),
    /** Ascending word positions; `positions.ts` defines the encoding. */
    positions: bytea().notNull(),
  },
  (table) => [index('search_postings_covering_index').on(table.termId, table.documentId, table.weight)],
);

/** A paragraph, or a part of one that is too long for a `tsvector` to keep every position. */
export const searchPassages = pgTable(
  'search_passages',
  {
    documentId: defineDocumentReference(),
    passageIndex: integer().notNull(),
    /** Null for the first passage, which is the title. */
    paragraphId: uuid().references(() => paragraphs.id, { onDelete: 'cascade' }),
    /** UTF-16 offsets into the paragraph's text. */
    startOffset: integer().notNull(),
    endOffset: integer().notNull(),
    /** Every word, unstemmed, so that a phrase matches literally. */
    words: tsvector().notNull(),
  },
  (table) => [primaryKey({ columns: [table.documentId, table.passageIndex] }), index().on(table.paragraphId)],
);

/** The spelling dictionary of party names. Two words that differ by a typo share a deletion variant. */
export const searchPartySpellings = pgTable(
  'search_party_spellings',
  { deletionVariant: text().notNull(), word: text().notNull() },
  (table) => [primaryKey({ columns: [table.deletionVariant, table.word] })],
);

/** A Bloom filter of a document's word pairs. It rules out most documents before their passages are read. */
export const searchPhraseFilters = pgTable('search_phrase_filters', {
  documentId: defineDocumentReference().primaryKey(),
  bits: bytea().notNull(),
});
