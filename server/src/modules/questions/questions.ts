import { eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getOnlyRow } from '../../db/queries.js';
import { questions } from '../../db/schema/questions.js';
import { reputationEvents } from '../../db/schema/reputation.js';
import { recordMentions } from '../citations/mentions.js';
import { assertParagraphReadable } from '../citations/quotes.js';
import { lockQuestionAndAuthors } from './locks.js';
import type { CreatedId, CreateQuestionBody, QuestionBody } from './schemas.js';

/** Repeating a `clientId` updates that question, so a retry keeps any text typed since the first attempt. */
export async function createQuestion(context: Context, authorId: string, body: CreateQuestionBody): Promise<CreatedId> {
  await assertParagraphReadable(context, authorId, body.quotedParagraphId);
  return context.db.transaction(async (transaction) => {
    const { id, createdAt } = await transaction
      .insert(questions)
      .values({ ...body, authorId, createdAt: context.clock.getNow() })
      .onConflictDoUpdate({ target: [questions.authorId, questions.clientId], set: body })
      .returning({ id: questions.id, createdAt: questions.createdAt })
      .then(getOnlyRow);
    await recordMentions(
      transaction,
      { questionId: id },
      { text: joinText(body), quotedParagraphId: body.quotedParagraphId, createdAt },
    );
    return { id };
  });
}

const joinText = ({ title, body }: QuestionBody): string => `${title}\n${body}`;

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
  await context.db.transaction(async (transaction) => {
    const { tags } = await lockQuestionAndAuthors(transaction, questionId, eq(questions.authorId, authorId));
    const { createdAt } = await transaction
      .update(questions)
      .set({ ...body, editedAt: context.clock.getNow() })
      .where(eq(questions.id, questionId))
      .returning({ createdAt: questions.createdAt })
      .then(getOnlyRow);
    if (tags.join() !== body.tags.join()) {
      await transaction
        .update(reputationEvents)
        .set({ tags: body.tags })
        .where(eq(reputationEvents.questionId, questionId));
    }
    await recordMentions(
      transaction,
      { questionId },
      { text: joinText(body), quotedParagraphId: body.quotedParagraphId, createdAt },
    );
  });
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
