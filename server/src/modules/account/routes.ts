import type { Routes } from '../../context.js';
import { noContentResponse } from '../../utils/schemas.js';
import { accountSchema, onboardingBodySchema, timeZoneBodySchema } from './schemas.js';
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
};
