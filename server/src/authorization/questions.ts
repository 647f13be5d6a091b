import { sql, type SQL } from 'drizzle-orm';
import { buildSubquery, type SqlValue } from '../db/queries.js';
import { answers, questions } from '../db/schema/questions.js';
import { buildMemberVisibilityCondition } from './members.js';

/** True from the moment the author of a `questions` row deletes the account. */
export function buildDeletedAskerCondition(): SQL<boolean> {
  return sql`coalesce((select asker.deleted_at is not null from users asker where asker.id = ${questions.authorId}), true)`;
}

export function selectVisibleAnswerCount(viewerId: SqlValue<string>): SQL<number> {
  return buildSubquery(sql`
    select count(*)::int from answers counted_answer
    where counted_answer.question_id = ${questions.id}
      and ${buildMemberVisibilityCondition(viewerId, sql`counted_answer.author_id`)}
  `);
}

/** A deleted member's question stays visible while it has a visible answer. */
export function buildQuestionVisibilityCondition(viewerId: SqlValue<string>): SQL<boolean> {
  return sql`(
    (${questions.authorId} is not null and ${buildMemberVisibilityCondition(viewerId, questions.authorId)})
    or (${buildDeletedAskerCondition()} and ${selectVisibleAnswerCount(viewerId)} > 0)
  )`;
}

export function buildAnswerVisibilityCondition(viewerId: SqlValue<string>): SQL<boolean> {
  return sql`(
    ${buildMemberVisibilityCondition(viewerId, answers.authorId)}
    and (select ${buildQuestionVisibilityCondition(viewerId)} from ${questions} where ${questions.id} = ${answers.questionId})
  )`;
}
