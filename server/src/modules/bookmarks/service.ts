import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { bookmarks } from '../../db/schema/bookmarks.js';
import {
  buildBeforeCursorCondition,
  buildNewestFirstPage,
  getPageParameters,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from '../../utils/pagination.js';
import { assertParagraphReadable, selectQuote } from '../citations/quotes.js';
import type { Bookmark } from './schemas.js';

const getBookmarksQuery = definePreparedQuery((db) =>
  db
    .select({
      id: bookmarks.paragraphId,
      note: bookmarks.note,
      quote: selectQuote(bookmarks.paragraphId, viewerIdPlaceholder, nowPlaceholder),
      createdAt: bookmarks.createdAt,
    })
    .from(bookmarks)
    .where(
      and(
        eq(bookmarks.userId, viewerIdPlaceholder),
        buildBeforeCursorCondition(bookmarks.createdAt, bookmarks.paragraphId),
      ),
    )
    .orderBy(desc(bookmarks.createdAt), desc(bookmarks.paragraphId))
    .limit(rowLimitPlaceholder)
    .prepare('list_bookmarks'),
);

export async function listBookmarks(
  { db, clock }: Context,
  viewerId: string,
  page: PageQuery,
): Promise<Page<Bookmark>> {
  const rows = await getBookmarksQuery(db).execute({ viewerId, now: clock.getNow(), ...getPageParameters(page) });
  return buildNewestFirstPage(rows, page.limit);
}

/** Only a new bookmark needs a readable paragraph: a member can still edit a note after a downgrade. */
export async function saveBookmark(context: Context, userId: string, paragraphId: string, note: string): Promise<void> {
  const { db, clock } = context;
  const { rowCount } = await db
    .update(bookmarks)
    .set({ note })
    .where(and(eq(bookmarks.userId, userId), eq(bookmarks.paragraphId, paragraphId)));
  if (rowCount === 0) {
    await assertParagraphReadable(context, userId, paragraphId);
    await db
      .insert(bookmarks)
      .values({ userId, paragraphId, note, createdAt: clock.getNow() })
      .onConflictDoUpdate({ target: [bookmarks.paragraphId, bookmarks.userId], set: { note } });
  }
}

export async function deleteBookmark({ db }: Context, userId: string, paragraphId: string): Promise<void> {
  await db.delete(bookmarks).where(and(eq(bookmarks.userId, userId), eq(bookmarks.paragraphId, paragraphId)));
}
