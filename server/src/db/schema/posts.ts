import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineId, definePracticeAreas, defineTimestamp } from './columns.js';
import { defineQuotedParagraphReference } from './judgments.js';
import { defineUserReference, visibilityEnum } from './users.js';

export const posts = pgTable(
  'posts',
  {
    id: defineId(),
    authorId: defineUserReference(),
    clientId: uuid().notNull(),
    text: text().notNull(),
    visibility: visibilityEnum().notNull(),
    tags: definePracticeAreas(),
    quotedParagraphId: defineQuotedParagraphReference(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    unique('posts_author_id_client_id_unique').on(table.authorId, table.clientId),
    index().on(table.authorId, table.createdAt, table.id),
  ],
);
