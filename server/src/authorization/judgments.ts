import { isNull, sql, type Column, type SQL } from 'drizzle-orm';
import type { SqlValue } from '../db/queries.js';
import { judgments } from '../db/schema/judgments.js';
import { buildProPlanCondition } from './plans.js';

/** Judgments whose title, court, date, citation and practice areas any member may see. `table` may be an alias. */
export function buildJudgmentVisibilityCondition(table: { withdrawnAt: Column } = judgments): SQL {
  return isNull(table.withdrawnAt);
}

/** Judgments whose text, snippets, quotations and summary `viewerId` may read. */
export function buildJudgmentTextAccessCondition(viewerId: SqlValue<string>, now: SqlValue<Date>): SQL<boolean> {
  return sql`(${judgments.isFree} or ${buildProPlanCondition(viewerId, now)})`;
}
