import type pg from 'pg';

/** Resolves with the socket adapter's next connection once it has run LISTEN. The adapter has no event for this. */
export function waitForSubscription(pool: pg.Pool): Promise<pg.PoolClient> {
  return new Promise((resolve) => {
    function inspectConnection(connection: pg.PoolClient): void {
      connection.once('drain', () => {
        if (connection.listenerCount('notification') > 0) {
          pool.off('acquire', inspectConnection);
          resolve(connection);
        }
      });
    }
    pool.on('acquire', inspectConnection);
  });
}

/** Calls `onRestored` each time the adapter has replaced a lost connection, starting with `connection`. */
export function watchSubscription(pool: pg.Pool, connection: pg.PoolClient, onRestored: () => void): void {
  connection.once('end', async () => {
    watchSubscription(pool, await waitForSubscription(pool), onRestored);
    onRestored();
  });
}
