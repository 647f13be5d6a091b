import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/client.js';
import { acquireTransactionLock } from '../../db/locks.js';
import { getOnlyRow } from '../../db/queries.js';
import { firmFollows, firmMembers, firms } from '../../db/schema/firms.js';
import { applications, jobs } from '../../db/schema/jobs.js';
import { postMedia, posts } from '../../db/schema/posts.js';
import { releaseUploads, requireOwnUpload } from '../files/attachments.js';
import { assertFirmAllowance } from '../plans/allowances.js';
import { requireAdministeredFirm, runWithFirmLock } from './access.js';
import { getFirm } from './queries.js';
import type { CreateFirmBody, Firm, FirmBody } from './schemas.js';
import { findUnusedSlug } from './slug.js';

async function insertFirm(transaction: Executor, userId: string, body: CreateFirmBody, now: Date): Promise<string> {
  await assertFirmAllowance(transaction, userId, now);
  if (body.logoUploadId) {
    await requireOwnUpload(transaction, userId, body.logoUploadId, ['avatar']);
  }
  const slug = await findUnusedSlug(transaction, body.name);
  const { firmId } = await transaction
    .insert(firms)
    .values({ ...body, slug, createdBy: userId, createdAt: now })
    .returning({ firmId: firms.id })
    .then(getOnlyRow);
  await transaction.insert(firmMembers).values({ firmId, userId, status: 'active', isAdmin: true, createdAt: now });
  await transaction.insert(firmFollows).values({ firmId, followerId: userId, createdAt: now });
  return firmId;
}

/** `userId` becomes the firm's first admin and first follower. Repeating a `clientId` updates that firm. */
export async function createFirm(context: Context, userId: string, body: CreateFirmBody): Promise<Firm> {
  const { firmId, isNew } = await context.db.transaction(async (transaction) => {
    // Concurrent requests must not choose the same slug or insert the same clientId.
    await acquireTransactionLock(transaction, 'create-firm');
    const [existingFirm] = await transaction
      .select({ id: firms.id })
      .from(firms)
      .where(and(eq(firms.createdBy, userId), eq(firms.clientId, body.clientId)));
    return existingFirm
      ? { firmId: existingFirm.id, isNew: false }
      : { firmId: await insertFirm(transaction, userId, body, context.clock.getNow()), isNew: true };
  });
  return isNew ? getFirm(context, userId, firmId) : updateFirm(context, userId, firmId, body);
}

/** The slug does not change with the name. */
export async function updateFirm(context: Context, adminId: string, firmId: string, body: FirmBody): Promise<Firm> {
  const previousLogoUploadId = await runWithFirmLock(context.db, firmId, async (transaction) => {
    const { logoUploadId } = await requireAdministeredFirm(transaction, adminId, firmId);
    if (body.logoUploadId && body.logoUploadId !== logoUploadId) {
      await requireOwnUpload(transaction, adminId, body.logoUploadId, ['avatar']);
    }
    await transaction.update(firms).set(body).where(eq(firms.id, firmId));
    return logoUploadId;
  });
  await releaseUploads(context, [previousLogoUploadId]);
  return getFirm(context, adminId, firmId);
}

async function listFirmUploadIds(executor: Executor, firmId: string): Promise<(string | null)[]> {
  const logo = executor.select({ uploadId: firms.logoUploadId }).from(firms).where(eq(firms.id, firmId));
  const cvs = executor
    .select({ uploadId: applications.cvUploadId })
    .from(applications)
    .innerJoin(jobs, eq(jobs.id, applications.jobId))
    .where(eq(jobs.firmId, firmId));
  const updateMedia = executor
    .select({ uploadId: postMedia.uploadId })
    .from(postMedia)
    .innerJoin(posts, eq(posts.id, postMedia.postId))
    .where(eq(posts.firmId, firmId));
  const rows = await logo.union(cvs).union(updateMedia);
  return rows.map(({ uploadId }) => uploadId);
}

/** Deletes the firm with its updates, jobs and applications. It checks no permission. */
export async function removeFirm(context: Context, firmId: string): Promise<void> {
  const uploadIds = await listFirmUploadIds(context.db, firmId);
  await context.db.delete(firms).where(eq(firms.id, firmId));
  await releaseUploads(context, uploadIds);
}

export async function deleteFirm(context: Context, adminId: string, firmId: string): Promise<void> {
  await requireAdministeredFirm(context.db, adminId, firmId);
  await removeFirm(context, firmId);
}
