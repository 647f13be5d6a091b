import formBody from '@fastify/formbody';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Routes } from '../../context.js';
import { convertServiceError } from '../../utils/service-errors.js';
import { signInBodySchema } from '../auth/schemas.js';
import { pageOptions, registerViews, SEE_OTHER } from '../web/views.js';
import { registerDataRoutes } from './data-routes.js';
import { getAccountOverview } from './overview.js';
import { endWebSession, findWebSession, registerWebSession, startWebSession } from './web-session.js';

const EXPIRED_FORM_MESSAGE = 'That form had expired. Please try again.';

const ERROR_MESSAGES: Record<string, string> = {
  invalid_credentials: 'That email and password do not match an account.',
  too_many_attempts: 'Too many attempts. Try again in 15 minutes.',
  account_suspended: 'This account is suspended.',
  FST_ERR_VALIDATION: 'Enter your email address and password.',
  FST_CSRF_MISSING_SECRET: EXPIRED_FORM_MESSAGE,
  FST_CSRF_INVALID_TOKEN: EXPIRED_FORM_MESSAGE,
};

const submittedEmailSchema = z.object({ email: z.string() }).catch({ email: '' });

function renderSignIn(request: FastifyRequest, reply: FastifyReply, errorMessage?: string): Promise<string> {
  const { email } = submittedEmailSchema.parse(request.body);
  return reply.viewAsync('sign-in', { title: 'Sign in', email, errorMessage, csrfToken: reply.generateCsrf() });
}

function renderError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): Promise<string> {
  const { statusCode = convertServiceError(error).statusCode, code } = error;
  if (statusCode >= 500) {
    request.log.error({ err: error, req: request }, 'Request failed');
  }
  reply.status(statusCode);
  return code in ERROR_MESSAGES
    ? renderSignIn(request, reply, ERROR_MESSAGES[code])
    : reply.viewAsync('error', { title: 'This didn’t load', isRateLimited: statusCode === 429 });
}

export const accountPageRoutes: Routes = async (app, { context }) => {
  await app.register(formBody);
  await registerViews(app);
  await registerWebSession(app);
  app.setErrorHandler(renderError);
  app.addHook('onSend', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  await app.register(registerDataRoutes);

  app.get('/manage-plan', pageOptions, (_request, reply) =>
    reply.redirect(context.settings.managePlanUrl ?? '/account'),
  );

  app.get('/account', pageOptions, async (request, reply) => {
    const session = await findWebSession(context, request);
    if (!session) {
      return renderSignIn(request, reply);
    }
    const overview = await getAccountOverview(context, session.userId);
    return reply.viewAsync('account', { ...overview, title: 'Your account', csrfToken: reply.generateCsrf() });
  });

  app.post(
    '/account/sign-in',
    { ...pageOptions, schema: { hide: true, body: signInBodySchema }, preValidation: app.csrfProtection },
    async (request, reply) => {
      await startWebSession(context, reply, request.body);
      return reply.redirect('/account', SEE_OTHER);
    },
  );

  app.post('/account/sign-out', { ...pageOptions, preValidation: app.csrfProtection }, async (request, reply) => {
    await endWebSession(context, request, reply);
    return reply.redirect('/account', SEE_OTHER);
  });
};
