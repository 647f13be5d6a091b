import { eq, or } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/client.js';
import { storageEntries } from '../../db/schema/storage.js';
import { requireFound } from '../../utils/errors.js';
import { releaseUploads, renameUpload, requireOwnUpload } from '../files/attachments.js';
import { getReadableUpload } from '../files/download.js';
import { copyUpload } from '../files/store.js';
import { findEntry } from './listing.js';
import { buildSortKey, findAvailableName } from './names.js';
import type { AddFileBody, CreateFolderBody, StorageEntry } from './schemas.js';
import { assertFolderDepth, changeTree, requireFolderPath } from './tree.js';

export function createFolder(context: Context, ownerId: string, body: CreateFolderBody): Promise<StorageEntry> {
  return changeTree(context, ownerId, async (transaction) => {
    const parentPath = await requireFolderPath(transaction, ownerId, body.parentId);
    assertFolderDepth(parentPath.length + 1);
    await transaction
      .insert(storageEntries)
      .values({ ...body, ownerId, sortKey: buildSortKey(body.name, 'folder'), createdAt: context.clock.getNow() })
      .onConflictDoNothing({ target: [storageEntries.ownerId, storageEntries.clientId] });
    return requireFound(await findEntry(transaction, ownerId, eq(storageEntries.clientId, body.clientId)), 'Folder');
  });
}

function findAddedFile(executor: Executor, ownerId: string, body: AddFileBody): Promise<StorageEntry | undefined> {
  const { clientId, uploadId } = storageEntries;
  return findEntry(executor, ownerId, or(eq(clientId, body.clientId), eq(uploadId, body.uploadId)));
}

function addOwnDocument(context: Context, ownerId: string, body: AddFileBody): Promise<StorageEntry> {
  const now = context.clock.getNow();
  return changeTree(context, ownerId, async (transaction) => {
    const existingEntry = await findAddedFile(transaction, ownerId, body);
    if (existingEntry) {
      return existingEntry;
    }
    await requireFolderPath(transaction, ownerId, body.parentId);
    const upload = await requireOwnUpload(transaction, ownerId, body.uploadId, ['document']);
    const name = await findAvailableName(transaction, body.parentId ?? ownerId, body.name);
    await renameUpload(transaction, upload, name, now);
    await transaction.insert(storageEntries).values({
      ...body,
      ownerId,
      name,
      sortKey: buildSortKey(name, 'file'),
      sizeBytes: upload.sizeBytes,
      createdAt: now,
    });
    return requireFound(await findAddedFile(transaction, ownerId, body), 'File');
  });
}

/**
 * Lists an upload in Storage, numbering its name if the folder already holds that name. An upload that is
 * not the member's own document is copied, so it counts against their quota and outlives the original.
 */
export async function addFile(context: Context, ownerId: string, body: AddFileBody): Promise<StorageEntry> {
  const source = await getReadableUpload(context, ownerId, body.uploadId);
  if (source.ownerId === ownerId && source.purpose === 'document') {
    return addOwnDocument(context, ownerId, body);
  }
  const existingEntry = await findAddedFile(context.db, ownerId, body);
  if (existingEntry) {
    return existingEntry;
  }
  const copy = await copyUpload(context, ownerId, source, body.name);
  try {
    return await addOwnDocument(context, ownerId, { ...body, uploadId: copy.id });
  } finally {
    // Frees the copy only if it was not listed.
    await releaseUploads(context, [copy.id]);
  }
}
