import type { Routes } from '../../context.js';
import { pageQuerySchema } from '../../utils/pagination.js';
import { createPostBodySchema, memberParamsSchema, postPageSchema, postSchema } from './schemas.js';
import { createPost, listMemberPosts } from './service.js';

export const postRoutes: Routes = async (app, { context }) => {
  app.post(
    '/posts',
    { schema: { operationId: 'createPost', body: createPostBodySchema, response: { 200: postSchema } } },
    (request) => createPost(context, request.userId, request.body),
  );

  app.get(
    '/members/:memberId/posts',
    {
      schema: {
        operationId: 'listMemberPosts',
        params: memberParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: postPageSchema },
      },
    },
    (request) => listMemberPosts(context, request.userId, request.params.memberId, request.query),
  );
};
