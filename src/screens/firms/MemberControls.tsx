import type { FC } from 'react';
import { openActionSheet, openConfirmationSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import {
  useAddFirmMemberMutation,
  useRemoveFirmMemberMutation,
  useSetFirmAdminMutation,
} from '../../queries/firmMembers';
import type { FirmMember } from '../../services/api';

interface MemberControlsProps {
  firmId: string;
  firmMember: FirmMember;
}

/** What an admin can do with a member, a join request or an invitation. */
export const MemberControls: FC<MemberControlsProps> = ({ firmId, firmMember: { member, status, isAdmin } }) => {
  const approveMutation = useAddFirmMemberMutation(firmId, member.id);
  const removeMutation = useRemoveFirmMemberMutation(firmId, member.id);
  const adminMutation = useSetFirmAdminMutation(firmId, member.id);
  const isPending = approveMutation.isPending || removeMutation.isPending || adminMutation.isPending;
  const adminActionLabel = isAdmin ? 'Remove as admin' : 'Make admin';

  function confirmAdminChange(): void {
    openConfirmationSheet({
      title: isAdmin ? `Remove ${member.name} as admin?` : `Make ${member.name} an admin?`,
      message: isAdmin
        ? 'They stay a member, but can no longer manage the page or see its applicants and their CVs.'
        : 'Admins can edit or delete the page, post updates and jobs, read applications and change other admins.',
      confirmLabel: adminActionLabel,
      isDestructive: isAdmin,
      onConfirm: () => adminMutation.mutate(!isAdmin),
    });
  }

  function confirmRemoval(): void {
    openConfirmationSheet({
      title: `Remove ${member.name}?`,
      message: 'They will no longer be listed on this page, and lose any admin access.',
      confirmLabel: 'Remove from firm',
      onConfirm: () => removeMutation.mutate(),
    });
  }

  function openMenu(): void {
    openActionSheet(member.name, [
      { icon: 'key-outline', label: adminActionLabel, onPress: confirmAdminChange },
      { icon: 'person-remove-outline', label: 'Remove from firm', isDestructive: true, onPress: confirmRemoval },
    ]);
  }

  switch (status) {
    case 'active':
      return (
        <IconButton
          icon="ellipsis-horizontal"
          label={`Manage ${member.name}`}
          color="textSecondary"
          isDisabled={isPending}
          onPress={openMenu}
        />
      );
    case 'invited':
      return (
        <Button
          label="Withdraw"
          accessibilityLabel={`Withdraw invitation to ${member.name}`}
          variant="outline"
          isCompact
          isLoading={isPending}
          onPress={removeMutation.mutate}
        />
      );
    case 'requested':
      return (
        <Row>
          <IconButton
            icon="close"
            label={`Decline ${member.name}`}
            color="textSecondary"
            isDisabled={isPending}
            onPress={removeMutation.mutate}
          />
          <IconButton
            icon="checkmark"
            label={`Approve ${member.name}`}
            variant="filled"
            isDisabled={isPending}
            onPress={approveMutation.mutate}
          />
        </Row>
      );
  }
};
