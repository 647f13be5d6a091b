import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or an open transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;

export function openDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation takes longer than any query here takes to execute.
    options: '-c jit=off',
  });
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Opens the database for the duration of `operation`. */
export async function runWithDatabase<Result>(
  databaseUrl: string,
  operation: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = openDatabase(databaseUrl);
  try {
    await assertDatabaseReachable(db);
    return await operation(db);
  } finally {
    await db.$client.end();
  }
}

export async function assertDatabaseReachable(db: Database): Promise<void> {
  try {
    await db.$client.query('select 1');
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL (${message || code}). Start it, or set DATABASE_URL to postgres://user:password@host:port/database.`,
      { cause },
    );
  }
}
