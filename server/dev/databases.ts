import { sql } from 'drizzle-orm';
import { runWithDatabase } from '../src/db/client.js';
import { applyMigrations } from '../src/db/migrate.js';
import { environment } from './environment.js';

/** The URL of `databaseName` on the PostgreSQL server of DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(environment.DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export function createDatabaseIfMissing(databaseName: string, templateName = 'template0'): Promise<void> {
  return runWithDatabase(getDatabaseUrl('postgres'), async (db) => {
    const { rowCount } = await db.execute(sql`select from pg_database where datname = ${databaseName}`);
    if (rowCount === 0) {
      await db.execute(
        sql`create database ${sql.identifier(databaseName)} template ${sql.identifier(templateName)} encoding 'UTF8'`,
      );
    }
  });
}

export async function createMigratedDatabase(databaseName: string): Promise<void> {
  await createDatabaseIfMissing(databaseName);
  await runWithDatabase(getDatabaseUrl(databaseName), applyMigrations);
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runWithDatabase(getDatabaseUrl('postgres'), async (db) => {
    await db.execute(sql`drop database if exists ${sql.identifier(databaseName)} with (force)`);
  });
}
