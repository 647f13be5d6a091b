import { and, eq, type SQL } from 'drizzle-orm';
import { buildQuestionVisibilityCondition } from '../../authorization/questions.js';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/client.js';
import { getOnlyRow } from '../../db/queries.js';
import { answers } from '../../db/schema/questions.js';
import { ApiError, requireFound } from '../../utils/errors.js';
import { recordMentions } from '../citations/mentions.js';
import { assertParagraphReadable } from '../citations/quotes.js';
import { createNotification, emitInboxChange } from '../notifications/create.js';
import { lockQuestion } from './locks.js';
import type { AnswerBody, CreateAnswerBody, CreatedId } from './schemas.js';

const MAX_ANSWER_COUNT = 100;

type AnswerRow = typeof answers.$inferSelect;

async function requireAnswer(executor: Executor, answerId: string, condition?: SQL): Promise<AnswerRow> {
  const [answer] = await executor
    .select()
    .from(answers)
    .where(and(eq(answers.id, answerId), condition));
  return requireFound(answer, 'Answer');
}

function recordAnswerMentions(
  transaction: Executor,
  { id, body, quotedParagraphId, createdAt }: AnswerRow,
): Promise<void> {
  return recordMentions(transaction, { answerId: id }, { text: body, quotedParagraphId, createdAt });
}

/** Repeating a `clientId` updates that answer. */
export async function createAnswer(
  context: Context,
  authorId: string,
  questionId: string,
  body: CreateAnswerBody,
): Promise<CreatedId> {
  await assertParagraphReadable(context, authorId, body.quotedParagraphId);
  const { answerId, askerId } = await context.db.transaction(async (transaction) => {
    const question = await lockQuestion(transaction, questionId, buildQuestionVisibilityCondition(authorId));
    if (question.answerCount >= MAX_ANSWER_COUNT) {
      throw new ApiError(409, 'answer_limit_reached', `The question has ${MAX_ANSWER_COUNT} answers`);
    }
    const answer = await transaction
      .insert(answers)
      .values({ ...body, questionId, authorId, createdAt: context.clock.getNow() })
      .onConflictDoUpdate({ target: [answers.questionId, answers.authorId, answers.clientId], set: body })
      .returning()
      .then(getOnlyRow);
    await recordAnswerMentions(transaction, answer);
    return { answerId: answer.id, askerId: question.authorId };
  });
  if (askerId) {
    await createNotification(context, {
      recipientId: askerId,
      actorId: authorId,
      kind: 'question_answered',
      questionId,
      answerId,
    });
  }
  return { id: answerId };
}

export async function updateAnswer(
  context: Context,
  authorId: string,
  answerId: string,
  body: AnswerBody,
): Promise<void> {
  const current = await requireAnswer(context.db, answerId, eq(answers.authorId, authorId));
  if (body.quotedParagraphId !== current.quotedParagraphId) {
    await assertParagraphReadable(context, authorId, body.quotedParagraphId);
  }
  await context.db.transaction(async (transaction) => {
    await lockQuestion(transaction, current.questionId);
    const [answer] = await transaction
      .update(answers)
      .set({ ...body, editedAt: context.clock.getNow() })
      .where(eq(answers.id, answerId))
      .returning();
    await recordAnswerMentions(transaction, requireFound(answer, 'Answer'));
  });
}

/** Deletes the answer with its votes and reputation, if it meets `condition`. */
export async function removeAnswer(context: Context, answerId: string, condition?: SQL): Promise<void> {
  const askerId = await context.db.transaction(async (transaction) => {
    const { questionId } = await requireAnswer(transaction, answerId, condition);
    const question = await lockQuestion(transaction, questionId);
    await transaction.delete(answers).where(eq(answers.id, answerId));
    return question.authorId;
  });
  if (askerId) {
    emitInboxChange(context, askerId);
  }
}

export function deleteOwnAnswer(context: Context, authorId: string, answerId: string): Promise<void> {
  return removeAnswer(context, answerId, eq(answers.authorId, authorId));
}
