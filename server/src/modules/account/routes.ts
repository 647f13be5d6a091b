import type { Routes } from '../../context.js';
import { noContentResponse } from '../../utils/schemas.js';
import { deleteAccount } from './deletion.js';
import { EXPORT_RATE_LIMIT, sendExportArchive } from './export.js';
import { accountSchema, deleteAccountBodySchema, onboardingBodySchema, timeZoneBodySchema } from './schemas.js';
import { completeOnboarding, getAccount, setTimeZone } from './service.js';

export const accountRoutes: Routes = async (app, { context }) => {
  app.get(
    '/account',
    { config: { access: 'account' }, schema: { operationId: 'getAccount', response: { 200: accountSchema } } },
    (request) => getAccount(context, request.userId),
  );

  app.put(
    '/account/onboarding',
    {
      config: { access: 'account' },
      schema: { operationId: 'completeOnboarding', body: onboardingBodySchema, response: { 200: accountSchema } },
    },
    (request) => completeOnboarding(context, request.userId, request.body),
  );

  app.put(
    '/account/time-zone',
    { schema: { operationId: 'setTimeZone', body: timeZoneBodySchema, response: noContentResponse } },
    (request) => setTimeZone(context, request.userId, request.body.timeZone),
  );

  app.get(
    '/account/export',
    {
      config: { rateLimit: EXPORT_RATE_LIMIT },
      schema: { operationId: 'exportAccountData', description: "A zip of the member's data as JSON, with their files" },
    },
    (request, reply) => sendExportArchive(context, request.userId, reply),
  );

  app.post(
    '/account/deletion',
    {
      config: { access: 'account' },
      schema: { operationId: 'deleteAccount', body: deleteAccountBodySchema, response: noContentResponse },
    },
    (request) => deleteAccount(context, request.userId),
  );
};
