import type { Context } from '../context.js';
import { ApiError } from '../utils/errors.js';

const WINDOW_MS = 60_000;

/** Counts one handshake or event of `key`, a member's id or a token's hash. Throws `rate_limited` over the limit. */
export type SocketRateLimiter = (key: string) => void;

/** A fixed window per process, shared by all sockets of a member and separate from their HTTP limit. */
export function createSocketRateLimiter({ clock, settings }: Context): SocketRateLimiter {
  const eventCounts = new Map<string, number>();
  let currentWindowIndex = 0;
  return (key) => {
    const windowIndex = Math.floor(clock.getNow().getTime() / WINDOW_MS);
    if (windowIndex !== currentWindowIndex) {
      currentWindowIndex = windowIndex;
      eventCounts.clear();
    }
    const eventCount = (eventCounts.get(key) ?? 0) + 1;
    eventCounts.set(key, eventCount);
    if (eventCount > settings.memberRequestsPerMinute) {
      throw new ApiError(429, 'rate_limited', `More than ${settings.memberRequestsPerMinute} socket events a minute`);
    }
  };
}
