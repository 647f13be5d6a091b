import { and, desc, eq, isNull, not, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { buildSubquery, definePreparedQuery, nowPlaceholder } from '../../db/queries.js';
import { moderationActions } from '../../db/schema/moderation.js';
import { users } from '../../db/schema/users.js';
import { ApiError, requireFound } from '../../utils/errors.js';
import {
  buildBeforeCursorCondition,
  buildPage,
  getPageParameters,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from '../../utils/pagination.js';
import { revokeUserSessions } from '../auth/sessions.js';
import { selectMemberSummary } from '../members/summary.js';
import { emitAvailabilityChange } from '../messages/peers.js';
import { createNotification } from '../notifications/create.js';
import { revokeVerification } from '../verification/revoke.js';
import type { ModerationActionBody, Suspension } from './schemas.js';

/** Suspends or restores a member, or revokes their badge, and records who did it and why. */
export async function applyModerationAction(
  context: Context,
  staffId: string,
  { memberId, action, reason }: ModerationActionBody,
): Promise<void> {
  if (memberId === staffId) {
    throw new ApiError(403, 'forbidden', 'Staff cannot moderate their own account');
  }
  const now = context.clock.getNow();
  await context.db.transaction(async (transaction) => {
    const [member] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, memberId), isNull(users.deletedAt)))
      .for('no key update');
    requireFound(member, 'Member');
    if (action === 'revoke_badge') {
      await revokeVerification(transaction, memberId, reason, now);
    } else {
      await transaction
        .update(users)
        .set({ suspendedAt: action === 'suspend' ? now : null })
        .where(eq(users.id, memberId));
    }
    await transaction.insert(moderationActions).values({ memberId, staffId, action, reason, createdAt: now });
  });
  if (action === 'suspend') {
    await revokeUserSessions(context, memberId);
  }
  if (action === 'revoke_badge') {
    await createNotification(context, { recipientId: memberId, kind: 'badge_revoked', detail: reason });
  } else {
    await emitAvailabilityChange(context, memberId);
  }
}

const getSuspensionsQuery = definePreparedQuery((db) =>
  db
    .select({
      id: users.id,
      member: selectMemberSummary(users.id, nowPlaceholder),
      reason: buildSubquery<string | null>(sql`
        select ${moderationActions.reason} from ${moderationActions}
        where ${moderationActions.memberId} = ${users.id} and ${moderationActions.action} = 'suspend'
        order by ${moderationActions.createdAt} desc limit 1
      `),
      suspendedAt: users.suspendedAt,
    })
    .from(users)
    .where(and(not(users.isActive), isNull(users.deletedAt), buildBeforeCursorCondition(users.suspendedAt, users.id)))
    .orderBy(desc(users.suspendedAt), desc(users.id))
    .limit(rowLimitPlaceholder)
    .prepare('list_suspensions'),
);

export async function listSuspensions({ db, clock }: Context, page: PageQuery): Promise<Page<Suspension>> {
  const rows = await getSuspensionsQuery(db).execute({ now: clock.getNow(), ...getPageParameters(page) });
  return buildPage(rows, page.limit, (row) => [row.suspendedAt, row.id]);
}
