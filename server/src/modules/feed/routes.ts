import type { Routes } from '../../context.js';
import { pageQuerySchema } from '../../utils/pagination.js';
import { postPageSchema } from '../posts/schemas.js';
import { listFeed, listReels } from './service.js';

export const feedRoutes: Routes = async (app, { context }) => {
  app.get(
    '/feed',
    { schema: { operationId: 'listFeed', querystring: pageQuerySchema, response: { 200: postPageSchema } } },
    (request) => listFeed(context, request.userId, request.query),
  );

  app.get(
    '/reels',
    { schema: { operationId: 'listReels', querystring: pageQuerySchema, response: { 200: postPageSchema } } },
    (request) => listReels(context, request.userId, request.query),
  );
};
