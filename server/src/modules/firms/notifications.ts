import type { Context } from '../../context.js';
import { createNotification, deleteNotification } from '../notifications/create.js';
import { listActiveAdminIds } from './access.js';
import type { Membership } from './schemas.js';

export interface MembershipKey {
  firmId: string;
  memberId: string;
}

/** An undefined status means that no row exists. */
export interface MembershipChange extends MembershipKey {
  previousStatus: Membership['status'] | undefined;
  status: Membership['status'] | undefined;
}

/** Deletes the notifications of the previous status and creates those of the new status. */
export async function updateMembershipNotifications(
  context: Context,
  { firmId, memberId, previousStatus, status }: MembershipChange,
): Promise<void> {
  if (status === previousStatus) {
    return;
  }
  if (status === 'invited') {
    await createNotification(context, { recipientId: memberId, kind: 'firm_invitation', firmId });
  }
  if (previousStatus === 'invited') {
    await deleteNotification(context, { recipientId: memberId, kind: 'firm_invitation', firmId });
  }
  if (status === 'requested' || previousStatus === 'requested') {
    const updateNotification = status === 'requested' ? createNotification : deleteNotification;
    for (const recipientId of await listActiveAdminIds(context.db, firmId)) {
      await updateNotification(context, { recipientId, actorId: memberId, kind: 'firm_join_request', firmId });
    }
  }
  if (status === 'active' && previousStatus === 'requested') {
    await createNotification(context, { recipientId: memberId, kind: 'firm_joined', firmId });
  }
  if (previousStatus === 'active') {
    await deleteNotification(context, { recipientId: memberId, kind: 'firm_joined', firmId });
  }
}
