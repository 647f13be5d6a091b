import { and, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import { buildConnectionCondition, buildMemberVisibilityCondition } from '../../authorization/members.js';
import { buildActiveSenderCondition } from '../../authorization/messages.js';
import type { Context } from '../../context.js';
import {
  buildSubquery,
  definePreparedQuery,
  getOnlyRow,
  nowPlaceholder,
  viewerIdPlaceholder,
  type SqlValue,
} from '../../db/queries.js';
import { messages, threadMembers } from '../../db/schema/messages.js';
import { users } from '../../db/schema/users.js';
import { requireFound } from '../../utils/errors.js';
import {
  buildBeforeCursorCondition,
  buildPage,
  getPageParameters,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from '../../utils/pagination.js';
import { selectAttachment } from '../files/attachments.js';
import { selectMemberSummary } from '../members/summary.js';
import type { Thread } from './schemas.js';

const MAX_UNREAD_COUNT = 100;
const MAX_PREVIEW_LENGTH = 120;

const memberIdPlaceholder = sql.placeholder('memberId');
const isViewerThread = eq(threadMembers.userId, viewerIdPlaceholder);
const isPeerVisible = buildMemberVisibilityCondition(viewerIdPlaceholder, threadMembers.peerId);

function selectStatus(memberId: SqlValue<string>): SQL<Thread['status']> {
  return buildSubquery(sql`case
    when (select peer.deleted_at is null from users peer where peer.id = ${memberId}) is not true then 'deleted'
    when not ${buildMemberVisibilityCondition(viewerIdPlaceholder, memberId)} then 'unavailable'
    when ${buildConnectionCondition(viewerIdPlaceholder, memberId)} then 'open'
    else 'disconnected'
  end`);
}

const threadUnreadCount = buildSubquery<number>(sql`
  select count(*)::integer from (
    select from ${messages}
    where ${messages.threadId} = ${threadMembers.threadId}
      and ${messages.senderId} = ${threadMembers.peerId}
      and ${messages.sequence} > ${threadMembers.readSequence}
      and ${messages.kind} <> 'deleted'
      and ${buildActiveSenderCondition()}
    limit ${MAX_UNREAD_COUNT}
  ) unread
`);

const threadSelection = {
  id: threadMembers.peerKey,
  member: buildSubquery<Thread['member']>(
    sql`case when ${isPeerVisible} then ${selectMemberSummary(threadMembers.peerId, nowPlaceholder)} end`,
  ),
  status: selectStatus(threadMembers.peerId),
  unreadCount: threadUnreadCount,
  peerReadSequence: buildSubquery<number>(sql`coalesce((
    select peer.read_sequence from thread_members peer
    where peer.thread_id = ${threadMembers.threadId} and peer.user_id = ${threadMembers.peerId} and ${isPeerVisible}
  ), 0)`),
  lastMessage: buildSubquery<Thread['lastMessage']>(sql`
    select json_build_object(
      'senderId', ${messages.senderId},
      'kind', ${messages.kind},
      'excerpt', coalesce(
        nullif(left(${messages.text}, ${MAX_PREVIEW_LENGTH}), ''),
        ${selectAttachment(messages.uploadId, messages.createdAt)} ->> 'name',
        ''
      )
    )
    from ${messages} where ${messages.threadId} = ${threadMembers.threadId} and ${buildActiveSenderCondition()}
    order by ${messages.sequence} desc limit 1
  `),
  lastMessageAt: threadMembers.lastMessageAt,
};

const getThreadsQuery = definePreparedQuery((db) =>
  db
    .select(threadSelection)
    .from(threadMembers)
    .where(and(isViewerThread, buildBeforeCursorCondition(threadMembers.lastMessageAt, threadMembers.peerKey)))
    .orderBy(desc(threadMembers.lastMessageAt), desc(threadMembers.peerKey))
    .limit(rowLimitPlaceholder)
    .prepare('list_threads'),
);

const getThreadQuery = definePreparedQuery((db) =>
  db
    .select(threadSelection)
    .from(threadMembers)
    .where(and(isViewerThread, eq(threadMembers.peerKey, memberIdPlaceholder)))
    .prepare('get_thread'),
);

const getPeerQuery = definePreparedQuery((db) =>
  db
    .select({ id: users.id, member: selectMemberSummary(users.id, nowPlaceholder), status: selectStatus(users.id) })
    .from(users)
    .where(
      and(
        eq(users.id, memberIdPlaceholder),
        ne(users.id, viewerIdPlaceholder),
        buildMemberVisibilityCondition(viewerIdPlaceholder, users.id),
      ),
    )
    .prepare('get_thread_peer'),
);

const getUnreadCountQuery = definePreparedQuery((db) =>
  db
    .select({ unreadCount: sql<number>`least(coalesce(sum(${threadUnreadCount}), 0), ${MAX_UNREAD_COUNT})::integer` })
    .from(threadMembers)
    .where(and(isViewerThread, sql`${threadMembers.readSequence} < ${threadMembers.receivedSequence}`))
    .prepare('get_unread_message_count'),
);

export async function listThreads({ db, clock }: Context, viewerId: string, page: PageQuery): Promise<Page<Thread>> {
  const rows = await getThreadsQuery(db).execute({ viewerId, now: clock.getNow(), ...getPageParameters(page) });
  return buildPage(rows, page.limit, (thread) => [thread.lastMessageAt, thread.id]);
}

/** Before the first message, returns an empty thread for any member whom `viewerId` may see. */
export async function getThread({ db, clock }: Context, viewerId: string, memberId: string): Promise<Thread> {
  const parameters = { viewerId, memberId, now: clock.getNow() };
  const [thread] = await getThreadQuery(db).execute(parameters);
  if (thread) {
    return thread;
  }
  const [peer] = await getPeerQuery(db).execute(parameters);
  return {
    ...requireFound(peer, 'Thread'),
    unreadCount: 0,
    peerReadSequence: 0,
    lastMessage: null,
    lastMessageAt: null,
  };
}

export function getUnreadMessageCount({ db }: Context, viewerId: string): Promise<{ unreadCount: number }> {
  return getUnreadCountQuery(db).execute({ viewerId }).then(getOnlyRow);
}
