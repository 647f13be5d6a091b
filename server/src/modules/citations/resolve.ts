import { and, count, eq, sql } from 'drizzle-orm';
import { buildJudgmentVisibilityCondition } from '../../authorization/judgments.js';
import type { Executor } from '../../db/client.js';
import { definePreparedQuery } from '../../db/queries.js';
import { judgmentCitationKeys } from '../../db/schema/judgment-search.js';
import { judgments } from '../../db/schema/judgments.js';

const getResolutionQuery = definePreparedQuery((db) =>
  db
    .select({ key: judgmentCitationKeys.key, judgmentId: sql<string>`min(${judgments.id}::text)` })
    .from(judgmentCitationKeys)
    .innerJoin(judgments, eq(judgments.id, judgmentCitationKeys.judgmentId))
    .where(and(sql`${judgmentCitationKeys.key} = any(${sql.placeholder('keys')})`, buildJudgmentVisibilityCondition()))
    .groupBy(judgmentCitationKeys.key)
    .having(eq(count(), 1))
    .prepare('resolve_citation_keys'),
);

/** Maps each key that matches exactly one visible judgment to its id. Unknown and ambiguous keys are absent. */
export async function resolveCitationKeys(executor: Executor, keys: string[]): Promise<Map<string, string>> {
  if (keys.length === 0) {
    return new Map();
  }
  const rows = await getResolutionQuery(executor).execute({ keys });
  return new Map(rows.map(({ key, judgmentId }) => [key, judgmentId]));
}
