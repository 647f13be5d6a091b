import { and, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context.js';
import type { Database, Executor } from '../../db/client.js';
import { definePreparedQuery, viewerIdPlaceholder } from '../../db/queries.js';
import { storageEntries } from '../../db/schema/storage.js';
import {
  buildBeforeCursorCondition,
  buildNewestFirstPage,
  buildPage,
  decodeCursor,
  getPageParameters,
  rowLimitPlaceholder,
  type Page,
} from '../../utils/pagination.js';
import { createTextSchema } from '../../utils/schemas.js';
import { selectAttachment, type Attachment } from '../files/attachments.js';
import type { ListEntriesQuery, StorageEntry } from './schemas.js';
import { folderKey, requireFolderPath, selectFolderPath } from './tree.js';

const nameCursorSchema = z.tuple([createTextSchema(1, 1000), z.uuid()]);
const FIRST_NAME_CURSOR = ['', '00000000-0000-0000-0000-000000000000'];

const entrySelection = {
  id: storageEntries.id,
  name: storageEntries.name,
  sortKey: storageEntries.sortKey,
  path: selectFolderPath(storageEntries.parentId),
  file: selectAttachment<Attachment | null>(storageEntries.uploadId),
  childCount: storageEntries.childCount,
  isFavourite: storageEntries.isFavourite,
  createdAt: storageEntries.createdAt,
};

const isOwnEntry = eq(storageEntries.ownerId, viewerIdPlaceholder);

interface SortedQuery {
  execute(parameters: Record<string, unknown>): Promise<(StorageEntry & { sortKey: string })[]>;
}

function defineSortedQuery(name: string, condition: SQL, path = entrySelection.path): (db: Database) => SortedQuery {
  const isAfterCursor = sql`(${storageEntries.sortKey}, ${storageEntries.id})
    > (${sql.placeholder('cursorSortKey')}, ${sql.placeholder('cursorId')}::uuid)`;
  return definePreparedQuery((db) =>
    db
      .select({ ...entrySelection, path })
      .from(storageEntries)
      .where(and(isOwnEntry, condition, isAfterCursor))
      .orderBy(storageEntries.sortKey, storageEntries.id)
      .limit(rowLimitPlaceholder)
      .prepare(name),
  );
}

const folderKeyPlaceholder = sql.placeholder('folderKey');
const isInFolder = eq(folderKey, folderKeyPlaceholder);

const SORTED_QUERIES = {
  folder: defineSortedQuery('list_folder_entries', isInFolder, selectFolderPath(folderKeyPlaceholder)),
  subfolders: defineSortedQuery('list_subfolders', sql`${isInFolder} and ${storageEntries.uploadId} is null`),
  favourites: defineSortedQuery('list_favourite_entries', sql`${storageEntries.isFavourite}`),
  search: defineSortedQuery(
    'search_storage_entries',
    sql`${storageEntries.name} ilike all(${sql.placeholder('patterns')}::text[])`,
  ),
};

const getRecentFilesQuery = definePreparedQuery((db) =>
  db
    .select(entrySelection)
    .from(storageEntries)
    .where(
      and(
        isOwnEntry,
        isNotNull(storageEntries.uploadId),
        buildBeforeCursorCondition(storageEntries.createdAt, storageEntries.id),
      ),
    )
    .orderBy(desc(storageEntries.createdAt), desc(storageEntries.id))
    .limit(rowLimitPlaceholder)
    .prepare('list_recent_files'),
);

export async function listEntries(
  { db }: Context,
  viewerId: string,
  { view, folderId, query, ...page }: ListEntriesQuery,
): Promise<Page<StorageEntry>> {
  if (view === 'recent') {
    const rows = await getRecentFilesQuery(db).execute({ viewerId, ...getPageParameters(page) });
    return buildNewestFirstPage(rows, page.limit);
  }
  const [cursorSortKey, cursorId] = page.cursor ? decodeCursor(page.cursor, nameCursorSchema) : FIRST_NAME_CURSOR;
  const rows = await SORTED_QUERIES[view](db).execute({
    viewerId,
    folderKey: folderId ?? viewerId,
    patterns: query.split(/\s+/).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`),
    cursorSortKey,
    cursorId,
    rowLimit: page.limit + 1,
  });
  if (folderId && rows.length === 0) {
    await requireFolderPath(db, viewerId, folderId);
  }
  return buildPage(rows, page.limit, (entry) => [entry.sortKey, entry.id]);
}

export async function findEntry(
  executor: Executor,
  ownerId: string,
  condition: SQL | undefined,
): Promise<StorageEntry | undefined> {
  const [entry] = await executor
    .select(entrySelection)
    .from(storageEntries)
    .where(and(eq(storageEntries.ownerId, ownerId), condition));
  return entry;
}
