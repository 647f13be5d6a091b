import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { buildProfileAccessCondition } from '../../authorization/profiles.js';
import { buildAnswerVisibilityCondition, buildQuestionVisibilityCondition } from '../../authorization/questions.js';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/client.js';
import { definePreparedQuery, viewerIdPlaceholder, type PreparedQuery } from '../../db/queries.js';
import { answers, questions } from '../../db/schema/questions.js';
import { runWithCustomPlans } from '../../db/transactions.js';
import {
  buildBeforeCursorCondition,
  buildNewestFirstPage,
  getPageParameters,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from '../../utils/pagination.js';
import type { ListQuestionsQuery, MemberAnswer, QuestionSummary } from './schemas.js';
import { isAnswerAccepted, questionSummarySelection, selectExcerpt } from './selections.js';

type View = ListQuestionsQuery['view'];

const VIEW_CONDITIONS: Record<View, SQL | undefined> = {
  recent: undefined,
  unanswered: sql`${questions.answerCount} = 0`,
  mine: eq(questions.authorId, viewerIdPlaceholder),
};

/** Without punctuation, the words are safe in `tsquery` syntax. */
const splitWords = (text: string): string[] => text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** A search is an unnamed statement. */
function prepareListQuery(db: Executor, view: View, searchCondition?: SQL): PreparedQuery<QuestionSummary> {
  return db
    .select(questionSummarySelection)
    .from(questions)
    .where(
      and(
        VIEW_CONDITIONS[view],
        searchCondition,
        sql`${questions.tags} @> ${sql.placeholder('requiredTags')} is true`,
        buildBeforeCursorCondition(questions.createdAt, questions.id),
        buildQuestionVisibilityCondition(viewerIdPlaceholder),
      ),
    )
    .orderBy(desc(questions.createdAt), desc(questions.id))
    .limit(rowLimitPlaceholder)
    .prepare(searchCondition ? '' : `list_${view}_questions`);
}

const getListQueries = definePreparedQuery((db) => ({
  recent: prepareListQuery(db, 'recent'),
  unanswered: prepareListQuery(db, 'unanswered'),
  mine: prepareListQuery(db, 'mine'),
}));

/** Matches every word. The last word may be a prefix, since the member may still be typing it. */
function buildSearchCondition(text: string): SQL {
  const prefixQuery = splitWords(text).join(' & ').replace(/.$/u, '$&:*');
  return sql`${questions.searchVector} @@ (plainto_tsquery('english_all_words', ${text}) || to_tsquery('english_all_words', ${prefixQuery}))`;
}

export async function listQuestions(
  { db, clock }: Context,
  viewerId: string,
  { view, practiceArea, query, ...page }: ListQuestionsQuery,
): Promise<Page<QuestionSummary>> {
  const parameters = {
    viewerId,
    requiredTags: practiceArea ? [practiceArea] : [],
    now: clock.getNow(),
    ...getPageParameters(page),
  };
  const rows = await (query
    ? runWithCustomPlans(db, (transaction) =>
        prepareListQuery(transaction, view, buildSearchCondition(query)).execute(parameters),
      )
    : getListQueries(db)[view].execute(parameters));
  return buildNewestFirstPage(rows, page.limit);
}

const MAX_SIMILAR_QUESTION_COUNT = 3;
const MAX_SIMILAR_CANDIDATE_COUNT = 1000;

/** Questions that share at least two significant words with `title`, best match first. */
export function listSimilarQuestions(
  { db, clock }: Context,
  viewerId: string,
  title: string,
): Promise<QuestionSummary[]> {
  const lexemes = sql`unnest(tsvector_to_array(to_tsvector('english', ${splitWords(title).slice(0, 20).join(' ')})))`;
  const anyLexeme = sql`(select string_agg(quote_literal(lexeme), ' | ')::tsquery from ${lexemes} lexeme)`;
  // The index evaluates `a & (b | c) | b & c` in linear time, and a list of all pairs in quadratic time.
  const anyTwoLexemes = sql`(
    select string_agg(clause, ' | ')::tsquery from (
      select format('%L & (%s)', first_lexeme, string_agg(quote_literal(second_lexeme), ' | ')) as clause
      from ${lexemes} first_lexeme join ${lexemes} second_lexeme on first_lexeme < second_lexeme
      group by first_lexeme
    ) clauses
  )`;
  const candidateIds = sql`(select id from questions where search_vector @@ ${anyTwoLexemes} limit ${MAX_SIMILAR_CANDIDATE_COUNT})`;
  return db
    .select(questionSummarySelection)
    .from(questions)
    .where(and(sql`${questions.id} in ${candidateIds}`, buildQuestionVisibilityCondition(viewerIdPlaceholder)))
    .orderBy(desc(sql`ts_rank(${questions.searchVector}, ${anyLexeme})`), desc(questions.score))
    .limit(MAX_SIMILAR_QUESTION_COUNT)
    .execute({ viewerId, now: clock.getNow() });
}

const getMemberAnswersQuery = definePreparedQuery((db) =>
  db
    .select({
      id: answers.id,
      questionId: questions.id,
      questionTitle: questions.title,
      excerpt: selectExcerpt(answers.body),
      score: answers.score,
      isAccepted: isAnswerAccepted,
      createdAt: answers.createdAt,
    })
    .from(answers)
    .innerJoin(questions, eq(questions.id, answers.questionId))
    .where(
      and(
        eq(answers.authorId, sql.placeholder('memberId')),
        buildProfileAccessCondition(viewerIdPlaceholder, sql.placeholder('memberId')),
        buildBeforeCursorCondition(answers.createdAt, answers.id),
        buildAnswerVisibilityCondition(viewerIdPlaceholder),
      ),
    )
    .orderBy(desc(answers.createdAt), desc(answers.id))
    .limit(rowLimitPlaceholder)
    .prepare('list_member_answers'),
);

export async function listMemberAnswers(
  { db, clock }: Context,
  viewerId: string,
  memberId: string,
  page: PageQuery,
): Promise<Page<MemberAnswer>> {
  const rows = await getMemberAnswersQuery(db).execute({
    viewerId,
    memberId,
    now: clock.getNow(),
    ...getPageParameters(page),
  });
  return buildNewestFirstPage(rows, page.limit);
}
