import { z } from 'zod';
import type { Routes } from '../../context.js';
import { pageQuerySchema } from '../../utils/pagination.js';
import { idSchema, noContentResponse } from '../../utils/schemas.js';
import { likePost, unlikePost } from './likes.js';
import { createPost, updatePost } from './publishing.js';
import { deletePost } from './removal.js';
import { createPostBodySchema, postPageSchema, postParamsSchema, postSchema, updatePostBodySchema } from './schemas.js';
import { getPost, listFirmPosts, listMemberPosts } from './service.js';

const listSchema = { querystring: pageQuerySchema, response: { 200: postPageSchema } };
const detailSchema = { params: postParamsSchema, response: { 200: postSchema } };
const actionSchema = { params: postParamsSchema, response: noContentResponse };

export const postRoutes: Routes = async (app, { context }) => {
  app.post(
    '/posts',
    { schema: { operationId: 'createPost', body: createPostBodySchema, response: { 200: postSchema } } },
    (request) => createPost(context, request.userId, request.body),
  );

  app.get('/posts/:postId', { schema: { operationId: 'getPost', ...detailSchema } }, (request) =>
    getPost(context, request.userId, request.params.postId),
  );

  app.put(
    '/posts/:postId',
    { schema: { operationId: 'updatePost', body: updatePostBodySchema, ...detailSchema } },
    (request) => updatePost(context, request.userId, request.params.postId, request.body),
  );

  app.delete('/posts/:postId', { schema: { operationId: 'deletePost', ...actionSchema } }, (request) =>
    deletePost(context, request.userId, request.params.postId),
  );

  app.put('/posts/:postId/like', { schema: { operationId: 'likePost', ...actionSchema } }, (request) =>
    likePost(context, request.userId, request.params.postId),
  );

  app.delete('/posts/:postId/like', { schema: { operationId: 'unlikePost', ...actionSchema } }, (request) =>
    unlikePost(context, request.userId, request.params.postId),
  );

  app.get(
    '/members/:memberId/posts',
    { schema: { operationId: 'listMemberPosts', params: z.object({ memberId: idSchema }), ...listSchema } },
    (request) => listMemberPosts(context, request.userId, request.query, request.params.memberId),
  );

  app.get(
    '/firms/:firmId/posts',
    { schema: { operationId: 'listFirmPosts', params: z.object({ firmId: idSchema }), ...listSchema } },
    (request) => listFirmPosts(context, request.userId, request.query, request.params.firmId),
  );
};
