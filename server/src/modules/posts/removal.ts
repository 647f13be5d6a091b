import { and, eq, inArray, sql } from 'drizzle-orm';
import { buildPostManagementCondition, buildPostVisibilityCondition } from '../../authorization/posts.js';
import type { Context } from '../../context.js';
import { buildSubquery } from '../../db/queries.js';
import { posts } from '../../db/schema/posts.js';
import { ApiError, requireFound } from '../../utils/errors.js';
import { releaseUploads } from '../files/attachments.js';

/** Deletes the posts and frees their media, with no permission check. */
export async function removePosts(context: Context, postIds: string[]): Promise<void> {
  const removedPosts = await context.db
    .delete(posts)
    .where(inArray(posts.id, postIds))
    .returning({
      uploadIds: buildSubquery<string[]>(sql`array(select upload_id from post_media where post_id = ${posts.id})`),
    });
  await releaseUploads(
    context,
    removedPosts.flatMap((post) => post.uploadIds),
  );
}

export function removePost(context: Context, postId: string): Promise<void> {
  return removePosts(context, [postId]);
}

export async function deletePost(context: Context, userId: string, postId: string): Promise<void> {
  const [post] = await context.db
    .select({ canManage: buildSubquery<boolean>(buildPostManagementCondition(userId)) })
    .from(posts)
    .where(and(eq(posts.id, postId), buildPostVisibilityCondition(userId, context.clock.getNow())));
  if (!requireFound(post, 'Post').canManage) {
    throw new ApiError(403, 'forbidden', 'Only the author or an admin of the firm may delete a post');
  }
  await removePost(context, postId);
}
