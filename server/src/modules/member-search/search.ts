import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { buildMemberVisibilityCondition } from '../../authorization/members.js';
import { buildProfileDetailsCondition } from '../../authorization/profiles.js';
import type { Context } from '../../context.js';
import { definePreparedQuery, viewerIdPlaceholder } from '../../db/queries.js';
import { users } from '../../db/schema/users.js';
import { buildPage, decodeCursor, rowLimitPlaceholder, type Page } from '../../utils/pagination.js';
import { createTextSchema } from '../../utils/schemas.js';
import { flattenSummary, relatedMemberSelection } from '../relationships/relationship.js';
import type { RelatedMember } from '../relationships/schemas.js';
import type { MemberSearchQuery } from './schemas.js';
import { buildTermQueries } from './terms.js';

/** Bounds the work of a broad search, such as one letter. */
const MAX_MATCHES_PER_RANK = sql.raw('500');

/** Results are ordered by rank, then by name. */
const RANKS = { connection: 1, exactName: 2, namePrefix: 3, anyField: 4, misspeltName: 5 };

const cursorKeySchema = z.tuple([z.int().min(0).max(RANKS.misspeltName), createTextSchema(0, 80), z.uuid()]);
const FIRST_PAGE_KEY = [0, '', '00000000-0000-0000-0000-000000000000'] as const;

/** The subquery hides the value from the planner, which would choose a sequential scan for a frequent term. */
const buildTermCondition = (queryName: string): SQL => sql`terms @@ (select ${sql.placeholder(queryName)}::tsquery)`;

const selectMatches = (queryName: Exclude<keyof typeof RANKS, 'connection'>): SQL => sql`(
  select user_id, ${RANKS[queryName]}::integer from member_search_terms
  where ${buildTermCondition(queryName)} limit ${MAX_MATCHES_PER_RANK}
)`;

// A filter or an `anyField` match would reveal the jurisdiction or practice areas of a limited profile.
const pageQuery = sql`(
  select ${users.id}, min(rank) as rank
  from (
    select peer_id as user_id, ${RANKS.connection}::integer as rank
    from connections join member_search_terms on member_search_terms.user_id = peer_id
    where connections.user_id = ${viewerIdPlaceholder} and ${buildTermCondition('namePrefix')}
    union all ${selectMatches('exactName')}
    union all ${selectMatches('namePrefix')}
    union all ${selectMatches('anyField')}
    union all ${selectMatches('misspeltName')}
  ) matches
  join ${users} on ${users.id} = matches.user_id
  where ${and(
    buildMemberVisibilityCondition(viewerIdPlaceholder, users.id),
    sql`((rank <> ${RANKS.anyField} and not ${sql.placeholder('hasFilter')}) or ${buildProfileDetailsCondition(viewerIdPlaceholder)})`,
  )}
  group by ${users.id}
  having (min(rank), lower(${users.name}), ${users.id})
    > (${sql.placeholder('cursorRank')}, lower(${sql.placeholder('cursorName')}), ${sql.placeholder('cursorId')})
  order by min(rank), lower(${users.name}), ${users.id}
  limit ${rowLimitPlaceholder}
) page`;

const getSearchQuery = definePreparedQuery((db) =>
  db
    .select({ ...relatedMemberSelection, rank: sql<number>`page.rank` })
    .from(users)
    .innerJoin(pageQuery, eq(users.id, sql`page.id`))
    .orderBy(sql`page.rank`, sql`lower(${users.name})`, users.id)
    .prepare('search_members'),
);

export async function searchMembers(
  { db, clock }: Context,
  viewerId: string,
  search: MemberSearchQuery,
): Promise<Page<RelatedMember>> {
  const [cursorRank, cursorName, cursorId] = search.cursor
    ? decodeCursor(search.cursor, cursorKeySchema)
    : FIRST_PAGE_KEY;
  const rows = await getSearchQuery(db).execute({
    ...(await buildTermQueries(db, search)),
    hasFilter: Boolean(search.practiceArea || search.jurisdiction),
    viewerId,
    now: clock.getNow(),
    cursorRank,
    cursorName,
    cursorId,
    rowLimit: search.limit + 1,
  });
  return buildPage(rows.map(flattenSummary), search.limit, (member) => [member.rank, member.name, member.id]);
}
