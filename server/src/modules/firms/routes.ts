import type { Routes } from '../../context.js';
import { pageQuerySchema } from '../../utils/pagination.js';
import { noContentResponse } from '../../utils/schemas.js';
import { followFirm, listFirmFollowers, unfollowFirm } from './followers.js';
import { getFirm, listOwnFirms, listSuggestedFirms, searchFirms } from './queries.js';
import {
  createFirmBodySchema,
  firmBodySchema,
  firmFollowerPageSchema,
  firmPageSchema,
  firmParamsSchema,
  firmSchema,
  firmSearchQuerySchema,
  ownFirmsQuerySchema,
  suggestedFirmsSchema,
} from './schemas.js';
import { createFirm, deleteFirm, updateFirm } from './service.js';

export const firmRoutes: Routes = async (app, { context }) => {
  app.get(
    '/firms',
    { schema: { operationId: 'searchFirms', querystring: firmSearchQuerySchema, response: { 200: firmPageSchema } } },
    (request) => searchFirms(context, request.userId, request.query),
  );

  app.get(
    '/firms/suggested',
    { schema: { operationId: 'listSuggestedFirms', response: { 200: suggestedFirmsSchema } } },
    (request) => listSuggestedFirms(context, request.userId),
  );

  app.get(
    '/account/firms',
    { schema: { operationId: 'listOwnFirms', querystring: ownFirmsQuerySchema, response: { 200: firmPageSchema } } },
    (request) => listOwnFirms(context, request.userId, request.query),
  );

  app.post(
    '/firms',
    { schema: { operationId: 'createFirm', body: createFirmBodySchema, response: { 200: firmSchema } } },
    (request) => createFirm(context, request.userId, request.body),
  );

  app.get(
    '/firms/:firmId',
    { schema: { operationId: 'getFirm', params: firmParamsSchema, response: { 200: firmSchema } } },
    (request) => getFirm(context, request.userId, request.params.firmId),
  );

  app.put(
    '/firms/:firmId',
    {
      schema: {
        operationId: 'updateFirm',
        params: firmParamsSchema,
        body: firmBodySchema,
        response: { 200: firmSchema },
      },
    },
    (request) => updateFirm(context, request.userId, request.params.firmId, request.body),
  );

  app.delete(
    '/firms/:firmId',
    { schema: { operationId: 'deleteFirm', params: firmParamsSchema, response: noContentResponse } },
    (request) => deleteFirm(context, request.userId, request.params.firmId),
  );

  app.put(
    '/firms/:firmId/follow',
    { schema: { operationId: 'followFirm', params: firmParamsSchema, response: noContentResponse } },
    (request) => followFirm(context, request.userId, request.params.firmId),
  );

  app.delete(
    '/firms/:firmId/follow',
    { schema: { operationId: 'unfollowFirm', params: firmParamsSchema, response: noContentResponse } },
    (request) => unfollowFirm(context, request.userId, request.params.firmId),
  );

  app.get(
    '/firms/:firmId/followers',
    {
      schema: {
        operationId: 'listFirmFollowers',
        params: firmParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: firmFollowerPageSchema },
      },
    },
    (request) => listFirmFollowers(context, request.userId, request.params.firmId, request.query),
  );
};
