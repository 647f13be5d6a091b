import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { buildMemberVisibilityCondition } from '../../authorization/members.js';
import { buildDeletedAskerCondition, selectVisibleAnswerCount } from '../../authorization/questions.js';
import { buildSubquery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { answers, questions } from '../../db/schema/questions.js';
import { selectMemberSummary, type MemberSummary } from '../members/summary.js';

export const selectExcerpt = (body: SQLWrapper): SQL<string> => sql`left(${body}, 200)`;

export const isAnswerAccepted = sql<boolean>`${answers.acceptedAt} is not null`;

export const questionSummarySelection = {
  id: questions.id,
  author: sql<MemberSummary | null>`case when not ${buildDeletedAskerCondition()} then ${selectMemberSummary(questions.authorId, nowPlaceholder)} end`,
  title: questions.title,
  excerpt: selectExcerpt(questions.body),
  tags: questions.tags,
  score: questions.score,
  answerCount: selectVisibleAnswerCount(viewerIdPlaceholder),
  hasAcceptedAnswer: buildSubquery<boolean>(sql`
    select count(*) > 0 from ${answers}
    where ${answers.questionId} = ${questions.id} and ${isAnswerAccepted}
      and ${buildMemberVisibilityCondition(viewerIdPlaceholder, answers.authorId)}
  `),
  createdAt: questions.createdAt,
};
