import { and, desc, eq } from 'drizzle-orm';
import { buildQuestionVisibilityCondition } from '../../authorization/questions.js';
import type { Context } from '../../context.js';
import { definePreparedQuery, viewerIdPlaceholder } from '../../db/queries.js';
import { questions } from '../../db/schema/questions.js';
import { reputationEvents } from '../../db/schema/reputation.js';
import {
  buildBeforeCursorCondition,
  buildNewestFirstPage,
  getPageParameters,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from '../../utils/pagination.js';
import type { ReputationEvent } from './schemas.js';

const getEventsQuery = definePreparedQuery((db) =>
  db
    .select({
      id: reputationEvents.id,
      kind: reputationEvents.kind,
      points: reputationEvents.points,
      questionId: questions.id,
      questionTitle: questions.title,
      createdAt: reputationEvents.createdAt,
    })
    .from(reputationEvents)
    .innerJoin(questions, eq(questions.id, reputationEvents.questionId))
    .where(
      and(
        eq(reputationEvents.userId, viewerIdPlaceholder),
        buildBeforeCursorCondition(reputationEvents.createdAt, reputationEvents.id),
        buildQuestionVisibilityCondition(viewerIdPlaceholder),
      ),
    )
    .orderBy(desc(reputationEvents.createdAt), desc(reputationEvents.id))
    .limit(rowLimitPlaceholder)
    .prepare('list_reputation_events'),
);

export async function listReputationEvents(
  { db }: Context,
  viewerId: string,
  page: PageQuery,
): Promise<Page<ReputationEvent>> {
  return buildNewestFirstPage(await getEventsQuery(db).execute({ viewerId, ...getPageParameters(page) }), page.limit);
}
