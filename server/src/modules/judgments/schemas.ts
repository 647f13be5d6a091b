import { z } from 'zod';
import { paragraphs } from '../../db/schema/judgments.js';
import { createPageSchema, pageQuerySchema } from '../../utils/pagination.js';
import { createTextSchema, idSchema } from '../../utils/schemas.js';
import { citationLinkSchema } from '../citations/links.js';
import { firmSummarySchema } from '../firms/summary.js';
import { memberSummarySchema } from '../members/summary.js';
import { judgmentListingSchema } from './listing.js';

const summarySentenceSchema = z
  .object({ text: z.string(), paragraphIndex: z.number().describe('Zero-based index into the paragraphs') })
  .meta({ id: 'SummarySentence' });

const summarySchema = z
  .object({
    ratio: z.array(summarySentenceSchema),
    holdings: z.array(summarySentenceSchema),
    paragraphRefs: z.array(z.number()).describe('Paragraph indexes, most important first'),
  })
  .meta({ id: 'JudgmentSummary' });

export const judgmentSchema = judgmentListingSchema
  .extend({
    textHash: z.string().describe('Changes whenever the paragraphs change'),
    summaryStatus: z.enum(['ready', 'generating', 'unavailable', 'locked']),
    summary: summarySchema.nullable(),
    bookmarks: z.array(z.object({ paragraphId: z.string(), note: z.string() })).describe("The viewer's own"),
  })
  .meta({ id: 'Judgment' });

const paragraphSchema = z
  .object({
    id: z.string(),
    position: z.number().describe('Zero-based index in the judgment'),
    kind: z.enum(paragraphs.kind.enumValues),
    label: z.string().nullable(),
    isLabelGenerated: z.boolean(),
    isContinuation: z.boolean().describe('True for the second and later parts of a long paragraph'),
    opinionIndex: z.number(),
    opinionTitle: z.string().nullable(),
    text: z.string(),
    citationLinks: z.array(citationLinkSchema).describe('Only citations that match one other judgment'),
  })
  .meta({ id: 'Paragraph' });

const paragraphReferenceSchema = z
  .object({ paragraphId: z.string(), label: z.string().nullable(), isLabelGenerated: z.boolean() })
  .meta({ id: 'ParagraphReference' });

const citingJudgmentSchema = judgmentListingSchema
  .extend({ citingParagraph: paragraphReferenceSchema.nullable().describe('The first to cite it. Null when locked') })
  .meta({ id: 'CitingJudgment' });

const discussionItemSchema = z
  .object({
    id: z.string().describe('The id of the post, question or answer'),
    kind: z.enum(['post', 'question', 'answer']),
    author: memberSummarySchema.nullable().describe("Null for a firm update and for a deleted member's question"),
    firm: firmSummarySchema.nullable(),
    questionId: z.string().nullable(),
    questionTitle: z.string().nullable(),
    excerpt: z.string(),
    quotedParagraph: paragraphReferenceSchema.nullable().describe('Null unless it belongs to this judgment'),
    createdAt: z.date(),
  })
  .meta({ id: 'DiscussionItem' });

export const judgmentParamsSchema = z.object({ judgmentId: idSchema });

export const paragraphsQuerySchema = pageQuerySchema.pick({ cursor: true }).extend({
  textHash: createTextSchema(1, 200).optional().describe('Gives 409 if the judgment no longer has this text'),
});

export const paragraphPageSchema = createPageSchema(paragraphSchema).meta({ id: 'ParagraphPage' });
export const citingJudgmentPageSchema = createPageSchema(citingJudgmentSchema).meta({ id: 'CitingJudgmentPage' });
export const discussionPageSchema = createPageSchema(discussionItemSchema).meta({ id: 'DiscussionPage' });

export type Judgment = z.output<typeof judgmentSchema>;
export type Paragraph = z.output<typeof paragraphSchema>;
export type ParagraphReference = z.output<typeof paragraphReferenceSchema>;
export type ParagraphsQuery = z.output<typeof paragraphsQuerySchema>;
export type CitingJudgment = z.output<typeof citingJudgmentSchema>;
export type DiscussionItem = z.output<typeof discussionItemSchema>;
