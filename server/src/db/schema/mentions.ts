import { isNotNull, sql } from 'drizzle-orm';
import { check, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineTimestamp } from './columns.js';
import { judgments } from './judgments.js';
import { posts } from './posts.js';
import { answers, questions } from './questions.js';

/**
 * One citation or quote in a post, question or answer. A citation is stored as its key, so it also
 * reaches a judgment that is imported later.
 */
export const mentions = pgTable(
  'mentions',
  {
    postId: uuid().references(() => posts.id, { onDelete: 'cascade' }),
    questionId: uuid().references(() => questions.id, { onDelete: 'cascade' }),
    answerId: uuid().references(() => answers.id, { onDelete: 'cascade' }),
    sourceId: uuid()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(post_id, question_id, answer_id)`),
    citationKey: text(),
    quotedJudgmentId: uuid().references(() => judgments.id, { onDelete: 'cascade' }),
    /** The creation time of the source. */
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    unique('mentions_source_id_citation_key_unique').on(table.sourceId, table.citationKey).nullsNotDistinct(),
    index().on(table.citationKey, table.createdAt, table.sourceId).where(isNotNull(table.citationKey)),
    index().on(table.quotedJudgmentId, table.createdAt, table.sourceId).where(isNotNull(table.quotedJudgmentId)),
    index().on(table.postId).where(isNotNull(table.postId)),
    index().on(table.questionId).where(isNotNull(table.questionId)),
    index().on(table.answerId).where(isNotNull(table.answerId)),
    check('mentions_one_source', sql`num_nonnulls(post_id, question_id, answer_id) = 1`),
    check('mentions_one_target', sql`num_nonnulls(citation_key, quoted_judgment_id) = 1`),
  ],
);
