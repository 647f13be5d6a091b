import type { Routes } from '../../context.js';
import { pageQuerySchema } from '../../utils/pagination.js';
import { noContentResponse } from '../../utils/schemas.js';
import { jobParamsSchema } from '../jobs/schemas.js';
import { getApplication, listJobApplications, listOwnApplications } from './queries.js';
import {
  applicantsQuerySchema,
  applicationParamsSchema,
  applicationSchema,
  createApplicationBodySchema,
  receivedApplicationPageSchema,
  reviewBodySchema,
  sentApplicationPageSchema,
} from './schemas.js';
import { createApplication, reviewApplication, withdrawApplication } from './service.js';

export const applicationRoutes: Routes = async (app, { context }) => {
  app.post(
    '/jobs/:jobId/applications',
    {
      schema: {
        operationId: 'createApplication',
        params: jobParamsSchema,
        body: createApplicationBodySchema,
        response: { 200: applicationSchema },
      },
    },
    (request) => createApplication(context, request.userId, request.params.jobId, request.body),
  );

  app.get(
    '/jobs/:jobId/applications',
    {
      schema: {
        operationId: 'listJobApplications',
        params: jobParamsSchema,
        querystring: applicantsQuerySchema,
        response: { 200: receivedApplicationPageSchema },
      },
    },
    (request) => listJobApplications(context, request.userId, request.params.jobId, request.query),
  );

  app.get(
    '/account/applications',
    {
      schema: {
        operationId: 'listOwnApplications',
        querystring: pageQuerySchema,
        response: { 200: sentApplicationPageSchema },
      },
    },
    (request) => listOwnApplications(context, request.userId, request.query),
  );

  app.get(
    '/applications/:applicationId',
    {
      schema: { operationId: 'getApplication', params: applicationParamsSchema, response: { 200: applicationSchema } },
    },
    (request) => getApplication(context, request.userId, request.params.applicationId),
  );

  app.put(
    '/applications/:applicationId/status',
    {
      schema: {
        operationId: 'reviewApplication',
        params: applicationParamsSchema,
        body: reviewBodySchema,
        response: { 200: applicationSchema },
      },
    },
    (request) => reviewApplication(context, request.userId, request.params.applicationId, request.body.status),
  );

  app.put(
    '/applications/:applicationId/withdrawal',
    { schema: { operationId: 'withdrawApplication', params: applicationParamsSchema, response: noContentResponse } },
    (request) => withdrawApplication(context, request.userId, request.params.applicationId),
  );
};
