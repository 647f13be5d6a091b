import { and, desc, eq, gt, not, sql, type SQL } from 'drizzle-orm';
import { buildFirmMemberVisibilityCondition, buildFirmVisibilityCondition } from '../../authorization/firms.js';
import { buildJobOpenCondition } from '../../authorization/jobs.js';
import type { Context } from '../../context.js';
import { selectCappedCount } from '../../db/capped-count.js';
import { buildSubquery, definePreparedQuery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { firmMembers, firms } from '../../db/schema/firms.js';
import { jobs } from '../../db/schema/jobs.js';
import { users } from '../../db/schema/users.js';
import { buildPrefixQuery, buildWordMatchCondition } from '../../db/word-search.js';
import { requireFound } from '../../utils/errors.js';
import {
  buildBeforeCursorCondition,
  buildNewestFirstPage,
  buildPage,
  decodeCursor,
  getPageParameters,
  rowLimitPlaceholder,
  type Page,
} from '../../utils/pagination.js';
import { createTextSchema } from '../../utils/schemas.js';
import type { Firm, FirmListItem, FirmSearchQuery, Membership, OwnFirmsQuery } from './schemas.js';

const SUGGESTION_COUNT = 3;
const SUGGESTION_CANDIDATE_COUNT = sql.raw('30');

const slugCursorSchema = createTextSchema(1, 500);
const isFirmVisible = buildFirmVisibilityCondition(firms.id);

const listItemSelection = {
  id: firms.id,
  name: firms.name,
  slug: firms.slug,
  logoUploadId: firms.logoUploadId,
  location: firms.location,
  practiceAreas: firms.practiceAreas,
  followerCount: firms.followerCount,
  isFollowing: buildSubquery<boolean>(sql`
    select count(*) > 0 from firm_follows own_follow
    where own_follow.follower_id = ${viewerIdPlaceholder} and own_follow.firm_id = ${firms.id}
  `),
  membership: buildSubquery<Membership | null>(sql`
    select json_build_object('status', own_membership.status, 'isAdmin', own_membership.is_admin)
    from firm_members own_membership
    where own_membership.firm_id = ${firms.id} and own_membership.user_id = ${viewerIdPlaceholder}
  `),
};

function selectMemberCount(status: Membership['status']): SQL<number> {
  return selectCappedCount(
    firmMembers,
    and(
      eq(firmMembers.firmId, firms.id),
      eq(firmMembers.status, status),
      buildFirmMemberVisibilityCondition(viewerIdPlaceholder),
    ),
  );
}

const getFirmQuery = definePreparedQuery((db) =>
  db
    .select({
      ...listItemSelection,
      about: firms.about,
      memberCount: selectMemberCount('active'),
      joinRequestCount: selectMemberCount('requested'),
      openJobCount: selectCappedCount(jobs, and(eq(jobs.firmId, firms.id), buildJobOpenCondition(nowPlaceholder))),
    })
    .from(firms)
    .where(and(eq(firms.id, sql.placeholder('firmId')), isFirmVisible))
    .prepare('get_firm'),
);

const getSearchQueries = definePreparedQuery((db) => {
  const isOnPage = and(gt(firms.slug, sql.placeholder('cursorSlug')), isFirmVisible);
  return {
    allFirms: db
      .select(listItemSelection)
      .from(firms)
      .where(isOnPage)
      .orderBy(firms.slug)
      .limit(rowLimitPlaceholder)
      .prepare('list_firms'),
    matchingFirms: db
      .select(listItemSelection)
      .from(firms)
      .where(and(buildWordMatchCondition(firms.searchVector), isOnPage))
      .orderBy(firms.slug)
      .limit(rowLimitPlaceholder)
      .prepare('search_firms'),
  };
});

const isSuggestionCandidate = sql`${firms.id} = any(array(
  select ${firms.id} from ${firms} where ${not(listItemSelection.isFollowing)} and ${isFirmVisible}
  order by ${firms.followerCount} desc, ${firms.id} desc limit ${SUGGESTION_CANDIDATE_COUNT}
))`;

const getSuggestionsQuery = definePreparedQuery((db) =>
  db
    .select(listItemSelection)
    .from(firms)
    .innerJoin(users, eq(users.id, viewerIdPlaceholder))
    .where(isSuggestionCandidate)
    .orderBy(desc(sql`${firms.practiceAreas} && ${users.practiceAreas}`), desc(firms.followerCount), firms.slug)
    .limit(SUGGESTION_COUNT)
    .prepare('list_suggested_firms'),
);

const getOwnFirmsQuery = definePreparedQuery((db) =>
  db
    .select({ ...listItemSelection, createdAt: firmMembers.createdAt })
    .from(firmMembers)
    .innerJoin(firms, eq(firms.id, firmMembers.firmId))
    .where(
      and(
        eq(firmMembers.userId, viewerIdPlaceholder),
        sql`(${firmMembers.isAdmin} or ${sql.placeholder('role')} = 'any')`,
        buildBeforeCursorCondition(firmMembers.createdAt, firmMembers.firmId),
        isFirmVisible,
      ),
    )
    .orderBy(desc(firmMembers.createdAt), desc(firmMembers.firmId))
    .limit(rowLimitPlaceholder)
    .prepare('list_own_firms'),
);

export async function getFirm({ db, clock }: Context, viewerId: string, firmId: string): Promise<Firm> {
  const [firm] = await getFirmQuery(db).execute({ viewerId, firmId, now: clock.getNow() });
  return requireFound(firm, 'Firm');
}

/** Matches words of the name, slug and location. Results are in slug order. */
export async function searchFirms(
  { db }: Context,
  viewerId: string,
  { query, cursor, limit }: FirmSearchQuery,
): Promise<Page<FirmListItem>> {
  const { allFirms, matchingFirms } = getSearchQueries(db);
  const rows = await (query ? matchingFirms : allFirms).execute({
    viewerId,
    prefixQuery: buildPrefixQuery(query),
    cursorSlug: cursor ? decodeCursor(cursor, slugCursorSchema) : '',
    rowLimit: limit + 1,
  });
  return buildPage(rows, limit, (firm) => firm.slug);
}

/** The most followed firms that `viewerId` does not follow; those that share a practice area come first. */
export async function listSuggestedFirms({ db }: Context, viewerId: string): Promise<{ items: FirmListItem[] }> {
  return { items: await getSuggestionsQuery(db).execute({ viewerId }) };
}

export async function listOwnFirms(
  { db }: Context,
  viewerId: string,
  { role, ...page }: OwnFirmsQuery,
): Promise<Page<FirmListItem>> {
  const rows = await getOwnFirmsQuery(db).execute({ viewerId, role, ...getPageParameters(page) });
  return buildNewestFirstPage(rows, page.limit);
}
