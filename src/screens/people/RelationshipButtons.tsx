import type { FC } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { openConfirmationSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { usePushScreen } from '../../hooks/useAppNavigation';
import { useConnectionMutation, useFollowMemberMutation } from '../../queries/relationships';
import type { RelatedMember } from '../../services/api';

/** In a list, give the button a `key`: its mutation must not outlive the member of a recycled row. */
interface RelationshipButtonProps {
  member: RelatedMember;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const FollowButton: FC<RelationshipButtonProps> = ({ member, ...buttonProps }) => {
  const followMutation = useFollowMemberMutation(member.id);
  const { isFollowing, connectionStatus } = member.relationship;
  const label = isFollowing ? 'Following' : 'Follow';
  return (
    connectionStatus !== 'self' && (
      <Button
        label={label}
        accessibilityLabel={`${label} ${member.name}`}
        variant={isFollowing ? 'tonal' : 'outline'}
        onPress={() => followMutation.mutate(!isFollowing)}
        {...buttonProps}
      />
    )
  );
};

/** The next step between the viewer and `member`: connect, withdraw, answer a request or message. */
export const ConnectionButtons: FC<RelationshipButtonProps> = ({ member, ...buttonProps }) => {
  const pushScreen = usePushScreen();
  const { mutate: changeConnection, isPending, variables: action } = useConnectionMutation(member.id);

  function confirmDecline(): void {
    openConfirmationSheet({
      title: 'Decline this request?',
      message: `${member.name} can’t send you another for 30 days.`,
      confirmLabel: 'Decline',
      onConfirm: () => changeConnection('decline'),
    });
  }

  switch (member.relationship.connectionStatus) {
    case 'available':
      return (
        <Button
          label="Connect"
          accessibilityLabel={`Connect with ${member.name}`}
          icon="person-add"
          isLoading={isPending}
          onPress={() => changeConnection('send')}
          {...buttonProps}
        />
      );
    case 'sent':
      return (
        <Button
          label="Withdraw"
          accessibilityLabel={`Withdraw request to ${member.name}`}
          icon="time-outline"
          variant="tonal"
          isLoading={isPending}
          onPress={() => changeConnection('withdraw')}
          {...buttonProps}
        />
      );
    case 'received':
      return (
        <>
          <Button
            label="Accept"
            accessibilityLabel={`Accept ${member.name}`}
            icon="checkmark"
            isLoading={isPending && action === 'accept'}
            isDisabled={isPending && action !== 'accept'}
            onPress={() => changeConnection('accept')}
            {...buttonProps}
          />
          <Button
            label="Decline"
            accessibilityLabel={`Decline ${member.name}`}
            variant="outline"
            isLoading={isPending && action === 'decline'}
            isDisabled={isPending && action !== 'decline'}
            onPress={confirmDecline}
            {...buttonProps}
          />
        </>
      );
    case 'connected':
      return (
        <Button
          label="Message"
          accessibilityLabel={buttonProps.isCompact ? `Message ${member.name}` : undefined}
          icon="chatbubble"
          onPress={() => pushScreen('Thread', { memberId: member.id })}
          {...buttonProps}
        />
      );
    default:
      return null;
  }
};
