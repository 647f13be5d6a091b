import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { users } from '../../db/schema/users.js';
import { requireFound } from '../../utils/errors.js';

/** Serializes changes to one member's profile and verification until `transaction` ends. */
export async function lockMember(transaction: Executor, userId: string): Promise<{ name: string }> {
  const [member] = await transaction
    .select({ name: users.name })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return requireFound(member, 'Member');
}
