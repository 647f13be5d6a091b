import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineId, defineTimestamp } from './columns.js';
import { firms } from './firms.js';
import { applications, jobs } from './jobs.js';
import { comments, posts } from './posts.js';
import { answers, questions } from './questions.js';
import { defineUserReference, users } from './users.js';

/** `message` has a preference but no inbox rows: a thread has its own unread count. */
export const notificationKindEnum = pgEnum('notification_kind', [
  'message',
  'connection_requested',
  'connection_accepted',
  'member_followed',
  'post_liked',
  'post_commented',
  'question_answered',
  'answer_accepted',
  'firm_invitation',
  'firm_join_request',
  'firm_joined',
  'application_received',
  'application_viewed',
  'application_shortlisted',
  'application_rejected',
  'application_withdrawn',
  'verification_approved',
  'verification_rejected',
  'badge_revoked',
  'report_actioned',
  'report_dismissed',
  'content_removed',
]);

export type NotificationKind = (typeof notificationKindEnum.enumValues)[number];

export const notifications = pgTable(
  'notifications',
  {
    id: defineId(),
    recipientId: defineUserReference(),
    actorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    kind: notificationKindEnum().notNull(),
    postId: uuid().references(() => posts.id, { onDelete: 'cascade' }),
    commentId: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    questionId: uuid().references(() => questions.id, { onDelete: 'cascade' }),
    answerId: uuid().references(() => answers.id, { onDelete: 'cascade' }),
    firmId: uuid().references(() => firms.id, { onDelete: 'cascade' }),
    jobId: uuid().references(() => jobs.id, { onDelete: 'cascade' }),
    applicationId: uuid().references(() => applications.id, { onDelete: 'cascade' }),
    detail: text(),
    /** Null for a notification with no actor and no subject, which may repeat. */
    deduplicationKey: text(),
    isRead: boolean().notNull().default(false),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    unique('notifications_deduplication_unique').on(table.recipientId, table.deduplicationKey),
    index().on(table.recipientId, table.createdAt, table.id),
    index('notifications_unread_index')
      .on(table.recipientId)
      .where(sql`not is_read`),
    index().on(table.actorId, table.recipientId),
    ...[
      table.postId,
      table.commentId,
      table.questionId,
      table.answerId,
      table.firmId,
      table.jobId,
      table.applicationId,
    ].map((column) =>
      index()
        .on(column)
        .where(sql`${column} is not null`),
    ),
  ],
);

/** A kind without a row is enabled. */
export const mutedNotificationKinds = pgTable(
  'muted_notification_kinds',
  { userId: defineUserReference(), kind: notificationKindEnum().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.kind] })],
);
