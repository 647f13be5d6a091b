import type pg from 'pg';

/**
 * Frees the pool slot of a connection that fails while checked out. The pool watches idle connections only, and
 * neither the socket adapter nor a Drizzle transaction whose BEGIN failed releases its connection.
 */
export function discardFailedConnections(pool: pg.Pool): void {
  const checkedOutClients = new WeakSet<pg.PoolClient>();
  pool.on('acquire', (client) => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', (client) => {
    client.on('error', (error) => {
      if (checkedOutClients.has(client)) {
        client.release(error);
        // The holder may still call `release`, and the pool's own function throws on a second call.
        client.release = () => undefined;
      }
    });
  });
}
