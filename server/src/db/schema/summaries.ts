import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { judgments } from './judgments.js';

export interface SummarySentence {
  /** Verbatim from the paragraph. */
  text: string;
  /** The paragraph's `position`. */
  paragraphIndex: number;
}

export interface Summary {
  ratio: SummarySentence[];
  holdings: SummarySentence[];
  /** Paragraph positions, most important first. */
  paragraphRefs: number[];
}

/** A judgment with no row, or with a row of another `textHash`, is waiting for its summary. */
export const summaries = pgTable('summaries', {
  judgmentId: uuid()
    .primaryKey()
    .references(() => judgments.id, { onDelete: 'cascade' }),
  /** The judgment's `textHash` at generation. */
  textHash: text().notNull(),
  summaryModel: text().notNull(),
  /** Null when generation failed. */
  summary: jsonb().$type<Summary>(),
});
