import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

/** Lets the browser preview, which has another origin, call the API and frame the PDF viewer. */
export function allowBrowserPreview(app: FastifyInstance): void {
  app.addHook('onRoute', (route) => {
    if (route.method === 'OPTIONS') {
      route.config = { ...route.config, access: 'public' };
    }
  });
  app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 600, exposedHeaders: '*' });
  // Authentication runs before the CORS hook, so a 401 needs the header set here.
  app.addHook('onSend', async (_request, reply) => {
    reply.header('access-control-allow-origin', '*');
    reply.raw.removeHeader('cross-origin-resource-policy');
    reply.raw.removeHeader('x-frame-options');
  });
}
