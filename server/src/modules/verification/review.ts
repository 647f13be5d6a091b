import { and, desc, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/client.js';
import { definePreparedQuery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { users } from '../../db/schema/users.js';
import { APPROVED_CREDENTIAL_CONSTRAINT, verificationRequests } from '../../db/schema/verification.js';
import { ApiError, isConstraintViolation, requireFound } from '../../utils/errors.js';
import {
  buildBeforeCursorCondition,
  buildPage,
  getPageParameters,
  rowLimitPlaceholder,
  type Page,
} from '../../utils/pagination.js';
import { lockMember } from '../members/lock.js';
import { selectMemberSummary } from '../members/summary.js';
import { createNotification } from '../notifications/create.js';
import { requestSelection } from './requests.js';
import type { DecisionBody, ReviewQuery, VerificationReview } from './schemas.js';

const reviewSelection = {
  ...requestSelection,
  member: selectMemberSummary(verificationRequests.userId, nowPlaceholder),
  reviewerName: sql<
    string | null
  >`(select reviewer.name from users reviewer where reviewer.id = ${verificationRequests.reviewerId})`,
  isCredentialTaken: sql<boolean>`coalesce((
    select approved.user_id <> ${verificationRequests.userId} from verification_requests approved
    where approved.status = 'approved' and approved.credential_key = ${verificationRequests.credentialKey}
  ), false)`,
};

/** Blocks do not apply here: an applicant cannot choose the reviewer by blocking the others. */
const activeApplicantCondition = and(eq(users.id, verificationRequests.userId), sql`${users.isActive}`);

const getPendingRequestsQuery = definePreparedQuery((db) =>
  db
    .select(reviewSelection)
    .from(verificationRequests)
    .innerJoin(users, activeApplicantCondition)
    .where(
      and(
        eq(verificationRequests.status, 'pending'),
        ne(verificationRequests.userId, viewerIdPlaceholder),
        sql`(${verificationRequests.createdAt}, ${verificationRequests.id})
          > (${sql.placeholder('cursorTimestamp')}::timestamptz, ${sql.placeholder('cursorId')}::uuid)`,
      ),
    )
    .orderBy(verificationRequests.createdAt, verificationRequests.id)
    .limit(rowLimitPlaceholder)
    .prepare('list_pending_verification_requests'),
);

const getDecidedRequestsQuery = definePreparedQuery((db) =>
  db
    .select(reviewSelection)
    .from(verificationRequests)
    .innerJoin(users, activeApplicantCondition)
    .where(buildBeforeCursorCondition(verificationRequests.decidedAt, verificationRequests.id))
    .orderBy(desc(verificationRequests.decidedAt), desc(verificationRequests.id))
    .limit(rowLimitPlaceholder)
    .prepare('list_decided_verification_requests'),
);

/** Pending requests come oldest first, and decided requests by newest decision. */
export async function listVerificationReviews(
  { db, clock }: Context,
  viewerId: string,
  query: ReviewQuery,
): Promise<Page<VerificationReview>> {
  const parameters = { viewerId, now: clock.getNow(), ...getPageParameters(query) };
  if (query.status === 'decided') {
    const rows = await getDecidedRequestsQuery(db).execute(parameters);
    return buildPage(rows, query.limit, (request) => [request.decidedAt, request.id]);
  }
  const cursorTimestamp = query.cursor ? parameters.cursorTimestamp : '-infinity';
  const rows = await getPendingRequestsQuery(db).execute({ ...parameters, cursorTimestamp });
  return buildPage(rows, query.limit, (request) => [request.createdAt, request.id]);
}

async function getApplicantId(executor: Executor, requestId: string): Promise<string> {
  const [request] = await executor
    .select({ userId: verificationRequests.userId })
    .from(verificationRequests)
    .innerJoin(users, activeApplicantCondition)
    .where(eq(verificationRequests.id, requestId));
  return requireFound(request, 'Verification request').userId;
}

function throwDecisionError(error: unknown): never {
  throw isConstraintViolation(error, APPROVED_CREDENTIAL_CONSTRAINT)
    ? new ApiError(409, 'credential_taken', 'Another account is approved with this issuingBody and barNumber')
    : error;
}

/** Only the first decision on a request is recorded. */
export async function decideVerification(
  context: Context,
  reviewerId: string,
  requestId: string,
  { status, reason }: DecisionBody,
): Promise<void> {
  const applicantId = await getApplicantId(context.db, requestId);
  if (applicantId === reviewerId) {
    throw new ApiError(403, 'forbidden', 'Staff cannot review their own verification request');
  }
  await context.db
    .transaction(async (transaction) => {
      await lockMember(transaction, applicantId);
      const { rowCount } = await transaction
        .update(verificationRequests)
        .set({ status, reason: reason || null, reviewerId, decidedAt: context.clock.getNow() })
        .where(and(eq(verificationRequests.id, requestId), eq(verificationRequests.status, 'pending')));
      if (rowCount === 0) {
        throw new ApiError(409, 'verification_not_pending', 'The request is already decided or cancelled');
      }
      await transaction
        .update(users)
        .set({ isVerified: status === 'approved' })
        .where(eq(users.id, applicantId));
    })
    .catch(throwDecisionError);
  await createNotification(context, {
    kind: `verification_${status}`,
    recipientId: applicantId,
    detail: reason || null,
  });
}
