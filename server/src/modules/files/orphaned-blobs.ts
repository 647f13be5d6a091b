import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { orphanedBlobs } from '../../db/schema/files.js';

/** A key whose deletion fails is logged and stays in `orphaned_blobs`, where the worker finds it again. */
export async function deleteOrphanedBlobs({ db, blobStore, logger }: Context, keys: string[]): Promise<void> {
  for (const key of keys) {
    try {
      await blobStore.deleteBlob(key);
      await db.delete(orphanedBlobs).where(eq(orphanedBlobs.key, key));
    } catch (error) {
      logger.warn({ err: error, key }, 'Blob deletion failed');
    }
  }
}
