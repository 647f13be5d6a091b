import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import type { PracticeArea } from '../../db/schema/columns.js';
import { answers, questions } from '../../db/schema/questions.js';
import { users } from '../../db/schema/users.js';
import { requireFound } from '../../utils/errors.js';

// Every Q&A write locks its question first, then members in id order. One order rules out deadlocks.

export interface LockedQuestion {
  id: string;
  authorId: string | null;
  tags: PracticeArea[];
  answerCount: number;
}

/** Throws a 404 unless the question exists and meets `condition`. */
export async function lockQuestion(
  transaction: Executor,
  questionId: string,
  condition?: SQL,
): Promise<LockedQuestion> {
  const [question] = await transaction
    .select({
      id: questions.id,
      authorId: questions.authorId,
      tags: questions.tags,
      answerCount: questions.answerCount,
    })
    .from(questions)
    .where(and(eq(questions.id, questionId), condition))
    .for('no key update');
  return requireFound(question, 'Question');
}

/** For a write that changes the reputation of more than one of the question's authors. */
export async function lockQuestionAndAuthors(
  transaction: Executor,
  questionId: string,
  condition?: SQL,
): Promise<LockedQuestion> {
  const question = await lockQuestion(transaction, questionId, condition);
  const answerRows = await transaction
    .select({ authorId: answers.authorId })
    .from(answers)
    .where(eq(answers.questionId, questionId));
  const authorIds = [question, ...answerRows].flatMap(({ authorId }) => authorId ?? []);
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, authorIds))
    .orderBy(users.id)
    .for('no key update');
  return question;
}
