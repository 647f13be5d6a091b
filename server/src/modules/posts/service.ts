import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { buildPostVisibilityCondition } from '../../authorization/posts.js';
import { buildProfileAccessCondition } from '../../authorization/profiles.js';
import type { Context } from '../../context.js';
import { definePreparedQuery, getOnlyRow, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { posts } from '../../db/schema/posts.js';
import { requireFound } from '../../utils/errors.js';
import {
  buildBeforeCursorCondition,
  getPageParameters,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from '../../utils/pagination.js';
import { addCitationLinks } from '../citations/links.js';
import type { Post } from './schemas.js';
import { buildLinkedPage, isOnMemberTimeline, isPostOrReel, postSelection, type PostRow } from './selection.js';

/** `ownerId` is the member or firm whose list it is. */
type ListPosts = (context: Context, viewerId: string, page: PageQuery, ownerId?: string) => Promise<Page<Post>>;

const ownerIdPlaceholder = sql.placeholder('ownerId');
const isVisible = buildPostVisibilityCondition(viewerIdPlaceholder, nowPlaceholder);
const isRequestedPost = and(eq(posts.id, sql.placeholder('postId')), isPostOrReel, isVisible);

export const isVisibleBeforeCursor = sql`${buildBeforeCursorCondition(posts.createdAt, posts.id)} and ${isVisible}`;

/** Defines a newest-first list of the posts that match `condition`, which must apply `isVisibleBeforeCursor`. */
export function definePostList(statementName: string, condition: SQL | undefined): ListPosts {
  const getQuery = definePreparedQuery((db) =>
    db
      .select(postSelection)
      .from(posts)
      .where(condition)
      .orderBy(desc(posts.createdAt), desc(posts.id))
      .limit(rowLimitPlaceholder)
      .prepare(statementName),
  );
  return async ({ db, clock }, viewerId, page, ownerId) => {
    const rows = await getQuery(db).execute({ viewerId, ownerId, now: clock.getNow(), ...getPageParameters(page) });
    return buildLinkedPage(db, rows, page.limit);
  };
}

export const listMemberPosts = definePostList(
  'list_member_posts',
  and(
    eq(posts.authorId, ownerIdPlaceholder),
    isOnMemberTimeline,
    buildProfileAccessCondition(viewerIdPlaceholder, ownerIdPlaceholder),
    isVisibleBeforeCursor,
  ),
);

export const listFirmPosts = definePostList(
  'list_firm_posts',
  and(eq(posts.firmId, ownerIdPlaceholder), isVisibleBeforeCursor),
);

const getPostQuery = definePreparedQuery((db) =>
  db.select(postSelection).from(posts).where(isRequestedPost).prepare('get_post'),
);

const getPostAuthorQuery = definePreparedQuery((db) =>
  db.select({ authorId: posts.authorId }).from(posts).where(isRequestedPost).prepare('get_post_author'),
);

const getOwnPostQuery = definePreparedQuery((db) =>
  db
    .select(postSelection)
    .from(posts)
    .where(and(eq(posts.authorId, viewerIdPlaceholder), eq(posts.clientId, sql.placeholder('clientId'))))
    .prepare('get_own_post'),
);

async function buildPost({ db }: Context, [row]: PostRow[]): Promise<Post> {
  return getOnlyRow(await addCitationLinks(db, [requireFound(row, 'Post')], (post) => post.text));
}

export async function getPost(context: Context, viewerId: string, postId: string): Promise<Post> {
  return buildPost(context, await getPostQuery(context.db).execute({ viewerId, postId, now: context.clock.getNow() }));
}

export async function getOwnPost(context: Context, viewerId: string, clientId: string): Promise<Post> {
  const now = context.clock.getNow();
  return buildPost(context, await getOwnPostQuery(context.db).execute({ viewerId, clientId, now }));
}

/** Throws a 404 unless `postId` is a post or reel that `viewerId` may see. */
export async function requireVisiblePost(
  { db, clock }: Context,
  viewerId: string,
  postId: string,
): Promise<{ authorId: string }> {
  const [post] = await getPostAuthorQuery(db).execute({ viewerId, postId, now: clock.getNow() });
  return requireFound(post, 'Post');
}
