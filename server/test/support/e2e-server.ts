import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import { seedDatabaseIfEmpty } from '../../dev/seed/seed-database.js';
import { createTemporaryApp } from '../../dev/temporary-app.js';
import { workers } from '../../src/workers/registry.js';

// Playwright forks this file. It serves the API, the exported app and the /test control routes from one origin.
const { app, context, db, clock, mailer, databaseUrl, destroyApp } = await createTemporaryApp();
const routeOptions = { config: { access: 'public' }, helmet: false } as const;

await app.register(async (scope) => {
  await scope.register(fastifyStatic, { root: process.env.E2E_BUNDLE_DIRECTORY, serve: false });
  scope.get('/*', routeOptions, (request, reply) =>
    reply.sendFile(extname(request.params['*']) ? request.params['*'] : 'index.html'),
  );

  scope.post('/test/clock', routeOptions, async (request) => clock.advanceTime(request.body.durationMs));
  scope.delete('/test/clock', routeOptions, async () => clock.resetTime());
  scope.get('/test/mail', routeOptions, async (request) => mailer.getMessagesTo(request.query.email));
  scope.post('/test/sql', routeOptions, async (request) => (await db.$client.query(request.body)).rows);
  scope.post('/test/workers', routeOptions, async () => {
    for (const worker of workers) {
      await worker.run(context);
    }
  });
});

if (process.argv.includes('--seed')) {
  await seedDatabaseIfEmpty(context);
}
process.once('disconnect', async () => {
  app.server.closeAllConnections();
  await destroyApp();
  process.exit();
});
process.send({ url: await app.listen({ host: '127.0.0.1', port: 0 }), databaseUrl });
