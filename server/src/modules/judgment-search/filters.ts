import { and, arrayContains, asc, desc, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import { buildJudgmentVisibilityCondition } from '../../authorization/judgments.js';
import type { Context } from '../../context.js';
import { getOnlyRow } from '../../db/queries.js';
import { judgments } from '../../db/schema/judgments.js';
import type { JudgmentFilterOptions, JudgmentSearchQuery } from './schemas.js';

function getFilterConditions(request: JudgmentSearchQuery): SQL[] {
  const { court, yearFrom, yearTo, practiceArea, freeOnly, landmarkOnly } = request;
  return [
    court ? eq(judgments.court, court) : undefined,
    yearFrom ? gte(judgments.decidedOn, `${yearFrom}-01-01`) : undefined,
    yearTo ? lte(judgments.decidedOn, `${yearTo}-12-31`) : undefined,
    practiceArea ? arrayContains(judgments.practiceAreas, [practiceArea]) : undefined,
    freeOnly ? sql`${judgments.isFree}` : undefined,
    landmarkOnly ? sql`${judgments.isLandmark}` : undefined,
  ].filter((condition) => condition !== undefined);
}

export function hasFilters(request: JudgmentSearchQuery): boolean {
  return getFilterConditions(request).length > 0;
}

/** The visible judgments that pass the filters of `request`. */
export function buildFilterCondition(request: JudgmentSearchQuery): SQL {
  return sql`${and(buildJudgmentVisibilityCondition(), ...getFilterConditions(request))}`;
}

export function buildDateOrder(sort: JudgmentSearchQuery['sort']): SQL[] {
  return [judgments.decidedOn, judgments.id].map((column) => (sort === 'oldest' ? asc(column) : desc(column)));
}

export async function getJudgmentFilters({ db }: Context): Promise<JudgmentFilterOptions> {
  const visibleJudgments = sql`${judgments} where ${buildJudgmentVisibilityCondition()}`;
  // The recursion reads one index entry per court, where DISTINCT would read every judgment.
  const { rows } = await db.execute<JudgmentFilterOptions>(sql`
    with recursive listed_court(name) as (
      select min(court) from ${visibleJudgments}
      union all
      select (select min(court) from ${visibleJudgments} and court > name) from listed_court where name is not null
    )
    select
      array(select name from listed_court where name is not null order by name) as courts,
      (select extract(year from min(decided_on))::integer from ${visibleJudgments}) as "firstYear",
      (select extract(year from max(decided_on))::integer from ${visibleJudgments}) as "lastYear"
  `);
  return getOnlyRow(rows);
}
