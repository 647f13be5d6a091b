import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { buildJudgmentTextAccessCondition, buildJudgmentVisibilityCondition } from '../../authorization/judgments.js';
import type { Context } from '../../context.js';
import { buildSubquery, definePreparedQuery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { bookmarks } from '../../db/schema/bookmarks.js';
import { judgments, paragraphs } from '../../db/schema/judgments.js';
import { summaries } from '../../db/schema/summaries.js';
import { requireFound } from '../../utils/errors.js';
import { selectJudgmentListing } from './listing.js';
import type { Judgment } from './schemas.js';

export const judgmentIdPlaceholder = sql.placeholder('judgmentId');

const requestedJudgmentCondition = and(eq(judgments.id, judgmentIdPlaceholder), buildJudgmentVisibilityCondition());
const textAccessCondition = buildJudgmentTextAccessCondition(viewerIdPlaceholder, nowPlaceholder);

const getJudgmentQuery = definePreparedQuery((db) =>
  db
    .select({
      ...selectJudgmentListing(viewerIdPlaceholder, nowPlaceholder),
      textHash: judgments.textHash,
      summary: summaries.summary,
      summaryStatus: sql<Judgment['summaryStatus']>`case
        when not ${textAccessCondition} then 'locked'
        when ${summaries.judgmentId} is null then 'generating'
        when ${summaries.summary} is null then 'unavailable'
        else 'ready'
      end`,
      bookmarks: buildSubquery<Judgment['bookmarks']>(sql`
        select coalesce(
          json_agg(
            json_build_object('paragraphId', ${bookmarks.paragraphId}, 'note', ${bookmarks.note})
            order by ${paragraphs.position}
          ),
          '[]'
        )
        from ${bookmarks} join ${paragraphs} on ${paragraphs.id} = ${bookmarks.paragraphId}
        where ${bookmarks.userId} = ${viewerIdPlaceholder}
          and ${paragraphs.judgmentId} = ${judgments.id} and ${isNotNull(paragraphs.position)}
      `),
    })
    .from(judgments)
    .leftJoin(
      summaries,
      and(eq(summaries.judgmentId, judgments.id), eq(summaries.textHash, judgments.textHash), textAccessCondition),
    )
    .where(requestedJudgmentCondition)
    .prepare('get_judgment'),
);

const getJudgmentAccessQuery = definePreparedQuery((db) =>
  db
    .select({ isReadable: textAccessCondition, textHash: judgments.textHash })
    .from(judgments)
    .where(requestedJudgmentCondition)
    .prepare('get_judgment_access'),
);

export async function getJudgment({ db, clock }: Context, viewerId: string, judgmentId: string): Promise<Judgment> {
  const [judgment] = await getJudgmentQuery(db).execute({ viewerId, judgmentId, now: clock.getNow() });
  return requireFound(judgment, 'Judgment');
}

/** Throws a 404 for a missing or withdrawn judgment. */
export async function requireJudgment(
  { db, clock }: Context,
  viewerId: string,
  judgmentId: string,
): Promise<{ isReadable: boolean; textHash: string }> {
  const [judgment] = await getJudgmentAccessQuery(db).execute({ viewerId, judgmentId, now: clock.getNow() });
  return requireFound(judgment, 'Judgment');
}
