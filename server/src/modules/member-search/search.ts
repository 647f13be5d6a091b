import { eq, sql, type SQL } from 'drizzle-orm';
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

// These bound the work of a broad search, such as one letter.
const MAX_MATCHES_PER_RANK = sql.raw('300');
const MAX_RANKED_CONNECTION_COUNT = sql.raw('1000');

/** Results are ordered by rank, then by name. */
const RANKS = { connection: 1, exactName: 2, namePrefix: 3, anyField: 4, misspeltName: 5 };

const cursorKeySchema = z.tuple([z.int().min(0).max(RANKS.misspeltName), createTextSchema(0, 80), z.uuid()]);
const FIRST_PAGE_KEY = [0, '', '00000000-0000-0000-0000-000000000000'] as const;

/** The subquery hides the value from the planner, which would choose a sequential scan for a frequent term. */
const buildTermCondition = (queryName: string): SQL => sql`terms @@ (select ${sql.placeholder(queryName)}::tsquery)`;

const selectMatches = (queryName: Exclude<keyof typeof RANKS, 'connection'>): SQL => sql`(
  select user_id, ${RANKS[queryName]}::integer as rank from member_search_terms
  where ${buildTermCondition(queryName)} limit ${MAX_MATCHES_PER_RANK}
)`;

/** The two lowest ranks are skipped when the name prefix alone reaches `MAX_MATCHES_PER_RANK`. */
const matchesQuery = sql`
  with prefix_matches as ${selectMatches('namePrefix')}
  select user_id, ${RANKS.connection}::integer as rank
  from (
    select user_id from connections where peer_id = ${viewerIdPlaceholder}
    order by created_at desc limit ${MAX_RANKED_CONNECTION_COUNT}
  ) peer
  where (select ${buildTermCondition('namePrefix')} from member_search_terms where user_id = peer.user_id)
  union all ${selectMatches('exactName')}
  union all select * from prefix_matches
  union all select * from (${selectMatches('anyField')} union all ${selectMatches('misspeltName')}) other_matches
  where (select count(*) from prefix_matches) < ${MAX_MATCHES_PER_RANK}
`;

/** A filter or an `anyField` match would reveal the jurisdiction or practice areas of a limited profile. */
const visibleRank = sql`case
  when ${buildProfileDetailsCondition(viewerIdPlaceholder)} then best_rank
  when not ${sql.placeholder('hasFilter')} then best_name_rank
end`;

// `limit 1` keeps the lateral subquery an index lookup; as a plain join, PostgreSQL hashes all of `users`.
const pageQuery = sql`(
  select member.id, member.rank
  from (
    select user_id, min(rank) as best_rank, min(rank) filter (where rank <> ${RANKS.anyField}) as best_name_rank
    from (${matchesQuery}) matches group by user_id
  ) candidate,
  lateral (
    select ${users.id}, lower(${users.name}) as sort_name, ${visibleRank} as rank
    from ${users} where ${users.id} = candidate.user_id limit 1
  ) member
  where ${buildMemberVisibilityCondition(viewerIdPlaceholder, sql`candidate.user_id`)}
    and member.rank is not null
    and (member.rank, member.sort_name, member.id)
      > (${sql.placeholder('cursorRank')}, lower(${sql.placeholder('cursorName')}), ${sql.placeholder('cursorId')})
  order by member.rank, member.sort_name, member.id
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
