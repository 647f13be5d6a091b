import { sql, type SQL } from 'drizzle-orm';
import type { SqlValue } from '../db/queries.js';
import { comments, postMedia, posts } from '../db/schema/posts.js';
import { buildFirmAdminCondition, buildFirmVisibilityCondition } from './firms.js';
import { buildConnectionCondition, buildMemberVisibilityCondition } from './members.js';

/** The rows of `posts` that `viewerId` may see at `now`. */
export function buildPostVisibilityCondition(viewerId: SqlValue<string>, now: SqlValue<Date>): SQL<boolean> {
  return sql`(
    ${buildMemberVisibilityCondition(viewerId, posts.authorId)}
    and (${posts.kind} <> 'story' or ${posts.expiresAt} > ${now})
    and (${posts.firmId} is null or ${buildFirmVisibilityCondition(posts.firmId)})
    and (
      ${posts.visibility} = 'public'
      or ${posts.authorId} = ${viewerId}
      or ${buildConnectionCondition(viewerId, posts.authorId)}
    )
  )`;
}

/** The rows of `posts` that `userId` may edit and delete: their own posts, and the updates of firms they administer. */
export function buildPostManagementCondition(userId: SqlValue<string>): SQL<boolean> {
  return sql`(
    case
      when ${posts.firmId} is null then ${posts.authorId} = ${userId}
      else ${buildFirmAdminCondition(userId, posts.firmId)}
    end
  )`;
}

/** The rows of `comments` that `viewerId` may see at `now`. */
export function buildCommentVisibilityCondition(viewerId: SqlValue<string>, now: SqlValue<Date>): SQL<boolean> {
  return sql`(
    ${buildMemberVisibilityCondition(viewerId, comments.authorId)}
    and exists (
      select from ${posts} where ${posts.id} = ${comments.postId} and ${buildPostVisibilityCondition(viewerId, now)}
    )
  )`;
}

/** The rows of `comments` that `userId` may delete: their own, and those on posts they manage. */
export function buildCommentDeletionCondition(userId: SqlValue<string>): SQL<boolean> {
  return sql`(
    ${comments.authorId} = ${userId}
    or (select ${buildPostManagementCondition(userId)} from ${posts} where ${posts.id} = ${comments.postId})
  )`;
}

/** True when `uploadId` belongs to a post that `viewerId` may see at `now`. */
export function buildPostUploadCondition(
  viewerId: SqlValue<string>,
  uploadId: SqlValue<string>,
  now: SqlValue<Date>,
): SQL<boolean> {
  return sql`exists (
    select from ${postMedia} join ${posts} on ${posts.id} = ${postMedia.postId}
    where ${postMedia.uploadId} = ${uploadId} and ${buildPostVisibilityCondition(viewerId, now)}
  )`;
}
