import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../utils/pagination.js';
import { createTextSchema, idSchema, practiceAreaSchema, practiceAreasSchema } from '../../utils/schemas.js';
import { citationLinkSchema } from '../citations/links.js';
import { quoteSchema } from '../citations/quotes.js';
import { memberSummarySchema } from '../members/summary.js';

const MAX_BODY_LENGTH = 10_000;

export const voteStateSchema = z
  .object({ score: z.int(), viewerVote: z.int().describe('1, -1, or 0 for no vote') })
  .meta({ id: 'VoteState' });

const contentFields = {
  ...voteStateSchema.shape,
  body: z.string(),
  citationLinks: z.array(citationLinkSchema),
  quote: quoteSchema.nullable(),
  editedAt: z.date().nullable(),
};

const questionSummarySchema = z
  .object({
    id: z.string(),
    author: memberSummarySchema.nullable().describe('Null for a deleted member'),
    title: z.string(),
    excerpt: z.string(),
    tags: z.array(practiceAreaSchema),
    score: z.int(),
    answerCount: z.int(),
    hasAcceptedAnswer: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'QuestionSummary' });

const answerSchema = z
  .object({
    id: z.string(),
    author: memberSummarySchema,
    authorReputation: z.int().nullable(),
    isAccepted: z.boolean(),
    createdAt: z.date(),
    ...contentFields,
  })
  .meta({ id: 'Answer' });

const memberAnswerSchema = z
  .object({
    id: z.string(),
    questionId: z.string(),
    questionTitle: z.string(),
    excerpt: z.string(),
    score: z.int(),
    isAccepted: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'MemberAnswer' });

export const questionSchema = questionSummarySchema
  .extend({ ...contentFields, answers: z.array(answerSchema) })
  .meta({ id: 'Question' });
export const questionPageSchema = createPageSchema(questionSummarySchema).meta({ id: 'QuestionPage' });
export const similarQuestionsSchema = z.array(questionSummarySchema);
export const memberAnswerPageSchema = createPageSchema(memberAnswerSchema).meta({ id: 'MemberAnswerPage' });
export const createdIdSchema = z.object({ id: z.string() }).meta({ id: 'CreatedId' });

export const questionParamsSchema = z.object({ questionId: idSchema });
export const answerParamsSchema = z.object({ answerId: idSchema });

export const listQuestionsQuerySchema = pageQuerySchema.extend({
  view: z.enum(['recent', 'unanswered', 'mine']).default('recent'),
  practiceArea: practiceAreaSchema.optional(),
  query: createTextSchema(0, 200).optional(),
});
export const similarQuestionsQuerySchema = z.object({ title: createTextSchema(0, 150) });

export const questionBodySchema = z.object({
  title: createTextSchema(10, 150),
  body: createTextSchema(1, MAX_BODY_LENGTH),
  tags: practiceAreasSchema.min(1).max(5),
  quotedParagraphId: idSchema.nullable().default(null),
});
export const answerBodySchema = questionBodySchema.pick({ body: true, quotedParagraphId: true });
export const createQuestionBodySchema = questionBodySchema.extend({ clientId: idSchema });
export const createAnswerBodySchema = answerBodySchema.extend({ clientId: idSchema });
export const voteBodySchema = z.object({ value: z.int().min(-1).max(1).describe('0 removes the vote') });
export const acceptAnswerBodySchema = z.object({
  answerId: idSchema.nullable().describe('Null withdraws the acceptance'),
});

export type VoteState = z.output<typeof voteStateSchema>;
export type QuestionSummary = z.output<typeof questionSummarySchema>;
export type Question = z.output<typeof questionSchema>;
export type MemberAnswer = z.output<typeof memberAnswerSchema>;
export type CreatedId = z.output<typeof createdIdSchema>;
export type ListQuestionsQuery = z.output<typeof listQuestionsQuerySchema>;
export type QuestionBody = z.output<typeof questionBodySchema>;
export type AnswerBody = z.output<typeof answerBodySchema>;
export type CreateQuestionBody = z.output<typeof createQuestionBodySchema>;
export type CreateAnswerBody = z.output<typeof createAnswerBodySchema>;
