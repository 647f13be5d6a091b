import { and, eq, sql } from 'drizzle-orm';
import { buildFirmAdminCondition, buildFirmVisibilityCondition } from '../../authorization/firms.js';
import type { Database, Executor } from '../../db/client.js';
import { firmMembers, firms } from '../../db/schema/firms.js';
import { users } from '../../db/schema/users.js';
import { ApiError, requireFound } from '../../utils/errors.js';

interface FirmAccess {
  name: string;
  logoUploadId: string | null;
  isAdmin: boolean;
}

export async function requireVisibleFirm(executor: Executor, viewerId: string, firmId: string): Promise<FirmAccess> {
  const [firm] = await executor
    .select({ name: firms.name, logoUploadId: firms.logoUploadId, isAdmin: buildFirmAdminCondition(viewerId, firmId) })
    .from(firms)
    .where(and(eq(firms.id, firmId), buildFirmVisibilityCondition(firmId)));
  return requireFound(firm, 'Firm');
}

export async function requireAdministeredFirm(executor: Executor, userId: string, firmId: string): Promise<FirmAccess> {
  const firm = await requireVisibleFirm(executor, userId, firmId);
  if (!firm.isAdmin) {
    throw new ApiError(403, 'forbidden', 'The member is not an admin of firmId');
  }
  return firm;
}

/** Runs `operation` in a transaction during which the firm's name, admins and members cannot change. */
export function runWithFirmLock<Result>(
  db: Database,
  firmId: string,
  operation: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (transaction) => {
    await transaction.execute(sql`select from ${firms} where ${firms.id} = ${firmId} for no key update`);
    return operation(transaction);
  });
}

export async function listActiveAdminIds(executor: Executor, firmId: string): Promise<string[]> {
  const admins = await executor
    .select({ id: users.id })
    .from(firmMembers)
    .innerJoin(users, eq(users.id, firmMembers.userId))
    .where(and(eq(firmMembers.firmId, firmId), eq(firmMembers.isAdmin, true), eq(users.isActive, true)));
  return admins.map(({ id }) => id);
}
