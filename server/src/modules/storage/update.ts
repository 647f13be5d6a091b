import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/client.js';
import { storageEntries } from '../../db/schema/storage.js';
import { ApiError, requireFound } from '../../utils/errors.js';
import { releaseUploads, renameUpload } from '../files/attachments.js';
import { buildSortKey } from './names.js';
import { assertFolderDepth, buildOwnEntryCondition, changeTree, getSubtree, requireFolderPath } from './tree.js';

type EntryRow = typeof storageEntries.$inferSelect;

async function findOwnEntry(executor: Executor, ownerId: string, entryId: string): Promise<EntryRow | undefined> {
  const [entry] = await executor.select().from(storageEntries).where(buildOwnEntryCondition(ownerId, entryId));
  return entry;
}

export function renameEntry(context: Context, ownerId: string, entryId: string, name: string): Promise<void> {
  return changeTree(context, ownerId, async (transaction) => {
    const entry = requireFound(await findOwnEntry(transaction, ownerId, entryId), 'Entry');
    await transaction
      .update(storageEntries)
      .set({ name, sortKey: buildSortKey(name, entry.uploadId ? 'file' : 'folder') })
      .where(eq(storageEntries.id, entryId));
    if (entry.uploadId) {
      await renameUpload(transaction, { id: entry.uploadId, name: entry.name }, name, context.clock.getNow());
    }
  });
}

export function moveEntry(context: Context, ownerId: string, entryId: string, parentId: string | null): Promise<void> {
  return changeTree(context, ownerId, async (transaction) => {
    requireFound(await findOwnEntry(transaction, ownerId, entryId), 'Entry');
    const parentPath = await requireFolderPath(transaction, ownerId, parentId);
    if (parentPath.some((folder) => folder.id === entryId)) {
      throw new ApiError(409, 'folder_cycle', 'parentId is the moved folder or one of its descendants');
    }
    const { folderDepth } = await getSubtree(transaction, entryId);
    assertFolderDepth(parentPath.length + folderDepth);
    await transaction.update(storageEntries).set({ parentId }).where(eq(storageEntries.id, entryId));
  });
}

export async function setFavourite(
  { db }: Context,
  ownerId: string,
  entryId: string,
  isFavourite: boolean,
): Promise<void> {
  const [entry] = await db
    .update(storageEntries)
    .set({ isFavourite })
    .where(buildOwnEntryCondition(ownerId, entryId))
    .returning({ id: storageEntries.id });
  requireFound(entry, 'Entry');
}

/** Deletes a file, or a folder with its contents. A file that was sent or posted stays readable there. */
export async function deleteEntry(context: Context, ownerId: string, entryId: string): Promise<void> {
  const uploadIds = await changeTree(context, ownerId, async (transaction) => {
    if (!(await findOwnEntry(transaction, ownerId, entryId))) {
      return [];
    }
    const subtree = await getSubtree(transaction, entryId);
    await transaction.delete(storageEntries).where(eq(storageEntries.id, entryId));
    return subtree.uploadIds;
  });
  await releaseUploads(context, uploadIds);
}
