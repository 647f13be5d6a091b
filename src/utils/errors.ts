import { ERROR_MESSAGES } from '../constants/errorMessages';

/** A failed request. `status` is 0 when no response arrived. */
export class RequestError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof RequestError ? error.code : 'unknown';
}

/** True when the same request may succeed later. */
export function isRetryableError(error: unknown): boolean {
  return !(error instanceof RequestError) || error.status === 0 || error.status >= 500 || error.code === 'rate_limited';
}

/** The text that a member sees for `error`. */
export function describeError(error: unknown): string {
  return ERROR_MESSAGES[getErrorCode(error)] ?? 'Something went wrong. Please try again.';
}
