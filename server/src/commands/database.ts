import { databaseEnvironmentSchema, parseEnvironment } from '../config.js';
import { runWithDatabase, type Database } from '../db/client.js';

/** Runs a command's `operation` on the database at DATABASE_URL. */
export function runWithConfiguredDatabase(operation: (db: Database) => Promise<void>): Promise<void> {
  return runWithDatabase(parseEnvironment(databaseEnvironmentSchema, process.env).DATABASE_URL, operation);
}
