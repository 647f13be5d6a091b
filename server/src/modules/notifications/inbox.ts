import { and, desc, eq, sql } from 'drizzle-orm';
import { buildMemberVisibilityCondition } from '../../authorization/members.js';
import { buildNotificationVisibilityCondition } from '../../authorization/notifications.js';
import type { Context } from '../../context.js';
import {
  buildSubquery,
  definePreparedQuery,
  getOnlyRow,
  nowPlaceholder,
  viewerIdPlaceholder,
} from '../../db/queries.js';
import { notifications } from '../../db/schema/notifications.js';
import { users } from '../../db/schema/users.js';
import { requireFound } from '../../utils/errors.js';
import {
  buildBeforeCursorCondition,
  buildNewestFirstPage,
  getPageParameters,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from '../../utils/pagination.js';
import { selectMemberSummary } from '../members/summary.js';
import type { BadgeCounts, InboxNotification } from './schemas.js';

const MAX_BADGE_COUNT = sql.raw('100');
const EXCERPT_LENGTH = sql.raw('160');

const visibilityCondition = buildNotificationVisibilityCondition(viewerIdPlaceholder, nowPlaceholder);

const notificationSelection = {
  id: notifications.id,
  kind: notifications.kind,
  actor: selectMemberSummary(notifications.actorId, nowPlaceholder),
  postId: notifications.postId,
  questionId: notifications.questionId,
  firmId: notifications.firmId,
  jobId: notifications.jobId,
  applicationId: notifications.applicationId,
  subjectName: buildSubquery<string | null>(sql`coalesce(
    (select title from jobs where jobs.id = ${notifications.jobId}),
    (select name from firms where firms.id = ${notifications.firmId})
  )`),
  excerpt: buildSubquery<string | null>(sql`coalesce(
    ${notifications.detail},
    (select left(text, ${EXCERPT_LENGTH}) from comments where comments.id = ${notifications.commentId}),
    (select left(text, ${EXCERPT_LENGTH}) from posts where posts.id = ${notifications.postId}),
    (select title from questions where questions.id = ${notifications.questionId})
  )`),
  isRead: notifications.isRead,
  createdAt: notifications.createdAt,
};

const getInboxQuery = definePreparedQuery((db) =>
  db
    .select(notificationSelection)
    .from(notifications)
    .where(and(visibilityCondition, buildBeforeCursorCondition(notifications.createdAt, notifications.id)))
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(rowLimitPlaceholder)
    .prepare('list_notifications'),
);

const getNotificationQuery = definePreparedQuery((db) =>
  db
    .select(notificationSelection)
    .from(notifications)
    .where(and(eq(notifications.id, sql.placeholder('notificationId')), visibilityCondition))
    .prepare('get_notification'),
);

const getBadgeCountsQuery = definePreparedQuery((db) =>
  db
    .select({
      unreadNotificationCount: buildSubquery<number>(sql`
        select count(*)::integer from (
          select from ${notifications} where not ${notifications.isRead} and ${visibilityCondition}
          limit ${MAX_BADGE_COUNT}
        ) unread_notifications
      `),
      receivedRequestCount: buildSubquery<number>(sql`
        select count(*)::integer from (
          select from connection_requests
          where recipient_id = ${viewerIdPlaceholder} and ${buildMemberVisibilityCondition(viewerIdPlaceholder, sql`sender_id`)}
          limit ${MAX_BADGE_COUNT}
        ) received_requests
      `),
    })
    .from(users)
    .where(eq(users.id, viewerIdPlaceholder))
    .prepare('get_badge_counts'),
);

export async function listNotifications(
  { db, clock }: Context,
  viewerId: string,
  page: PageQuery,
): Promise<Page<InboxNotification>> {
  const rows = await getInboxQuery(db).execute({ viewerId, now: clock.getNow(), ...getPageParameters(page) });
  return buildNewestFirstPage(rows, page.limit);
}

export async function getNotification(
  { db, clock }: Context,
  viewerId: string,
  notificationId: string,
): Promise<InboxNotification> {
  const [notification] = await getNotificationQuery(db).execute({ viewerId, notificationId, now: clock.getNow() });
  return requireFound(notification, 'Notification');
}

export function getBadgeCounts({ db, clock }: Context, viewerId: string): Promise<BadgeCounts> {
  return getBadgeCountsQuery(db).execute({ viewerId, now: clock.getNow() }).then(getOnlyRow);
}

/** Without `notificationId`, marks every notification of `recipientId`. */
export async function markNotificationsRead(
  { db, realtime }: Context,
  recipientId: string,
  notificationId?: string,
): Promise<void> {
  const { rowCount } = await db
    .update(notifications)
    .set({ isRead: true })
    .where(
      and(
        eq(notifications.recipientId, recipientId),
        eq(notifications.isRead, false),
        notificationId ? eq(notifications.id, notificationId) : undefined,
      ),
    );
  if (rowCount) {
    realtime.emitToUser(recipientId, 'notifications:changed', {});
  }
}
