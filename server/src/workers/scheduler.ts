import type { FastifyInstance } from 'fastify';
import PgBoss from 'pg-boss';
import { workers } from './registry.js';

const STOP_TIMEOUT_MS = 5000;

/** Runs each worker on its schedule, in one server process at a time. */
export function registerWorkers(app: FastifyInstance): void {
  const { context } = app;
  const boss = new PgBoss({ db: { executeSql: (text, values) => context.db.$client.query(text, values) } });
  boss.on('error', (error) => context.logger.error({ err: error }, 'Work queue failed'));

  app.addHook('onReady', async () => {
    await boss.start();
    for (const worker of workers) {
      await boss.createQueue(worker.name, { name: worker.name, policy: 'stately', retryLimit: 0 });
      await boss.schedule(worker.name, worker.cron);
      await boss.work(worker.name, async () => {
        await worker
          .run(context)
          .catch((error: unknown) => context.logger.error({ err: error, worker: worker.name }, 'Worker failed'));
      });
    }
  });
  app.addHook('preClose', () => boss.stop({ timeout: STOP_TIMEOUT_MS }));
}
