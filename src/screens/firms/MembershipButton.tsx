import type { FC } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { openConfirmationSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { usePushScreen } from '../../hooks/useAppNavigation';
import { useAccount } from '../../queries/account';
import { useJoinFirmMutation, useRemoveFirmMemberMutation } from '../../queries/firmMembers';
import type { Firm } from '../../services/api';

/** The action beside Follow. An invited member and a member who is not an admin have none. */
export const MembershipButton: FC<{ firm: Firm; style: StyleProp<ViewStyle> }> = ({ firm, style }) => {
  const pushScreen = usePushScreen();
  const joinMutation = useJoinFirmMutation(firm.id);
  const withdrawMutation = useRemoveFirmMemberMutation(firm.id, useAccount().id);

  function confirmRequest(): void {
    openConfirmationSheet({
      title: `Do you work at ${firm.name}?`,
      message: 'If an admin approves your request, you are listed as a member on this page.',
      confirmLabel: 'Send request',
      isDestructive: false,
      onConfirm: () => joinMutation.mutate(),
    });
  }

  function confirmWithdrawal(): void {
    openConfirmationSheet({
      title: 'Withdraw your request?',
      message: `The admins of ${firm.name} will no longer see it.`,
      confirmLabel: 'Withdraw request',
      onConfirm: () => withdrawMutation.mutate(),
    });
  }

  if (!firm.membership) {
    return (
      <Button
        label="Ask to join"
        variant="outline"
        isLoading={joinMutation.isPending}
        onPress={confirmRequest}
        style={style}
      />
    );
  }
  if (firm.membership.status === 'requested') {
    return (
      <Button
        label="Requested"
        icon="time-outline"
        variant="outline"
        isLoading={withdrawMutation.isPending}
        onPress={confirmWithdrawal}
        style={style}
      />
    );
  }
  return (
    firm.membership.isAdmin && (
      <Button label="Post update" onPress={() => pushScreen('Composer', { firmId: firm.id })} style={style} />
    )
  );
};
