import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery } from '../../db/queries.js';
import { postLikes } from '../../db/schema/posts.js';
import { createNotification, deleteNotification } from '../notifications/create.js';
import { rethrowDeletedPostError } from './deleted-post-error.js';
import { requireVisiblePost } from './service.js';

const postIdPlaceholder = sql.placeholder('postId');
const userIdPlaceholder = sql.placeholder('userId');

const getInsertLikeQuery = definePreparedQuery((db) =>
  db
    .insert(postLikes)
    .values({ postId: postIdPlaceholder, userId: userIdPlaceholder, createdAt: sql.placeholder('createdAt') })
    .onConflictDoNothing()
    .prepare('insert_post_like'),
);

const getDeleteLikeQuery = definePreparedQuery((db) =>
  db
    .delete(postLikes)
    .where(and(eq(postLikes.postId, postIdPlaceholder), eq(postLikes.userId, userIdPlaceholder)))
    .prepare('delete_post_like'),
);

export async function likePost(context: Context, userId: string, postId: string): Promise<void> {
  const { authorId } = await requireVisiblePost(context, userId, postId);
  const { rowCount } = await getInsertLikeQuery(context.db)
    .execute({ postId, userId, createdAt: context.clock.getNow() })
    .catch(rethrowDeletedPostError);
  if (rowCount) {
    await createNotification(context, { recipientId: authorId, actorId: userId, kind: 'post_liked', postId });
  }
}

export async function unlikePost(context: Context, userId: string, postId: string): Promise<void> {
  const { authorId } = await requireVisiblePost(context, userId, postId);
  const { rowCount } = await getDeleteLikeQuery(context.db).execute({ postId, userId });
  if (rowCount) {
    await deleteNotification(context, { recipientId: authorId, actorId: userId, kind: 'post_liked', postId });
  }
}
