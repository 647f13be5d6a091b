import compress from '@fastify/compress';
import type { Routes } from '../../context.js';
import { pageQuerySchema } from '../../utils/pagination.js';
import { listCitingJudgments } from './cited-by.js';
import { listDiscussion } from './discussion.js';
import { listParagraphs } from './paragraphs.js';
import {
  citingJudgmentPageSchema,
  discussionPageSchema,
  judgmentParamsSchema,
  judgmentSchema,
  paragraphPageSchema,
  paragraphsQuerySchema,
} from './schemas.js';
import { getJudgment } from './service.js';

export const judgmentRoutes: Routes = async (app, { context }) => {
  app.get(
    '/judgments/:judgmentId',
    { schema: { operationId: 'getJudgment', params: judgmentParamsSchema, response: { 200: judgmentSchema } } },
    (request) => getJudgment(context, request.userId, request.params.judgmentId),
  );

  app.get(
    '/judgments/:judgmentId/citing-judgments',
    {
      schema: {
        operationId: 'listCitingJudgments',
        params: judgmentParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: citingJudgmentPageSchema },
      },
    },
    (request) => listCitingJudgments(context, request.userId, request.params.judgmentId, request.query),
  );

  app.get(
    '/judgments/:judgmentId/discussion',
    {
      schema: {
        operationId: 'listDiscussion',
        params: judgmentParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: discussionPageSchema },
      },
    },
    (request) => listDiscussion(context, request.userId, request.params.judgmentId, request.query),
  );

  // Applies to the routes below. A judgment's text can reach several megabytes.
  await app.register(compress, { encodings: ['gzip'] });

  app.get(
    '/judgments/:judgmentId/paragraphs',
    {
      schema: {
        operationId: 'listParagraphs',
        params: judgmentParamsSchema,
        querystring: paragraphsQuerySchema,
        response: { 200: paragraphPageSchema },
      },
    },
    (request) => listParagraphs(context, request.userId, request.params.judgmentId, request.query),
  );
};
