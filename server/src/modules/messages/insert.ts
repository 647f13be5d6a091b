import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { buildMessagingCondition } from '../../authorization/messages.js';
import type { Context } from '../../context.js';
import { definePreparedQuery, nowPlaceholder } from '../../db/queries.js';
import { MESSAGE_CLIENT_ID_CONSTRAINT, messages } from '../../db/schema/messages.js';
import { ApiError, isConstraintViolation } from '../../utils/errors.js';
import type { Message, OutgoingMessage } from './schemas.js';

export type InsertedMessage = Pick<Message, 'id' | 'sequence' | 'revision' | 'createdAt'>;

const REFERENCE_CONSTRAINTS = ['messages_upload_id_uploads_id_fk', 'messages_post_id_posts_id_fk'];

const senderIdParameter = sql`${sql.placeholder('senderId')}::uuid`;
const recipientIdParameter = sql`${sql.placeholder('recipientId')}::uuid`;

/** The row locks last until the commit, so a thread's revisions are committed in order and without gaps. */
const upsertThreadStatement = sql`
  insert into thread_members (thread_id, user_id, peer_id, revision, received_sequence, last_message_at)
  select ${sql.placeholder('newThreadId')}::uuid, pair.user_id, pair.peer_id, 1, pair.received_sequence,
    ${nowPlaceholder}::timestamptz
  from (
    values (${senderIdParameter}, ${recipientIdParameter}, 0), (${recipientIdParameter}, ${senderIdParameter}, 1)
  ) pair (user_id, peer_id, received_sequence)
  where ${buildMessagingCondition(senderIdParameter, recipientIdParameter)}
  order by pair.user_id
  on conflict (user_id, peer_key) do update set
    revision = thread_members.revision + 1,
    received_sequence = case
      when thread_members.user_id = ${recipientIdParameter} then thread_members.revision + 1
      else thread_members.received_sequence
    end,
    last_message_at = greatest(thread_members.last_message_at, excluded.last_message_at)
  returning thread_id, user_id, revision, last_message_at
`;

const insertMessageStatement = sql`
  insert into messages (
    thread_id, sender_id, sequence, revision, created_at, client_id, kind, text, upload_id, post_id, quoted_paragraph_id
  )
  select thread_id, user_id, revision, revision, last_message_at,
    ${sql.placeholder('clientId')}::uuid,
    ${sql.placeholder('kind')}::message_kind,
    ${sql.placeholder('text')}::text,
    ${sql.placeholder('uploadId')}::uuid,
    ${sql.placeholder('postId')}::uuid,
    ${sql.placeholder('quotedParagraphId')}::uuid
  from upserted_thread where user_id = ${senderIdParameter}
  returning id, sequence, revision, created_at
`;

const getInsertQuery = definePreparedQuery((db) => {
  const upsertedThread = db.$with('upserted_thread', {}).as(upsertThreadStatement);
  const insertedMessage = db
    .$with('inserted_message', {
      id: sql<string>`id`.as('id'),
      sequence: sql<number>`sequence`.as('sequence'),
      revision: sql<number>`revision`.as('revision'),
      createdAt: sql`created_at`.mapWith(messages.createdAt).as('created_at'),
    })
    .as(insertMessageStatement);
  return db.with(upsertedThread, insertedMessage).select().from(insertedMessage).prepare('insert_message');
});

export function getMessageKind({ uploadId, postId, quotedParagraphId }: OutgoingMessage): Message['kind'] {
  if (uploadId) return 'file';
  if (postId) return 'post';
  if (quotedParagraphId) return 'quote';
  return 'text';
}

/**
 * Authorizes, orders and commits a message in one statement. Returns undefined, having changed
 * nothing, when `senderId` may not message the recipient or has already used the `clientId`.
 */
export async function insertMessage(
  { db, clock }: Context,
  senderId: string,
  message: OutgoingMessage,
): Promise<InsertedMessage | undefined> {
  try {
    const [insertedMessage] = await getInsertQuery(db).execute({
      ...message,
      senderId,
      kind: getMessageKind(message),
      uploadId: message.uploadId ?? null,
      postId: message.postId ?? null,
      quotedParagraphId: message.quotedParagraphId ?? null,
      newThreadId: randomUUID(),
      now: clock.getNow(),
    });
    return insertedMessage;
  } catch (error) {
    if (isConstraintViolation(error, MESSAGE_CLIENT_ID_CONSTRAINT)) {
      return undefined;
    }
    if (REFERENCE_CONSTRAINTS.some((constraintName) => isConstraintViolation(error, constraintName))) {
      throw new ApiError(404, 'not_found', 'The upload or post was deleted during the request');
    }
    throw error;
  }
}
