import { sql, type SQL } from 'drizzle-orm';
import type { SqlValue } from '../db/queries.js';

/** False when `memberId` is deleted, suspended or not onboarded, or when either member blocks the other. */
export function buildMemberVisibilityCondition(viewerId: SqlValue<string>, memberId: SqlValue<string>): SQL<boolean> {
  return sql`(
    not exists (select from users inactive_user where inactive_user.id = ${memberId} and not inactive_user.is_active)
    and not exists (select from blocks block where block.blocker_id = ${viewerId} and block.blocked_id = ${memberId})
    and not exists (select from blocks block where block.blocked_id = ${viewerId} and block.blocker_id = ${memberId})
  )`;
}

export function buildConnectionCondition(viewerId: SqlValue<string>, memberId: SqlValue<string>): SQL<boolean> {
  return sql`exists (
    select from connections connection where connection.user_id = ${viewerId} and connection.peer_id = ${memberId}
  )`;
}

export function buildStaffCondition(viewerId: SqlValue<string>): SQL<boolean> {
  return sql`exists (select from users staff_user where staff_user.id = ${viewerId} and staff_user.is_staff)`;
}
