import { and, desc, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { buildMemberVisibilityCondition, selectHiddenMemberIds } from '../../authorization/members.js';
import type { Context } from '../../context.js';
import { definePreparedQuery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { reputationTotals } from '../../db/schema/reputation.js';
import { selectMemberSummary } from '../members/summary.js';
import { getCurrentMonth } from './points.js';
import type { Leaderboard, LeaderboardQuery } from './schemas.js';

const ENTRY_COUNT = 25;

const isRanked = and(
  eq(reputationTotals.period, sql.placeholder('period')),
  eq(reputationTotals.area, sql.placeholder('area')),
  sql`${reputationTotals.points} > 0`,
);

const viewerTotal = alias(reputationTotals, 'viewer_total');

const higherTotalCount = sql`
  select count(*)::int from ${reputationTotals} where ${isRanked} and ${reputationTotals.points} > ${viewerTotal.points}
`;

/** Subtracting the hidden members costs less than checking the visibility of each higher total. */
const viewerRank = sql`1 + (${higherTotalCount})
  - (${higherTotalCount} and ${reputationTotals.userId} = any(array${selectHiddenMemberIds(viewerIdPlaceholder)}))`;

const getQueries = definePreparedQuery((db) => ({
  listEntries: db
    .select({ points: reputationTotals.points, member: selectMemberSummary(reputationTotals.userId, nowPlaceholder) })
    .from(reputationTotals)
    .where(and(isRanked, buildMemberVisibilityCondition(viewerIdPlaceholder, reputationTotals.userId)))
    .orderBy(desc(reputationTotals.points), desc(reputationTotals.userId))
    .limit(ENTRY_COUNT)
    .prepare('list_leaderboard_entries'),
  getViewerRank: db
    .select({
      points: viewerTotal.points,
      rank: sql<number | null>`case when ${viewerTotal.points} > 0 then ${viewerRank} end`,
    })
    .from(viewerTotal)
    .where(
      and(
        eq(viewerTotal.userId, viewerIdPlaceholder),
        eq(viewerTotal.period, sql.placeholder('period')),
        eq(viewerTotal.area, sql.placeholder('area')),
      ),
    )
    .prepare('get_viewer_rank'),
}));

/** Members with equal points share a rank: 1, 2, 2, 4. */
export async function getLeaderboard(
  context: Context,
  viewerId: string,
  { period, practiceArea }: LeaderboardQuery,
): Promise<Leaderboard> {
  const { listEntries, getViewerRank } = getQueries(context.db);
  const parameters = {
    viewerId,
    period: period === 'month' ? getCurrentMonth(context) : 'all',
    area: practiceArea ?? 'all',
    now: context.clock.getNow(),
  };
  const [rows, [viewer]] = await Promise.all([listEntries.execute(parameters), getViewerRank.execute(parameters)]);
  return {
    entries: rows.map((row) => ({ ...row, rank: rows.findIndex(({ points }) => points === row.points) + 1 })),
    viewer: viewer ?? { rank: null, points: 0 },
  };
}
