import type { Routes } from '../../context.js';
import { pageQuerySchema } from '../../utils/pagination.js';
import { noContentResponse } from '../../utils/schemas.js';
import { postParamsSchema } from '../posts/schemas.js';
import { commentPageSchema, commentParamsSchema, commentSchema, createCommentBodySchema } from './schemas.js';
import { createComment, deleteComment, listComments } from './service.js';

export const commentRoutes: Routes = async (app, { context }) => {
  app.get(
    '/posts/:postId/comments',
    {
      schema: {
        operationId: 'listComments',
        params: postParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: commentPageSchema },
      },
    },
    (request) => listComments(context, request.userId, request.params.postId, request.query),
  );

  app.post(
    '/posts/:postId/comments',
    {
      schema: {
        operationId: 'createComment',
        params: postParamsSchema,
        body: createCommentBodySchema,
        response: { 200: commentSchema },
      },
    },
    (request) => createComment(context, request.userId, request.params.postId, request.body),
  );

  app.delete(
    '/comments/:commentId',
    { schema: { operationId: 'deleteComment', params: commentParamsSchema, response: noContentResponse } },
    (request) => deleteComment(context, request.userId, request.params.commentId),
  );
};
