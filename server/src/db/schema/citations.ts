import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { judgments } from './judgments.js';

/**
 * The citations in each judgment's text. Keys are resolved when read, so the order of imports does
 * not matter.
 */
export const outgoingCitations = pgTable(
  'outgoing_citations',
  {
    citationKey: text().notNull(),
    citingJudgmentId: uuid()
      .notNull()
      .references(() => judgments.id, { onDelete: 'cascade' }),
    /** The `position` of the first paragraph that holds the citation. */
    paragraphPosition: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.citationKey, table.citingJudgmentId] }), index().on(table.citingJudgmentId)],
);
