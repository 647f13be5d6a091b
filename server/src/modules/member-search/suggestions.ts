import { and, eq, sql } from 'drizzle-orm';
import { buildConnectionCondition, buildMemberVisibilityCondition } from '../../authorization/members.js';
import { buildNetworkListCondition, buildProfileDetailsCondition } from '../../authorization/profiles.js';
import type { Context } from '../../context.js';
import { definePreparedQuery, viewerIdPlaceholder } from '../../db/queries.js';
import type { PracticeArea } from '../../db/schema/columns.js';
import { users } from '../../db/schema/users.js';
import type { Page } from '../../utils/pagination.js';
import { flattenSummary, relatedMemberSelection } from '../relationships/relationship.js';
import type { SuggestedMember } from './schemas.js';

// Fixed sample sizes keep the cost independent of the size of anyone's network.
const CONNECTION_SAMPLE_SIZE = sql.raw('12');
const NEW_MEMBER_SAMPLE_SIZE = sql.raw('40');
const SUGGESTION_COUNT = sql.raw('15');

const viewerPracticeAreas = sql`(select viewer.practice_areas from users viewer where viewer.id = ${viewerIdPlaceholder})`;

/** The newest connections of the viewer's newest connections, where the viewer may see that list. */
const secondDegreeCandidates = sql`
  select second_degree.user_id as id, mutual.name as mutual_name
  from (
    select ${users.id}, ${users.name} from connections join ${users} on ${users.id} = connections.user_id
    where peer_id = ${viewerIdPlaceholder} and ${users.isActive} and ${buildNetworkListCondition(viewerIdPlaceholder)}
    order by connections.created_at desc limit ${CONNECTION_SAMPLE_SIZE}
  ) mutual,
  lateral (
    select user_id from connections where peer_id = mutual.id order by created_at desc limit ${CONNECTION_SAMPLE_SIZE}
  ) second_degree
`;

const isSuggestible = and(
  sql`${users.id} <> ${viewerIdPlaceholder}`,
  buildMemberVisibilityCondition(viewerIdPlaceholder, users.id),
  buildProfileDetailsCondition(viewerIdPlaceholder),
  sql`not ${buildConnectionCondition(viewerIdPlaceholder, users.id)}`,
  sql`not exists (select from connection_requests where sender_id = ${viewerIdPlaceholder} and recipient_id = ${users.id})`,
  sql`not exists (select from connection_requests where recipient_id = ${viewerIdPlaceholder} and sender_id = ${users.id})`,
);

const bestFirst = sql`order by mutual_count desc, shares_practice_area desc, is_verified desc, name`;

/** OFFSET 0 keeps the sort below the filter, so only as many candidates are checked as the list needs. */
const suggestionQuery = sql`(
  select id, mutual_name, row_number() over (${bestFirst} rows unbounded preceding) as rank
  from (
    select candidate.*, ${users.practiceAreas} && ${viewerPracticeAreas} as shares_practice_area, ${users.isVerified}, ${users.name}
    from (
      select id, count(mutual_name) as mutual_count, min(mutual_name) as mutual_name
      from (
        ${secondDegreeCandidates}
        union all (
          select id, null from users where is_active and practice_areas && ${viewerPracticeAreas}
          order by created_at desc limit ${NEW_MEMBER_SAMPLE_SIZE}
        )
        union all (select id, null from users where is_active order by created_at desc limit ${SUGGESTION_COUNT})
      ) samples
      group by id
    ) candidate
    join ${users} on ${users.id} = candidate.id
    ${bestFirst} offset 0
  ) sorted_candidate
  where (select true from ${users} where ${users.id} = sorted_candidate.id and ${isSuggestible})
  ${bestFirst} limit ${SUGGESTION_COUNT}
) suggestion`;

const getSuggestionsQuery = definePreparedQuery((db) =>
  db
    .select({
      ...relatedMemberSelection,
      mutualConnectionName: sql<string | null>`suggestion.mutual_name`,
      sharedPracticeArea: sql<PracticeArea | null>`(
        select area from unnest(${users.practiceAreas}) area where array[area] <@ ${viewerPracticeAreas} limit 1
      )`,
    })
    .from(users)
    .innerJoin(suggestionQuery, eq(users.id, sql`suggestion.id`))
    .orderBy(sql`suggestion.rank`)
    .prepare('list_suggested_members'),
);

/** Orders by mutual connections, then by a shared practice area. New members fill a short list. */
export async function listSuggestedMembers({ db, clock }: Context, viewerId: string): Promise<Page<SuggestedMember>> {
  const rows = await getSuggestionsQuery(db).execute({ viewerId, now: clock.getNow() });
  return { items: rows.map(flattenSummary), nextCursor: null };
}
