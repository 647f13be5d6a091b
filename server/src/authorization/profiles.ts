import { sql, type SQL } from 'drizzle-orm';
import type { SqlValue } from '../db/queries.js';
import { users } from '../db/schema/users.js';
import { buildConnectionCondition, buildMemberVisibilityCondition, buildStaffCondition } from './members.js';

/** Rows of `users` of which `viewerId` may see more than the name, photo, role, headline and badges. */
export function buildProfileDetailsCondition(viewerId: SqlValue<string>): SQL<boolean> {
  return sql`(
    ${users.profileVisibility} = 'public' or ${users.id} = ${viewerId} or ${buildConnectionCondition(viewerId, users.id)}
  )`;
}

/** Rows of `users` whose connection, follower and following lists `viewerId` may see. */
export function buildNetworkListCondition(viewerId: SqlValue<string>): SQL<boolean> {
  return sql`(
    ${users.id} = ${viewerId} or (${users.isConnectionListVisible} and ${buildProfileDetailsCondition(viewerId)})
  )`;
}

/** Rows of `users` whose privacy setting admits a connection request from `viewerId`. */
export function buildRequestPolicyCondition(viewerId: SqlValue<string>): SQL<boolean> {
  return sql`(
    ${users.requestPolicy} = 'everyone'
    or (${users.requestPolicy} = 'verified' and (select sender.is_verified from users sender where sender.id = ${viewerId}))
  )`;
}

export function buildPhotoUploadCondition(viewerId: SqlValue<string>, uploadId: SqlValue<string>): SQL<boolean> {
  return sql`exists (
    select from profile_photos photo
    where photo.upload_id = ${uploadId} and ${buildMemberVisibilityCondition(viewerId, sql`photo.user_id`)}
  )`;
}

/** A certificate is readable by the member who submitted it, and by staff until that member deletes the account. */
export function buildCertificateUploadCondition(viewerId: SqlValue<string>, uploadId: SqlValue<string>): SQL<boolean> {
  return sql`exists (
    select from verification_requests request join users applicant on applicant.id = request.user_id
    where request.certificate_upload_id = ${uploadId}
      and applicant.deleted_at is null
      and (request.user_id = ${viewerId} or ${buildStaffCondition(viewerId)})
  )`;
}

/** True when `viewerId` may see the details of the profile of `memberId`, including its lists of posts and answers. */
export function buildProfileAccessCondition(viewerId: SqlValue<string>, memberId: SqlValue<string>): SQL<boolean> {
  return sql`exists (select from ${users} where ${users.id} = ${memberId} and ${buildProfileDetailsCondition(viewerId)})`;
}
