import { and, desc, eq, sql } from 'drizzle-orm';
import { buildFirmVisibilityCondition } from '../../authorization/firms.js';
import { buildMemberVisibilityCondition } from '../../authorization/members.js';
import type { Context } from '../../context.js';
import { definePreparedQuery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { firmFollows } from '../../db/schema/firms.js';
import {
  buildBeforeCursorCondition,
  buildNewestFirstPage,
  getPageParameters,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from '../../utils/pagination.js';
import { selectMemberSummary } from '../members/summary.js';
import { requireVisibleFirm, runWithFirmLock } from './access.js';
import type { FirmFollower } from './schemas.js';

const getFollowersQuery = definePreparedQuery((db) =>
  db
    .select({
      id: firmFollows.followerId,
      member: selectMemberSummary(firmFollows.followerId, nowPlaceholder),
      createdAt: firmFollows.createdAt,
    })
    .from(firmFollows)
    .where(
      and(
        eq(firmFollows.firmId, sql.placeholder('firmId')),
        buildBeforeCursorCondition(firmFollows.createdAt, firmFollows.followerId),
        buildFirmVisibilityCondition(sql.placeholder('firmId')),
        buildMemberVisibilityCondition(viewerIdPlaceholder, firmFollows.followerId),
      ),
    )
    .orderBy(desc(firmFollows.createdAt), desc(firmFollows.followerId))
    .limit(rowLimitPlaceholder)
    .prepare('list_firm_followers'),
);

export async function listFirmFollowers(
  { db, clock }: Context,
  viewerId: string,
  firmId: string,
  page: PageQuery,
): Promise<Page<FirmFollower>> {
  const rows = await getFollowersQuery(db).execute({
    viewerId,
    firmId,
    now: clock.getNow(),
    ...getPageParameters(page),
  });
  if (rows.length === 0) {
    await requireVisibleFirm(db, viewerId, firmId);
  }
  return buildNewestFirstPage(rows, page.limit);
}

export function followFirm({ db, clock }: Context, followerId: string, firmId: string): Promise<void> {
  return runWithFirmLock(db, firmId, async (transaction) => {
    await requireVisibleFirm(transaction, followerId, firmId);
    await transaction
      .insert(firmFollows)
      .values({ followerId, firmId, createdAt: clock.getNow() })
      .onConflictDoNothing();
  });
}

/** Locks the firm before the follow row, in the same order as `followFirm`, which prevents a deadlock. */
export function unfollowFirm({ db }: Context, followerId: string, firmId: string): Promise<void> {
  return runWithFirmLock(db, firmId, async (transaction) => {
    await transaction
      .delete(firmFollows)
      .where(and(eq(firmFollows.followerId, followerId), eq(firmFollows.firmId, firmId)));
  });
}
