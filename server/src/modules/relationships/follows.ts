import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { follows } from '../../db/schema/relationships.js';
import { createNotification, deleteNotification } from '../notifications/create.js';
import { assertMemberVisible, runWithPairLock } from './relationship.js';

export async function followMember(context: Context, followerId: string, followeeId: string): Promise<void> {
  const { rowCount } = await runWithPairLock(context, followerId, followeeId, async (transaction) => {
    await assertMemberVisible(transaction, followerId, followeeId);
    return transaction
      .insert(follows)
      .values({ followerId, followeeId, createdAt: context.clock.getNow() })
      .onConflictDoNothing();
  });
  if (rowCount) {
    await createNotification(context, { kind: 'member_followed', recipientId: followeeId, actorId: followerId });
  }
}

export async function unfollowMember(context: Context, followerId: string, followeeId: string): Promise<void> {
  await context.db.delete(follows).where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId)));
  await deleteNotification(context, { kind: 'member_followed', recipientId: followeeId, actorId: followerId });
}
