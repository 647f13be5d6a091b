import { and, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import {
  buildApplicantVisibilityCondition,
  buildJobManagerCondition,
  buildJobOpenCondition,
} from '../../authorization/jobs.js';
import { selectCappedCount } from '../../db/capped-count.js';
import { buildSubquery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { applications, jobs } from '../../db/schema/jobs.js';
import { selectFirmSummary } from '../firms/summary.js';
import { selectMemberSummary } from '../members/summary.js';
import type { JobListItem } from './schemas.js';

export const jobSummarySelection = {
  id: jobs.id,
  title: jobs.title,
  location: jobs.location,
  firm: selectFirmSummary(jobs.firmId),
  owner: sql<JobListItem['owner']>`${selectMemberSummary(jobs.ownerId, nowPlaceholder)}`,
  isOpen: buildJobOpenCondition(nowPlaceholder),
};

/** The viewer's application. A query that selects `jobListItemSelection` left-joins it. */
export const ownApplication = alias(applications, 'own_application');
export const ownApplicationJoinCondition = and(
  eq(ownApplication.jobId, jobs.id),
  eq(ownApplication.applicantId, viewerIdPlaceholder),
);

function selectApplicantCount(statusCondition: SQL): SQL<number> {
  return selectCappedCount(
    applications,
    and(eq(applications.jobId, jobs.id), statusCondition, buildApplicantVisibilityCondition(viewerIdPlaceholder)),
  );
}

export const jobListItemSelection = {
  ...jobSummarySelection,
  level: jobs.level,
  isRemote: jobs.isRemote,
  practiceAreas: jobs.practiceAreas,
  pay: jobs.pay,
  closesOn: jobs.closesOn,
  createdAt: jobs.createdAt,
  ownApplication: { id: ownApplication.id, status: ownApplication.status, createdAt: ownApplication.createdAt },
  applicants: buildSubquery<JobListItem['applicants']>(sql`
    case when ${buildJobManagerCondition(viewerIdPlaceholder)} then json_build_object(
      'totalCount', ${selectApplicantCount(sql`${applications.status} <> 'withdrawn'`)},
      'newCount', ${selectApplicantCount(sql`${applications.status} = 'sent'`)}
    ) end
  `),
};
