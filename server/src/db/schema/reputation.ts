import { index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineId, definePracticeAreas, defineTimestamp } from './columns.js';
import { answers, questions, votes } from './questions.js';
import { defineUserReference } from './users.js';

export const reputationEventKindEnum = pgEnum('reputation_event_kind', [
  'question_upvoted',
  'answer_upvoted',
  'answer_downvoted',
  'answer_accepted',
]);

/** A trigger keeps `users.reputation` and `reputation_totals` equal to the sums of these rows. */
export const reputationEvents = pgTable(
  'reputation_events',
  {
    id: defineId(),
    userId: defineUserReference(),
    kind: reputationEventKindEnum().notNull(),
    points: integer().notNull(),
    questionId: uuid()
      .notNull()
      .references(() => questions.id, { onDelete: 'cascade' }),
    answerId: uuid().references(() => answers.id, { onDelete: 'cascade' }),
    voteId: uuid().references(() => votes.id, { onDelete: 'cascade' }),
    /** `yyyy-MM` in the leaderboard's time zone. */
    month: text().notNull(),
    /** A copy of the question's tags, which the trigger needs after the question is deleted. */
    tags: definePracticeAreas(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.questionId),
    index().on(table.answerId),
    index().on(table.voteId),
  ],
);

export const reputationTotals = pgTable(
  'reputation_totals',
  {
    userId: defineUserReference(),
    /** A month, or `all`. */
    period: text().notNull(),
    /** A practice area, or `all`. */
    area: text().notNull(),
    points: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.period, table.area] }),
    index().on(table.period, table.area, table.points, table.userId),
  ],
);
