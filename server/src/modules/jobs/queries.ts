import { and, desc, eq, ilike, or, sql, type SQL } from 'drizzle-orm';
import { buildJobOpenCondition, buildJobVisibilityCondition } from '../../authorization/jobs.js';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/client.js';
import { definePreparedQuery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { jobs } from '../../db/schema/jobs.js';
import { runWithCustomPlans } from '../../db/transactions.js';
import { buildPrefixQuery, buildWordMatchCondition } from '../../db/word-search.js';
import { requireFound } from '../../utils/errors.js';
import {
  buildBeforeCursorCondition,
  buildNewestFirstPage,
  getPageParameters,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from '../../utils/pagination.js';
import { requireVisibleFirm } from '../firms/access.js';
import type { Job, JobListItem, JobSearchQuery } from './schemas.js';
import { jobListItemSelection, ownApplication, ownApplicationJoinCondition } from './selection.js';

type ListJobs = (
  context: Pick<Context, 'clock'> & { db: Executor },
  viewerId: string,
  page: PageQuery,
  parameters?: object,
) => Promise<Page<JobListItem>>;

const isJobVisible = buildJobVisibilityCondition(viewerIdPlaceholder);
const isJobOpen = buildJobOpenCondition(nowPlaceholder);

/** Prepares a newest-first list of the visible jobs that match `condition`. */
function defineJobList(statementName: string, condition: SQL | undefined): ListJobs {
  const getQuery = definePreparedQuery((db) =>
    db
      .select(jobListItemSelection)
      .from(jobs)
      .leftJoin(ownApplication, ownApplicationJoinCondition)
      .where(and(condition, buildBeforeCursorCondition(jobs.createdAt, jobs.id), isJobVisible))
      .orderBy(desc(jobs.createdAt), desc(jobs.id))
      .limit(rowLimitPlaceholder)
      .prepare(statementName),
  );
  return async ({ db, clock }, viewerId, page, parameters) => {
    const rows = await getQuery(db).execute({
      ...parameters,
      viewerId,
      now: clock.getNow(),
      ...getPageParameters(page),
    });
    return buildNewestFirstPage(rows, page.limit);
  };
}

const SEARCH_FILTERS = [
  { name: 'query', condition: buildWordMatchCondition(jobs.searchVector) },
  { name: 'level', condition: eq(jobs.level, sql.placeholder('level')) },
  { name: 'location', condition: ilike(jobs.location, sql.placeholder('locationPattern')) },
  {
    name: 'practiceArea',
    // `array_position` has no selectivity estimate, so the plan reads jobs in date order and stops at a full page.
    condition: sql`array_position(${jobs.practiceAreas}, ${sql.placeholder('practiceArea')}) is not null`,
  },
  { name: 'isRemote', condition: eq(jobs.isRemote, sql.placeholder('isRemote')) },
] as const;

/** One prepared statement for each combination of filters, so that each is planned with its own indexes. */
const searchesByStatementName = new Map<string, ListJobs>();

export function searchJobs(context: Context, viewerId: string, search: JobSearchQuery): Promise<Page<JobListItem>> {
  const filters = SEARCH_FILTERS.filter(({ name }) => search[name]);
  const statementName = ['search_jobs', ...filters.map(({ name }) => name)].join('_');
  const listJobs =
    searchesByStatementName.get(statementName) ??
    defineJobList(statementName, and(isJobOpen, ...filters.map(({ condition }) => condition)));
  searchesByStatementName.set(statementName, listJobs);

  const { query = '', location = '' } = search;
  const parameters = {
    ...search,
    prefixQuery: buildPrefixQuery(query),
    locationPattern: `%${location.replace(/[\\%_]/g, '\\$&')}%`,
  };
  return query || location
    ? runWithCustomPlans(context.db, (db) => listJobs({ ...context, db }, viewerId, search, parameters))
    : listJobs(context, viewerId, search, parameters);
}

const listOpenFirmJobs = defineJobList('list_firm_jobs', and(eq(jobs.firmId, sql.placeholder('firmId')), isJobOpen));

export async function listFirmJobs(
  context: Context,
  viewerId: string,
  firmId: string,
  page: PageQuery,
): Promise<Page<JobListItem>> {
  const jobPage = await listOpenFirmJobs(context, viewerId, page, { firmId });
  if (jobPage.items.length === 0) {
    await requireVisibleFirm(context.db, viewerId, firmId);
  }
  return jobPage;
}

/** Open and closed jobs. The condition equals `buildJobManagerCondition`, in a form that can use indexes. */
export const listManagedJobs = defineJobList(
  'list_managed_jobs',
  or(
    eq(jobs.ownerId, viewerIdPlaceholder),
    sql`${jobs.firmId} = any(array(select firm_id from firm_members where user_id = ${viewerIdPlaceholder} and is_admin))`,
  ),
);

const getJobQuery = definePreparedQuery((db) =>
  db
    .select({ ...jobListItemSelection, description: jobs.description, status: jobs.status })
    .from(jobs)
    .leftJoin(ownApplication, ownApplicationJoinCondition)
    .where(and(eq(jobs.id, sql.placeholder('jobId')), isJobVisible))
    .prepare('get_job'),
);

export async function getJob({ db, clock }: Context, viewerId: string, jobId: string): Promise<Job> {
  const [job] = await getJobQuery(db).execute({ viewerId, jobId, now: clock.getNow() });
  return requireFound(job, 'Job');
}
