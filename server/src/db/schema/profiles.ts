import { sql } from 'drizzle-orm';
import { check, date, index, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { uploads } from './files.js';
import { defineUserReference } from './users.js';
import { tsvector } from './word-vector.js';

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

/** The app generates `id`, so it is unique only within one member's rows. */
export const qualifications = pgTable(
  'qualifications',
  {
    userId: defineUserReference(),
    id: uuid().notNull(),
    title: text().notNull(),
    institution: text().notNull(),
    year: smallint().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const experiences = pgTable(
  'experiences',
  {
    userId: defineUserReference(),
    id: uuid().notNull(),
    organization: text().notNull(),
    position: text().notNull(),
    startDate: date().notNull(),
    /** Null for a current position. */
    endDate: date(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    check('experiences_date_order', sql`end_date >= start_date`),
  ],
);

/** The people search index. A trigger on `users` maintains it. */
export const memberSearchTerms = pgTable(
  'member_search_terms',
  { userId: defineUserReference().primaryKey(), terms: tsvector().notNull() },
  // Every search would scan the pending list that `fastupdate` keeps.
  (table) => [index().using('gin', table.terms).with({ fastupdate: false })],
);
