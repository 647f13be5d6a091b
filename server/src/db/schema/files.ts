import { index, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { defineId, defineTimestamp } from './columns.js';
import { defineUserReference } from './users.js';

export const uploadPurposeEnum = pgEnum('upload_purpose', [
  'document',
  'post_image',
  'post_video',
  'avatar',
  'certificate',
]);

/** One row per blob. Storage files, post media, messages, CVs, photos and certificates reference it. */
export const uploads = pgTable(
  'uploads',
  {
    id: defineId(),
    ownerId: defineUserReference(),
    purpose: uploadPurposeEnum().notNull(),
    name: text().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    width: integer(),
    height: integer(),
    durationMs: integer(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);
