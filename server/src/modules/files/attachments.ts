import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/client.js';
import { buildSubquery, type SqlValue } from '../../db/queries.js';
import { uploadRenames, uploads, type Upload, type UploadPurpose } from '../../db/schema/files.js';
import { ApiError, requireFound } from '../../utils/errors.js';
import { deleteOrphanedBlobs } from './orphaned-blobs.js';
import { loadUnreferencedCondition } from './references.js';

/** The worker deletes the remaining blobs, so deleting a large folder does not delay the response. */
const MAX_IMMEDIATE_BLOB_DELETIONS = 50;

export const attachmentSchema = z
  .object({
    uploadId: z.string(),
    name: z.string(),
    mimeType: z.string(),
    sizeBytes: z.number(),
    width: z.number().nullable(),
    height: z.number().nullable(),
    durationMs: z.number().nullable(),
  })
  .meta({ id: 'Attachment' });

export type Attachment = z.output<typeof attachmentSchema>;

export function convertToAttachment({ id, name, mimeType, sizeBytes, width, height, durationMs }: Upload): Attachment {
  return { uploadId: id, name, mimeType, sizeBytes, width, height, durationMs };
}

/**
 * Selects an upload, or null when `uploadId` is null. With `attachedAt`, the name is the one that the file
 * had at that time, so a later rename in the owner's Storage stays private.
 */
export function selectAttachment<Result extends Attachment | null = Attachment>(
  uploadId: SqlValue<string>,
  attachedAt?: SqlValue<Date>,
): SQL<Result> {
  const name = attachedAt
    ? sql`coalesce((
        select upload_rename.previous_name from upload_renames upload_rename
        where upload_rename.upload_id = attached_upload.id and upload_rename.renamed_at > ${attachedAt}
        order by upload_rename.renamed_at limit 1
      ), attached_upload.name)`
    : sql`attached_upload.name`;
  return buildSubquery(sql`
    select json_build_object(
      'uploadId', attached_upload.id,
      'name', ${name},
      'mimeType', attached_upload.mime_type,
      'sizeBytes', attached_upload.size_bytes,
      'width', attached_upload.width,
      'height', attached_upload.height,
      'durationMs', attached_upload.duration_ms
    )
    from uploads attached_upload where attached_upload.id = ${uploadId}
  `);
}

/** Inside a transaction, also prevents the upload's deletion until the new reference is committed. */
export async function requireOwnUpload(
  executor: Executor,
  userId: string,
  uploadId: string,
  purposes: readonly UploadPurpose[],
): Promise<Upload> {
  const [row] = await executor
    .select()
    .from(uploads)
    .where(and(eq(uploads.id, uploadId), eq(uploads.ownerId, userId)))
    .for('key share');
  const upload = requireFound(row, 'Upload');
  if (!purposes.includes(upload.purpose)) {
    throw new ApiError(
      400,
      'invalid_upload_purpose',
      `Expected an upload with purpose ${purposes.join(' or ')}, received ${upload.purpose}`,
    );
  }
  return upload;
}

/** Attachments made before `now` keep the previous name. */
export async function renameUpload(
  transaction: Executor,
  upload: Pick<Upload, 'id' | 'name'>,
  name: string,
  now: Date,
): Promise<void> {
  if (name === upload.name) {
    return;
  }
  await transaction.update(uploads).set({ name }).where(eq(uploads.id, upload.id));
  await transaction
    .insert(uploadRenames)
    .values({ uploadId: upload.id, previousName: upload.name, renamedAt: now })
    .onConflictDoNothing();
}

/** Deletes those of `uploadIds` that no row references. Call after committing the removal of a reference. */
export async function releaseUploads(context: Context, uploadIds: readonly (string | null)[]): Promise<void> {
  const candidateIds = uploadIds.filter((uploadId) => uploadId !== null);
  if (candidateIds.length === 0) {
    return;
  }
  const isCandidate = sql`${uploads.id} = any(${sql.param(candidateIds)})`;
  const isUnreferenced = await loadUnreferencedCondition(context.db);
  const deletedUploads = await context.db.transaction(async (transaction) => {
    // The lock waits for transactions that are adding a reference, so the next statement sees their rows.
    await transaction.select({ id: uploads.id }).from(uploads).where(isCandidate).orderBy(uploads.id).for('update');
    return transaction.delete(uploads).where(and(isCandidate, isUnreferenced)).returning({ id: uploads.id });
  });
  const blobKeys = deletedUploads.map(({ id }) => id);
  await deleteOrphanedBlobs(context, blobKeys.slice(0, MAX_IMMEDIATE_BLOB_DELETIONS));
}

/** Has no effect on an upload that is attached, missing or another member's. */
export async function discardUpload(context: Context, userId: string, uploadId: string): Promise<void> {
  if (await context.db.$count(uploads, and(eq(uploads.id, uploadId), eq(uploads.ownerId, userId)))) {
    await releaseUploads(context, [uploadId]);
  }
}
