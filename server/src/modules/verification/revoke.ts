import { and, eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { users } from '../../db/schema/users.js';
import { verificationRequests } from '../../db/schema/verification.js';

async function clearBadge(executor: Executor, userId: string): Promise<void> {
  await executor.update(users).set({ isVerified: false }).where(eq(users.id, userId));
}

/** Removes the badge on a staff decision. The caller sends the `badge_revoked` notification after its commit. */
export async function revokeVerification(executor: Executor, userId: string, reason: string, now: Date): Promise<void> {
  await clearBadge(executor, userId);
  await executor
    .update(verificationRequests)
    .set({ status: 'revoked', reason, revokedAt: now })
    .where(and(eq(verificationRequests.userId, userId), eq(verificationRequests.status, 'approved')));
}

/** Removes the badge and cancels a pending request, because the member changed what staff check. */
export async function cancelVerification(executor: Executor, userId: string): Promise<void> {
  await clearBadge(executor, userId);
  await executor
    .update(verificationRequests)
    .set({ status: 'cancelled' })
    .where(and(eq(verificationRequests.userId, userId), inArray(verificationRequests.status, ['pending', 'approved'])));
}
