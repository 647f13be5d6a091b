import type { FC } from 'react';
import { openActionSheet, openConfirmationSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { openReportSheet } from '../../components/ReportSheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAccount } from '../../queries/account';
import { useRemoveFirmMemberMutation } from '../../queries/firmMembers';
import { useDeleteFirmMutation } from '../../queries/firms';
import type { Firm } from '../../services/api';
import { showToast } from '../../stores/toastStore';

export const FirmMenuButton: FC<{ firm: Firm }> = ({ firm: { id: firmId, name, membership } }) => {
  const navigation = useAppNavigation();
  const isAdmin = membership?.isAdmin ?? false;
  const leaveMutation = useRemoveFirmMemberMutation(firmId, useAccount().id);
  const deleteMutation = useDeleteFirmMutation(firmId, () => {
    showToast({ kind: 'success', message: 'Firm page deleted' });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  function confirmLeaving(): void {
    openConfirmationSheet({
      title: `Leave ${name}?`,
      message: isAdmin
        ? 'You will no longer be listed as a member, manage the page or see its applicants.'
        : 'You will no longer be listed as a member.',
      confirmLabel: 'Leave firm',
      onConfirm: () => leaveMutation.mutate(),
    });
  }

  function confirmDeletion(): void {
    openConfirmationSheet({
      title: `Delete ${name}?`,
      message: 'Its updates, followers, member list, jobs and applications are deleted too. This can’t be undone.',
      confirmLabel: 'Delete permanently',
      onConfirm: () => deleteMutation.mutate(),
    });
  }

  function openMenu(): void {
    openActionSheet(name, [
      isAdmin && {
        icon: 'create-outline',
        label: 'Edit page',
        onPress: () => navigation.navigate('EditFirm', { firmId }),
      },
      isAdmin && {
        icon: 'briefcase-outline',
        label: 'Post a job',
        onPress: () => navigation.navigate('PostJob', { firmId }),
      },
      isAdmin && {
        icon: 'people-outline',
        label: 'Members and admins',
        onPress: () => navigation.navigate('FirmMembers', { firmId }),
      },
      !isAdmin && {
        icon: 'flag-outline',
        label: 'Report firm',
        onPress: () => openReportSheet({ targetType: 'firm', targetId: firmId }),
      },
      membership?.status === 'active' && {
        icon: 'exit-outline',
        label: 'Leave firm',
        isDestructive: true,
        onPress: confirmLeaving,
      },
      isAdmin && { icon: 'trash-outline', label: 'Delete page', isDestructive: true, onPress: confirmDeletion },
    ]);
  }

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="Firm options"
      isDisabled={leaveMutation.isPending || deleteMutation.isPending}
      onPress={openMenu}
    />
  );
};
