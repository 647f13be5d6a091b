import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgEnum, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineId, definePracticeAreas, defineTimestamp } from './columns.js';
import { uploads } from './files.js';
import { defineUserReference, users } from './users.js';
import { buildWordVector, tsvector } from './word-vector.js';

/** A membership becomes `active` only after both an admin and the member have agreed to it. */
export const membershipStatusEnum = pgEnum('firm_membership_status', ['invited', 'requested', 'active']);

/** A trigger deletes the firm with its last admin row. */
export const firms = pgTable(
  'firms',
  {
    id: defineId(),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    clientId: uuid().notNull().defaultRandom(),
    name: text().notNull(),
    slug: text().notNull().unique(),
    logoUploadId: uuid().references(() => uploads.id, { onDelete: 'set null' }),
    location: text().notNull().default(''),
    about: text().notNull().default(''),
    practiceAreas: definePracticeAreas(),
    /** Maintained by a trigger on `firm_follows`. */
    followerCount: integer().notNull().default(0),
    searchVector: tsvector()
      .notNull()
      .generatedAlwaysAs(buildWordVector(sql`name || ' ' || slug || ' ' || location`)),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    unique('firms_created_by_client_id_unique').on(table.createdBy, table.clientId),
    unique('firms_id_name_unique').on(table.id, table.name),
    index().on(table.logoUploadId),
    index().on(table.followerCount, table.id),
    index().using('gin', table.searchVector),
  ],
);

export const firmMembers = pgTable(
  'firm_members',
  {
    firmId: uuid()
      .notNull()
      .references(() => firms.id, { onDelete: 'cascade' }),
    userId: defineUserReference(),
    status: membershipStatusEnum().notNull(),
    isAdmin: boolean().notNull().default(false),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.firmId, table.userId] }),
    index().on(table.userId, table.createdAt, table.firmId),
    index().on(table.firmId, table.status, table.createdAt, table.userId),
    index('firm_members_admin_index')
      .on(table.firmId, table.userId)
      .where(sql`is_admin`),
    check('firm_members_admin_is_active', sql`not is_admin or status = 'active'`),
  ],
);

export const firmFollows = pgTable(
  'firm_follows',
  {
    followerId: defineUserReference(),
    firmId: uuid()
      .notNull()
      .references(() => firms.id, { onDelete: 'cascade' }),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.followerId, table.firmId] }),
    index().on(table.firmId, table.createdAt, table.followerId),
  ],
);
