import { sql, type SQL } from 'drizzle-orm';
import type { SqlValue } from '../db/queries.js';
import { applications, jobs } from '../db/schema/jobs.js';
import { buildFirmAdminCondition, buildFirmVisibilityCondition } from './firms.js';
import { buildMemberVisibilityCondition } from './members.js';

/** A condition on `jobs`. A closed job stays visible. */
export function buildJobVisibilityCondition(viewerId: SqlValue<string>): SQL<boolean> {
  return sql`(
    case when ${jobs.firmId} is null
    then ${buildMemberVisibilityCondition(viewerId, jobs.ownerId)}
    else ${buildFirmVisibilityCondition(jobs.firmId)} end
  )`;
}

/** A condition on `jobs`: members may apply. */
export function buildJobOpenCondition(now: SqlValue<Date>): SQL<boolean> {
  return sql`(${jobs.status} = 'open' and (${jobs.closesAt} is null or ${jobs.closesAt} > ${now}))`;
}

/** A condition on `jobs`: `viewerId` owns the job or is a current admin of its firm. */
export function buildJobManagerCondition(viewerId: SqlValue<string>): SQL<boolean> {
  return sql`(
    case when ${jobs.firmId} is null
    then ${jobs.ownerId} = ${viewerId}
    else ${buildFirmAdminCondition(viewerId, jobs.firmId)} end
  )`;
}

/** A condition on `applications`. An applicant who becomes an admin does not review their own application. */
export function buildApplicantVisibilityCondition(reviewerId: SqlValue<string>): SQL<boolean> {
  return sql`(
    ${applications.applicantId} <> ${reviewerId}
    and ${buildMemberVisibilityCondition(reviewerId, applications.applicantId)}
  )`;
}

/** A condition on `applications` joined with `jobs`: `viewerId` may read and decide the application. */
export function buildApplicationReviewerCondition(viewerId: SqlValue<string>): SQL<boolean> {
  return sql`(${buildJobManagerCondition(viewerId)} and ${buildApplicantVisibilityCondition(viewerId)})`;
}

/** A condition on `applications` joined with `jobs`: `viewerId` is the applicant or a reviewer. */
export function buildApplicationVisibilityCondition(viewerId: SqlValue<string>): SQL<boolean> {
  return sql`(${applications.applicantId} = ${viewerId} or ${buildApplicationReviewerCondition(viewerId)})`;
}

export function buildCvUploadCondition(viewerId: SqlValue<string>, uploadId: SqlValue<string>): SQL<boolean> {
  return sql`exists (
    select from ${applications} join ${jobs} on ${jobs.id} = ${applications.jobId}
    where ${applications.cvUploadId} = ${uploadId} and ${buildApplicationVisibilityCondition(viewerId)}
  )`;
}
