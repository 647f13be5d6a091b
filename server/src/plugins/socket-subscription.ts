import type pg from 'pg';

/**
 * The part of `pool` that the socket adapter uses. The adapter calls `connect` only to run LISTEN, at its start
 * and after a lost connection. It has no event for that, so this calls `onSubscribed` each time LISTEN has run.
 */
export function createAdapterPool(pool: pg.Pool, onSubscribed: () => void): pg.Pool {
  async function acquireConnection(): Promise<pg.PoolClient> {
    const connection = await pool.connect();
    // The adapter reconnects after a failed LISTEN and again on `end`, and would then deliver each event twice.
    const cancelSecondReconnection = (): void => void connection.removeAllListeners('end');
    connection.once('error', cancelSecondReconnection);
    connection.once('drain', () => {
      connection.off('error', cancelSecondReconnection);
      onSubscribed();
    });
    return connection;
  }
  return { query: pool.query.bind(pool), connect: acquireConnection } as pg.Pool;
}
