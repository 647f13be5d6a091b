import { and, asc, desc, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import { buildActiveSenderCondition } from '../../authorization/messages.js';
import type { Context } from '../../context.js';
import { buildSubquery, definePreparedQuery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { messages } from '../../db/schema/messages.js';
import { buildPage, decodeCursor, rowLimitPlaceholder, type Page, type PageQuery } from '../../utils/pagination.js';
import { addCitationLinks } from '../citations/links.js';
import { selectQuote } from '../citations/quotes.js';
import { selectAttachment } from '../files/attachments.js';
import { MAX_REVISION, revisionSchema, type ChangeQuery, type Message } from './schemas.js';
import { selectSharedPost } from './shared-posts.js';

type QueryParameters = { viewerId: string; memberId: string; rowLimit: number } & Record<string, unknown>;
type MessageQuery = (context: Context, parameters: QueryParameters) => Promise<Message[]>;

const messageSelection = {
  id: messages.id,
  clientId: messages.clientId,
  senderId: messages.senderId,
  recipientId: buildSubquery<string>(sql`
    select sender.peer_key from thread_members sender
    where sender.thread_id = ${messages.threadId} and sender.user_id = ${messages.senderId}
  `),
  sequence: messages.sequence,
  revision: messages.revision,
  kind: messages.kind,
  text: messages.text,
  attachment: selectAttachment<Message['attachment']>(messages.uploadId, messages.createdAt),
  post: selectSharedPost(messages.postId, viewerIdPlaceholder, nowPlaceholder),
  quote: selectQuote(messages.quotedParagraphId, viewerIdPlaceholder, nowPlaceholder),
  createdAt: messages.createdAt,
};

const viewerThreadId = sql`(
  select viewer.thread_id from thread_members viewer
  where viewer.user_id = ${viewerIdPlaceholder} and viewer.peer_key = ${sql.placeholder('memberId')}
)`;

/** Defines a query of the thread between `viewerId` and `memberId`, tombstones included. */
function defineMessageQuery(name: string, condition: SQL, order: SQL): MessageQuery {
  const getQuery = definePreparedQuery((db) =>
    db
      .select(messageSelection)
      .from(messages)
      .where(and(eq(messages.threadId, viewerThreadId), condition, buildActiveSenderCondition()))
      .orderBy(order)
      .limit(rowLimitPlaceholder)
      .prepare(name),
  );
  return async ({ db, clock }, parameters) => {
    const rows = await getQuery(db).execute({ ...parameters, now: clock.getNow() });
    return addCitationLinks(db, rows, (row) => row.text);
  };
}

const queryBeforeSequence = defineMessageQuery(
  'list_messages',
  lt(messages.sequence, sql.placeholder('sequence')),
  desc(messages.sequence),
);

const queryAfterRevision = defineMessageQuery(
  'list_message_changes',
  gt(messages.revision, sql.placeholder('revision')),
  asc(messages.revision),
);

const queryById = defineMessageQuery('get_message', eq(messages.id, sql.placeholder('messageId')), asc(messages.id));

/** Newest first. */
export async function listMessages(
  context: Context,
  viewerId: string,
  memberId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Message>> {
  const sequence = cursor ? decodeCursor(cursor, revisionSchema) : MAX_REVISION;
  const rows = await queryBeforeSequence(context, { viewerId, memberId, sequence, rowLimit: limit + 1 });
  return buildPage(rows, limit, (message) => message.sequence);
}

/** The messages sent or deleted after `afterRevision`, in the order of those changes. */
export async function listMessageChanges(
  context: Context,
  viewerId: string,
  memberId: string,
  { afterRevision, cursor, limit }: ChangeQuery,
): Promise<Page<Message>> {
  const revision = cursor ? decodeCursor(cursor, revisionSchema) : afterRevision;
  const rows = await queryAfterRevision(context, { viewerId, memberId, revision, rowLimit: limit + 1 });
  return buildPage(rows, limit, (message) => message.revision);
}

export async function findMessage(
  context: Context,
  viewerId: string,
  memberId: string,
  messageId: string,
): Promise<Message | undefined> {
  const [message] = await queryById(context, { viewerId, memberId, messageId, rowLimit: 1 });
  return message;
}
