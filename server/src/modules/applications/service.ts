import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/client.js';
import { acquireTransactionLock } from '../../db/locks.js';
import { getOnlyRow } from '../../db/queries.js';
import { applications, jobs } from '../../db/schema/jobs.js';
import { ApiError, requireFound } from '../../utils/errors.js';
import { releaseUploads, requireOwnUpload } from '../files/attachments.js';
import { listActiveAdminIds } from '../firms/access.js';
import { requireVisibleJob } from '../jobs/service.js';
import { createNotification, deleteNotification } from '../notifications/create.js';
import { spendApplicationAllowance } from '../plans/allowances.js';
import { getApplication } from './queries.js';
import type { Application, CreateApplicationBody, ReviewStatus } from './schemas.js';

type ApplicationRow = typeof applications.$inferSelect;

/** The statuses from which a reviewer may move an application to each status. */
const PREVIOUS_STATUSES: Record<ReviewStatus, Application['status'][]> = {
  viewed: ['sent'],
  shortlisted: ['sent', 'viewed', 'rejected'],
  rejected: ['sent', 'viewed', 'shortlisted'],
};

async function notifyReviewers(
  context: Context,
  { id: applicationId, jobId, applicantId }: ApplicationRow,
  kind: 'application_received' | 'application_withdrawn',
): Promise<void> {
  const [job] = await context.db
    .select({ firmId: jobs.firmId, ownerId: jobs.ownerId })
    .from(jobs)
    .where(eq(jobs.id, jobId));
  const adminIds = job?.firmId ? await listActiveAdminIds(context.db, job.firmId) : [];
  for (const recipientId of job?.ownerId ? [job.ownerId] : adminIds) {
    await createNotification(context, { recipientId, actorId: applicantId, kind, jobId, applicationId });
  }
}

async function insertApplication(
  transaction: Executor,
  values: CreateApplicationBody & { applicantId: string; jobId: string },
  now: Date,
): Promise<ApplicationRow> {
  const { applicantId, jobId } = values;
  // The lock makes a concurrent duplicate wait, and then find the first application.
  await acquireTransactionLock(transaction, `create-application:${applicantId}`);
  const job = await requireVisibleJob(transaction, applicantId, jobId, now);
  const [existingApplication] = await transaction
    .select()
    .from(applications)
    .where(and(eq(applications.jobId, jobId), eq(applications.applicantId, applicantId)));
  // A retry with another note or CV is refused, so the applicant does not assume that the change was sent.
  if (
    existingApplication?.clientId === values.clientId &&
    existingApplication.note === values.note &&
    existingApplication.cvUploadId === values.cvUploadId
  ) {
    return existingApplication;
  }
  if (existingApplication) {
    throw new ApiError(409, 'already_applied', 'The member has already applied to jobId');
  }
  if (job.isManager) {
    throw new ApiError(403, 'own_job', 'A member cannot apply to a job that they manage');
  }
  if (!job.isOpen) {
    throw new ApiError(409, 'job_closed', 'jobId is closed or past its closesOn date');
  }
  await spendApplicationAllowance(transaction, applicantId, now);
  await requireOwnUpload(transaction, applicantId, values.cvUploadId, ['document']);
  return transaction
    .insert(applications)
    .values({ ...values, createdAt: now, statusChangedAt: now })
    .returning()
    .then(getOnlyRow);
}

export async function createApplication(
  context: Context,
  applicantId: string,
  jobId: string,
  body: CreateApplicationBody,
): Promise<Application> {
  const application = await context.db.transaction((transaction) =>
    insertApplication(transaction, { ...body, applicantId, jobId }, context.clock.getNow()),
  );
  await notifyReviewers(context, application, 'application_received');
  return getApplication(context, applicantId, application.id);
}

/** The applicant keeps one notification, for the latest status. It does not name the reviewer. */
async function notifyApplicant(context: Context, application: ApplicationRow, status: ReviewStatus): Promise<void> {
  const target = { recipientId: application.applicantId, jobId: application.jobId, applicationId: application.id };
  for (const kind of ['application_viewed', 'application_shortlisted', 'application_rejected'] as const) {
    await deleteNotification(context, { ...target, kind });
  }
  await createNotification(context, { ...target, kind: `application_${status}` });
}

export async function reviewApplication(
  context: Context,
  reviewerId: string,
  applicationId: string,
  status: ReviewStatus,
): Promise<Application> {
  const application = await getApplication(context, reviewerId, applicationId);
  if (application.applicant.id === reviewerId) {
    throw new ApiError(403, 'forbidden', 'An applicant cannot review their own application');
  }
  if (application.status === 'withdrawn' && status !== 'viewed') {
    throw new ApiError(409, 'application_withdrawn', 'The applicant has withdrawn applicationId');
  }
  const [changedApplication] = await context.db
    .update(applications)
    .set({ status, statusChangedAt: context.clock.getNow() })
    .where(and(eq(applications.id, applicationId), inArray(applications.status, PREVIOUS_STATUSES[status])))
    .returning();
  if (changedApplication) {
    await notifyApplicant(context, changedApplication, status);
  }
  return getApplication(context, reviewerId, applicationId);
}

/** Erases the note and releases the CV. The row remains, so the member cannot apply to the job again. */
export async function withdrawApplication(context: Context, applicantId: string, applicationId: string): Promise<void> {
  const isOwnApplication = and(eq(applications.id, applicationId), eq(applications.applicantId, applicantId));
  const [application] = await context.db.select().from(applications).where(isOwnApplication);
  const { cvUploadId } = requireFound(application, 'Application');
  const [withdrawnApplication] = await context.db
    .update(applications)
    .set({ status: 'withdrawn', note: '', cvUploadId: null, statusChangedAt: context.clock.getNow() })
    .where(and(isOwnApplication, ne(applications.status, 'withdrawn')))
    .returning();
  await releaseUploads(context, [cvUploadId]);
  if (withdrawnApplication) {
    await notifyReviewers(context, withdrawnApplication, 'application_withdrawn');
  }
}
