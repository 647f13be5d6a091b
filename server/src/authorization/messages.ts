import { sql, type SQL } from 'drizzle-orm';
import type { SqlValue } from '../db/queries.js';
import { messages } from '../db/schema/messages.js';
import { buildConnectionCondition, buildMemberVisibilityCondition } from './members.js';

/** True when `senderId` may send messages and typing events to `recipientId`. */
export function buildMessagingCondition(senderId: SqlValue<string>, recipientId: SqlValue<string>): SQL<boolean> {
  return sql`(
    ${buildConnectionCondition(senderId, recipientId)} and ${buildMemberVisibilityCondition(senderId, recipientId)}
  )`;
}

/** Hides the messages of a deleted or suspended member. A block makes a thread read-only and keeps its history. */
export function buildActiveSenderCondition(): SQL<boolean> {
  return sql`not exists (
    select from users inactive_sender where inactive_sender.id = ${messages.senderId} and not inactive_sender.is_active
  )`;
}

/** Messages whose content `viewerId` may read. */
export function buildMessageVisibilityCondition(viewerId: SqlValue<string>): SQL<boolean> {
  return sql`(
    ${messages.kind} <> 'deleted'
    and ${buildActiveSenderCondition()}
    and exists (
      select from thread_members participant
      where participant.thread_id = ${messages.threadId} and participant.user_id = ${viewerId}
    )
  )`;
}

export function buildMessageUploadCondition(viewerId: SqlValue<string>, uploadId: SqlValue<string>): SQL<boolean> {
  return sql`exists (
    select from ${messages} where ${messages.uploadId} = ${uploadId} and ${buildMessageVisibilityCondition(viewerId)}
  )`;
}
