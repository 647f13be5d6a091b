import pg from 'pg';
import { unwrapQueryError } from '../utils/errors.js';

/** Connection exceptions, insufficient resources, and a server that is starting or stopping. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57P)/;

const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

/** node-postgres gives these errors no code. */
const DRIVER_MESSAGE_PATTERN = /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect$/;

/** Whether a query failed because of the database's state and not because of its statement. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) {
    return cause.severity === 'FATAL' || UNAVAILABLE_SQLSTATE_PATTERN.test(cause.code ?? '');
  }
  if (!(cause instanceof Error)) {
    return false;
  }
  const { code = '', message } = cause as NodeJS.ErrnoException;
  return NETWORK_ERROR_CODES.includes(code) || DRIVER_MESSAGE_PATTERN.test(message);
}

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
