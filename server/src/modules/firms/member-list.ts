import { and, desc, eq, sql } from 'drizzle-orm';
import { buildFirmMemberVisibilityCondition, buildFirmVisibilityCondition } from '../../authorization/firms.js';
import type { Context } from '../../context.js';
import { definePreparedQuery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { firmMembers } from '../../db/schema/firms.js';
import {
  buildBeforeCursorCondition,
  buildNewestFirstPage,
  getPageParameters,
  rowLimitPlaceholder,
  type Page,
} from '../../utils/pagination.js';
import { selectMemberSummary } from '../members/summary.js';
import { requireAdministeredFirm, requireVisibleFirm } from './access.js';
import type { FirmMember, FirmMembersQuery } from './schemas.js';

const firmIdPlaceholder = sql.placeholder('firmId');

const getMembersQuery = definePreparedQuery((db) =>
  db
    .select({
      id: firmMembers.userId,
      member: selectMemberSummary(firmMembers.userId, nowPlaceholder),
      status: firmMembers.status,
      isAdmin: firmMembers.isAdmin,
      createdAt: firmMembers.createdAt,
    })
    .from(firmMembers)
    .where(
      and(
        eq(firmMembers.firmId, firmIdPlaceholder),
        eq(firmMembers.status, sql.placeholder('status')),
        buildBeforeCursorCondition(firmMembers.createdAt, firmMembers.userId),
        buildFirmVisibilityCondition(firmIdPlaceholder),
        buildFirmMemberVisibilityCondition(viewerIdPlaceholder),
      ),
    )
    .orderBy(desc(firmMembers.createdAt), desc(firmMembers.userId))
    .limit(rowLimitPlaceholder)
    .prepare('list_firm_members'),
);

export async function listFirmMembers(
  { db, clock }: Context,
  viewerId: string,
  firmId: string,
  { status, ...page }: FirmMembersQuery,
): Promise<Page<FirmMember>> {
  const rows = await getMembersQuery(db).execute({
    viewerId,
    firmId,
    status,
    now: clock.getNow(),
    ...getPageParameters(page),
  });
  // The query also returns no rows for a hidden firm or a forbidden status.
  if (rows.length === 0) {
    const requireFirm = status === 'active' ? requireVisibleFirm : requireAdministeredFirm;
    await requireFirm(db, viewerId, firmId);
  }
  return buildNewestFirstPage(rows, page.limit);
}
