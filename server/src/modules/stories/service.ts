import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { buildPostVisibilityCondition } from '../../authorization/posts.js';
import type { Context } from '../../context.js';
import { buildSubquery, definePreparedQuery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { posts, storyViews } from '../../db/schema/posts.js';
import { requireFound } from '../../utils/errors.js';
import { feedMemberIds } from '../feed/sources.js';
import { rethrowDeletedPostError } from '../posts/deleted-post-error.js';
import { removePosts } from '../posts/removal.js';
import { isStory, postSelection } from '../posts/selection.js';
import type { StoryRing } from './schemas.js';

const MAX_RING_COUNT = 50;
const DELETION_BATCH_SIZE = 500;

const isVisibleStory = and(
  isStory,
  // Repeats part of the visibility condition in a form that the index can use.
  gt(posts.expiresAt, nowPlaceholder),
  buildPostVisibilityCondition(viewerIdPlaceholder, nowPlaceholder),
);

const isSeen = buildSubquery<boolean>(sql`
  coalesce((
    select true from story_views own_view where own_view.post_id = ${posts.id} and own_view.viewer_id = ${viewerIdPlaceholder}
  ), false)
`);

const orderedAuthors = sql`unnest(array(
  select ${posts.authorId} from ${posts}
  where ${posts.authorId} = any(array${feedMemberIds}) and ${isVisibleStory}
  group by ${posts.authorId}
  order by ${posts.authorId} <> ${viewerIdPlaceholder}, bool_and(${isSeen}), max(${posts.createdAt}) desc, ${posts.authorId}
  limit ${MAX_RING_COUNT}
)) with ordinality ring (author_id, position)`;

const getStoriesQuery = definePreparedQuery((db) =>
  db
    .select({
      id: posts.id,
      author: postSelection.author,
      text: posts.text,
      media: postSelection.media,
      isSeen,
      expiresAt: sql`${posts.expiresAt}`.mapWith(posts.expiresAt),
      createdAt: posts.createdAt,
    })
    .from(posts)
    .innerJoin(orderedAuthors, sql`ring.author_id = ${posts.authorId}`)
    .where(isVisibleStory)
    .orderBy(sql`ring.position`, posts.createdAt, posts.id)
    .prepare('list_stories'),
);

const getStoryQuery = definePreparedQuery((db) =>
  db
    .select({ id: posts.id })
    .from(posts)
    .where(and(eq(posts.id, sql.placeholder('postId')), isVisibleStory))
    .prepare('get_story'),
);

export async function listStoryRings({ db, clock }: Context, viewerId: string): Promise<{ items: StoryRing[] }> {
  const ringsByAuthorId = new Map<string, StoryRing>();
  for (const { author, ...story } of await getStoriesQuery(db).execute({ viewerId, now: clock.getNow() })) {
    const ring = ringsByAuthorId.get(author.id) ?? { author, stories: [] };
    ring.stories.push(story);
    ringsByAuthorId.set(author.id, ring);
  }
  return { items: [...ringsByAuthorId.values()] };
}

export async function markStorySeen({ db, clock }: Context, viewerId: string, postId: string): Promise<void> {
  const [story] = await getStoryQuery(db).execute({ viewerId, postId, now: clock.getNow() });
  requireFound(story, 'Story');
  await db.insert(storyViews).values({ postId, viewerId }).onConflictDoNothing().catch(rethrowDeletedPostError);
}

export async function deleteExpiredStories(context: Context): Promise<void> {
  let expiredStories: { id: string }[];
  do {
    expiredStories = await context.db
      .select({ id: posts.id })
      .from(posts)
      .where(and(isStory, lte(posts.expiresAt, context.clock.getNow())))
      .limit(DELETION_BATCH_SIZE);
    await removePosts(
      context,
      expiredStories.map((story) => story.id),
    );
  } while (expiredStories.length === DELETION_BATCH_SIZE);
}
