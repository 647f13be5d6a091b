import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';
import { getErrorMessage, unwrapQueryError } from './errors.js';

/** Logs omit headers, bodies, query strings and SQL parameters: they hold tokens and members' text. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  const serializers = {
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    err: (error: unknown) => {
      const cause = unwrapQueryError(error);
      return { message: getErrorMessage(cause), stack: cause instanceof Error ? cause.stack : undefined };
    },
  };
  return pino({ level, serializers }, destination);
}
