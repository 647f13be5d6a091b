import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { buildMemberVisibilityCondition } from '../../authorization/members.js';
import { buildQuestionVisibilityCondition } from '../../authorization/questions.js';
import type { Context } from '../../context.js';
import { buildSubquery, definePreparedQuery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { answers, questions, votes } from '../../db/schema/questions.js';
import { users } from '../../db/schema/users.js';
import { requireFound } from '../../utils/errors.js';
import { addCitationLinks } from '../citations/links.js';
import { selectQuote } from '../citations/quotes.js';
import { selectMemberSummary } from '../members/summary.js';
import type { Question } from './schemas.js';
import { isAnswerAccepted, questionSummarySelection } from './selections.js';

const questionIdPlaceholder = sql.placeholder('questionId');

function selectViewerVote(targetCondition: SQL): SQL<number> {
  return buildSubquery(sql`
    select coalesce(max(${votes.value}), 0) from ${votes}
    where ${votes.questionId} = ${questionIdPlaceholder} and ${votes.userId} = ${viewerIdPlaceholder} and ${targetCondition}
  `);
}

const getQuestionQuery = definePreparedQuery((db) =>
  db
    .select({
      ...questionSummarySelection,
      body: questions.body,
      quote: selectQuote(questions.quotedParagraphId, viewerIdPlaceholder, nowPlaceholder),
      viewerVote: selectViewerVote(isNull(votes.answerId)),
      editedAt: questions.editedAt,
    })
    .from(questions)
    .where(and(eq(questions.id, questionIdPlaceholder), buildQuestionVisibilityCondition(viewerIdPlaceholder)))
    .prepare('get_question'),
);

const getAnswersQuery = definePreparedQuery((db) =>
  db
    .select({
      id: answers.id,
      author: selectMemberSummary(answers.authorId, nowPlaceholder),
      authorReputation: buildSubquery<number | null>(sql`
        select ${users.reputation} from ${users} where ${users.id} = ${answers.authorId} and ${users.profileVisibility} = 'public'
      `),
      body: answers.body,
      quote: selectQuote(answers.quotedParagraphId, viewerIdPlaceholder, nowPlaceholder),
      score: answers.score,
      viewerVote: selectViewerVote(eq(votes.answerId, answers.id)),
      isAccepted: isAnswerAccepted,
      editedAt: answers.editedAt,
      createdAt: answers.createdAt,
    })
    .from(answers)
    .where(
      and(
        eq(answers.questionId, questionIdPlaceholder),
        buildMemberVisibilityCondition(viewerIdPlaceholder, answers.authorId),
      ),
    )
    .orderBy(desc(isAnswerAccepted), desc(answers.score), answers.createdAt, answers.id)
    .prepare('list_answers'),
);

export async function getQuestion({ db, clock }: Context, viewerId: string, questionId: string): Promise<Question> {
  const parameters = { viewerId, questionId, now: clock.getNow() };
  const [[question], answerRows] = await Promise.all([
    getQuestionQuery(db)
      .execute(parameters)
      .then((rows) => addCitationLinks(db, rows, (row) => row.body)),
    getAnswersQuery(db)
      .execute(parameters)
      .then((rows) => addCitationLinks(db, rows, (row) => row.body)),
  ]);
  return { ...requireFound(question, 'Question'), answers: answerRows };
}
