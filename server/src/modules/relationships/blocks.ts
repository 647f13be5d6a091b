import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { notifications } from '../../db/schema/notifications.js';
import { blocks, connectionRequests, connections, follows } from '../../db/schema/relationships.js';
import { buildPairCondition } from './pairs.js';
import { assertMemberVisible, emitRelationshipChange, runWithPairLock } from './relationship.js';

function buildBlockCondition(blockerId: string, blockedId: string): SQL | undefined {
  return and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));
}

/** Also deletes the connection, requests, follows and notifications between the two members. */
export async function blockMember(context: Context, blockerId: string, blockedId: string): Promise<void> {
  const pair: [string, string] = [blockerId, blockedId];
  const isCreated = await runWithPairLock(context, blockerId, blockedId, async (transaction) => {
    if ((await transaction.$count(blocks, buildBlockCondition(blockerId, blockedId))) > 0) {
      return false;
    }
    await assertMemberVisible(transaction, blockerId, blockedId);
    await transaction.insert(blocks).values({ blockerId, blockedId, createdAt: context.clock.getNow() });
    await transaction.delete(connections).where(buildPairCondition([connections.userId, connections.peerId], pair));
    await transaction.delete(follows).where(buildPairCondition([follows.followerId, follows.followeeId], pair));
    await transaction
      .delete(connectionRequests)
      .where(buildPairCondition([connectionRequests.senderId, connectionRequests.recipientId], pair));
    await transaction
      .delete(notifications)
      .where(buildPairCondition([notifications.recipientId, notifications.actorId], pair));
    return true;
  });
  if (isCreated) {
    emitRelationshipChange(context, blockerId, blockedId);
  }
}

export async function unblockMember(context: Context, blockerId: string, blockedId: string): Promise<void> {
  const { rowCount } = await context.db.delete(blocks).where(buildBlockCondition(blockerId, blockedId));
  if (rowCount) {
    emitRelationshipChange(context, blockerId, blockedId);
  }
}
