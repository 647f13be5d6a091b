import { and, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/client.js';
import { messages, threadMembers } from '../../db/schema/messages.js';
import { requireFound } from '../../utils/errors.js';
import { releaseUploads } from '../files/attachments.js';
import type { Message } from './schemas.js';

type MessageRow = typeof messages.$inferSelect;

/** Returns undefined when the message is already a tombstone or its sender has been purged. */
async function writeTombstone(transaction: Executor, message: MessageRow): Promise<Message | undefined> {
  const { id, threadId, senderId, clientId, sequence, createdAt } = message;
  const isInThread = eq(threadMembers.threadId, threadId);
  const members = await transaction
    .select()
    .from(threadMembers)
    .where(isInThread)
    .orderBy(threadMembers.userId)
    .for('no key update');
  const sender = members.find(({ userId }) => userId === senderId);
  if (!sender) {
    return undefined;
  }
  const changes = { kind: 'deleted', text: '', revision: sender.revision + 1 } as const;
  const { rowCount } = await transaction
    .update(messages)
    .set({ ...changes, uploadId: null, postId: null, quotedParagraphId: null })
    .where(and(eq(messages.id, id), ne(messages.kind, 'deleted')));
  if (rowCount === 0) {
    return undefined;
  }
  await transaction
    .update(threadMembers)
    .set({ revision: sql`${threadMembers.revision} + 1` })
    .where(isInThread);
  const content = { citationLinks: [], attachment: null, post: null, quote: null };
  return { id, clientId, senderId, recipientId: sender.peerKey, sequence, createdAt, ...changes, ...content };
}

async function eraseMessage(context: Context, message: MessageRow): Promise<void> {
  const tombstone = await context.db.transaction((transaction) => writeTombstone(transaction, message));
  if (tombstone) {
    context.realtime.emitToUsers([tombstone.senderId, tombstone.recipientId], 'message:deleted', tombstone);
  }
  await releaseUploads(context, [message.uploadId]);
}

/** Deletes a message for both members, with no permission check. */
export async function removeMessage(context: Context, messageId: string): Promise<void> {
  const [message] = await context.db.select().from(messages).where(eq(messages.id, messageId));
  if (message) {
    await eraseMessage(context, message);
  }
}

export async function deleteOwnMessage(context: Context, senderId: string, messageId: string): Promise<void> {
  const [message] = await context.db
    .select()
    .from(messages)
    .where(and(eq(messages.id, messageId), eq(messages.senderId, senderId)));
  await eraseMessage(context, requireFound(message, 'Message'));
}
