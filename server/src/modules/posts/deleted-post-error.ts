import { ApiError, isConstraintViolation } from '../../utils/errors.js';

const POST_FOREIGN_KEYS = ['post_likes', 'comments', 'story_views'].map((table) => `${table}_post_id_posts_id_fk`);

/** Gives a 404 when a post is deleted between its visibility check and an insert that references it. */
export function rethrowDeletedPostError(error: unknown): never {
  if (POST_FOREIGN_KEYS.some((constraintName) => isConstraintViolation(error, constraintName))) {
    throw new ApiError(404, 'not_found', 'Post not found');
  }
  throw error;
}
