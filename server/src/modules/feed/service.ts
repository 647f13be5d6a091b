import { sql, type SQL } from 'drizzle-orm';
import { posts } from '../../db/schema/posts.js';
import { buildBeforeCursorCondition, rowLimitPlaceholder } from '../../utils/pagination.js';
import { isOnMemberTimeline, isReel } from '../posts/selection.js';
import { definePostList, isVisibleBeforeCursor } from '../posts/service.js';
import { feedFirmIds, feedMemberIds } from './sources.js';

interface SourceGroup {
  sourceIds: SQL;
  /** Matches the posts of `source.id`. */
  isFromSource: SQL;
}

const newestFirst = sql`order by ${posts.createdAt} desc, ${posts.id} desc`;

/** One index entry for each source: its newest post before the cursor, visible or not. */
function selectNewestPosts({ sourceIds, isFromSource }: SourceGroup, groupIndex: number): SQL {
  return sql`
    select ${groupIndex}::integer as group_index, source.id, newest_post.id as post_id, newest_post.created_at
    from ${sourceIds} source (id), lateral (
      select ${posts.id}, ${posts.createdAt} from ${posts}
      where ${isFromSource} and ${buildBeforeCursorCondition(posts.createdAt, posts.id)}
      ${newestFirst} limit 1
    ) newest_post
  `;
}

/** When the visible newest posts fill a page, no post older than the last of them can be on it. */
const cutoffQuery = sql`
  select coalesce((
    select created_at from (table source_head order by created_at desc offset 0) source
    where (select ${isVisibleBeforeCursor} from ${posts} where ${posts.id} = source.post_id)
    order by created_at desc offset ${rowLimitPlaceholder} - 1 limit 1
  ), '-infinity')
`;

function selectCandidates({ isFromSource }: SourceGroup, groupIndex: number): SQL {
  return sql`
    select source_post.id, source_post.created_at
    from source_head source, lateral (
      select ${posts.id}, ${posts.createdAt} from ${posts}
      where ${isFromSource} and ${isVisibleBeforeCursor} and ${posts.createdAt} >= (table cutoff)
      ${newestFirst} limit ${rowLimitPlaceholder}
    ) source_post
    where source.group_index = ${groupIndex} and source.created_at >= (table cutoff)
  `;
}

/** Merges the sources' timelines at a cost that depends on the number of sources and not on their post count. */
function buildMergedPageCondition(groups: SourceGroup[]): SQL {
  return sql`${posts.id} = any(array(
    with source_head as (${sql.join(groups.map(selectNewestPosts), sql` union all `)}), cutoff as (${cutoffQuery})
    select id from (${sql.join(groups.map(selectCandidates), sql` union all `)}) candidate
    order by created_at desc, id desc limit ${rowLimitPlaceholder}
  ))`;
}

export const listFeed = definePostList(
  'list_feed',
  buildMergedPageCondition([
    { sourceIds: feedMemberIds, isFromSource: sql`${posts.authorId} = source.id and ${isOnMemberTimeline}` },
    { sourceIds: feedFirmIds, isFromSource: sql`${posts.firmId} = source.id` },
  ]),
);

export const listReels = definePostList(
  'list_reels',
  buildMergedPageCondition([
    { sourceIds: feedMemberIds, isFromSource: sql`${posts.authorId} = source.id and ${isReel}` },
  ]),
);
