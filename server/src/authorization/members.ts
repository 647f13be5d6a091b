import { sql, type SQL } from 'drizzle-orm';
import type { SqlValue } from '../db/queries.js';

const inactiveMemberIds = sql`select inactive_user.id from users inactive_user where not inactive_user.is_active`;

/** A subquery of the members whom `viewerId` blocks or is blocked by. */
export function selectBlockedMemberIds(viewerId: SqlValue<string>): SQL {
  return sql`(
    select block.blocked_id from blocks block where block.blocker_id = ${viewerId}
    union all select block.blocker_id from blocks block where block.blocked_id = ${viewerId}
  )`;
}

/**
 * False when `memberId` is deleted, suspended or not onboarded, or when either member blocks the other.
 * In this form PostgreSQL reads the viewer's blocks once and never reads all inactive members.
 */
export function buildMemberVisibilityCondition(viewerId: SqlValue<string>, memberId: SqlValue<string>): SQL<boolean> {
  return sql`(
    (${inactiveMemberIds} and inactive_user.id = ${memberId}) is null
    and (${memberId} in ${selectBlockedMemberIds(viewerId)}) is not true
  )`;
}

/** A subquery of all members for whom `buildMemberVisibilityCondition` is false. */
export function selectHiddenMemberIds(viewerId: SqlValue<string>): SQL {
  return sql`(${inactiveMemberIds} union all ${selectBlockedMemberIds(viewerId)})`;
}

/** A scalar subquery stays an index lookup, where `EXISTS` may read all of the viewer's connections for each row. */
export function buildConnectionCondition(viewerId: SqlValue<string>, memberId: SqlValue<string>): SQL<boolean> {
  return sql`coalesce((
    select true from connections connection where connection.user_id = ${viewerId} and connection.peer_id = ${memberId}
  ), false)`;
}

export function buildStaffCondition(viewerId: SqlValue<string>): SQL<boolean> {
  return sql`exists (select from users staff_user where staff_user.id = ${viewerId} and staff_user.is_staff)`;
}
