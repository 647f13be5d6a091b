import { and, eq, sql, type SQL } from 'drizzle-orm';
import { buildPostVisibilityCondition } from '../../authorization/posts.js';
import type { Context } from '../../context.js';
import { buildSubquery, type SqlValue } from '../../db/queries.js';
import { posts } from '../../db/schema/posts.js';
import { requireFound } from '../../utils/errors.js';
import type { SharedPost } from './schemas.js';

const MAX_EXCERPT_LENGTH = 280;

/** Null without a post, or when `viewerId` may not see it. */
export function selectSharedPost(
  postId: SqlValue<string>,
  viewerId: SqlValue<string>,
  now: SqlValue<Date>,
): SQL<SharedPost | null> {
  return buildSubquery(sql`
    select json_build_object(
      'id', ${posts.id},
      'kind', ${posts.kind},
      'authorName', coalesce(
        (select firm.name from firms firm where firm.id = ${posts.firmId}),
        (select author.name from users author where author.id = ${posts.authorId})
      ),
      'excerpt', left(${posts.text}, ${MAX_EXCERPT_LENGTH}),
      'imageUploadId', (
        select image.id from post_media media join uploads image on image.id = media.upload_id
        where media.post_id = ${posts.id} and image.purpose = 'post_image'
        order by media.position limit 1
      )
    )
    from ${posts} where ${posts.id} = ${postId} and ${buildPostVisibilityCondition(viewerId, now)}
  `);
}

export async function assertPostShareable({ db, clock }: Context, senderId: string, postId: string): Promise<void> {
  const [post] = await db
    .select({ id: posts.id })
    .from(posts)
    .where(and(eq(posts.id, postId), buildPostVisibilityCondition(senderId, clock.getNow())));
  requireFound(post, 'Post');
}
