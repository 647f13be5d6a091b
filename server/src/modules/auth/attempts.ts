import { hash } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getOnlyRow } from '../../db/queries.js';
import { attemptCounters } from '../../db/schema/auth.js';
import { ApiError } from '../../utils/errors.js';

const WINDOW_MINUTES = 15;

/** Limits are per email address, not per IP address, which a whole court building may share. */
const MAX_ATTEMPTS = { password: 10, reset_request: 3, reset_code: 5 };

type AttemptKind = keyof typeof MAX_ATTEMPTS;

const hashKey = (kind: AttemptKind, email: string): string => hash('sha256', `${kind}:${email}`);

/** Counts an attempt before it is checked, so concurrent requests cannot exceed the limit. */
export async function recordAttempt({ db, clock }: Context, kind: AttemptKind, email: string): Promise<void> {
  const now = clock.getNow();
  const isExpired = sql`${attemptCounters.expiresAt} <= ${now}`;
  const counter = await db
    .insert(attemptCounters)
    .values({ keyHash: hashKey(kind, email), attemptCount: 1, expiresAt: addMinutes(now, WINDOW_MINUTES) })
    .onConflictDoUpdate({
      target: attemptCounters.keyHash,
      set: {
        attemptCount: sql`case when ${isExpired} then 1 else ${attemptCounters.attemptCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${attemptCounters.expiresAt} end`,
      },
    })
    .returning()
    .then(getOnlyRow);
  if (counter.attemptCount > MAX_ATTEMPTS[kind]) {
    throw new ApiError(
      429,
      'too_many_attempts',
      `More than ${MAX_ATTEMPTS[kind]} ${kind} attempts in ${WINDOW_MINUTES} minutes`,
      {
        retryAt: counter.expiresAt,
      },
    );
  }
}

export async function clearAttempts({ db }: Context, kind: AttemptKind, email: string): Promise<void> {
  await db.delete(attemptCounters).where(eq(attemptCounters.keyHash, hashKey(kind, email)));
}
