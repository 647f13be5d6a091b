import { and, eq, sql } from 'drizzle-orm';
import { buildAnswerVisibilityCondition, buildQuestionVisibilityCondition } from '../../authorization/questions.js';
import type { Context } from '../../context.js';
import { definePreparedQuery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { answers, questions, votes } from '../../db/schema/questions.js';
import { ApiError, requireFound } from '../../utils/errors.js';
import { getCurrentMonth, REPUTATION_POINTS } from '../reputation/points.js';
import type { VoteState } from './schemas.js';

const targetIdPlaceholder = sql.placeholder('targetId');
const questionIdPlaceholder = sql.placeholder('questionId');

/** Takes the lock of `lockQuestion` inside the statement, which saves the round trips of a transaction. */
const lockedQuestionId = sql`coalesce((select id from questions where id = ${questionIdPlaceholder} for no key update), ${questionIdPlaceholder})`;

const getQueries = definePreparedQuery((db) => ({
  findTarget: {
    question: db
      .select({ questionId: questions.id, authorId: questions.authorId, score: questions.score })
      .from(questions)
      .where(and(eq(questions.id, targetIdPlaceholder), buildQuestionVisibilityCondition(viewerIdPlaceholder)))
      .prepare('find_question_vote_target'),
    answer: db
      .select({ questionId: answers.questionId, authorId: answers.authorId, score: answers.score })
      .from(answers)
      .where(and(eq(answers.id, targetIdPlaceholder), buildAnswerVisibilityCondition(viewerIdPlaceholder)))
      .prepare('find_answer_vote_target'),
  },
  saveVote: db
    .insert(votes)
    .values({
      userId: viewerIdPlaceholder,
      questionId: lockedQuestionId,
      answerId: sql.placeholder('answerId'),
      value: sql.placeholder('value'),
      points: sql.placeholder('points'),
      month: sql.placeholder('month'),
      createdAt: nowPlaceholder,
    })
    .onConflictDoUpdate({
      target: [votes.questionId, votes.userId, votes.answerId],
      set: {
        value: sql`excluded.value`,
        points: sql`excluded.points`,
        month: sql`excluded.month`,
        createdAt: sql`excluded.created_at`,
      },
      setWhere: sql`${votes.value} <> excluded.value`,
    })
    .prepare('save_vote'),
  deleteVote: db
    .delete(votes)
    .where(
      and(
        eq(votes.questionId, lockedQuestionId),
        eq(votes.userId, viewerIdPlaceholder),
        sql`${votes.answerId} is not distinct from ${sql.placeholder('answerId')}`,
      ),
    )
    .prepare('delete_vote'),
}));

/** `value` is 1, -1, or 0 to remove the vote. */
export async function castVote(
  context: Context,
  viewerId: string,
  targetType: 'question' | 'answer',
  targetId: string,
  value: number,
): Promise<VoteState> {
  const { findTarget, saveVote, deleteVote } = getQueries(context.db);
  const [target] = await findTarget[targetType].execute({ viewerId, targetId });
  const { questionId, authorId } = requireFound(target, 'Vote target');
  if (authorId === viewerId) {
    throw new ApiError(403, 'self_vote', `A member cannot vote on their own ${targetType}`);
  }
  await (value === 0 ? deleteVote : saveVote).execute({
    viewerId,
    questionId,
    answerId: targetType === 'answer' ? targetId : null,
    value,
    points: REPUTATION_POINTS[targetType][value > 0 ? 'upvote' : 'downvote'],
    month: getCurrentMonth(context),
    now: context.clock.getNow(),
  });
  const [updatedTarget] = await findTarget[targetType].execute({ viewerId, targetId });
  return { score: requireFound(updatedTarget, 'Vote target').score, viewerVote: value };
}
