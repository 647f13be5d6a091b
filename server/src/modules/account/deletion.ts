import { and, eq, inArray, isNotNull, isNull, not, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { reports } from '../../db/schema/moderation.js';
import { questions } from '../../db/schema/questions.js';
import { users } from '../../db/schema/users.js';
import { revokeUserSessions } from '../auth/sessions.js';
import { emitAvailabilityChange } from '../messages/peers.js';

/** Removes the member's sign-in identity and hides their content. `purgeDeletedAccounts` removes the rows. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  await context.db
    .update(users)
    .set({ deletedAt: context.clock.getNow(), email: `deleted:${userId}`, passwordHash: '' })
    .where(eq(users.id, userId));
  await revokeUserSessions(context, userId);
  await emitAvailabilityChange(context, userId);
}

/** Foreign keys delete the member's rows, and triggers correct other members' counts and reputation. */
function purgeAccount({ db }: Context, userId: string): Promise<void> {
  return db.transaction(async (transaction) => {
    // Below PostgreSQL's deadlock_timeout, so in a lock conflict the purge fails and not a member's request.
    await transaction.execute(sql`set local lock_timeout = '500ms'`);
    // These targets can outlive their author. A report stays as long as its target does.
    await transaction
      .update(reports)
      .set({ authorId: null })
      .where(and(eq(reports.authorId, userId), inArray(reports.targetType, ['question', 'firm', 'job'])));
    await transaction.delete(users).where(eq(users.id, userId));
  });
}

/** Each account is one transaction. An account whose purge fails is purged by a later run. */
export async function purgeDeletedAccounts(context: Context): Promise<void> {
  const { db, logger } = context;
  const deletedUsers = await db
    .select({ id: users.id })
    .from(users)
    .where(and(not(users.isActive), isNotNull(users.deletedAt)));
  for (const { id } of deletedUsers) {
    await purgeAccount(context, id).catch((error: unknown) =>
      logger.error({ err: error, userId: id }, 'Account purge failed'),
    );
  }
  await db.delete(questions).where(and(isNull(questions.authorId), eq(questions.answerCount, 0)));
  await db.delete(reports).where(and(isNull(reports.authorId), isNull(reports.targetId)));
}
