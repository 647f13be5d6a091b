import { setStringAsync as copyText } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import { openActionSheet, openConfirmationSheet, type SheetAction } from '../../components/ActionSheet';
import { useBlockMember } from '../../components/people/useBlockMember';
import { openReportSheet } from '../../components/ReportSheet';
import { openStaffActions } from '../../components/StaffActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAccount } from '../../queries/account';
import { useConnectionMutation } from '../../queries/relationships';
import type { Profile } from '../../services/api';
import { showToast } from '../../stores/toastStore';

/** Returns the function that opens the menu of `profile`. */
export function useProfileMenu(profile: Profile): () => void {
  const navigation = useAppNavigation();
  const { isStaff } = useAccount();
  const confirmBlock = useBlockMember();
  const connectionMutation = useConnectionMutation(profile.id);
  const { connectionStatus } = profile.relationship;

  async function copyLink(): Promise<void> {
    await copyText(createURL(`members/${profile.id}`));
    showToast({ message: 'Link copied.' });
  }

  function confirmRemoval(): void {
    openConfirmationSheet({
      title: 'Remove this connection?',
      message: `You and ${profile.name} can no longer message each other or see what the other shares with connections. Your conversation stays, read-only.`,
      confirmLabel: 'Remove',
      onConfirm: () => connectionMutation.mutate('remove'),
    });
  }

  const ownActions: SheetAction[] = [
    { icon: 'shield-checkmark-outline', label: 'Verification', onPress: () => navigation.navigate('Verification') },
    { icon: 'lock-closed-outline', label: 'Privacy settings', onPress: () => navigation.navigate('PrivacySettings') },
  ];
  const visitorActions: (SheetAction | false)[] = [
    isStaff && { icon: 'shield-outline', label: 'Staff actions', onPress: () => openStaffActions(profile) },
    connectionStatus === 'connected' && {
      icon: 'person-remove-outline',
      label: 'Remove connection',
      onPress: confirmRemoval,
    },
    {
      icon: 'flag-outline',
      label: 'Report',
      onPress: () => openReportSheet({ targetType: 'member', targetId: profile.id }),
    },
    {
      icon: 'ban-outline',
      label: 'Block',
      isDestructive: true,
      onPress: () => confirmBlock(profile, navigation.goBack),
    },
  ];

  return () =>
    openActionSheet(profile.name, [
      { icon: 'link-outline', label: 'Copy link', onPress: copyLink },
      ...(connectionStatus === 'self' ? ownActions : visitorActions),
    ]);
}
