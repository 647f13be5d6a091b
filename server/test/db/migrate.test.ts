import { sql } from 'drizzle-orm';
import { expect, inject, it, onTestFinished } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/databases.js';
import { runWithDatabase } from '../../src/db/client.js';
import { assertMigrationsApplied } from '../../src/db/migrate.js';

async function createDatabase(templateName?: string) {
  const databaseName = `${inject('templateName')}_migrate`;
  await createDatabaseIfMissing(databaseName, templateName);
  onTestFinished(() => dropDatabase(databaseName));
  return getDatabaseUrl(databaseName);
}

it('names the command to run for an empty database', async () => {
  await expect(runWithDatabase(await createDatabase(), assertMigrationsApplied)).rejects.toThrow('apply-migrations');
});

it('refuses a database that lacks the last migration', async () => {
  await runWithDatabase(await createDatabase(inject('templateName')), async (db) => {
    await db.execute(
      sql`delete from drizzle.__drizzle_migrations where id = (select max(id) from drizzle.__drizzle_migrations)`,
    );

    await expect(assertMigrationsApplied(db)).rejects.toThrow('apply-migrations');
  });
});
