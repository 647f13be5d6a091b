import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import type { Executor } from '../../src/db/client.js';
import { definePreparedQuery } from '../../src/db/queries.js';
import { orphanedBlobs } from '../../src/db/schema/files.js';
import { runTransaction, runWithCustomPlans } from '../../src/db/transactions.js';
import { setUpTestApp, testApp } from '../support/test-app.js';

setUpTestApp();

const getInsertQuery = definePreparedQuery((db) =>
  db
    .insert(orphanedBlobs)
    .values({ key: sql`gen_random_uuid()`, deletableAt: new Date(0) })
    .prepare('insert_test_row'),
);

async function insertAndFail(transaction: Executor) {
  await getInsertQuery(transaction).execute();
  throw new Error('Operation failed');
}

async function getPlanCacheMode(executor: Executor) {
  const { rows } = await executor.execute(sql`show plan_cache_mode`);
  return rows[0]?.plan_cache_mode;
}

it('rolls back a prepared query when the operation throws', async () => {
  await expect(runTransaction(testApp.db, insertAndFail)).rejects.toThrow('Operation failed');

  expect(await testApp.db.$count(orphanedBlobs)).toBe(0);
});

it('releases the connection of each failed transaction', async () => {
  const transactionCount = testApp.db.$client.options.max + 1;

  await Promise.allSettled(Array.from({ length: transactionCount }, () => runTransaction(testApp.db, insertAndFail)));

  expect(testApp.db.$client.idleCount).toBeGreaterThan(0);
});

it('builds a prepared query once for consecutive transactions on a connection', async () => {
  const getQuery = () => runTransaction(testApp.db, async (transaction) => getInsertQuery(transaction));

  expect(await getQuery()).toBe(await getQuery());
});

it('uses custom plans only for the duration of runWithCustomPlans', async () => {
  expect(await runWithCustomPlans(testApp.db, getPlanCacheMode)).toBe('force_custom_plan');
  expect(await getPlanCacheMode(testApp.db)).toBe('force_generic_plan');
});
