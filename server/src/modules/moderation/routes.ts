import type { Routes } from '../../context.js';
import { noContentResponse } from '../../utils/schemas.js';
import { createReport } from './reports.js';
import { createReportBodySchema } from './schemas.js';

export const reportRoutes: Routes = async (app, { context }) => {
  app.post(
    '/reports',
    {
      config: { rateLimit: { max: 30, timeWindow: '1 hour' } },
      schema: { operationId: 'createReport', body: createReportBodySchema, response: noContentResponse },
    },
    (request) => createReport(context, request.userId, request.body),
  );
};
