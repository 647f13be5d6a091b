import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineId, definePracticeAreas, defineTimestamp } from './columns.js';

export const roleEnum = pgEnum('member_role', ['advocate', 'partner', 'in_house', 'student', 'other']);
export const visibilityEnum = pgEnum('visibility', ['public', 'connections']);
export const requestPolicyEnum = pgEnum('request_policy', ['everyone', 'verified', 'nobody']);

export const users = pgTable(
  'users',
  {
    id: defineId(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    name: text().notNull().default(''),
    role: roleEnum().notNull().default('other'),
    jurisdiction: text().notNull().default(''),
    practiceAreas: definePracticeAreas(),
    headline: text().notNull().default(''),
    isVerified: boolean().notNull().default(false),
    isStaff: boolean().notNull().default(false),
    reputation: integer().notNull().default(0),
    profileVisibility: visibilityEnum().notNull().default('public'),
    requestPolicy: requestPolicyEnum().notNull().default('everyone'),
    isConnectionListVisible: boolean().notNull().default(true),
    timeZone: text().notNull().default('Asia/Kolkata'),
    termsAcceptedAt: defineTimestamp().notNull(),
    onboardedAt: defineTimestamp(),
    suspendedAt: defineTimestamp(),
    deletedAt: defineTimestamp(),
    isActive: boolean()
      .notNull()
      .generatedAlwaysAs(sql`onboarded_at is not null and suspended_at is null and deleted_at is null`),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    index('users_inactive_index')
      .on(table.id)
      .where(sql`not is_active`),
    index().on(table.createdAt),
    index('users_suspended_index')
      .on(table.suspendedAt, table.id)
      .where(sql`not is_active`),
  ],
);

/** A required reference to a member. The row is deleted with the member. */
export const defineUserReference = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
