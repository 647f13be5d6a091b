import { pgEnum, pgTable } from 'drizzle-orm/pg-core';
import { defineTimestamp } from './columns.js';
import { defineUserReference } from './users.js';

export const planEnum = pgEnum('plan', ['free', 'pro']);

/** A member without a row, or with an expired row, is on the free plan. */
export const subscriptions = pgTable('subscriptions', {
  userId: defineUserReference().primaryKey(),
  plan: planEnum().notNull(),
  expiresAt: defineTimestamp(),
});
