import { z } from 'zod';
import { visibilityEnum } from '../../db/schema/users.js';
import { createPageSchema } from '../../utils/pagination.js';
import { createTextSchema, idSchema, practiceAreaSchema, practiceAreasSchema } from '../../utils/schemas.js';
import { quoteSchema } from '../citations/quotes.js';
import { memberSummarySchema } from '../members/summary.js';

const postVisibilitySchema = z.enum(visibilityEnum.enumValues).meta({ id: 'PostVisibility' });

export const postSchema = z
  .object({
    id: z.string(),
    author: memberSummarySchema,
    text: z.string(),
    visibility: postVisibilitySchema,
    tags: z.array(practiceAreaSchema),
    quote: quoteSchema.nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'Post' });

export const postPageSchema = createPageSchema(postSchema).meta({ id: 'PostPage' });

export const memberParamsSchema = z.object({ memberId: idSchema });

export const createPostBodySchema = z.object({
  clientId: idSchema.describe('Repeating a clientId returns the existing post'),
  text: createTextSchema(1, 3000),
  visibility: postVisibilitySchema,
  tags: practiceAreasSchema.default([]),
  quotedParagraphId: idSchema.optional(),
});

export type Post = z.output<typeof postSchema>;
export type CreatePostBody = z.output<typeof createPostBodySchema>;
