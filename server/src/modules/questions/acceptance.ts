import { and, eq, isNotNull } from 'drizzle-orm';
import { buildAnswerVisibilityCondition, buildQuestionVisibilityCondition } from '../../authorization/questions.js';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/client.js';
import { answers } from '../../db/schema/questions.js';
import { reputationEvents } from '../../db/schema/reputation.js';
import { ApiError, requireFound } from '../../utils/errors.js';
import { createNotification, deleteNotification } from '../notifications/create.js';
import { getCurrentMonth, REPUTATION_POINTS } from '../reputation/points.js';
import { getQuestion } from './detail.js';
import { lockQuestionAndAuthors, type LockedQuestion } from './locks.js';
import type { Question } from './schemas.js';

type AnswerRow = typeof answers.$inferSelect;

async function clearAcceptance(transaction: Executor, questionId: string): Promise<AnswerRow | undefined> {
  await transaction
    .delete(reputationEvents)
    .where(and(eq(reputationEvents.questionId, questionId), eq(reputationEvents.kind, 'answer_accepted')));
  const [answer] = await transaction
    .update(answers)
    .set({ acceptedAt: null })
    .where(and(eq(answers.questionId, questionId), isNotNull(answers.acceptedAt)))
    .returning();
  return answer;
}

async function recordAcceptance(
  context: Context,
  transaction: Executor,
  question: LockedQuestion,
  answer: AnswerRow,
): Promise<void> {
  const now = context.clock.getNow();
  await transaction.update(answers).set({ acceptedAt: now }).where(eq(answers.id, answer.id));
  if (answer.authorId !== question.authorId) {
    await transaction.insert(reputationEvents).values({
      userId: answer.authorId,
      kind: 'answer_accepted',
      points: REPUTATION_POINTS.acceptedAnswer,
      questionId: question.id,
      answerId: answer.id,
      month: getCurrentMonth(context),
      tags: question.tags,
      createdAt: now,
    });
  }
}

/** Moves the acceptance to `answerId`, or withdraws it when that is null. */
export async function acceptAnswer(
  context: Context,
  askerId: string,
  questionId: string,
  answerId: string | null,
): Promise<Question> {
  const { previous, accepted } = await context.db.transaction(
    async (transaction): Promise<{ previous?: AnswerRow; accepted?: AnswerRow }> => {
      const question = await lockQuestionAndAuthors(transaction, questionId, buildQuestionVisibilityCondition(askerId));
      if (question.authorId !== askerId) {
        throw new ApiError(403, 'forbidden', 'Only the author of the question can accept an answer');
      }
      if (answerId === null) {
        return { previous: await clearAcceptance(transaction, questionId) };
      }
      const [row] = await transaction
        .select()
        .from(answers)
        .where(
          and(eq(answers.id, answerId), eq(answers.questionId, questionId), buildAnswerVisibilityCondition(askerId)),
        );
      const answer = requireFound(row, 'Answer');
      if (answer.acceptedAt) {
        return {};
      }
      const previousAnswer = await clearAcceptance(transaction, questionId);
      await recordAcceptance(context, transaction, question, answer);
      return { previous: previousAnswer, accepted: answer };
    },
  );

  const notification = { kind: 'answer_accepted', actorId: askerId, questionId } as const;
  if (previous) {
    await deleteNotification(context, { ...notification, recipientId: previous.authorId, answerId: previous.id });
  }
  if (accepted) {
    await createNotification(context, { ...notification, recipientId: accepted.authorId, answerId: accepted.id });
  }
  return getQuestion(context, askerId, questionId);
}
