import { sql, type SQL } from 'drizzle-orm';
import { posts } from '../../db/schema/posts.js';
import { rowLimitPlaceholder } from '../../utils/pagination.js';
import { isOnMemberTimeline, isReel } from '../posts/selection.js';
import { definePostList, isVisibleBeforeCursor } from '../posts/service.js';
import { feedFirmIds, feedMemberIds } from './sources.js';

/**
 * Selects the newest posts of many sources (members or firms) at a cost that is independent of their post count.
 * It reads each source's newest post, keeps one page of the newest sources, and merges the timelines of only those.
 * When those newest posts fill a page, no post older than the last of them can be on it.
 * `isFromSource` matches the posts of `source.id`.
 */
function selectNewestPosts(sourceIds: SQL, isFromSource: SQL): SQL {
  const timeline = sql`select ${posts.id}, ${posts.createdAt} from ${posts} where ${isFromSource} and ${isVisibleBeforeCursor}`;
  const newestFirst = sql`order by ${posts.createdAt} desc, ${posts.id} desc`;
  return sql`(
    with newest_source as (
      select source.id, newest_post.created_at
      from ${sourceIds} source (id), lateral (${timeline} ${newestFirst} limit 1) newest_post
      order by newest_post.created_at desc, newest_post.id desc
      limit ${rowLimitPlaceholder}
    )
    select source_post.id, source_post.created_at
    from newest_source source, lateral (
      ${timeline} and ${posts.createdAt} >= (
        select case when count(*) = ${rowLimitPlaceholder} then min(created_at) else '-infinity' end from newest_source
      )
      ${newestFirst} limit ${rowLimitPlaceholder}
    ) source_post
  )`;
}

function buildMergedPageCondition(candidates: SQL[]): SQL {
  return sql`${posts.id} = any(array(
    select id from (${sql.join(candidates, sql` union all `)}) candidate
    order by created_at desc, id desc limit ${rowLimitPlaceholder}
  ))`;
}

export const listFeed = definePostList(
  'list_feed',
  buildMergedPageCondition([
    selectNewestPosts(feedMemberIds, sql`${posts.authorId} = source.id and ${isOnMemberTimeline}`),
    selectNewestPosts(feedFirmIds, sql`${posts.firmId} = source.id`),
  ]),
);

export const listReels = definePostList(
  'list_reels',
  buildMergedPageCondition([selectNewestPosts(feedMemberIds, sql`${posts.authorId} = source.id and ${isReel}`)]),
);
