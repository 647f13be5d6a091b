import type { FC } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useFollowFirmMutation } from '../../queries/firms';
import type { FirmListItem } from '../../services/api';
import { Button } from '../Button';

interface FollowFirmButtonProps {
  firm: FirmListItem;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const FollowFirmButton: FC<FollowFirmButtonProps> = ({ firm, isCompact, style }) => {
  const followMutation = useFollowFirmMutation();
  const label = firm.isFollowing ? 'Following' : 'Follow';
  const followVariant = isCompact ? 'outline' : 'primary';
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${firm.name}`}
      variant={firm.isFollowing ? 'tonal' : followVariant}
      isCompact={isCompact}
      style={style}
      onPress={() => followMutation.mutate({ firmId: firm.id, isFollowing: !firm.isFollowing })}
    />
  );
};
