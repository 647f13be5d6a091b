import { desc, eq, sql, type SQL } from 'drizzle-orm';
import { buildPostVisibilityCondition } from '../../authorization/posts.js';
import {
  buildAnswerVisibilityCondition,
  buildDeletedAskerCondition,
  buildQuestionVisibilityCondition,
} from '../../authorization/questions.js';
import type { Context } from '../../context.js';
import { definePreparedQuery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { paragraphs } from '../../db/schema/judgments.js';
import { mentions } from '../../db/schema/mentions.js';
import { posts } from '../../db/schema/posts.js';
import { answers, questions } from '../../db/schema/questions.js';
import {
  buildBeforeCursorCondition,
  buildNewestFirstPage,
  getPageParameters,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from '../../utils/pagination.js';
import { selectUnambiguousKeys } from '../citations/incoming.js';
import { selectFirmSummary } from '../firms/summary.js';
import { selectMemberSummary } from '../members/summary.js';
import { selectParagraphReference } from './paragraphs.js';
import type { DiscussionItem } from './schemas.js';
import { judgmentIdPlaceholder, requireJudgment } from './service.js';

const MAX_EXCERPT_LENGTH = 400;

const sourceVisibilityCondition = sql`case
  when ${mentions.postId} is not null then (
    select ${posts.kind} <> 'story' and ${buildPostVisibilityCondition(viewerIdPlaceholder, nowPlaceholder)}
    from ${posts} where ${posts.id} = ${mentions.postId}
  )
  when ${mentions.questionId} is not null then (
    select ${buildQuestionVisibilityCondition(viewerIdPlaceholder)}
    from ${questions} where ${questions.id} = ${mentions.questionId}
  )
  else (
    select ${buildAnswerVisibilityCondition(viewerIdPlaceholder)}
    from ${answers} where ${answers.id} = ${mentions.answerId}
  )
end`;

function selectMentionPage(targetCondition: SQL): SQL {
  return sql`(
    select source_id, post_id, question_id, answer_id, created_at from ${mentions}
    where ${targetCondition}
      and ${buildBeforeCursorCondition(mentions.createdAt, mentions.sourceId)}
      and ${sourceVisibilityCondition}
    order by created_at desc, source_id desc limit ${rowLimitPlaceholder}
  )`;
}

/** Merges one page of quotes with one page for each citation key, so no index is read past a page. */
const mergedMentionPage = sql`(
  ${selectMentionPage(eq(mentions.quotedJudgmentId, judgmentIdPlaceholder))}
  union
  select key_mention.* from ${selectUnambiguousKeys(judgmentIdPlaceholder)} cited_key
  cross join lateral ${selectMentionPage(sql`${mentions.citationKey} = cited_key.key`)} key_mention
  order by created_at desc, source_id desc limit ${rowLimitPlaceholder}
) mention`;

const creditedAuthorId = sql`case
  when mention.answer_id is not null then ${answers.authorId}
  when mention.question_id is not null and not ${buildDeletedAskerCondition()} then ${questions.authorId}
  when ${posts.firmId} is null then ${posts.authorId}
end`;

const quotedParagraphId = sql`case
  when mention.answer_id is not null then ${answers.quotedParagraphId}
  else coalesce(${posts.quotedParagraphId}, ${questions.quotedParagraphId})
end`;

const getDiscussionQuery = definePreparedQuery((db) =>
  db
    .select({
      id: sql<string>`mention.source_id`,
      kind: sql<DiscussionItem['kind']>`case
        when mention.post_id is not null then 'post'
        when mention.question_id is not null then 'question'
        else 'answer'
      end`,
      author: selectMemberSummary(creditedAuthorId, nowPlaceholder),
      firm: selectFirmSummary(posts.firmId),
      questionId: questions.id,
      questionTitle: questions.title,
      excerpt: sql<string>`left(coalesce(${posts.text}, ${answers.body}, ${questions.body}), ${MAX_EXCERPT_LENGTH})`,
      quotedParagraph: selectParagraphReference(
        sql`${paragraphs.id} = ${quotedParagraphId} and ${paragraphs.judgmentId} = ${judgmentIdPlaceholder}`,
      ),
      createdAt: sql`mention.created_at`.mapWith(mentions.createdAt),
    })
    .from(mergedMentionPage)
    .leftJoin(posts, sql`${posts.id} = mention.post_id`)
    .leftJoin(answers, sql`${answers.id} = mention.answer_id`)
    .leftJoin(questions, sql`${questions.id} = coalesce(mention.question_id, ${answers.questionId})`)
    .orderBy(desc(sql`mention.created_at`), desc(sql`mention.source_id`))
    .prepare('list_discussion'),
);

/** The posts, questions and answers that quote or cite `judgmentId` and that `viewerId` may see, newest first. */
export async function listDiscussion(
  context: Context,
  viewerId: string,
  judgmentId: string,
  page: PageQuery,
): Promise<Page<DiscussionItem>> {
  await requireJudgment(context, viewerId, judgmentId);
  const parameters = { viewerId, judgmentId, now: context.clock.getNow(), ...getPageParameters(page) };
  return buildNewestFirstPage(await getDiscussionQuery(context.db).execute(parameters), page.limit);
}
