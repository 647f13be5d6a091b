import { and, desc, eq, inArray, or, sql } from 'drizzle-orm';
import { buildReportReviewCondition, reportedUploadIds } from '../../authorization/reports.js';
import type { Context } from '../../context.js';
import { buildSubquery, definePreparedQuery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { reports } from '../../db/schema/moderation.js';
import { ApiError, requireFound } from '../../utils/errors.js';
import {
  buildBeforeCursorCondition,
  buildNewestFirstPage,
  getPageParameters,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from '../../utils/pagination.js';
import { removeComment } from '../comments/service.js';
import { selectAttachment, type Attachment } from '../files/attachments.js';
import { removeFirm } from '../firms/service.js';
import { removeJob } from '../jobs/service.js';
import { selectMemberSummary } from '../members/summary.js';
import { removeMessage } from '../messages/deletion.js';
import { createNotification } from '../notifications/create.js';
import { removePost } from '../posts/removal.js';
import { removeAnswer } from '../questions/answers.js';
import { removeQuestion } from '../questions/questions.js';
import { applyModerationAction } from './member-actions.js';
import type { Report, ReportDecisionBody } from './schemas.js';

type ReportRow = typeof reports.$inferSelect;

const REMOVAL_FUNCTIONS = {
  post: removePost,
  comment: removeComment,
  question: removeQuestion,
  answer: removeAnswer,
  message: removeMessage,
  firm: removeFirm,
  job: removeJob,
};

const isOpen = sql`${reports.status} = 'open'`;

const getOpenReportsQuery = definePreparedQuery((db) =>
  db
    .select({
      id: reports.id,
      targetType: reports.targetType,
      isTargetDeleted: sql<boolean>`${reports.targetId} is null`,
      reportedText: reports.reportedText,
      attachments: buildSubquery<Attachment[]>(
        sql`select coalesce(json_agg(${selectAttachment(sql`reported.upload_id`)}), '[]') from ${reportedUploadIds} reported`,
      ),
      author: selectMemberSummary(reports.authorId, nowPlaceholder),
      reporter: selectMemberSummary(reports.reporterId, nowPlaceholder),
      reason: reports.reason,
      note: reports.note,
      createdAt: reports.createdAt,
    })
    .from(reports)
    .where(
      and(
        isOpen,
        buildReportReviewCondition(viewerIdPlaceholder),
        buildBeforeCursorCondition(reports.createdAt, reports.id),
      ),
    )
    .orderBy(desc(reports.createdAt), desc(reports.id))
    .limit(rowLimitPlaceholder)
    .prepare('list_open_reports'),
);

export async function listOpenReports({ db, clock }: Context, staffId: string, page: PageQuery): Promise<Page<Report>> {
  return buildNewestFirstPage(
    await getOpenReportsQuery(db).execute({ viewerId: staffId, now: clock.getNow(), ...getPageParameters(page) }),
    page.limit,
  );
}

/** Removes the reported content and tells its author. A reported member is suspended. */
async function removeTarget(
  context: Context,
  staffId: string,
  { targetType, targetId, authorId }: ReportRow,
  reason: string,
): Promise<void> {
  if (!targetId) {
    return;
  }
  if (targetType === 'member') {
    return applyModerationAction(context, staffId, { memberId: targetId, action: 'suspend', reason });
  }
  await REMOVAL_FUNCTIONS[targetType](context, targetId);
  if (authorId) {
    await createNotification(context, {
      recipientId: authorId,
      kind: 'content_removed',
      detail: `Your ${targetType} was removed: ${reason}`,
    });
  }
}

/** The first decision wins. Removing content also closes the other open reports about it. */
export async function decideReport(
  context: Context,
  staffId: string,
  reportId: string,
  { status, reason }: ReportDecisionBody,
): Promise<void> {
  const { db, clock } = context;
  const [row] = await db
    .select()
    .from(reports)
    .where(and(eq(reports.id, reportId), buildReportReviewCondition(staffId)));
  const report = requireFound(row, 'Report');
  const closedReports = await db.transaction(async (transaction) => {
    const hasSameTarget = status === 'actioned' && report.targetId ? eq(reports.targetId, report.targetId) : undefined;
    const rows = await transaction
      .update(reports)
      .set({ status, reviewerId: staffId, decisionReason: reason, decidedAt: clock.getNow() })
      .where(and(isOpen, or(eq(reports.id, reportId), hasSameTarget)))
      .returning({ id: reports.id, reporterId: reports.reporterId });
    if (!rows.some(({ id }) => id === reportId)) {
      throw new ApiError(409, 'report_already_decided', 'The report is not open');
    }
    return rows;
  });

  try {
    if (status === 'actioned') {
      await removeTarget(context, staffId, report, reason);
    }
  } catch (error) {
    // The content still exists, so its reports return to the queue.
    await db
      .update(reports)
      .set({ status: 'open', reviewerId: null, decisionReason: null, decidedAt: null })
      .where(
        inArray(
          reports.id,
          closedReports.map(({ id }) => id),
        ),
      );
    throw error;
  }
  for (const { reporterId } of closedReports) {
    await createNotification(context, { recipientId: reporterId, kind: `report_${status}`, detail: reason });
  }
}
