import { and, eq, sql } from 'drizzle-orm';
import { buildMemberVisibilityCondition } from '../../authorization/members.js';
import { buildRequestPolicyCondition } from '../../authorization/profiles.js';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/client.js';
import { acquireTransactionLock } from '../../db/locks.js';
import { buildSubquery, definePreparedQuery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { users } from '../../db/schema/users.js';
import { ApiError, requireFound } from '../../utils/errors.js';
import { selectMemberSummary, type MemberSummary } from '../members/summary.js';
import type { Relationship } from './schemas.js';

export const cooldownExpirySelection = buildSubquery<string | null>(sql`
  select expires_at from request_cooldowns
  where sender_id = ${viewerIdPlaceholder} and recipient_id = ${users.id} and expires_at > ${nowPlaceholder}
`);

// Scalar subqueries stay index lookups, where PostgreSQL may evaluate EXISTS by hashing all of the viewer's rows.
const relationshipSelection = buildSubquery<Relationship>(sql`json_build_object(
  'connectionStatus', coalesce(
    case when ${users.id} = ${viewerIdPlaceholder} then 'self' end,
    (select 'connected' from connections where user_id = ${viewerIdPlaceholder} and peer_id = ${users.id}),
    (select 'sent' from connection_requests where sender_id = ${viewerIdPlaceholder} and recipient_id = ${users.id}),
    (select 'received' from connection_requests where sender_id = ${users.id} and recipient_id = ${viewerIdPlaceholder}),
    case when ${buildRequestPolicyCondition(viewerIdPlaceholder)} and ${cooldownExpirySelection} is null then 'available' end,
    'unavailable'
  ),
  'isFollowing', coalesce(
    (select true from follows where follower_id = ${viewerIdPlaceholder} and followee_id = ${users.id}),
    false
  )
)`);

/** Selects a row of `users` as the viewer sees it. `flattenSummary` turns the result into a `RelatedMember`. */
export const relatedMemberSelection = {
  summary: selectMemberSummary(users.id, nowPlaceholder),
  relationship: relationshipSelection,
};

export function flattenSummary<Row extends { summary: MemberSummary }>({
  summary,
  ...fields
}: Row): MemberSummary & Omit<Row, 'summary'> {
  return { ...summary, ...fields };
}

/** Matches the row of `users` for the `memberId` placeholder, if the viewer may see that member. */
export const visibleMemberCondition = and(
  eq(users.id, sql.placeholder('memberId')),
  buildMemberVisibilityCondition(viewerIdPlaceholder, users.id),
);

const getRelationshipQuery = definePreparedQuery((db) =>
  db
    .select({ relationship: relationshipSelection })
    .from(users)
    .where(visibleMemberCondition)
    .prepare('get_relationship'),
);

export async function getRelationship(
  { db, clock }: Context,
  viewerId: string,
  memberId: string,
): Promise<Relationship> {
  const [row] = await getRelationshipQuery(db).execute({ viewerId, memberId, now: clock.getNow() });
  return requireFound(row, 'Member').relationship;
}

/** Runs `operation` in a transaction that excludes every other change between the two members. */
export function runWithPairLock<Result>(
  { db }: Context,
  viewerId: string,
  memberId: string,
  operation: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  if (viewerId === memberId) {
    throw new ApiError(400, 'validation_failed', 'memberId must differ from the id of the signed-in member');
  }
  return db.transaction(async (transaction) => {
    await acquireTransactionLock(transaction, `relationship:${[viewerId, memberId].sort().join()}`);
    return operation(transaction);
  });
}

export async function assertMemberVisible(executor: Executor, viewerId: string, memberId: string): Promise<void> {
  const [member] = await executor
    .select({ id: users.id })
    .from(users)
    .where(visibleMemberCondition)
    .execute({ viewerId, memberId });
  requireFound(member, 'Member');
}

export function emitRelationshipChange({ realtime }: Context, firstId: string, secondId: string): void {
  realtime.emitToUser(firstId, 'relationship:changed', { memberId: secondId });
  realtime.emitToUser(secondId, 'relationship:changed', { memberId: firstId });
}
