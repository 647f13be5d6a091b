import { and, count, eq, sql } from 'drizzle-orm';
import { buildJudgmentVisibilityCondition } from '../../authorization/judgments.js';
import type { Executor } from '../../db/client.js';
import { judgmentCitationKeys } from '../../db/schema/judgment-search.js';
import { judgments } from '../../db/schema/judgments.js';

/** Maps each key that matches exactly one visible judgment to its id. Unknown and ambiguous keys are absent. */
export async function resolveCitationKeys(executor: Executor, keys: string[]): Promise<Map<string, string>> {
  if (keys.length === 0) {
    return new Map();
  }
  const rows = await executor
    .select({ key: judgmentCitationKeys.key, judgmentId: sql<string>`min(${judgments.id}::text)` })
    .from(judgmentCitationKeys)
    .innerJoin(judgments, eq(judgments.id, judgmentCitationKeys.judgmentId))
    .where(and(sql`${judgmentCitationKeys.key} = any(${sql.param(keys)})`, buildJudgmentVisibilityCondition()))
    .groupBy(judgmentCitationKeys.key)
    .having(eq(count(), 1));
  return new Map(rows.map(({ key, judgmentId }) => [key, judgmentId]));
}
