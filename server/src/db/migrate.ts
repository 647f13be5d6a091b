import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Database } from './client.js';

const MIGRATION_CONFIG = { migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)) };

export function applyMigrations(db: Database): Promise<void> {
  return migrate(db, MIGRATION_CONFIG);
}

async function countAppliedMigrations(db: Database): Promise<number> {
  const { rowCount: tableCount } = await db.execute(
    sql`select from pg_tables where schemaname = 'drizzle' and tablename = '__drizzle_migrations'`,
  );
  return tableCount === 0 ? 0 : db.$count(sql`drizzle.__drizzle_migrations`);
}

/** Accepts a newer schema, so that a process of the previous release can restart during an upgrade. */
export async function assertMigrationsApplied(db: Database): Promise<void> {
  const expectedCount = readMigrationFiles(MIGRATION_CONFIG).length;
  const appliedCount = await countAppliedMigrations(db);
  if (appliedCount < expectedCount) {
    throw new Error(
      `The database has ${appliedCount} of ${expectedCount} migrations. Run: node dist/cli.js apply-migrations`,
    );
  }
}
