import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { deleteAccount } from '../account/deletion.js';
import { EXPORT_RATE_LIMIT, sendExportArchive } from '../account/export.js';
import { deleteAccountBodySchema } from '../account/schemas.js';
import { pageOptions, SEE_OTHER } from '../web/views.js';
import { findWebSession } from './web-session.js';

function renderDeletionForm(reply: FastifyReply, errorMessage?: string): Promise<string> {
  return reply.viewAsync('delete-account', { title: 'Your account', errorMessage, csrfToken: reply.generateCsrf() });
}

/** Export and deletion. Each needs a web session. */
export async function registerDataRoutes(app: FastifyInstance): Promise<void> {
  const { context } = app;

  // Runs before the rate limiter, which counts by `request.userId`.
  app.addHook('onRequest', async (request: FastifyRequest, reply: FastifyReply) => {
    const session = await findWebSession(context, request);
    if (!session) {
      return reply.redirect('/account', SEE_OTHER);
    }
    request.userId = session.userId;
  });

  app.get(
    '/account/export',
    { ...pageOptions, config: { ...pageOptions.config, rateLimit: EXPORT_RATE_LIMIT } },
    (request, reply) => sendExportArchive(context, request.userId, reply),
  );

  app.post('/account/deletion', { ...pageOptions, preValidation: app.csrfProtection }, async (request, reply) => {
    if (!deleteAccountBodySchema.safeParse(request.body).success) {
      return renderDeletionForm(reply.status(400), 'Nothing was deleted. Type DELETE in capital letters.');
    }
    await deleteAccount(context, request.userId);
    return reply.viewAsync('account-deleted', { title: 'Goodbye' });
  });
}
