import { and, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { buildProPlanCondition } from '../../authorization/plans.js';
import type { Context } from '../../context.js';
import {
  buildSubquery,
  definePreparedQuery,
  getOnlyRow,
  nowPlaceholder,
  viewerIdPlaceholder,
  type SqlValue,
} from '../../db/queries.js';
import { storageUsage, subscriptions, usageCounters, type CounterKind, type Plan } from '../../db/schema/plans.js';
import { users } from '../../db/schema/users.js';
import { MAX_FILE_BYTES, PLAN_LIMITS, type LimitKind } from './limits.js';
import { getCurrentPeriod } from './periods.js';
import type { Allowance, PlanStatus } from './schemas.js';

export function selectPlan(userId: SqlValue<string>, now: SqlValue<Date>): SQL<Plan> {
  return sql`case when ${buildProPlanCondition(userId, now)} then 'pro' else 'free' end`;
}

export function selectCreatedFirmCount(userId: SqlValue<string>): SQL<number> {
  return buildSubquery(sql`select count(*)::integer from firms firm where firm.created_by = ${userId}`);
}

const postCounter = alias(usageCounters, 'post_counter');
const applicationCounter = alias(usageCounters, 'application_counter');

const getUsageQuery = definePreparedQuery((db) =>
  db
    .select({
      plan: selectPlan(users.id, nowPlaceholder),
      expiresAt: subscriptions.expiresAt,
      timeZone: users.timeZone,
      firmCount: selectCreatedFirmCount(users.id),
      posts: postCounter,
      applications: applicationCounter,
      storage: storageUsage,
    })
    .from(users)
    .leftJoin(subscriptions, eq(subscriptions.userId, users.id))
    .leftJoin(storageUsage, eq(storageUsage.userId, users.id))
    .leftJoin(postCounter, and(eq(postCounter.userId, users.id), eq(postCounter.kind, 'posts')))
    .leftJoin(
      applicationCounter,
      and(eq(applicationCounter.userId, users.id), eq(applicationCounter.kind, 'applications')),
    )
    .where(eq(users.id, viewerIdPlaceholder))
    .prepare('get_plan_usage'),
);

export async function getPlanStatus({ db, clock }: Context, viewerId: string): Promise<PlanStatus> {
  const now = clock.getNow();
  const usage = await getUsageQuery(db).execute({ viewerId, now }).then(getOnlyRow);
  const { documentBytes = 0, mediaBytes = 0, fileBytes = 0 } = usage.storage ?? {};

  function buildAllowance(kind: LimitKind, used: number, resetsAt: Date | null = null): Allowance {
    return { used, limit: PLAN_LIMITS[usage.plan][kind], proLimit: PLAN_LIMITS.pro[kind], resetsAt };
  }

  function buildPeriodAllowance(kind: CounterKind): Allowance {
    const period = getCurrentPeriod(kind, usage[kind], usage.timeZone, now);
    return buildAllowance(kind, period.usedCount, period.resetsAt);
  }

  return {
    plan: usage.plan,
    expiresAt: usage.plan === 'pro' ? usage.expiresAt : null,
    maxFileBytes: MAX_FILE_BYTES,
    posts: buildPeriodAllowance('posts'),
    applications: buildPeriodAllowance('applications'),
    firms: buildAllowance('firms', usage.firmCount),
    storage: buildAllowance('storage', documentBytes + mediaBytes),
    storageSplit: { fileBytes, mediaBytes, attachmentBytes: documentBytes - fileBytes },
  };
}
