import type { ServerOptions } from 'node:https';
import Fastify, { type FastifyInstance } from 'fastify';
import { createRealtime } from './adapters/realtime.js';
import { apiRoutes } from './api-routes.js';
import type { Context } from './context.js';
import { registerAuthentication } from './plugins/authentication.js';
import { registerErrorHandler, sendError } from './plugins/error-handler.js';
import { registerOpenApi } from './plugins/openapi.js';
import { registerRateLimit } from './plugins/rate-limit.js';
import { createSocketServer, registerSocketHandlers } from './plugins/socket.js';
import { registerTransportSecurity } from './plugins/transport-security.js';
import { rootRoutes } from './root-routes.js';

const MAX_BODY_BYTES = 100_000;

/** A 5,000-character search in an Indian script is 45 KB once percent-encoded. */
const HTTP_OPTIONS = { maxHeaderSize: 65_536 };

export interface Dependencies extends Omit<Context, 'realtime'> {
  tls?: ServerOptions;
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-* headers are trusted. */
  trustedProxies?: string;
}

/** Builds the server without listening. Closing the server closes `dependencies.db`. */
export async function buildApp({ tls, trustedProxies, ...dependencies }: Dependencies): Promise<FastifyInstance> {
  const { db, logger } = dependencies;
  const app: FastifyInstance = Fastify({
    ...(tls ? { https: { ...tls, ...HTTP_OPTIONS } } : { http: HTTP_OPTIONS }),
    trustProxy: trustedProxies,
    loggerInstance: logger,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: sendError,
  });
  const io = await createSocketServer(app, db);
  const context: Context = { ...dependencies, realtime: createRealtime(io) };
  app.decorate('context', context);

  db.$client.on('error', (error) => logger.error({ err: error }, 'Idle database connection failed'));
  app.addHook('onClose', () => db.$client.end());

  registerErrorHandler(app);
  await registerTransportSecurity(app);
  await registerOpenApi(app);
  await registerRateLimit(app);
  registerAuthentication(app);
  registerSocketHandlers(app, io);

  for (const routes of rootRoutes) {
    app.register(routes, { context });
  }
  for (const routes of apiRoutes) {
    app.register(routes, { context, prefix: '/api/v1' });
  }
  return app;
}
