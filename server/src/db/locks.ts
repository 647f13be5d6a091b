import { sql } from 'drizzle-orm';
import type { Executor } from './client.js';

/** Waits for the other transactions that hold `key`, then holds it until `transaction` ends. */
export async function acquireTransactionLock(transaction: Executor, key: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}
