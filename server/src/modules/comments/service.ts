import { and, desc, eq, sql } from 'drizzle-orm';
import { buildCommentDeletionCondition, buildCommentVisibilityCondition } from '../../authorization/posts.js';
import type { Context } from '../../context.js';
import {
  buildSubquery,
  definePreparedQuery,
  getOnlyRow,
  nowPlaceholder,
  viewerIdPlaceholder,
} from '../../db/queries.js';
import { comments } from '../../db/schema/posts.js';
import { ApiError, requireFound } from '../../utils/errors.js';
import {
  buildBeforeCursorCondition,
  getPageParameters,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from '../../utils/pagination.js';
import { addCitationLinks } from '../citations/links.js';
import { selectMemberSummary } from '../members/summary.js';
import { createNotification, emitInboxChange } from '../notifications/create.js';
import { rethrowDeletedPostError } from '../posts/deleted-post-error.js';
import { buildLinkedPage } from '../posts/selection.js';
import { requireVisiblePost } from '../posts/service.js';
import type { Comment, CreateCommentBody } from './schemas.js';

const commentSelection = {
  id: comments.id,
  postId: comments.postId,
  author: selectMemberSummary(comments.authorId, nowPlaceholder),
  text: comments.text,
  canDelete: buildSubquery<boolean>(buildCommentDeletionCondition(viewerIdPlaceholder)),
  createdAt: comments.createdAt,
};

const isOnRequestedPost = eq(comments.postId, sql.placeholder('postId'));

const getCommentsQuery = definePreparedQuery((db) =>
  db
    .select(commentSelection)
    .from(comments)
    .where(
      and(
        isOnRequestedPost,
        buildBeforeCursorCondition(comments.createdAt, comments.id),
        buildCommentVisibilityCondition(viewerIdPlaceholder, nowPlaceholder),
      ),
    )
    .orderBy(desc(comments.createdAt), desc(comments.id))
    .limit(rowLimitPlaceholder)
    .prepare('list_comments'),
);

const getOwnCommentQuery = definePreparedQuery((db) =>
  db
    .select(commentSelection)
    .from(comments)
    .where(and(eq(comments.authorId, viewerIdPlaceholder), eq(comments.clientId, sql.placeholder('clientId'))))
    .prepare('get_own_comment'),
);

export async function listComments(
  context: Context,
  viewerId: string,
  postId: string,
  page: PageQuery,
): Promise<Page<Comment>> {
  const { db, clock } = context;
  const rows = await getCommentsQuery(db).execute({
    viewerId,
    postId,
    now: clock.getNow(),
    ...getPageParameters(page),
  });
  if (rows.length === 0) {
    await requireVisiblePost(context, viewerId, postId);
  }
  return buildLinkedPage(db, rows, page.limit);
}

export async function createComment(
  context: Context,
  authorId: string,
  postId: string,
  body: CreateCommentBody,
): Promise<Comment> {
  const { db, clock } = context;
  const now = clock.getNow();
  const post = await requireVisiblePost(context, authorId, postId);
  const [insertedComment] = await db
    .insert(comments)
    .values({ ...body, postId, authorId, createdAt: now })
    .onConflictDoNothing({ target: [comments.authorId, comments.clientId] })
    .returning({ id: comments.id })
    .catch(rethrowDeletedPostError);
  if (insertedComment) {
    await createNotification(context, {
      recipientId: post.authorId,
      actorId: authorId,
      kind: 'post_commented',
      postId,
      commentId: insertedComment.id,
    });
  }
  const [comment] = await getOwnCommentQuery(db).execute({ viewerId: authorId, clientId: body.clientId, now });
  return getOnlyRow(await addCitationLinks(db, [requireFound(comment, 'Comment')], ({ text }) => text));
}

/** Deletes the comment with no permission check. */
export async function removeComment(context: Context, commentId: string): Promise<void> {
  const [comment] = await context.db
    .delete(comments)
    .where(eq(comments.id, commentId))
    .returning({ postAuthorId: buildSubquery<string>(sql`select author_id from posts where id = ${comments.postId}`) });
  if (comment) {
    emitInboxChange(context, comment.postAuthorId);
  }
}

export async function deleteComment(context: Context, userId: string, commentId: string): Promise<void> {
  const [comment] = await context.db
    .select({ canDelete: buildSubquery<boolean>(buildCommentDeletionCondition(userId)) })
    .from(comments)
    .where(and(eq(comments.id, commentId), buildCommentVisibilityCondition(userId, context.clock.getNow())));
  if (!requireFound(comment, 'Comment').canDelete) {
    throw new ApiError(403, 'forbidden', 'Only its author or a manager of the post may delete a comment');
  }
  await removeComment(context, commentId);
}
