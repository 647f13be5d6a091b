import { z } from 'zod';
import { createPageSchema } from '../../utils/pagination.js';
import { createTextSchema, idSchema } from '../../utils/schemas.js';
import { citationLinkSchema } from '../citations/links.js';
import { memberSummarySchema } from '../members/summary.js';

export const commentSchema = z
  .object({
    id: z.string(),
    postId: z.string(),
    author: memberSummarySchema,
    text: z.string(),
    citationLinks: z.array(citationLinkSchema),
    canDelete: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'PostComment' });

export const commentPageSchema = createPageSchema(commentSchema).meta({ id: 'PostCommentPage' });

export const commentParamsSchema = z.object({ commentId: idSchema });

export const createCommentBodySchema = z.object({
  clientId: idSchema.describe('Repeating a clientId returns the existing comment'),
  text: createTextSchema(1, 1000),
});

export type Comment = z.output<typeof commentSchema>;
export type CreateCommentBody = z.output<typeof createCommentBodySchema>;
