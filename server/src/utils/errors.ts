import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { z } from 'zod';

export const errorBodySchema = z
  .object({ code: z.string(), message: z.string(), details: z.record(z.string(), z.unknown()).optional() })
  .meta({ id: 'ErrorBody' });

export type ErrorBody = z.output<typeof errorBodySchema>;

/** An expected refusal. The app maps `code` to the text that members see. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

/** Returns `value`, or throws the 404 that hidden and missing resources share. */
export function requireFound<Value>(value: Value | null | undefined, resourceName: string): Value {
  if (value === null || value === undefined) {
    throw new ApiError(404, 'not_found', `${resourceName} not found`);
  }
  return value;
}

/** Drizzle's wrapper holds the query parameters, which must not reach a log or a response. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.constraint === constraintName;
}

const FOREIGN_KEY_VIOLATION = '23503';

export function isForeignKeyViolation(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.code === FOREIGN_KEY_VIOLATION;
}

export function getErrorMessage(error: unknown): string {
  const cause = unwrapQueryError(error);
  return cause instanceof Error ? cause.message : String(cause);
}

/** Ends an entry point with the error's message and exit code 1. */
export function exitWithError(error: unknown): never {
  console.error(getErrorMessage(error));
  process.exit(1);
}
