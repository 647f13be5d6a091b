import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../utils/errors.js';

export async function registerTransportSecurity(app: FastifyInstance): Promise<void> {
  const { requiresHttps } = app.context.settings;
  await app.register(helmet, {
    strictTransportSecurity: requiresHttps,
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: requiresHttps ? [] : null } },
  });
  if (!requiresHttps) {
    return;
  }
  app.addHook('onRequest', async (request) => {
    // A load balancer calls /health directly, without the proxy's X-Forwarded-Proto header.
    if (request.protocol !== 'https' && request.routeOptions.url !== '/health') {
      throw new ApiError(403, 'https_required', 'Requests must use HTTPS');
    }
  });
}
