import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { buildMemberVisibilityCondition } from '../../authorization/members.js';
import { buildNetworkListCondition } from '../../authorization/profiles.js';
import type { Context } from '../../context.js';
import { definePreparedQuery, viewerIdPlaceholder } from '../../db/queries.js';
import { blocks, connectionRequests, connections, follows } from '../../db/schema/relationships.js';
import { users } from '../../db/schema/users.js';
import { requireFound } from '../../utils/errors.js';
import {
  buildBeforeCursorCondition,
  buildPage,
  getPageParameters,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from '../../utils/pagination.js';
import { flattenSummary, relatedMemberSelection, visibleMemberCondition } from './relationship.js';
import type { RelatedMember } from './schemas.js';

interface MemberListDefinition {
  table: typeof blocks | typeof connectionRequests | typeof connections | typeof follows;
  /** Holds the member whose list this is. */
  ownerColumn: PgColumn;
  /** Holds the listed members. */
  itemColumn: PgColumn;
  itemCondition?: SQL;
}

export type ListMembers = (
  context: Context,
  viewerId: string,
  memberId: string,
  page: PageQuery,
) => Promise<Page<RelatedMember>>;

const listAccessCondition = and(visibleMemberCondition, buildNetworkListCondition(viewerIdPlaceholder));

const getListAccessQuery = definePreparedQuery((db) =>
  db.select({ id: users.id }).from(users).where(listAccessCondition).prepare('get_member_list_access'),
);

/** Defines a newest-first list of members, which answers 404 to a viewer whom its owner's privacy settings exclude. */
function defineMemberList(statementName: string, definition: MemberListDefinition): ListMembers {
  const { table, ownerColumn, itemColumn } = definition;
  const getListQuery = definePreparedQuery((db) =>
    db
      .select({ ...relatedMemberSelection, createdAt: table.createdAt })
      .from(table)
      .innerJoin(users, eq(users.id, itemColumn))
      .where(
        and(
          sql`exists (select from ${users} where ${listAccessCondition})`,
          eq(ownerColumn, sql.placeholder('memberId')),
          buildBeforeCursorCondition(table.createdAt, itemColumn),
          definition.itemCondition ?? buildMemberVisibilityCondition(viewerIdPlaceholder, itemColumn),
        ),
      )
      .orderBy(desc(table.createdAt), desc(itemColumn))
      .limit(rowLimitPlaceholder)
      .prepare(statementName),
  );

  return async ({ db, clock }, viewerId, memberId, page) => {
    const rows = await getListQuery(db).execute({
      viewerId,
      memberId,
      now: clock.getNow(),
      ...getPageParameters(page),
    });
    if (rows.length === 0) {
      const [owner] = await getListAccessQuery(db).execute({ viewerId, memberId });
      requireFound(owner, 'Member');
    }
    return buildPage(rows.map(flattenSummary), page.limit, (member) => [member.createdAt, member.id]);
  };
}

export const listConnections = defineMemberList('list_connections', {
  table: connections,
  ownerColumn: connections.peerId,
  itemColumn: connections.userId,
});

export const listFollowers = defineMemberList('list_followers', {
  table: follows,
  ownerColumn: follows.followeeId,
  itemColumn: follows.followerId,
});

export const listFollowedMembers = defineMemberList('list_followed_members', {
  table: follows,
  ownerColumn: follows.followerId,
  itemColumn: follows.followeeId,
});

export const listReceivedRequests = defineMemberList('list_received_requests', {
  table: connectionRequests,
  ownerColumn: connectionRequests.recipientId,
  itemColumn: connectionRequests.senderId,
});

export const listSentRequests = defineMemberList('list_sent_requests', {
  table: connectionRequests,
  ownerColumn: connectionRequests.senderId,
  itemColumn: connectionRequests.recipientId,
});

export const listBlockedMembers = defineMemberList('list_blocked_members', {
  table: blocks,
  ownerColumn: blocks.blockerId,
  itemColumn: blocks.blockedId,
  itemCondition: sql`${users.isActive}`,
});
