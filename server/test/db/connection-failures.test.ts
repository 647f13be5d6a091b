import { expect, inject, it, onTestFinished } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/databases.js';
import { runWithDatabase } from '../../src/db/client.js';

it('frees the pool slot of a failed connection that its holder never releases', async () => {
  const databaseName = `${inject('templateName')}_pool`;
  await createDatabaseIfMissing(databaseName);
  onTestFinished(() => dropDatabase(databaseName));

  await runWithDatabase(getDatabaseUrl(databaseName), async ({ $client: pool }) => {
    const connection = await pool.connect();

    await expect(connection.query('select pg_terminate_backend(pg_backend_pid())')).rejects.toThrow('terminating');

    await expect.poll(() => pool.totalCount).toBe(0);
  });
});
