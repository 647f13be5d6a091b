import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, uniqueIndex, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { defineId, defineTimestamp } from './columns.js';
import { firms } from './firms.js';
import { jobs } from './jobs.js';
import { messages } from './messages.js';
import { comments, posts } from './posts.js';
import { answers, questions } from './questions.js';
import { defineUserReference, users } from './users.js';

export const reportTargetTypeEnum = pgEnum('report_target_type', [
  'member',
  'post',
  'comment',
  'question',
  'answer',
  'message',
  'firm',
  'job',
]);
export const reportReasonEnum = pgEnum('report_reason', [
  'solicitation',
  'confidentiality',
  'harassment',
  'impersonation',
  'spam',
  'other',
]);
export const reportStatusEnum = pgEnum('report_status', ['open', 'actioned', 'dismissed']);
export const moderationActionEnum = pgEnum('moderation_action', ['suspend', 'restore', 'revoke_badge']);

const defineOptionalReference = (column: AnyPgColumn) => uuid().references(() => column, { onDelete: 'set null' });

export const reports = pgTable(
  'reports',
  {
    id: defineId(),
    reporterId: defineUserReference(),
    targetType: reportTargetTypeEnum().notNull(),
    /** The reported member, the author of the content, or an admin of the firm. Null if the content outlived its author. */
    authorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    postId: defineOptionalReference(posts.id),
    commentId: defineOptionalReference(comments.id),
    questionId: defineOptionalReference(questions.id),
    answerId: defineOptionalReference(answers.id),
    messageId: defineOptionalReference(messages.id),
    firmId: defineOptionalReference(firms.id),
    jobId: defineOptionalReference(jobs.id),
    /** Null once the content is deleted. */
    targetId: uuid().generatedAlwaysAs(
      sql`case target_type when 'member' then author_id else coalesce(post_id, comment_id, question_id, answer_id, message_id, firm_id, job_id) end`,
    ),
    /** The text at the time of the report, so an edit or a deletion does not hide it from staff. */
    reportedText: text().notNull(),
    reason: reportReasonEnum().notNull(),
    note: text().notNull(),
    status: reportStatusEnum().notNull().default('open'),
    reviewerId: defineOptionalReference(users.id),
    decisionReason: text(),
    decidedAt: defineTimestamp(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    uniqueIndex('reports_one_open_index')
      .on(table.targetId, table.reporterId)
      .where(sql`status = 'open'`),
    index('reports_queue_index')
      .on(table.createdAt, table.id)
      .where(sql`status = 'open'`),
    ...[
      table.reporterId,
      table.authorId,
      table.reviewerId,
      table.postId,
      table.commentId,
      table.questionId,
      table.answerId,
      table.messageId,
      table.firmId,
      table.jobId,
    ].map((column) => index().on(column)),
  ],
);

export const moderationActions = pgTable(
  'moderation_actions',
  {
    id: defineId(),
    memberId: defineUserReference(),
    staffId: defineOptionalReference(users.id),
    action: moderationActionEnum().notNull(),
    reason: text().notNull(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [index().on(table.memberId, table.createdAt), index().on(table.staffId)],
);
