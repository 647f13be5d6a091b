import { and, eq, lt, sql } from 'drizzle-orm';
import { buildMemberVisibilityCondition } from '../../authorization/members.js';
import { buildMessagingCondition } from '../../authorization/messages.js';
import type { Context } from '../../context.js';
import { buildSubquery, definePreparedQuery, viewerIdPlaceholder } from '../../db/queries.js';
import { threadMembers } from '../../db/schema/messages.js';
import { users } from '../../db/schema/users.js';
import type { ReadEvent, ReadReceipt, TypingEvent } from './schemas.js';

const memberIdPlaceholder = sql.placeholder('memberId');

/** A client cannot mark a future message as read. */
const readSequence = sql`least(${sql.placeholder('sequence')}, ${threadMembers.revision})`;

const getMarkReadQuery = definePreparedQuery((db) =>
  db
    .update(threadMembers)
    .set({ readSequence })
    .where(
      and(
        eq(threadMembers.userId, viewerIdPlaceholder),
        eq(threadMembers.peerKey, memberIdPlaceholder),
        lt(threadMembers.readSequence, readSequence),
      ),
    )
    .returning({
      sequence: threadMembers.readSequence,
      isPeerVisible: buildSubquery<boolean>(buildMemberVisibilityCondition(viewerIdPlaceholder, memberIdPlaceholder)),
    })
    .prepare('mark_thread_read'),
);

const getRecipientQuery = definePreparedQuery((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, memberIdPlaceholder), buildMessagingCondition(viewerIdPlaceholder, users.id)))
    .prepare('get_typing_recipient'),
);

/** Advances the read position, and emits `read` to the devices of both members. */
export async function markThreadRead({ db, realtime }: Context, readerId: string, event: ReadEvent): Promise<void> {
  const [thread] = await getMarkReadQuery(db).execute({ viewerId: readerId, ...event });
  if (!thread) {
    return;
  }
  const receipt: ReadReceipt = { readerId, senderId: event.memberId, sequence: thread.sequence };
  realtime.emitToUsers(thread.isPeerVisible ? [readerId, event.memberId] : [readerId], 'read', receipt);
}

export async function publishTyping({ db, realtime }: Context, senderId: string, event: TypingEvent): Promise<void> {
  const [recipient] = await getRecipientQuery(db).execute({ viewerId: senderId, ...event });
  if (recipient) {
    realtime.emitToUser(recipient.id, 'typing', { memberId: senderId } satisfies TypingEvent);
  }
}
