import { and, eq, isNull } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { users } from '../../db/schema/users.js';

export async function setStaffRole(executor: Executor, email: string, isStaff: boolean): Promise<void> {
  const { rowCount } = await executor
    .update(users)
    .set({ isStaff })
    .where(and(eq(users.email, email.trim().toLowerCase()), isNull(users.deletedAt)));
  if (rowCount === 0) {
    throw new Error(`No account has the email address "${email}"`);
  }
}
