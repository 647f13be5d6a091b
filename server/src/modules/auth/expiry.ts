import { eq, lte, notExists } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { attemptCounters, passwordResetCodes, sessions, tokenPairs } from '../../db/schema/auth.js';

export async function deleteExpiredCredentials({ db, clock }: Context): Promise<void> {
  const now = clock.getNow();
  await db.delete(tokenPairs).where(lte(tokenPairs.refreshExpiresAt, now));
  await db.delete(sessions).where(notExists(db.select().from(tokenPairs).where(eq(tokenPairs.sessionId, sessions.id))));
  await db.delete(passwordResetCodes).where(lte(passwordResetCodes.expiresAt, now));
  await db.delete(attemptCounters).where(lte(attemptCounters.expiresAt, now));
}
