import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { buildFirmVisibilityCondition } from '../../authorization/firms.js';
import { buildJobManagerCondition, buildJobVisibilityCondition } from '../../authorization/jobs.js';
import { buildMemberVisibilityCondition } from '../../authorization/members.js';
import { buildMessageVisibilityCondition } from '../../authorization/messages.js';
import { buildCommentVisibilityCondition, buildPostVisibilityCondition } from '../../authorization/posts.js';
import { buildAnswerVisibilityCondition, buildQuestionVisibilityCondition } from '../../authorization/questions.js';
import type { Context } from '../../context.js';
import { buildSubquery } from '../../db/queries.js';
import { firms } from '../../db/schema/firms.js';
import { jobs } from '../../db/schema/jobs.js';
import { messages } from '../../db/schema/messages.js';
import { reports } from '../../db/schema/moderation.js';
import { comments, posts } from '../../db/schema/posts.js';
import { answers, questions } from '../../db/schema/questions.js';
import { users } from '../../db/schema/users.js';
import { ApiError, requireFound } from '../../utils/errors.js';
import type { CreateReportBody, ReportTargetType } from './schemas.js';

interface ReportTarget {
  table: PgTable & { id: PgColumn };
  authorId: SQLWrapper;
  textColumns: PgColumn[];
  buildVisibilityCondition(viewerId: string, now: Date): SQL;
}

const selectFirstAdminId = (firmId: SQLWrapper): SQL =>
  buildSubquery(
    sql`select user_id from firm_members where firm_members.firm_id = ${firmId} and is_admin order by firm_members.created_at limit 1`,
  );

/** The poster answers for a firm's job only while they are an admin of that firm. */
const jobAuthorId = buildSubquery(sql`
  case when ${buildJobManagerCondition(jobs.posterId)} then ${jobs.posterId} else ${selectFirstAdminId(jobs.firmId)} end
`);

const TARGETS: Record<ReportTargetType, ReportTarget> = {
  member: {
    table: users,
    authorId: users.id,
    textColumns: [users.name, users.headline],
    buildVisibilityCondition: (viewerId) => buildMemberVisibilityCondition(viewerId, users.id),
  },
  post: {
    table: posts,
    authorId: posts.authorId,
    textColumns: [posts.text],
    buildVisibilityCondition: buildPostVisibilityCondition,
  },
  comment: {
    table: comments,
    authorId: comments.authorId,
    textColumns: [comments.text],
    buildVisibilityCondition: buildCommentVisibilityCondition,
  },
  question: {
    table: questions,
    authorId: questions.authorId,
    textColumns: [questions.title, questions.body],
    buildVisibilityCondition: buildQuestionVisibilityCondition,
  },
  answer: {
    table: answers,
    authorId: answers.authorId,
    textColumns: [answers.body],
    buildVisibilityCondition: buildAnswerVisibilityCondition,
  },
  message: {
    table: messages,
    authorId: messages.senderId,
    textColumns: [messages.text],
    buildVisibilityCondition: buildMessageVisibilityCondition,
  },
  firm: {
    table: firms,
    authorId: selectFirstAdminId(firms.id),
    textColumns: [firms.name, firms.about],
    buildVisibilityCondition: () => buildFirmVisibilityCondition(firms.id),
  },
  job: {
    table: jobs,
    authorId: jobAuthorId,
    textColumns: [jobs.title, jobs.pay, jobs.description],
    buildVisibilityCondition: buildJobVisibilityCondition,
  },
};

/** A member can report only what they can see. Repeating an open report has no effect. */
export async function createReport(
  { db, clock }: Context,
  reporterId: string,
  { targetId, ...body }: CreateReportBody,
): Promise<void> {
  const now = clock.getNow();
  const { table, authorId, textColumns, buildVisibilityCondition } = TARGETS[body.targetType];
  const [row] = await db
    .select({
      authorId: sql<string | null>`${authorId}`,
      reportedText: sql<string>`concat_ws(chr(10), ${sql.join(textColumns, sql`, `)})`,
    })
    .from(table)
    .where(and(eq(table.id, targetId), buildVisibilityCondition(reporterId, now)));
  const target = requireFound(row, 'Report target');
  if (target.authorId === reporterId) {
    throw new ApiError(400, 'self_report', 'A member cannot report their own content');
  }
  const reference = body.targetType === 'member' ? {} : { [`${body.targetType}Id`]: targetId };
  await db
    .insert(reports)
    .values({ ...body, ...target, ...reference, reporterId, createdAt: now })
    .onConflictDoNothing();
}
