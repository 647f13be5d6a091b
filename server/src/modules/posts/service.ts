import { and, desc, eq, sql } from 'drizzle-orm';
import { buildPostVisibilityCondition } from '../../authorization/posts.js';
import type { Context } from '../../context.js';
import { definePreparedQuery, getOnlyRow, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { posts } from '../../db/schema/posts.js';
import {
  buildBeforeCursorCondition,
  buildNewestFirstPage,
  getPageParameters,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from '../../utils/pagination.js';
import { assertParagraphReadable, selectQuote } from '../citations/quotes.js';
import { selectMemberSummary } from '../members/summary.js';
import type { CreatePostBody, Post } from './schemas.js';

const postSelection = {
  id: posts.id,
  author: selectMemberSummary(posts.authorId, nowPlaceholder),
  text: posts.text,
  visibility: posts.visibility,
  tags: posts.tags,
  quote: selectQuote(posts.quotedParagraphId, viewerIdPlaceholder, nowPlaceholder),
  createdAt: posts.createdAt,
};

const getOwnPostQuery = definePreparedQuery((db) =>
  db
    .select(postSelection)
    .from(posts)
    .where(and(eq(posts.authorId, viewerIdPlaceholder), eq(posts.clientId, sql.placeholder('clientId'))))
    .prepare('get_own_post'),
);

const getMemberPostsQuery = definePreparedQuery((db) =>
  db
    .select(postSelection)
    .from(posts)
    .where(
      and(
        eq(posts.authorId, sql.placeholder('memberId')),
        buildBeforeCursorCondition(posts.createdAt, posts.id),
        buildPostVisibilityCondition(viewerIdPlaceholder),
      ),
    )
    .orderBy(desc(posts.createdAt), desc(posts.id))
    .limit(rowLimitPlaceholder)
    .prepare('list_member_posts'),
);

export async function createPost(context: Context, authorId: string, body: CreatePostBody): Promise<Post> {
  const now = context.clock.getNow();
  await assertParagraphReadable(context, authorId, body.quotedParagraphId);
  await context.db
    .insert(posts)
    .values({ ...body, authorId, createdAt: now })
    .onConflictDoNothing();
  return getOwnPostQuery(context.db).execute({ viewerId: authorId, clientId: body.clientId, now }).then(getOnlyRow);
}

export async function listMemberPosts(
  { db, clock }: Context,
  viewerId: string,
  memberId: string,
  page: PageQuery,
): Promise<Page<Post>> {
  const rows = await getMemberPostsQuery(db).execute({
    viewerId,
    memberId,
    now: clock.getNow(),
    ...getPageParameters(page),
  });
  return buildNewestFirstPage(rows, page.limit);
}
