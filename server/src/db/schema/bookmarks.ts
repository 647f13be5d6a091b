import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineTimestamp } from './columns.js';
import { paragraphs } from './judgments.js';
import { defineUserReference } from './users.js';

export const bookmarks = pgTable(
  'bookmarks',
  {
    userId: defineUserReference(),
    /** No cascade: an import must not delete a member's note. */
    paragraphId: uuid()
      .notNull()
      .references(() => paragraphs.id),
    note: text().notNull(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.paragraphId, table.userId] }),
    index().on(table.userId, table.createdAt, table.paragraphId),
  ],
);
