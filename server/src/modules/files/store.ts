import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { addHours } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getOnlyRow } from '../../db/queries.js';
import { orphanedBlobs, uploads, type Upload, type UploadPurpose } from '../../db/schema/files.js';
import { ApiError } from '../../utils/errors.js';
import { assertStorageWithinQuota } from '../plans/allowances.js';
import { MAX_FILE_BYTES } from '../plans/limits.js';
import { convertToAttachment, type Attachment } from './attachments.js';
import { deleteOrphanedBlobs } from './orphaned-blobs.js';
import { processFile } from './processing.js';
import { runWithTemporaryDirectory } from './temporary-files.js';

const QUOTA_EXEMPT_PURPOSES: UploadPurpose[] = ['avatar', 'certificate'];

/** A blob that has no upload after this long was left by a process that died. */
const BLOB_WRITE_TIMEOUT_HOURS = 1;

interface IncomingFile {
  purpose: UploadPurpose;
  name: string;
  content: AsyncIterable<Buffer>;
}

async function* enforceSizeLimits(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
  let sizeBytes = 0;
  for await (const chunk of chunks) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_FILE_BYTES) {
      throw new ApiError(413, 'file_too_large', `file exceeds ${MAX_FILE_BYTES} bytes`);
    }
    yield chunk;
  }
  if (sizeBytes === 0) {
    throw new ApiError(400, 'file_empty', 'file has 0 bytes');
  }
}

/** Writes the blob, then inserts its row within the owner's quota. A failure leaves neither. */
async function saveUpload(
  context: Context,
  values: Omit<typeof uploads.$inferInsert, 'id' | 'createdAt'>,
  openContent: () => Readable | Promise<Readable>,
): Promise<Upload> {
  const { db, blobStore, clock } = context;
  const id = randomUUID();
  const now = clock.getNow();
  await db.insert(orphanedBlobs).values({ key: id, deletableAt: addHours(now, BLOB_WRITE_TIMEOUT_HOURS) });
  await blobStore.writeBlob(id, await openContent(), values.sizeBytes);
  try {
    return await db.transaction(async (transaction) => {
      await transaction.delete(orphanedBlobs).where(eq(orphanedBlobs.key, id)).returning().then(getOnlyRow);
      const upload = await transaction
        .insert(uploads)
        .values({ ...values, id, createdAt: now })
        .returning()
        .then(getOnlyRow);
      if (!QUOTA_EXEMPT_PURPOSES.includes(upload.purpose)) {
        await assertStorageWithinQuota(transaction, upload.ownerId, now);
      }
      return upload;
    });
  } catch (error) {
    // After a connection error the commit may have succeeded, so only the worker may delete that blob.
    if (error instanceof ApiError) {
      await deleteOrphanedBlobs(context, [id]);
    }
    throw error;
  }
}

/** Streams `content` to a temporary file, processes it for its purpose and saves the result. */
export function storeUpload(
  context: Context,
  ownerId: string,
  { purpose, name, content }: IncomingFile,
): Promise<Attachment> {
  return runWithTemporaryDirectory(async (temporaryDirectory) => {
    const inputPath = path.join(temporaryDirectory, 'input');
    const outputPath = path.join(temporaryDirectory, 'output');
    await pipeline(content, enforceSizeLimits, createWriteStream(inputPath));
    const { filePath, ...properties } = await processFile(purpose, { name, inputPath, outputPath });
    const { size: sizeBytes } = await stat(filePath);
    const upload = await saveUpload(context, { ...properties, ownerId, purpose, sizeBytes }, () =>
      createReadStream(filePath),
    );
    return convertToAttachment(upload);
  });
}

/** Copies `source` byte for byte into a document of `ownerId`. */
export function copyUpload(context: Context, ownerId: string, source: Upload, name: string): Promise<Upload> {
  return saveUpload(context, { ...source, ownerId, name, purpose: 'document' }, () =>
    context.blobStore.readBlob(source.id),
  );
}
