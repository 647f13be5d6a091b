import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/client.js';
import { getOnlyRow } from '../../db/queries.js';
import { questions } from '../../db/schema/questions.js';
import { reputationEvents } from '../../db/schema/reputation.js';
import { recordMentions } from '../citations/mentions.js';
import { assertParagraphReadable } from '../citations/quotes.js';
import { lockQuestionAndAuthors } from './locks.js';
import type { CreatedId, CreateQuestionBody, QuestionBody } from './schemas.js';

function recordQuestionMentions(
  transaction: Executor,
  { id, title, body, quotedParagraphId, createdAt }: typeof questions.$inferSelect,
): Promise<void> {
  return recordMentions(transaction, { questionId: id }, { text: `${title}\n${body}`, quotedParagraphId, createdAt });
}

/** Updates a question of `authorId`, with its mentions and the tags of its reputation events. */
async function applyQuestionChanges(
  transaction: Executor,
  authorId: string,
  questionId: string,
  changes: QuestionBody & { editedAt?: Date },
): Promise<void> {
  const { tags } = await lockQuestionAndAuthors(transaction, questionId, eq(questions.authorId, authorId));
  const question = await transaction
    .update(questions)
    .set(changes)
    .where(eq(questions.id, questionId))
    .returning()
    .then(getOnlyRow);
  if (tags.join() !== changes.tags.join()) {
    await transaction
      .update(reputationEvents)
      .set({ tags: changes.tags })
      .where(eq(reputationEvents.questionId, questionId));
  }
  await recordQuestionMentions(transaction, question);
}

/** Repeating a `clientId` updates that question, so a retry keeps any text typed since the first attempt. */
export async function createQuestion(context: Context, authorId: string, body: CreateQuestionBody): Promise<CreatedId> {
  await assertParagraphReadable(context, authorId, body.quotedParagraphId);
  return context.db.transaction(async (transaction) => {
    const [insertedQuestion] = await transaction
      .insert(questions)
      .values({ ...body, authorId, createdAt: context.clock.getNow() })
      .onConflictDoNothing({ target: [questions.authorId, questions.clientId] })
      .returning();
    if (insertedQuestion) {
      await recordQuestionMentions(transaction, insertedQuestion);
      return { id: insertedQuestion.id };
    }
    const { id } = await transaction
      .select({ id: questions.id })
      .from(questions)
      .where(and(eq(questions.authorId, authorId), eq(questions.clientId, body.clientId)))
      .then(getOnlyRow);
    await applyQuestionChanges(transaction, authorId, id, body);
    return { id };
  });
}

export async function updateQuestion(
  context: Context,
  authorId: string,
  questionId: string,
  body: QuestionBody,
): Promise<void> {
  const [current] = await context.db
    .select({ quotedParagraphId: questions.quotedParagraphId })
    .from(questions)
    .where(eq(questions.id, questionId));
  // An author whose Pro plan has ended keeps the existing quote.
  if (body.quotedParagraphId !== current?.quotedParagraphId) {
    await assertParagraphReadable(context, authorId, body.quotedParagraphId);
  }
  await context.db.transaction((transaction) =>
    applyQuestionChanges(transaction, authorId, questionId, { ...body, editedAt: context.clock.getNow() }),
  );
}

/** Deletes the question with its answers, votes and reputation, if it meets `condition`. */
export function removeQuestion({ db }: Context, questionId: string, condition?: SQL): Promise<void> {
  return db.transaction(async (transaction) => {
    await lockQuestionAndAuthors(transaction, questionId, condition);
    await transaction.delete(questions).where(eq(questions.id, questionId));
  });
}

export function deleteOwnQuestion(context: Context, authorId: string, questionId: string): Promise<void> {
  return removeQuestion(context, questionId, eq(questions.authorId, authorId));
}
