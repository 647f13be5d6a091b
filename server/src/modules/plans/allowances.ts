import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { acquireTransactionLock } from '../../db/locks.js';
import { definePreparedQuery, getOnlyRow, nowPlaceholder } from '../../db/queries.js';
import { storageUsage, usageCounters, type CounterKind } from '../../db/schema/plans.js';
import { users } from '../../db/schema/users.js';
import { createLimitError, PLAN_LIMITS } from './limits.js';
import { getCurrentPeriod } from './periods.js';
import { selectCreatedFirmCount, selectPlan } from './usage.js';

const userIdPlaceholder = sql.placeholder('userId');
const kindPlaceholder = sql.placeholder('kind');
const hasPeriodEnded = sql`${usageCounters.resetsAt} <= ${nowPlaceholder}`;

const getCounterQueries = definePreparedQuery((db) => ({
  getCounter: db
    .select({
      plan: selectPlan(userIdPlaceholder, nowPlaceholder),
      timeZone: users.timeZone,
      latestPeriod: usageCounters,
    })
    .from(users)
    .leftJoin(usageCounters, and(eq(usageCounters.userId, users.id), eq(usageCounters.kind, kindPlaceholder)))
    .where(eq(users.id, userIdPlaceholder))
    .prepare('get_usage_counter'),
  incrementCounter: db
    .insert(usageCounters)
    .values({
      userId: userIdPlaceholder,
      kind: kindPlaceholder,
      usedCount: 1,
      startsOn: sql.placeholder('startsOn'),
      resetsAt: sql.placeholder('resetsAt'),
    })
    .onConflictDoUpdate({
      target: [usageCounters.userId, usageCounters.kind],
      set: {
        startsOn: sql`excluded.starts_on`,
        resetsAt: sql`excluded.resets_at`,
        usedCount: sql`case when ${hasPeriodEnded} then 1 else ${usageCounters.usedCount} + 1 end`,
      },
      setWhere: sql`${hasPeriodEnded} or ${usageCounters.usedCount} < ${sql.placeholder('maxCount')}`,
    })
    .prepare('increment_usage_counter'),
}));

async function spendAllowance(transaction: Executor, userId: string, kind: CounterKind, now: Date): Promise<void> {
  const { getCounter, incrementCounter } = getCounterQueries(transaction);
  const { plan, timeZone, latestPeriod } = getOnlyRow(await getCounter.execute({ userId, kind, now }));
  const { startsOn, resetsAt } = getCurrentPeriod(kind, latestPeriod, timeZone, now);
  const maxCount = PLAN_LIMITS[plan][kind];
  const { rowCount } = await incrementCounter.execute({ userId, kind, now, startsOn, resetsAt, maxCount });
  if (rowCount === 0) {
    throw createLimitError(plan, kind);
  }
}

/** Counts one post, reel or story against the member's day. */
export function spendPostAllowance(transaction: Executor, userId: string, now: Date): Promise<void> {
  return spendAllowance(transaction, userId, 'posts', now);
}

/** Counts one job application against the member's month. */
export function spendApplicationAllowance(transaction: Executor, userId: string, now: Date): Promise<void> {
  return spendAllowance(transaction, userId, 'applications', now);
}

/** Call before inserting the firm, in the same transaction. */
export async function assertFirmAllowance(transaction: Executor, userId: string, now: Date): Promise<void> {
  await acquireTransactionLock(transaction, `firm-allowance:${userId}`);
  const { plan, firmCount } = await transaction
    .select({ plan: selectPlan(userId, now), firmCount: selectCreatedFirmCount(userId) })
    .from(users)
    .where(eq(users.id, userId))
    .then(getOnlyRow);
  if (firmCount >= PLAN_LIMITS[plan].firms) {
    throw createLimitError(plan, 'firms');
  }
}

/** Call after inserting the upload, in the same transaction: its trigger raises and locks the usage row. */
export async function assertStorageWithinQuota(transaction: Executor, userId: string, now: Date): Promise<void> {
  const { plan, usage } = await transaction
    .select({ plan: selectPlan(userId, now), usage: storageUsage })
    .from(storageUsage)
    .where(eq(storageUsage.userId, userId))
    .then(getOnlyRow);
  if (usage.documentBytes + usage.mediaBytes > PLAN_LIMITS[plan].storage) {
    throw createLimitError(plan, 'storage');
  }
}
