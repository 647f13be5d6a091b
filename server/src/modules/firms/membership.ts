import { and, eq, type SQL } from 'drizzle-orm';
import { buildMemberVisibilityCondition } from '../../authorization/members.js';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/client.js';
import { firmMembers } from '../../db/schema/firms.js';
import { users } from '../../db/schema/users.js';
import { ApiError, requireFound } from '../../utils/errors.js';
import { listActiveAdminIds, requireAdministeredFirm, requireVisibleFirm, runWithFirmLock } from './access.js';
import { updateMembershipNotifications, type MembershipChange, type MembershipKey } from './notifications.js';
import type { Membership } from './schemas.js';

export const MAX_PENDING_INVITATIONS = 100;

function buildMembershipCondition({ firmId, memberId }: MembershipKey): SQL | undefined {
  return and(eq(firmMembers.firmId, firmId), eq(firmMembers.userId, memberId));
}

/** Records one side's consent as `pendingStatus`. The membership becomes active if the other side has consented. */
async function recordConsent(
  transaction: Executor,
  key: MembershipKey,
  pendingStatus: 'invited' | 'requested',
  now: Date,
): Promise<MembershipChange & Membership> {
  const [previous] = await transaction.select().from(firmMembers).where(buildMembershipCondition(key));
  const status = previous && previous.status !== pendingStatus ? 'active' : pendingStatus;
  if (status !== previous?.status) {
    await transaction
      .insert(firmMembers)
      .values({ firmId: key.firmId, userId: key.memberId, status, createdAt: now })
      .onConflictDoUpdate({ target: [firmMembers.firmId, firmMembers.userId], set: { status, createdAt: now } });
  }
  return { ...key, previousStatus: previous?.status, status, isAdmin: previous?.isAdmin ?? false };
}

async function assertOtherAdminExists(transaction: Executor, { firmId, memberId }: MembershipKey): Promise<void> {
  const adminIds = await listActiveAdminIds(transaction, firmId);
  if (adminIds.every((adminId) => adminId === memberId)) {
    throw new ApiError(409, 'last_firm_admin', 'A firm must keep at least one active admin');
  }
}

async function assertInvitationLimit(transaction: Executor, firmId: string): Promise<void> {
  const isInvitation = and(eq(firmMembers.firmId, firmId), eq(firmMembers.status, 'invited'));
  if ((await transaction.$count(firmMembers, isInvitation)) > MAX_PENDING_INVITATIONS) {
    throw new ApiError(409, 'too_many_invitations', `A firm may have ${MAX_PENDING_INVITATIONS} pending invitations`);
  }
}

/** Accepts an invitation, or asks to join when there is none. */
export async function joinFirm(context: Context, memberId: string, firmId: string): Promise<Membership> {
  const change = await runWithFirmLock(context.db, firmId, async (transaction) => {
    await requireVisibleFirm(transaction, memberId, firmId);
    return recordConsent(transaction, { firmId, memberId }, 'requested', context.clock.getNow());
  });
  await updateMembershipNotifications(context, change);
  return change;
}

/** Approves a join request, or invites the member when there is none. */
export async function addFirmMember(context: Context, adminId: string, key: MembershipKey): Promise<Membership> {
  const change = await runWithFirmLock(context.db, key.firmId, async (transaction) => {
    await requireAdministeredFirm(transaction, adminId, key.firmId);
    const [member] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, key.memberId), buildMemberVisibilityCondition(adminId, key.memberId)));
    requireFound(member, 'Member');
    const consent = await recordConsent(transaction, key, 'invited', context.clock.getNow());
    await assertInvitationLimit(transaction, key.firmId);
    return consent;
  });
  await updateMembershipNotifications(context, change);
  return change;
}

/** Deletes a membership, an invitation or a join request. `actorId` is that member or an admin. */
export async function removeFirmMember(context: Context, actorId: string, key: MembershipKey): Promise<void> {
  const previousStatus = await runWithFirmLock(context.db, key.firmId, async (transaction) => {
    const requireFirm = actorId === key.memberId ? requireVisibleFirm : requireAdministeredFirm;
    await requireFirm(transaction, actorId, key.firmId);
    await assertOtherAdminExists(transaction, key);
    const [membership] = await transaction.delete(firmMembers).where(buildMembershipCondition(key)).returning();
    return membership?.status;
  });
  await updateMembershipNotifications(context, { ...key, previousStatus, status: undefined });
}

export function setFirmAdmin({ db }: Context, actorId: string, key: MembershipKey, isAdmin: boolean): Promise<void> {
  return runWithFirmLock(db, key.firmId, async (transaction) => {
    await requireAdministeredFirm(transaction, actorId, key.firmId);
    if (!isAdmin) {
      await assertOtherAdminExists(transaction, key);
    }
    const [membership] = await transaction
      .update(firmMembers)
      .set({ isAdmin })
      .where(
        and(
          buildMembershipCondition(key),
          eq(firmMembers.status, 'active'),
          isAdmin ? buildMemberVisibilityCondition(actorId, key.memberId) : undefined,
        ),
      )
      .returning();
    requireFound(membership, 'Firm member');
  });
}
