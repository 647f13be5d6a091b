import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery, viewerIdPlaceholder, type SqlValue } from '../../db/queries.js';
import { verificationRequests } from '../../db/schema/verification.js';
import { releaseUploads, requireOwnUpload, selectAttachment, type Attachment } from '../files/attachments.js';
import { lockMember } from '../members/lock.js';
import { cancelVerification } from './revoke.js';
import type { Verification, VerificationBody } from './schemas.js';

export const requestSelection = {
  id: verificationRequests.id,
  barNumber: verificationRequests.barNumber,
  issuingBody: verificationRequests.issuingBody,
  certificate: selectAttachment<Attachment | null>(verificationRequests.certificateUploadId),
  status: verificationRequests.status,
  reason: verificationRequests.reason,
  decidedAt: verificationRequests.decidedAt,
  createdAt: verificationRequests.createdAt,
};

function buildLatestRequestCondition(userId: SqlValue<string>): SQL | undefined {
  return and(eq(verificationRequests.userId, userId), sql`${verificationRequests.isLatest}`);
}

const getLatestRequestQuery = definePreparedQuery((db) =>
  db
    .select(requestSelection)
    .from(verificationRequests)
    .where(buildLatestRequestCondition(viewerIdPlaceholder))
    .prepare('get_latest_verification_request'),
);

export async function getVerification({ db }: Context, viewerId: string): Promise<Verification> {
  const [latestRequest = null] = await getLatestRequestQuery(db).execute({ viewerId });
  return { latestRequest };
}

function isRepeatedSubmission(request: typeof verificationRequests.$inferSelect, body: VerificationBody): boolean {
  return (
    ['pending', 'approved'].includes(request.status) &&
    request.barNumber === body.barNumber &&
    request.issuingBody === body.issuingBody &&
    request.certificateUploadId === body.certificateUploadId
  );
}

/** Replaces the member's latest request and removes the badge. Repeating a pending or approved request has no effect. */
export async function submitVerification(
  context: Context,
  userId: string,
  body: VerificationBody,
): Promise<Verification> {
  const replacedUploadId = await context.db.transaction(async (transaction) => {
    await lockMember(transaction, userId);
    await requireOwnUpload(transaction, userId, body.certificateUploadId, ['certificate']);
    const [latestRequest] = await transaction
      .select()
      .from(verificationRequests)
      .where(buildLatestRequestCondition(userId));
    if (latestRequest && isRepeatedSubmission(latestRequest, body)) {
      return undefined;
    }
    await cancelVerification(transaction, userId);
    await transaction
      .update(verificationRequests)
      .set({ isLatest: false, certificateUploadId: null })
      .where(buildLatestRequestCondition(userId));
    await transaction.insert(verificationRequests).values({ ...body, userId, createdAt: context.clock.getNow() });
    return latestRequest?.certificateUploadId;
  });
  if (replacedUploadId) {
    await releaseUploads(context, [replacedUploadId]);
  }
  return getVerification(context, userId);
}
