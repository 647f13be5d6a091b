import { setTimeout as waitForDelay } from 'node:timers/promises';
import { millisecondsInHour } from 'date-fns/constants';
import type { FastifyInstance } from 'fastify';
import pg from 'pg';
import PgBoss from 'pg-boss';
import type { Context } from '../context.js';
import { acquireTransactionLock } from '../db/locks.js';
import { deleteStaleTemporaryDirectories } from '../modules/files/temporary-files.js';
import { isDatabaseUnavailable } from '../utils/service-errors.js';
import { workers } from './registry.js';
import type { Worker } from './worker.js';

const STOP_TIMEOUT_MS = 5000;
const RETRY_DELAY_MS = 1000;

/** pg-boss does not await the statement that completes a job, so its rejection in an outage would end the process. */
async function executeWhenAvailable(pool: pg.Pool, text: string, values: unknown[]): Promise<pg.QueryResult> {
  while (true) {
    try {
      return await pool.query(text, values);
    } catch (error) {
      if (!isDatabaseUnavailable(error)) {
        throw error;
      }
      await waitForDelay(RETRY_DELAY_MS);
    }
  }
}

/** Skips the run while another is in progress. The lock ends with its connection, so a killed process frees it. */
async function runExclusively(context: Context, worker: Worker): Promise<void> {
  const connection = new pg.Client(context.db.$client.options);
  connection.on('error', (error) => context.logger.warn({ err: error, worker: worker.name }, 'Worker lock was lost'));
  await connection.connect();
  try {
    const { rowCount } = await connection.query('select where pg_try_advisory_lock(hashtextextended($1, 0))', [
      `worker:${worker.name}`,
    ]);
    if (rowCount === 1) {
      await worker.run(context);
    }
  } finally {
    await connection.end();
  }
}

async function scheduleWorker(context: Context, boss: PgBoss, worker: Worker): Promise<void> {
  // The policy `short` keeps one waiting job and ignores active ones, which a killed process leaves behind.
  await boss.createQueue(worker.name, { name: worker.name, policy: 'short', retryLimit: 0 });
  await boss.schedule(worker.name, worker.cron);
  await boss.work(worker.name, () =>
    runExclusively(context, worker).catch((error: unknown) =>
      context.logger.error({ err: error, worker: worker.name }, 'Worker failed'),
    ),
  );
}

/** Temporary files are local to a host, so every process does this itself: at its start, then hourly. */
function registerTemporaryFileCleanup(app: FastifyInstance): void {
  const runCleanup = (): Promise<void> =>
    deleteStaleTemporaryDirectories().catch((error: unknown) =>
      app.log.error({ err: error }, 'Temporary file cleanup failed'),
    );
  const timer = setInterval(runCleanup, millisecondsInHour).unref();
  app.addHook('onReady', async () => runCleanup());
  app.addHook('preClose', async () => clearInterval(timer));
}

/** Runs each worker on its schedule, in one server process at a time. */
export function registerWorkers(app: FastifyInstance): void {
  const { context } = app;
  const { db, logger } = context;
  const boss = new PgBoss({ db: { executeSql: (text, values) => executeWhenAvailable(db.$client, text, values) } });
  boss.on('error', (error) => logger.error({ err: error }, 'Work queue failed'));

  app.addHook('onReady', () =>
    db.transaction(async (transaction) => {
      // Creating a queue alters shared tables, so processes that start together take turns.
      await acquireTransactionLock(transaction, 'register-workers');
      await boss.start();
      for (const worker of workers) {
        await scheduleWorker(context, boss, worker);
      }
    }),
  );
  app.addHook('preClose', () => boss.stop({ timeout: STOP_TIMEOUT_MS }));
  registerTemporaryFileCleanup(app);
}
