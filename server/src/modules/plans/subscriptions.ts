import { and, eq, isNull } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { subscriptions, type Plan } from '../../db/schema/plans.js';
import { users } from '../../db/schema/users.js';

/** Replaces the member's subscription. A downgrade deletes nothing. */
export async function setPlan(executor: Executor, email: string, plan: Plan, expiresAt: Date | null): Promise<void> {
  const [user] = await executor
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.email, email.trim().toLowerCase()), isNull(users.deletedAt)));
  if (!user) {
    throw new Error(`No member has the email ${email}`);
  }
  await executor
    .insert(subscriptions)
    .values({ userId: user.id, plan, expiresAt })
    .onConflictDoUpdate({ target: subscriptions.userId, set: { plan, expiresAt } });
}
