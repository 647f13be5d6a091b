import { sql } from 'drizzle-orm';
import { selectBlockedMemberIds } from '../../authorization/members.js';
import { buildPostManagementCondition } from '../../authorization/posts.js';
import type { Database } from '../../db/client.js';
import { buildSubquery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { posts } from '../../db/schema/posts.js';
import { buildNewestFirstPage, type Page } from '../../utils/pagination.js';
import { addCitationLinks } from '../citations/links.js';
import { selectQuote } from '../citations/quotes.js';
import { selectAttachment } from '../files/attachments.js';
import { selectFirmSummary } from '../firms/summary.js';
import { selectMemberSummary } from '../members/summary.js';
import type { Post } from './schemas.js';

export type PostRow = Omit<Post, 'citationLinks'>;

// Literals instead of parameters, so that a prepared statement's generic plan can use the partial indexes.
export const isStory = sql`${posts.kind} = 'story'`;
export const isReel = sql`${posts.kind} = 'reel'`;
export const isPostOrReel = sql`${posts.kind} <> 'story'`;
export const isOnMemberTimeline = sql`${isPostOrReel} and ${posts.firmId} is null`;

/** The stored counter, less the comments that a block hides from the viewer. */
const visibleCommentCount = buildSubquery<number>(sql`
  select ${posts.commentCount} - count(*)::integer from comments blocked_comment
  where ${posts.commentCount} > 0 and blocked_comment.post_id = ${posts.id}
    and blocked_comment.author_id = any(array${selectBlockedMemberIds(viewerIdPlaceholder)})
`);

/** Needs the `viewerId` and `now` placeholders. */
export const postSelection = {
  id: posts.id,
  kind: posts.kind,
  author: selectMemberSummary(posts.authorId, nowPlaceholder),
  firm: selectFirmSummary(posts.firmId),
  text: posts.text,
  visibility: posts.visibility,
  tags: posts.tags,
  quote: selectQuote(posts.quotedParagraphId, viewerIdPlaceholder, nowPlaceholder),
  media: buildSubquery<Post['media']>(sql`
    to_json(array(
      select ${selectAttachment(sql`own_media.upload_id`, posts.createdAt)} from post_media own_media
      where own_media.post_id = ${posts.id} order by own_media.position
    ))
  `),
  likeCount: posts.likeCount,
  commentCount: visibleCommentCount,
  isLiked: buildSubquery<boolean>(sql`
    coalesce((
      select true from post_likes own_like
      where ${posts.likeCount} > 0 and own_like.post_id = ${posts.id} and own_like.user_id = ${viewerIdPlaceholder}
    ), false)
  `),
  canManage: buildSubquery<boolean>(buildPostManagementCondition(viewerIdPlaceholder)),
  editedAt: posts.editedAt,
  createdAt: posts.createdAt,
};

/** Builds a newest-first page of posts or comments, with the citations in their text resolved. */
export async function buildLinkedPage<Row extends Pick<Post, 'id' | 'text' | 'createdAt'>>(
  db: Database,
  rows: Row[],
  limit: number,
): Promise<Page<Row & Pick<Post, 'citationLinks'>>> {
  const { items, nextCursor } = buildNewestFirstPage(rows, limit);
  return { items: await addCitationLinks(db, items, (item) => item.text), nextCursor };
}
