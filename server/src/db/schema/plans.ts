import { bigint, date, integer, pgEnum, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { defineTimestamp } from './columns.js';
import { defineUserReference } from './users.js';

export const planEnum = pgEnum('plan', ['free', 'pro']);
export const counterKindEnum = pgEnum('counter_kind', ['posts', 'applications']);

export type Plan = (typeof planEnum.enumValues)[number];
export type CounterKind = (typeof counterKindEnum.enumValues)[number];

/** A member without a row, or with an expired row, is on the free plan. */
export const subscriptions = pgTable('subscriptions', {
  userId: defineUserReference().primaryKey(),
  plan: planEnum().notNull(),
  expiresAt: defineTimestamp(),
});

/** The latest day or month in which a member posted or applied. */
export const usageCounters = pgTable(
  'usage_counters',
  {
    userId: defineUserReference(),
    kind: counterKindEnum().notNull(),
    usedCount: integer().notNull(),
    /** The first calendar date of the day or month. */
    startsOn: date().notNull(),
    resetsAt: defineTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.kind] })],
);

const defineByteCount = () => bigint({ mode: 'number' }).notNull().default(0);

/** Maintained by triggers on `uploads` and `storage_entries`. */
export const storageUsage = pgTable('storage_usage', {
  userId: defineUserReference().primaryKey(),
  documentBytes: defineByteCount(),
  mediaBytes: defineByteCount(),
  /** The part of `documentBytes` that is listed in Storage. */
  fileBytes: defineByteCount(),
});
