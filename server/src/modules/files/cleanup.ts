import { subHours } from 'date-fns';
import { and, gt, inArray, lt, lte } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { orphanedBlobs, uploads } from '../../db/schema/files.js';
import { releaseUploads } from './attachments.js';
import { deleteOrphanedBlobs } from './orphaned-blobs.js';
import { loadUnreferencedCondition } from './references.js';

const BATCH_SIZE = 1000;
const MIN_UUID = '00000000-0000-0000-0000-000000000000';

/** How long a member has to attach an upload to a post, a message or Storage. */
const ATTACHMENT_TIMEOUT_HOURS = 24;

/** Pages through ascending ids, so memory and lock time do not grow with the table. */
async function* iterateBatches(fetchBatch: (afterId: string) => Promise<{ id: string }[]>): AsyncIterable<string[]> {
  let afterId: string | undefined = MIN_UUID;
  while (afterId) {
    const ids: string[] = (await fetchBatch(afterId)).map(({ id }) => id);
    yield ids;
    afterId = ids[BATCH_SIZE - 1];
  }
}

/** Deletes uploads that were never attached, or whose last reference a cascade removed. */
export async function deleteUnreferencedUploads(context: Context): Promise<void> {
  const { db, clock } = context;
  const isExpired = lt(uploads.createdAt, subHours(clock.getNow(), ATTACHMENT_TIMEOUT_HOURS));
  const isUnreferenced = await loadUnreferencedCondition(db);
  const batches = iterateBatches((afterId) =>
    db.select({ id: uploads.id }).from(uploads).where(gt(uploads.id, afterId)).orderBy(uploads.id).limit(BATCH_SIZE),
  );
  for await (const uploadIds of batches) {
    const candidates = await db
      .select({ id: uploads.id })
      .from(uploads)
      .where(and(inArray(uploads.id, uploadIds), isExpired, isUnreferenced));
    await releaseUploads(
      context,
      candidates.map(({ id }) => id),
    );
  }
}

/** Deletes the blobs of deleted uploads and of interrupted writes. It never lists the blob store. */
export async function deleteExpiredOrphanedBlobs(context: Context): Promise<void> {
  const batches = iterateBatches((afterId) =>
    context.db
      .select({ id: orphanedBlobs.key })
      .from(orphanedBlobs)
      .where(and(gt(orphanedBlobs.key, afterId), lte(orphanedBlobs.deletableAt, context.clock.getNow())))
      .orderBy(orphanedBlobs.key)
      .limit(BATCH_SIZE),
  );
  for await (const keys of batches) {
    await deleteOrphanedBlobs(context, keys);
  }
}
