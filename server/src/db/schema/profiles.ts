import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { uploads } from './files.js';
import { defineUserReference } from './users.js';

export const profilePhotos = pgTable(
  'profile_photos',
  {
    userId: defineUserReference().primaryKey(),
    uploadId: uuid()
      .notNull()
      .references(() => uploads.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.uploadId)],
);
