import { index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineId, defineTimestamp } from './columns.js';
import { defineUserReference } from './users.js';

export const uploadPurposeEnum = pgEnum('upload_purpose', [
  'document',
  'post_image',
  'post_video',
  'avatar',
  'certificate',
]);

/**
 * One row per blob, whose key is `id`. Storage files, post media, messages, CVs, photos and certificates
 * reference it with a foreign key; an upload that no foreign key references is deleted.
 */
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

export type Upload = typeof uploads.$inferSelect;
export type UploadPurpose = Upload['purpose'];

/** Lets a recipient keep seeing the name that a file had when it was sent. */
export const uploadRenames = pgTable(
  'upload_renames',
  {
    uploadId: uuid()
      .notNull()
      .references(() => uploads.id, { onDelete: 'cascade' }),
    renamedAt: defineTimestamp().notNull(),
    previousName: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.uploadId, table.renamedAt] })],
);

/**
 * The key of every blob that may exist without an `uploads` row. A key is added before its blob is
 * written and removed with the insert of its upload; a trigger adds it again when the upload is deleted.
 */
export const orphanedBlobs = pgTable('orphaned_blobs', {
  key: uuid().primaryKey(),
  deletableAt: defineTimestamp().notNull(),
});
