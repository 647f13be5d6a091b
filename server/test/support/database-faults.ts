import { sql } from 'drizzle-orm';
import { expect, onTestFinished } from 'vitest';
import { getDatabaseUrl } from '../../dev/databases.js';
import { runWithDatabase } from '../../src/db/client.js';
import { APPLICATION_NAME } from './production-server.js';
import { testApp } from './test-app.js';

/** Holds each transaction that has run `operation` on a row of `tableName` until `resumeWrites` is called. */
export async function pauseWrites(operation: 'insert' | 'delete', tableName: string) {
  const connection = await testApp.db.$client.connect();
  await connection.query(`
    select pg_advisory_lock(1);
    create function pause_write() returns trigger language plpgsql set lock_timeout = 0
      as 'begin perform pg_advisory_xact_lock_shared(1); return null; end';
    create trigger pause_write after ${operation} on ${tableName} for each row execute function pause_write();
  `);
  const resumeWrites = () => connection.query('select pg_advisory_unlock_all()');
  onTestFinished(async () => {
    await resumeWrites();
    await connection.query('drop function pause_write cascade');
    connection.release();
  });

  async function countPausedWrites() {
    const { rowCount } = await connection.query(
      'select from pg_stat_activity where pg_backend_pid() = any(pg_blocking_pids(pid))',
    );
    return rowCount;
  }
  async function waitForPausedWrite() {
    await expect.poll(countPausedWrites).toBeGreaterThan(0);
  }
  return { countPausedWrites, waitForPausedWrite, resumeWrites };
}

/** Terminates the connections that the processes of `startProductionServer` have to the test's database. */
export async function dropConnections() {
  await testApp.db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = ${APPLICATION_NAME}
  `);
}

function setConnectionsAllowed(isAllowed: boolean) {
  const databaseName = sql.identifier(new URL(testApp.databaseUrl).pathname.slice(1));
  return runWithDatabase(getDatabaseUrl('postgres'), (db) =>
    db.execute(sql`alter database ${databaseName} allow_connections ${sql.raw(String(isAllowed))}`),
  );
}

/** Drops the connections and refuses new ones. Returns the function that ends the outage. */
export async function startDatabaseOutage() {
  const endOutage = async () => void (await setConnectionsAllowed(true));
  onTestFinished(endOutage);
  // Leaves an idle connection in the test's own pool for `dropConnections`.
  await testApp.db.execute(sql`select`);
  await setConnectionsAllowed(false);
  await dropConnections();
  return endOutage;
}
