import type { Routes } from '../../context.js';
import { getJudgmentFilters } from './filters.js';
import { judgmentFiltersSchema, judgmentSearchPageSchema, judgmentSearchQuerySchema } from './schemas.js';
import { searchJudgments } from './service.js';

export const judgmentSearchRoutes: Routes = async (app, { context }) => {
  app.get(
    '/judgments',
    {
      schema: {
        operationId: 'searchJudgments',
        querystring: judgmentSearchQuerySchema,
        response: { 200: judgmentSearchPageSchema },
      },
    },
    (request) => searchJudgments(context, request.userId, request.query),
  );

  app.get(
    '/judgment-filters',
    { schema: { operationId: 'getJudgmentFilters', response: { 200: judgmentFiltersSchema } } },
    () => getJudgmentFilters(context),
  );
};
