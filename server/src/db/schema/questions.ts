import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, smallint, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineId, definePracticeAreas, defineTimestamp } from './columns.js';
import { defineQuotedParagraphReference } from './judgments.js';
import { defineUserReference, users } from './users.js';
import { tsvector } from './word-vector.js';

/** Triggers maintain `score` and `answerCount`. */
export const questions = pgTable(
  'questions',
  {
    id: defineId(),
    /** Null once the author is purged: a question that others answered stays. */
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    clientId: uuid().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    tags: definePracticeAreas(),
    quotedParagraphId: defineQuotedParagraphReference(),
    score: integer().notNull().default(0),
    answerCount: integer().notNull().default(0),
    searchVector: tsvector().generatedAlwaysAs(
      sql`setweight(to_tsvector('public.english_all_words', title), 'A') || to_tsvector('public.english_all_words', body)`,
    ),
    editedAt: defineTimestamp(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    unique('questions_author_id_client_id_unique').on(table.authorId, table.clientId),
    index().on(table.createdAt, table.id),
    index().on(table.authorId, table.createdAt, table.id),
    index('questions_unanswered_index')
      .on(table.createdAt, table.id)
      .where(sql`answer_count = 0`),
    index()
      .on(table.quotedParagraphId)
      .where(sql`quoted_paragraph_id is not null`),
    index().using('gin', table.searchVector),
  ],
);

export const answers = pgTable(
  'answers',
  {
    id: defineId(),
    questionId: uuid()
      .notNull()
      .references(() => questions.id, { onDelete: 'cascade' }),
    authorId: defineUserReference(),
    clientId: uuid().notNull(),
    body: text().notNull(),
    quotedParagraphId: defineQuotedParagraphReference(),
    score: integer().notNull().default(0),
    acceptedAt: defineTimestamp(),
    editedAt: defineTimestamp(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    unique('answers_client_id_unique').on(table.questionId, table.authorId, table.clientId),
    uniqueIndex('answers_one_accepted_index')
      .on(table.questionId)
      .where(sql`accepted_at is not null`),
    index().on(table.authorId, table.createdAt, table.id),
    index()
      .on(table.quotedParagraphId)
      .where(sql`quoted_paragraph_id is not null`),
  ],
);

/** A trigger keeps one reputation event, of `points` in `month`, for each vote that earns the author any. */
export const votes = pgTable(
  'votes',
  {
    id: defineId(),
    userId: defineUserReference(),
    questionId: uuid()
      .notNull()
      .references(() => questions.id, { onDelete: 'cascade' }),
    /** Null for a vote on the question itself. */
    answerId: uuid().references(() => answers.id, { onDelete: 'cascade' }),
    value: smallint().notNull(),
    points: smallint().notNull(),
    month: text().notNull(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    unique('votes_one_per_target').on(table.questionId, table.userId, table.answerId).nullsNotDistinct(),
    index().on(table.userId),
    index().on(table.answerId),
    check('votes_value', sql`value in (-1, 1)`),
  ],
);
