import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../constants';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useAccount } from '../queries/account';
import { useBadgeCounts } from '../queries/notifications';
import { Avatar } from './Avatar';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export const HomeHeaderActions: FC = () => {
  const navigation = useAppNavigation();
  const account = useAccount();
  const { receivedRequestCount, unreadNotificationCount } = useBadgeCounts();
  return (
    <>
      <IconButton
        icon="people-outline"
        label="Connections"
        variant="header"
        badgeCount={receivedRequestCount}
        onPress={() => navigation.navigate('Connections')}
      />
      <IconButton
        icon="notifications-outline"
        label="Notifications"
        variant="header"
        badgeCount={unreadNotificationCount}
        onPress={() => navigation.navigate('Notifications')}
      />
      <Touchable label="Account menu" onPress={() => navigation.navigate('AccountMenu')} style={styles.avatarTarget}>
        <Avatar name={account.name} uploadId={account.photoUploadId} size={40} />
      </Touchable>
    </>
  );
};

const styles = StyleSheet.create({
  avatarTarget: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
