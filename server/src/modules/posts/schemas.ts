import { z } from 'zod';
import { postKindEnum } from '../../db/schema/posts.js';
import { visibilityEnum } from '../../db/schema/users.js';
import { createPageSchema } from '../../utils/pagination.js';
import { createTextSchema, idSchema, practiceAreaSchema, practiceAreasSchema } from '../../utils/schemas.js';
import { citationLinkSchema } from '../citations/links.js';
import { quoteSchema } from '../citations/quotes.js';
import { attachmentSchema } from '../files/attachments.js';
import { firmSummarySchema } from '../firms/summary.js';
import { memberSummarySchema } from '../members/summary.js';

const MAX_POST_LENGTH = 3000;
const MAX_STORY_CAPTION_LENGTH = 200;
const MAX_UPLOAD_COUNT = 4;

const postKindSchema = z.enum(postKindEnum.enumValues).meta({ id: 'PostKind' });
const postVisibilitySchema = z.enum(visibilityEnum.enumValues).meta({ id: 'PostVisibility' });
const postTextSchema = createTextSchema(0, MAX_POST_LENGTH);

export const postMediaSchema = z.array(attachmentSchema).describe('Images, one PDF, or a video followed by its poster');

export const postSchema = z
  .object({
    id: z.string(),
    kind: postKindSchema,
    author: memberSummarySchema,
    firm: firmSummarySchema.nullable(),
    text: z.string(),
    citationLinks: z.array(citationLinkSchema),
    visibility: postVisibilitySchema,
    tags: z.array(practiceAreaSchema),
    quote: quoteSchema.nullable(),
    media: postMediaSchema,
    likeCount: z.number(),
    commentCount: z.number(),
    isLiked: z.boolean(),
    canManage: z.boolean().describe('True when the viewer may edit and delete the post'),
    editedAt: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'Post' });

export const postPageSchema = createPageSchema(postSchema).meta({ id: 'PostPage' });

export const postParamsSchema = z.object({ postId: idSchema });

export const createPostBodySchema = z
  .object({
    clientId: idSchema.describe('Repeating a clientId returns the existing post'),
    kind: postKindSchema.default('post'),
    text: postTextSchema.default(''),
    visibility: postVisibilitySchema,
    tags: practiceAreasSchema.default([]),
    quotedParagraphId: idSchema.optional(),
    firmId: idSchema.optional().describe('Publishes the post as an update of this firm'),
    uploadIds: z
      .array(idSchema)
      .max(MAX_UPLOAD_COUNT)
      .refine((uploadIds) => new Set(uploadIds).size === uploadIds.length, 'Expected distinct ids')
      .default([])
      .describe('Post: images or one PDF. Reel: a video, then optionally its poster. Story: one image, or as a reel'),
  })
  .refine((body) => body.kind !== 'story' || body.text.length <= MAX_STORY_CAPTION_LENGTH, {
    path: ['text'],
    message: `Expected at most ${MAX_STORY_CAPTION_LENGTH} characters for kind "story"`,
  })
  .refine((body) => body.kind === 'post' || !(body.firmId || body.quotedParagraphId), {
    path: ['kind'],
    message: 'firmId and quotedParagraphId require kind "post"',
  });

export const updatePostBodySchema = z.object({
  text: postTextSchema,
  visibility: postVisibilitySchema,
  tags: practiceAreasSchema,
});

export type Post = z.output<typeof postSchema>;
export type PostKind = z.output<typeof postKindSchema>;
export type CreatePostBody = z.output<typeof createPostBodySchema>;
export type UpdatePostBody = z.output<typeof updatePostBodySchema>;
