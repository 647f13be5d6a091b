import { sql, type SQL } from 'drizzle-orm';
import type { SqlValue } from '../db/queries.js';

/** A scalar subquery, because PostgreSQL may evaluate `EXISTS` in a select list by hashing the whole table. */
export function buildProPlanCondition(userId: SqlValue<string>, now: SqlValue<Date>): SQL<boolean> {
  return sql`coalesce((
    select subscription.plan = 'pro' and (subscription.expires_at is null or subscription.expires_at > ${now})
    from subscriptions subscription where subscription.user_id = ${userId}
  ), false)`;
}
