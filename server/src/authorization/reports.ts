import { sql, type SQL } from 'drizzle-orm';
import type { SqlValue } from '../db/queries.js';
import { reports } from '../db/schema/moderation.js';
import { buildFirmAdminCondition } from './firms.js';
import { buildStaffCondition } from './members.js';

/** The firm that is, or that published, the target of a `reports` row. */
const reportedFirmId = sql`coalesce(
  ${reports.firmId},
  (select reported_job.firm_id from jobs reported_job where reported_job.id = ${reports.jobId}),
  (select reported_post.firm_id from posts reported_post where reported_post.id = ${reports.postId})
)`;

/** Staff review no report about themselves, a firm that they administer or the content of a deleted account. */
export function buildReportReviewCondition(staffId: SqlValue<string>): SQL<boolean> {
  return sql`(
    ${reports.authorId} is distinct from ${staffId}
    and not ${buildFirmAdminCondition(staffId, reportedFirmId)}
    and not exists (
      select from users party where party.id in (${reports.authorId}, ${reports.reporterId}) and party.deleted_at is not null
    )
  )`;
}

/** The uploads that belong to the target of a `reports` row, as a column named `upload_id`. */
export const reportedUploadIds = sql`(
  select upload_id from post_media where post_id = ${reports.postId}
  union all select upload_id from messages where id = ${reports.messageId} and upload_id is not null
  union all select logo_upload_id from firms where id = ${reports.firmId} and logo_upload_id is not null
  union all select upload_id from profile_photos where user_id = ${reports.targetId}
)`;

/** Staff may read a private upload only while a report about it is open. */
export function buildReportedUploadCondition(viewerId: SqlValue<string>, uploadId: SqlValue<string>): SQL<boolean> {
  return sql`(
    ${buildStaffCondition(viewerId)} and exists (
      select from ${reports}
      where ${reports.status} = 'open' and ${buildReportReviewCondition(viewerId)} and ${uploadId} in ${reportedUploadIds}
    )
  )`;
}
