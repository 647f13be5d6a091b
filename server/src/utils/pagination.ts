import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from './errors.js';

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number().int().min(1).max(50).default(20),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const createPageSchema = <Item extends z.ZodType>(itemSchema: Item) =>
  z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });

export function encodeCursor(key: unknown): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

export function decodeCursor<Key>(cursor: string, keySchema: z.ZodType<Key>): Key {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError(400, 'invalid_cursor', 'cursor is not a nextCursor value of this list');
  }
}

/** Builds a page from a query that fetched `limit + 1` rows. */
export function buildPage<Item>(rows: Item[], limit: number, getKey: (item: Item) => unknown): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > limit ? encodeCursor(getKey(lastItem)) : null };
}

const timestampKeySchema = z.tuple([
  z.iso
    .datetime()
    .max(32)
    .refine((timestamp) => timestamp >= '0001'),
  z.uuid(),
]);
const FIRST_PAGE_KEY = ['infinity', 'ffffffff-ffff-ffff-ffff-ffffffffffff'] as const;

export const rowLimitPlaceholder = sql.placeholder('rowLimit');

/** The keyset condition of a newest-first list. `getPageParameters` supplies its placeholders. */
export function buildBeforeCursorCondition(timestampColumn: SQLWrapper, idColumn: SQLWrapper): SQL {
  return sql`(${timestampColumn}, ${idColumn}) < (${sql.placeholder('cursorTimestamp')}::timestamptz, ${sql.placeholder('cursorId')}::uuid)`;
}

export function getPageParameters({ cursor, limit }: PageQuery): {
  cursorTimestamp: string;
  cursorId: string;
  rowLimit: number;
} {
  const [cursorTimestamp, cursorId] = cursor ? decodeCursor(cursor, timestampKeySchema) : FIRST_PAGE_KEY;
  return { cursorTimestamp, cursorId, rowLimit: limit + 1 };
}

export function buildNewestFirstPage<Item extends { createdAt: Date; id: string }>(
  rows: Item[],
  limit: number,
): Page<Item> {
  return buildPage(rows, limit, (item) => [item.createdAt, item.id]);
}
