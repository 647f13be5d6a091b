import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { defineId, defineTimestamp } from './columns.js';
import { uploads } from './files.js';
import { defineUserReference } from './users.js';

/** The files and folders of Storage. A folder has no `uploadId`. */
export const storageEntries = pgTable(
  'storage_entries',
  {
    id: defineId(),
    ownerId: defineUserReference(),
    clientId: uuid().notNull(),
    /** Null at the root. */
    parentId: uuid().references((): AnyPgColumn => storageEntries.id, { onDelete: 'cascade' }),
    uploadId: uuid().references(() => uploads.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    sortKey: text().notNull(),
    /** The upload's size, which the usage trigger needs after a cascade has deleted the upload. */
    sizeBytes: integer().notNull().default(0),
    isFavourite: boolean().notNull().default(false),
    /** The number of direct children, maintained by a trigger. */
    childCount: integer().notNull().default(0),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.ownerId, table.clientId),
    uniqueIndex().on(table.uploadId),
    index().on(table.parentId),
    // The owner's id stands for the root folder.
    uniqueIndex('storage_entries_name_index').on(sql`coalesce(parent_id, owner_id)`, sql`lower(name)`),
    index('storage_entries_listing_index').on(sql`coalesce(parent_id, owner_id)`, table.sortKey, table.id),
    index('storage_entries_recent_index').on(table.ownerId, table.createdAt, table.id),
    index('storage_entries_favourites_index')
      .on(table.ownerId, table.sortKey, table.id)
      .where(sql`is_favourite`),
  ],
);
