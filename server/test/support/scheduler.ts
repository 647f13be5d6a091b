import Fastify from 'fastify';
import PgBoss from 'pg-boss';
import { expect, onTestFinished } from 'vitest';
import { registerWorkers } from '../../src/workers/scheduler.js';
import type { Worker } from '../../src/workers/worker.js';
import { testApp } from './test-app.js';

/** Makes the test's own process take scheduled work until the test ends. */
export async function startScheduler() {
  const app = Fastify().decorate('context', testApp.context);
  registerWorkers(app);
  onTestFinished(() => app.close());
  await app.ready();
}

/** Queues a run of `worker` without waiting for its schedule. Returns a function that reads the job's state. */
export async function enqueueWorkerRun(worker: Worker) {
  const boss = new PgBoss({ db: { executeSql: (text, values) => testApp.db.$client.query(text, values) } });
  let jobId: string | null;
  // The queue refuses a job while a scheduled one is waiting.
  await expect.poll(async () => (jobId = await boss.send(worker.name, {}))).not.toBeNull();
  return async () => (await boss.getJobById(worker.name, jobId)).state;
}
