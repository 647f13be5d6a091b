import { addHours } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/client.js';
import { connectionRequests, connections, requestCooldowns } from '../../db/schema/relationships.js';
import { users } from '../../db/schema/users.js';
import { ApiError, requireFound } from '../../utils/errors.js';
import { createNotification, deleteNotification } from '../notifications/create.js';
import { buildPairCondition } from './pairs.js';
import {
  cooldownExpirySelection,
  emitRelationshipChange,
  relatedMemberSelection,
  runWithPairLock,
  visibleMemberCondition,
} from './relationship.js';
import type { Relationship } from './schemas.js';

const COOLDOWN_HOURS = 30 * 24;

async function getConnectionState(
  executor: Executor,
  viewerId: string,
  memberId: string,
  now: Date,
): Promise<{ status: Relationship['connectionStatus']; hasCooldown: boolean }> {
  const [row] = await executor
    .select({ relationship: relatedMemberSelection.relationship, cooldownExpiry: cooldownExpirySelection })
    .from(users)
    .where(visibleMemberCondition)
    .execute({ viewerId, memberId, now });
  const { relationship, cooldownExpiry } = requireFound(row, 'Member');
  return { status: relationship.connectionStatus, hasCooldown: cooldownExpiry !== null };
}

/** Returns whether the request existed. */
async function deleteRequest(executor: Executor, senderId: string, recipientId: string): Promise<boolean> {
  const { rowCount } = await executor
    .delete(connectionRequests)
    .where(and(eq(connectionRequests.senderId, senderId), eq(connectionRequests.recipientId, recipientId)));
  return rowCount === 1;
}

async function publishRequestRemoval(context: Context, senderId: string, recipientId: string): Promise<void> {
  await deleteNotification(context, { kind: 'connection_requested', recipientId, actorId: senderId });
  emitRelationshipChange(context, senderId, recipientId);
}

export async function sendConnectionRequest(context: Context, senderId: string, recipientId: string): Promise<void> {
  const now = context.clock.getNow();
  const isCreated = await runWithPairLock(context, senderId, recipientId, async (transaction) => {
    const { status, hasCooldown } = await getConnectionState(transaction, senderId, recipientId, now);
    if (status === 'sent') {
      return false;
    }
    if (status === 'connected') {
      throw new ApiError(409, 'already_connected', 'memberId is already a connection');
    }
    if (status === 'received') {
      throw new ApiError(409, 'connection_request_received', 'memberId has already sent a pending request');
    }
    if (hasCooldown) {
      throw new ApiError(409, 'connection_request_cooldown', 'memberId declined a request less than 30 days ago');
    }
    if (status === 'unavailable') {
      throw new ApiError(403, 'connection_requests_restricted', 'The requestPolicy of memberId excludes the sender');
    }
    await transaction.insert(connectionRequests).values({ senderId, recipientId, createdAt: now });
    return true;
  });
  if (isCreated) {
    await createNotification(context, { kind: 'connection_requested', recipientId, actorId: senderId });
    emitRelationshipChange(context, senderId, recipientId);
  }
}

export async function withdrawConnectionRequest(
  context: Context,
  senderId: string,
  recipientId: string,
): Promise<void> {
  const isWithdrawn = await runWithPairLock(context, senderId, recipientId, (transaction) =>
    deleteRequest(transaction, senderId, recipientId),
  );
  if (isWithdrawn) {
    await publishRequestRemoval(context, senderId, recipientId);
  }
}

export async function acceptConnectionRequest(context: Context, recipientId: string, senderId: string): Promise<void> {
  const createdAt = context.clock.getNow();
  const isAccepted = await runWithPairLock(context, recipientId, senderId, async (transaction) => {
    const { status } = await getConnectionState(transaction, recipientId, senderId, createdAt);
    if (status === 'connected') {
      return false;
    }
    if (!(await deleteRequest(transaction, senderId, recipientId))) {
      throw new ApiError(404, 'not_found', 'Connection request not found');
    }
    await transaction.insert(connections).values([
      { userId: recipientId, peerId: senderId, createdAt },
      { userId: senderId, peerId: recipientId, createdAt },
    ]);
    return true;
  });
  if (isAccepted) {
    await createNotification(context, { kind: 'connection_accepted', recipientId: senderId, actorId: recipientId });
    await publishRequestRemoval(context, senderId, recipientId);
  }
}

export async function declineConnectionRequest(context: Context, recipientId: string, senderId: string): Promise<void> {
  const expiresAt = addHours(context.clock.getNow(), COOLDOWN_HOURS);
  const isDeclined = await runWithPairLock(context, recipientId, senderId, async (transaction) => {
    if (!(await deleteRequest(transaction, senderId, recipientId))) {
      return false;
    }
    await transaction
      .insert(requestCooldowns)
      .values({ senderId, recipientId, expiresAt })
      .onConflictDoUpdate({ target: [requestCooldowns.senderId, requestCooldowns.recipientId], set: { expiresAt } });
    return true;
  });
  if (isDeclined) {
    await publishRequestRemoval(context, senderId, recipientId);
  }
}

export async function removeConnection(context: Context, viewerId: string, memberId: string): Promise<void> {
  const { rowCount } = await runWithPairLock(context, viewerId, memberId, (transaction) =>
    transaction
      .delete(connections)
      .where(buildPairCondition([connections.userId, connections.peerId], [viewerId, memberId])),
  );
  if (rowCount) {
    await deleteNotification(context, { kind: 'connection_accepted', recipientId: viewerId, actorId: memberId });
    await deleteNotification(context, { kind: 'connection_accepted', recipientId: memberId, actorId: viewerId });
    emitRelationshipChange(context, viewerId, memberId);
  }
}
