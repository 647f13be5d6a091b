import { z } from 'zod';
import type { Routes } from '../../context.js';
import { pageQuerySchema } from '../../utils/pagination.js';
import { idSchema, noContentResponse } from '../../utils/schemas.js';
import { applyModerationAction, listSuspensions } from './member-actions.js';
import { decideReport, listOpenReports } from './review.js';
import {
  moderationActionBodySchema,
  reportDecisionBodySchema,
  reportPageSchema,
  suspensionPageSchema,
} from './schemas.js';

const config = { access: 'staff' } as const;

export const moderationRoutes: Routes = async (app, { context }) => {
  app.get(
    '/review/reports',
    {
      config,
      schema: { operationId: 'listOpenReports', querystring: pageQuerySchema, response: { 200: reportPageSchema } },
    },
    (request) => listOpenReports(context, request.userId, request.query),
  );

  app.put(
    '/review/reports/:reportId/decision',
    {
      config,
      schema: {
        operationId: 'decideReport',
        params: z.object({ reportId: idSchema }),
        body: reportDecisionBodySchema,
        response: noContentResponse,
      },
    },
    (request) => decideReport(context, request.userId, request.params.reportId, request.body),
  );

  app.get(
    '/review/suspensions',
    {
      config,
      schema: { operationId: 'listSuspensions', querystring: pageQuerySchema, response: { 200: suspensionPageSchema } },
    },
    (request) => listSuspensions(context, request.query),
  );

  app.post(
    '/review/member-actions',
    {
      config,
      schema: { operationId: 'applyModerationAction', body: moderationActionBodySchema, response: noContentResponse },
    },
    (request) => applyModerationAction(context, request.userId, request.body),
  );
};
