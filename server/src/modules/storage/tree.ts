import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/client.js';
import { acquireTransactionLock } from '../../db/locks.js';
import { buildSubquery, getOnlyRow, type SqlValue } from '../../db/queries.js';
import { storageEntries } from '../../db/schema/storage.js';
import { ApiError, isConstraintViolation, requireFound } from '../../utils/errors.js';
import type { FolderSummary } from './schemas.js';

const MAX_FOLDER_DEPTH = 20;

/** The indexed id of an entry's folder. The owner's id stands for the root. */
export const folderKey = sql`coalesce(${storageEntries.parentId}, ${storageEntries.ownerId})`;

/** Selects the folders from the root down to `folderId`, inclusive. */
export function selectFolderPath(folderId: SqlValue<string>): SQL<FolderSummary[]> {
  return buildSubquery(sql`
    with recursive ancestors as (
      select folder.id, folder.name, folder.parent_id, 0 as distance
      from storage_entries folder where folder.id = ${folderId}
      union all
      select folder.id, folder.name, folder.parent_id, distance + 1
      from storage_entries folder join ancestors on folder.id = ancestors.parent_id
    )
    select coalesce(json_agg(json_build_object('id', id, 'name', name) order by distance desc), '[]') from ancestors
  `);
}

/** Returns the path of `folderId`, or throws 404 when it is not a folder of `ownerId`. */
export async function requireFolderPath(
  executor: Executor,
  ownerId: string,
  folderId: string | null,
): Promise<FolderSummary[]> {
  if (folderId === null) {
    return [];
  }
  const [folder] = await executor
    .select({ path: selectFolderPath(folderId) })
    .from(storageEntries)
    .where(and(buildOwnEntryCondition(ownerId, folderId), isNull(storageEntries.uploadId)));
  return requireFound(folder, 'Folder').path;
}

export function buildOwnEntryCondition(ownerId: string, entryId: string): SQL | undefined {
  return and(eq(storageEntries.id, entryId), eq(storageEntries.ownerId, ownerId));
}

type Subtree = { folderDepth: number; uploadIds: string[] };

/** Describes `entryId` with its descendants. `folderDepth` is 0 for a file and 1 for a folder without subfolders. */
export async function getSubtree(executor: Executor, entryId: string): Promise<Subtree> {
  const { rows } = await executor.execute<Subtree>(sql`
    with recursive subtree as (
      select id, upload_id, 1 as depth from storage_entries where id = ${entryId}
      union all
      select child.id, child.upload_id, depth + 1 from storage_entries child join subtree on child.parent_id = subtree.id
    )
    select
      coalesce(max(depth) filter (where upload_id is null), 0) as "folderDepth",
      coalesce(json_agg(upload_id) filter (where upload_id is not null), '[]') as "uploadIds"
    from subtree
  `);
  return getOnlyRow(rows);
}

export function assertFolderDepth(depth: number): void {
  if (depth > MAX_FOLDER_DEPTH) {
    throw new ApiError(409, 'folder_too_deep', `Folder depth ${depth} exceeds ${MAX_FOLDER_DEPTH}`);
  }
}

/** Runs the changes to one member's tree one at a time, so concurrent moves cannot form a cycle. */
export async function changeTree<Result>(
  { db }: Context,
  ownerId: string,
  applyChange: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  try {
    return await db.transaction(async (transaction) => {
      await acquireTransactionLock(transaction, `storage-tree:${ownerId}`);
      return applyChange(transaction);
    });
  } catch (error) {
    if (isConstraintViolation(error, 'storage_entries_name_index')) {
      throw new ApiError(409, 'entry_name_taken', 'The folder already has an entry with this name');
    }
    throw error;
  }
}
