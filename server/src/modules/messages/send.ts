import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getOnlyRow } from '../../db/queries.js';
import { messages, threadMembers } from '../../db/schema/messages.js';
import { ApiError, requireFound } from '../../utils/errors.js';
import { addCitationLinks } from '../citations/links.js';
import { assertParagraphReadable } from '../citations/quotes.js';
import { requireOwnUpload } from '../files/attachments.js';
import { findMessage } from './history.js';
import { getMessageKind, insertMessage, type InsertedMessage } from './insert.js';
import type { Message, OutgoingMessage } from './schemas.js';
import { assertPostShareable } from './shared-posts.js';

type StoredMessage = Pick<Message, 'id' | 'senderId' | 'recipientId'>;

async function findByClientId({ db }: Context, senderId: string, clientId: string): Promise<StoredMessage | undefined> {
  const [message] = await db
    .select({ id: messages.id, senderId: messages.senderId, recipientId: threadMembers.peerKey })
    .from(messages)
    .innerJoin(threadMembers, and(eq(threadMembers.threadId, messages.threadId), eq(threadMembers.userId, senderId)))
    .where(and(eq(messages.senderId, senderId), eq(messages.clientId, clientId)));
  return message;
}

async function assertReferenceShareable(context: Context, senderId: string, message: OutgoingMessage): Promise<void> {
  if (message.uploadId) {
    await requireOwnUpload(context.db, senderId, message.uploadId, ['document']);
  }
  if (message.postId) {
    await assertPostShareable(context, senderId, message.postId);
  }
  await assertParagraphReadable(context, senderId, message.quotedParagraphId);
}

/** Text is the same for both members, so it needs no read and one broadcast. */
async function publishText(
  { db, realtime }: Context,
  senderId: string,
  { clientId, recipientId, text }: OutgoingMessage,
  insertedMessage: InsertedMessage,
): Promise<Message> {
  const content = { kind: 'text', text, attachment: null, post: null, quote: null } as const;
  const row = { ...insertedMessage, ...content, clientId, senderId, recipientId };
  const message = getOnlyRow(await addCitationLinks(db, [row], () => text));
  realtime.emitToUsers([senderId, recipientId], 'message:new', message);
  return message;
}

/** Emits to each member the message as that member may see it, and returns the sender's view. */
async function publishViews(context: Context, { id, senderId, recipientId }: StoredMessage): Promise<Message> {
  const [senderView, recipientView] = await Promise.all([
    findMessage(context, senderId, recipientId, id),
    findMessage(context, recipientId, senderId, id),
  ]);
  const message = requireFound(senderView, 'Message');
  context.realtime.emitToUser(senderId, 'message:new', message);
  if (recipientView) {
    context.realtime.emitToUser(recipientId, 'message:new', recipientView);
  }
  return message;
}

/**
 * Commits the message, then emits `message:new`. A repeated `clientId` emits and returns the stored
 * message, because the first attempt may have ended between its commit and its broadcast.
 */
export async function sendMessage(context: Context, senderId: string, message: OutgoingMessage): Promise<Message> {
  const isTextOnly = getMessageKind(message) === 'text';
  // A retry succeeds even when the referenced file, post or paragraph is no longer available.
  if (!isTextOnly && !(await findByClientId(context, senderId, message.clientId))) {
    await assertReferenceShareable(context, senderId, message);
  }
  const insertedMessage = await insertMessage(context, senderId, message);
  if (insertedMessage && isTextOnly) {
    return publishText(context, senderId, message, insertedMessage);
  }
  const storedMessage = await findByClientId(context, senderId, message.clientId);
  if (!storedMessage) {
    throw new ApiError(403, 'not_connected', 'recipientId is not a connection of the sender');
  }
  return publishViews(context, storedMessage);
}
