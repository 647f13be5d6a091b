import { and, desc, eq, sql } from 'drizzle-orm';
import {
  buildApplicationReviewerCondition,
  buildApplicationVisibilityCondition,
  buildJobVisibilityCondition,
} from '../../authorization/jobs.js';
import type { Context } from '../../context.js';
import { definePreparedQuery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { applications, applicationStatusEnum, jobs } from '../../db/schema/jobs.js';
import { requireFound } from '../../utils/errors.js';
import {
  buildBeforeCursorCondition,
  buildNewestFirstPage,
  getPageParameters,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from '../../utils/pagination.js';
import { selectAttachment } from '../files/attachments.js';
import { jobSummarySelection } from '../jobs/selection.js';
import { requireManagedJob } from '../jobs/service.js';
import { selectMemberSummary } from '../members/summary.js';
import type { ApplicantsQuery, Application, ReceivedApplication, SentApplication } from './schemas.js';

const progressSelection = {
  id: applications.id,
  status: applications.status,
  createdAt: applications.createdAt,
  statusChangedAt: applications.statusChangedAt,
};

const receivedApplicationSelection = {
  ...progressSelection,
  applicant: selectMemberSummary(applications.applicantId, nowPlaceholder),
  note: applications.note,
};

const jobSelection = {
  job: jobSummarySelection,
  isJobVisible: buildJobVisibilityCondition(viewerIdPlaceholder),
};

/** An applicant keeps an application to a hidden job, without the job, so that they can still withdraw it. */
function omitHiddenJob<Row extends SentApplication & { isJobVisible: boolean }>(row: Row): Row {
  return row.isJobVisible ? row : { ...row, job: null };
}

const jobJoinCondition = eq(jobs.id, applications.jobId);
const isBeforeCursor = buildBeforeCursorCondition(applications.createdAt, applications.id);

const getApplicationQuery = definePreparedQuery((db) =>
  db
    .select({
      ...receivedApplicationSelection,
      ...jobSelection,
      cv: selectAttachment<Application['cv']>(applications.cvUploadId, applications.createdAt),
    })
    .from(applications)
    .innerJoin(jobs, jobJoinCondition)
    .where(
      and(
        eq(applications.id, sql.placeholder('applicationId')),
        buildApplicationVisibilityCondition(viewerIdPlaceholder),
      ),
    )
    .prepare('get_application'),
);

const getOwnApplicationsQuery = definePreparedQuery((db) =>
  db
    .select({ ...progressSelection, ...jobSelection })
    .from(applications)
    .innerJoin(jobs, jobJoinCondition)
    .where(and(eq(applications.applicantId, viewerIdPlaceholder), isBeforeCursor))
    .orderBy(desc(applications.createdAt), desc(applications.id))
    .limit(rowLimitPlaceholder)
    .prepare('list_own_applications'),
);

const getApplicantsQuery = definePreparedQuery((db) =>
  db
    .select(receivedApplicationSelection)
    .from(applications)
    .innerJoin(jobs, jobJoinCondition)
    .where(
      and(
        eq(applications.jobId, sql.placeholder('jobId')),
        sql`${applications.status} = any(${sql.placeholder('statuses')})`,
        isBeforeCursor,
        buildApplicationReviewerCondition(viewerIdPlaceholder),
      ),
    )
    .orderBy(desc(applications.createdAt), desc(applications.id))
    .limit(rowLimitPlaceholder)
    .prepare('list_job_applications'),
);

export async function getApplication(
  { db, clock }: Context,
  viewerId: string,
  applicationId: string,
): Promise<Application> {
  const [application] = await getApplicationQuery(db).execute({ viewerId, applicationId, now: clock.getNow() });
  return omitHiddenJob(requireFound(application, 'Application'));
}

export async function listOwnApplications(
  { db, clock }: Context,
  viewerId: string,
  page: PageQuery,
): Promise<Page<SentApplication>> {
  const rows = await getOwnApplicationsQuery(db).execute({ viewerId, now: clock.getNow(), ...getPageParameters(page) });
  return buildNewestFirstPage(rows.map(omitHiddenJob), page.limit);
}

export async function listJobApplications(
  context: Context,
  viewerId: string,
  jobId: string,
  { status, ...page }: ApplicantsQuery,
): Promise<Page<ReceivedApplication>> {
  const rows = await getApplicantsQuery(context.db).execute({
    viewerId,
    jobId,
    statuses: status ? [status] : applicationStatusEnum.enumValues,
    now: context.clock.getNow(),
    ...getPageParameters(page),
  });
  // The query also returns no rows for a job that is hidden or that the viewer does not manage.
  if (rows.length === 0) {
    await requireManagedJob(context, viewerId, jobId);
  }
  return buildNewestFirstPage(rows, page.limit);
}
