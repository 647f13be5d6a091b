import { sql, type SQL } from 'drizzle-orm';
import type { SqlValue } from '../db/queries.js';
import { firmMembers } from '../db/schema/firms.js';
import { buildMemberVisibilityCondition } from './members.js';

/**
 * True while `firmId` has an admin who is neither deleted nor suspended. A scalar subquery stays
 * an index lookup for each row, where PostgreSQL may evaluate `EXISTS` by hashing every admin.
 */
export function buildFirmVisibilityCondition(firmId: SqlValue<string>): SQL<boolean> {
  return sql`coalesce((
    select true from firm_members firm_admin
    where firm_admin.firm_id = ${firmId} and firm_admin.is_admin
      and not exists (select from users inactive_admin where inactive_admin.id = firm_admin.user_id and not inactive_admin.is_active)
    limit 1
  ), false)`;
}

export function buildFirmAdminCondition(userId: SqlValue<string>, firmId: SqlValue<string>): SQL<boolean> {
  return sql`coalesce((
    select own_membership.is_admin from firm_members own_membership
    where own_membership.firm_id = ${firmId} and own_membership.user_id = ${userId}
  ), false)`;
}

/**
 * A condition on `firm_members`. Admins of one firm see each other there despite a block: otherwise an
 * admin who blocked the others could not be removed, and would keep access to applicants.
 */
export function buildFirmMemberVisibilityCondition(viewerId: SqlValue<string>): SQL<boolean> {
  const isViewerAdmin = buildFirmAdminCondition(viewerId, firmMembers.firmId);
  return sql`(
    (${firmMembers.status} = 'active' or ${isViewerAdmin})
    and case when ${firmMembers.isAdmin} and ${isViewerAdmin}
      then (select listed_admin.is_active from users listed_admin where listed_admin.id = ${firmMembers.userId})
      else ${buildMemberVisibilityCondition(viewerId, firmMembers.userId)} end
  )`;
}

/** Every member may read the logo of a visible firm. */
export function buildFirmLogoUploadCondition(_viewerId: SqlValue<string>, uploadId: SqlValue<string>): SQL<boolean> {
  return sql`exists (
    select from firms logo_firm
    where logo_firm.logo_upload_id = ${uploadId} and ${buildFirmVisibilityCondition(sql`logo_firm.id`)}
  )`;
}
