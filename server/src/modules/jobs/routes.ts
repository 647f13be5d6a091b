import type { Routes } from '../../context.js';
import { pageQuerySchema } from '../../utils/pagination.js';
import { firmParamsSchema } from '../firms/schemas.js';
import { getJob, listFirmJobs, listManagedJobs, searchJobs } from './queries.js';
import {
  createJobBodySchema,
  jobBodySchema,
  jobPageSchema,
  jobParamsSchema,
  jobSchema,
  jobSearchQuerySchema,
  jobStatusBodySchema,
} from './schemas.js';
import { createJob, setJobStatus, updateJob } from './service.js';

export const jobRoutes: Routes = async (app, { context }) => {
  app.get(
    '/jobs',
    { schema: { operationId: 'searchJobs', querystring: jobSearchQuerySchema, response: { 200: jobPageSchema } } },
    (request) => searchJobs(context, request.userId, request.query),
  );

  app.get(
    '/firms/:firmId/jobs',
    {
      schema: {
        operationId: 'listFirmJobs',
        params: firmParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: jobPageSchema },
      },
    },
    (request) => listFirmJobs(context, request.userId, request.params.firmId, request.query),
  );

  app.get(
    '/account/jobs',
    { schema: { operationId: 'listManagedJobs', querystring: pageQuerySchema, response: { 200: jobPageSchema } } },
    (request) => listManagedJobs(context, request.userId, request.query),
  );

  app.post(
    '/jobs',
    { schema: { operationId: 'createJob', body: createJobBodySchema, response: { 200: jobSchema } } },
    (request) => createJob(context, request.userId, request.body),
  );

  app.get(
    '/jobs/:jobId',
    { schema: { operationId: 'getJob', params: jobParamsSchema, response: { 200: jobSchema } } },
    (request) => getJob(context, request.userId, request.params.jobId),
  );

  app.put(
    '/jobs/:jobId',
    {
      schema: { operationId: 'updateJob', params: jobParamsSchema, body: jobBodySchema, response: { 200: jobSchema } },
    },
    (request) => updateJob(context, request.userId, request.params.jobId, request.body),
  );

  app.put(
    '/jobs/:jobId/status',
    {
      schema: {
        operationId: 'setJobStatus',
        params: jobParamsSchema,
        body: jobStatusBodySchema,
        response: { 200: jobSchema },
      },
    },
    (request) => setJobStatus(context, request.userId, request.params.jobId, request.body.status),
  );
};
