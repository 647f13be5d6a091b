import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { acquireTransactionLock } from '../../db/locks.js';
import { getOnlyRow } from '../../db/queries.js';
import { storageUsage, usageCounters, type CounterKind } from '../../db/schema/plans.js';
import { users } from '../../db/schema/users.js';
import { createLimitError, PLAN_LIMITS } from './limits.js';
import { getCurrentPeriod } from './periods.js';
import { selectCreatedFirmCount, selectPlan } from './usage.js';

async function spendAllowance(transaction: Executor, userId: string, kind: CounterKind, now: Date): Promise<void> {
  const { plan, timeZone, latestPeriod } = await transaction
    .select({ plan: selectPlan(userId, now), timeZone: users.timeZone, latestPeriod: usageCounters })
    .from(users)
    .leftJoin(usageCounters, and(eq(usageCounters.userId, users.id), eq(usageCounters.kind, kind)))
    .where(eq(users.id, userId))
    .then(getOnlyRow);
  const { startsOn, resetsAt } = getCurrentPeriod(kind, latestPeriod, timeZone, now);
  const hasEnded = sql`${usageCounters.resetsAt} <= ${now}`;
  const { rowCount } = await transaction
    .insert(usageCounters)
    .values({ userId, kind, usedCount: 1, startsOn, resetsAt })
    .onConflictDoUpdate({
      target: [usageCounters.userId, usageCounters.kind],
      set: { startsOn, resetsAt, usedCount: sql`case when ${hasEnded} then 1 else ${usageCounters.usedCount} + 1 end` },
      setWhere: sql`${hasEnded} or ${usageCounters.usedCount} < ${PLAN_LIMITS[plan][kind]}`,
    });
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
