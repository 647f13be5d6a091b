import { applyModerationAction } from '../queries/reports';
import type { MemberSummary } from '../services/api';
import { openSheet } from '../stores/sheetStore';
import { openActionSheet } from './ActionSheet';
import { ReasonSheet } from './ReasonSheet';

type ModeratedMember = Pick<MemberSummary, 'id' | 'name' | 'isVerified'>;

const ACTION_TEXTS = {
  suspend: {
    confirmLabel: 'Suspend',
    message: 'They are signed out, and their profile and content are hidden until staff restore the account.',
  },
  restore: { confirmLabel: 'Restore', message: 'They can sign in again, and their profile and content reappear.' },
  revoke_badge: {
    confirmLabel: 'Revoke badge',
    message: 'They are told your reason and can request verification again.',
  },
};

export function openModerationSheet(member: ModeratedMember, action: keyof typeof ACTION_TEXTS): void {
  openSheet(
    <ReasonSheet
      title={`${ACTION_TEXTS[action].confirmLabel}: ${member.name}`}
      {...ACTION_TEXTS[action]}
      isDestructive={action !== 'restore'}
      onSubmit={(reason) => applyModerationAction({ memberId: member.id, action, reason })}
    />,
  );
}

export function openStaffActions(member: ModeratedMember): void {
  openActionSheet(member.name, [
    member.isVerified && {
      icon: 'shield-outline',
      label: 'Revoke verified badge',
      isDestructive: true,
      onPress: () => openModerationSheet(member, 'revoke_badge'),
    },
    {
      icon: 'pause-circle-outline',
      label: 'Suspend account',
      isDestructive: true,
      onPress: () => openModerationSheet(member, 'suspend'),
    },
  ]);
}
