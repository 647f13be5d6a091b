import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineId, defineTimestamp } from './columns.js';
import { defineUserReference } from './users.js';

/** One row per sign-in. Deleting the row revokes all of its tokens. */
export const sessions = pgTable(
  'sessions',
  { id: defineId(), userId: defineUserReference(), createdAt: defineTimestamp().notNull() },
  (table) => [index().on(table.userId)],
);

export const tokenPairs = pgTable(
  'token_pairs',
  {
    id: defineId(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** The pair whose refresh token was exchanged for this pair. */
    parentId: uuid(),
    accessTokenHash: text().notNull().unique('token_pairs_access_token_hash_unique'),
    accessExpiresAt: defineTimestamp().notNull(),
    refreshTokenHash: text().notNull().unique('token_pairs_refresh_token_hash_unique'),
    refreshExpiresAt: defineTimestamp().notNull(),
    isSuperseded: boolean().notNull().default(false),
  },
  (table) => [index().on(table.sessionId)],
);

export const passwordResetCodes = pgTable('password_reset_codes', {
  userId: defineUserReference().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: defineTimestamp().notNull(),
});

/** Fixed-window attempt counters, shared by all server processes. */
export const attemptCounters = pgTable('attempt_counters', {
  keyHash: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: defineTimestamp().notNull(),
});
