import pg from 'pg';
import { BlobStoreError } from '../adapters/blob-store.js';
import { ApiError, isForeignKeyViolation, unwrapQueryError } from './errors.js';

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

/** Converts what a service function threw. The details of an unexpected error stay out of the result. */
export function convertServiceError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isForeignKeyViolation(error)) {
    return new ApiError(404, 'not_found', 'A referenced resource was deleted during the request');
  }
  if (error instanceof BlobStoreError) {
    return new ApiError(503, 'blob_store_unavailable', 'The blob store is unavailable');
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, 'database_unavailable', 'The database does not answer');
  }
  return new ApiError(500, 'internal_error', 'Internal server error');
}
