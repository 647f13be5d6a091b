import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineId, definePracticeAreas, defineTimestamp } from './columns.js';

export const judgments = pgTable(
  'judgments',
  {
    id: defineId(),
    /** The `id` of the imported record. */
    externalId: text().unique(),
    title: text().notNull(),
    court: text().notNull(),
    decidedOn: date().notNull(),
    citation: text(),
    practiceAreas: definePracticeAreas(),
    isFree: boolean().notNull().default(false),
    isLandmark: boolean().notNull().default(false),
    /** Changes whenever the paragraphs change. */
    textHash: text().notNull(),
    withdrawnAt: defineTimestamp(),
  },
  (table) => [
    index().on(table.decidedOn, table.id),
    index().on(table.court, table.decidedOn, table.id),
    index('judgments_landmark_index')
      .on(table.decidedOn, table.id)
      .where(sql`${table.isLandmark}`),
    index('judgments_free_index')
      .on(table.decidedOn, table.id)
      .where(sql`${table.isFree}`),
    index('judgments_withdrawn_index')
      .on(table.id)
      .where(sql`${table.withdrawnAt} is not null`),
  ],
);

/** The text that the paragraphs were parsed from. `export-judgments` writes it. */
export const judgmentSources = pgTable('judgment_sources', {
  judgmentId: uuid()
    .primaryKey()
    .references(() => judgments.id, { onDelete: 'cascade' }),
  text: text().notNull(),
});

export const paragraphs = pgTable(
  'paragraphs',
  {
    /** Stable across imports, because quotes and bookmarks reference it. */
    id: defineId(),
    judgmentId: uuid()
      .notNull()
      .references(() => judgments.id, { onDelete: 'cascade' }),
    /** Zero-based index in the judgment. Null for a paragraph that a later import removed. */
    position: integer(),
    kind: text({ enum: ['front_matter', 'headnote', 'heading', 'body', 'end_matter'] })
      .notNull()
      .default('body'),
    /** The number shown to readers: the court's own unless `isLabelGenerated`. */
    label: text(),
    isLabelGenerated: boolean().notNull().default(false),
    /** True for the second and later rows of a long paragraph. They repeat its `label`. */
    isContinuation: boolean().notNull().default(false),
    opinionIndex: integer().notNull().default(0),
    opinionTitle: text(),
    text: text().notNull(),
  },
  (table) => [index().on(table.judgmentId, table.position)],
);

export const defineQuotedParagraphReference = () => uuid().references(() => paragraphs.id);
