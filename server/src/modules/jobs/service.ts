import { and, eq } from 'drizzle-orm';
import {
  buildJobManagerCondition,
  buildJobOpenCondition,
  buildJobVisibilityCondition,
} from '../../authorization/jobs.js';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/client.js';
import { buildSubquery, getOnlyRow } from '../../db/queries.js';
import { applications, jobs } from '../../db/schema/jobs.js';
import { users } from '../../db/schema/users.js';
import { ApiError, requireFound } from '../../utils/errors.js';
import { releaseUploads } from '../files/attachments.js';
import { requireAdministeredFirm, runWithFirmLock } from '../firms/access.js';
import { calculateClosingTime } from './closing-time.js';
import { getJob } from './queries.js';
import type { CreateJobBody, Job, JobBody } from './schemas.js';

type JobAccess = Pick<typeof jobs.$inferSelect, 'closesOn' | 'closesAt'> & { isOpen: boolean; isManager: boolean };

/** In a transaction, also locks the job against closing and deletion until the commit. */
export async function requireVisibleJob(
  executor: Executor,
  viewerId: string,
  jobId: string,
  now: Date,
): Promise<JobAccess> {
  const [job] = await executor
    .select({
      closesOn: jobs.closesOn,
      closesAt: jobs.closesAt,
      isOpen: buildJobOpenCondition(now),
      isManager: buildSubquery<boolean>(buildJobManagerCondition(viewerId)),
    })
    .from(jobs)
    .where(and(eq(jobs.id, jobId), buildJobVisibilityCondition(viewerId)))
    .for('share');
  return requireFound(job, 'Job');
}

export async function requireManagedJob({ db, clock }: Context, userId: string, jobId: string): Promise<JobAccess> {
  const job = await requireVisibleJob(db, userId, jobId, clock.getNow());
  if (!job.isManager) {
    throw new ApiError(403, 'forbidden', 'The member neither owns jobId nor is an admin of its firm');
  }
  return job;
}

async function getClosingTime({ db, clock }: Context, userId: string, closesOn: string | null): Promise<Date | null> {
  if (closesOn === null) {
    return null;
  }
  const { timeZone } = await db
    .select({ timeZone: users.timeZone })
    .from(users)
    .where(eq(users.id, userId))
    .then(getOnlyRow);
  return calculateClosingTime(closesOn, timeZone, clock.getNow());
}

/** Returns no row for a repeated `clientId`. */
function insertJob(executor: Executor, values: typeof jobs.$inferInsert): Promise<{ id: string }[]> {
  return executor
    .insert(jobs)
    .values(values)
    .onConflictDoNothing({ target: [jobs.posterId, jobs.clientId] })
    .returning({ id: jobs.id });
}

/** Repeating a `clientId` updates that job, so a retry keeps any change made since the first attempt. */
export async function createJob(context: Context, posterId: string, { firmId, ...body }: CreateJobBody): Promise<Job> {
  const closesAt = await getClosingTime(context, posterId, body.closesOn);
  const values = { ...body, posterId, closesAt, createdAt: context.clock.getNow() };
  const [insertedJob] = firmId
    ? await runWithFirmLock(context.db, firmId, async (transaction) => {
        const firm = await requireAdministeredFirm(transaction, posterId, firmId);
        return insertJob(transaction, { ...values, firmId, firmName: firm.name });
      })
    : await insertJob(context.db, { ...values, ownerId: posterId });
  if (insertedJob) {
    return getJob(context, posterId, insertedJob.id);
  }
  const [existingJob] = await context.db
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(eq(jobs.posterId, posterId), eq(jobs.clientId, body.clientId)));
  return updateJob(context, posterId, requireFound(existingJob, 'Job').id, body);
}

/** An unchanged `closesOn` keeps its closing time, also when that has passed. */
export async function updateJob(context: Context, userId: string, jobId: string, body: JobBody): Promise<Job> {
  const job = await requireManagedJob(context, userId, jobId);
  const closesAt = body.closesOn === job.closesOn ? job.closesAt : await getClosingTime(context, userId, body.closesOn);
  await context.db
    .update(jobs)
    .set({ ...body, closesAt })
    .where(eq(jobs.id, jobId));
  return getJob(context, userId, jobId);
}

export async function setJobStatus(
  context: Context,
  userId: string,
  jobId: string,
  status: Job['status'],
): Promise<Job> {
  const { closesAt } = await requireManagedJob(context, userId, jobId);
  if (status === 'open' && closesAt && closesAt <= context.clock.getNow()) {
    throw new ApiError(409, 'closing_date_passed', 'A job cannot reopen while its closesOn is in the past');
  }
  await context.db.update(jobs).set({ status }).where(eq(jobs.id, jobId));
  return getJob(context, userId, jobId);
}

/** Deletes the job with its applications. It checks no permission. */
export async function removeJob(context: Context, jobId: string): Promise<void> {
  const cvs = await context.db
    .select({ uploadId: applications.cvUploadId })
    .from(applications)
    .where(eq(applications.jobId, jobId));
  await context.db.delete(jobs).where(eq(jobs.id, jobId));
  await releaseUploads(
    context,
    cvs.map(({ uploadId }) => uploadId),
  );
}
