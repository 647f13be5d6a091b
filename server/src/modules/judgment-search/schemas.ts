import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../utils/pagination.js';
import { createTextSchema, practiceAreaSchema } from '../../utils/schemas.js';
import { judgmentListingSchema } from '../judgments/listing.js';

export const MAX_QUERY_LENGTH = 5000;

const yearSchema = z.coerce.number().int().min(1000).max(9999);
const flagSchema = z.union([z.boolean(), z.stringbool()]);

export const judgmentSearchQuerySchema = pageQuerySchema.extend({
  query: createTextSchema(0, MAX_QUERY_LENGTH).default('').describe('When empty, lists the library by date'),
  court: createTextSchema(1, 300).optional().describe('A court name from getJudgmentFilters'),
  yearFrom: yearSchema.optional().describe('Inclusive'),
  yearTo: yearSchema.optional().describe('Inclusive'),
  practiceArea: practiceAreaSchema.optional(),
  freeOnly: flagSchema.optional(),
  landmarkOnly: flagSchema.optional(),
  sort: z.enum(['relevance', 'newest', 'oldest']).default('relevance').describe('Without a query, relevance is newest'),
});

const snippetSchema = z
  .object({
    paragraphId: z.string(),
    label: z.string().nullable(),
    isLabelGenerated: z.boolean(),
    text: z.string().describe('Plain text, with an ellipsis where the paragraph continues'),
    highlights: z
      .array(z.object({ start: z.number().int(), end: z.number().int() }))
      .describe('Ascending, disjoint UTF-16 ranges of text; end is exclusive'),
  })
  .meta({ id: 'JudgmentSnippet' });

const judgmentListItemSchema = judgmentListingSchema
  .extend({
    snippet: snippetSchema.nullable().describe('Null when locked, or when no paragraph matches the query'),
  })
  .meta({ id: 'JudgmentListItem' });

export const judgmentSearchPageSchema = createPageSchema(judgmentListItemSchema)
  .extend({
    totalCount: z.number().int().nullable().describe('On the first page, and only where the count is exact'),
  })
  .meta({ id: 'JudgmentSearchPage' });

export const judgmentFiltersSchema = z
  .object({
    courts: z.array(z.string()),
    firstYear: z.number().int().nullable(),
    lastYear: z.number().int().nullable(),
  })
  .meta({ id: 'JudgmentFilterOptions' });

export type JudgmentSearchQuery = z.output<typeof judgmentSearchQuerySchema>;
export type JudgmentSearchPage = z.output<typeof judgmentSearchPageSchema>;
export type JudgmentListItem = z.output<typeof judgmentListItemSchema>;
export type JudgmentFilterOptions = z.output<typeof judgmentFiltersSchema>;
export type Snippet = z.output<typeof snippetSchema>;
