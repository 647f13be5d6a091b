import { StackActions } from '@react-navigation/native';
import type { FC } from 'react';
import { AppText } from '../../components/AppText';
import { SheetLayout } from '../../components/BottomSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { describeNotification, getNotificationTarget } from '../../components/notifications/describeNotification';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBadgeCounts, useMarkNotificationsReadMutation, useNotificationsQuery } from '../../queries/notifications';
import type { InboxNotification } from '../../services/api';
import { openSheet } from '../../stores/sheetStore';
import type { ScreenProps } from '../../types/navigation/root';
import { NotificationRow } from './NotificationRow';
import { PushPrompt } from './PushPrompt';

export const NotificationsScreen: FC<ScreenProps<'Notifications'>> = ({ navigation }) => {
  const { unreadNotificationCount } = useBadgeCounts();
  const { mutate: markRead } = useMarkNotificationsReadMutation();

  function openNotification(notification: InboxNotification): void {
    if (!notification.isRead) {
      markRead({ notificationId: notification.id });
    }
    const target = getNotificationTarget(notification);
    if (target) {
      navigation.dispatch(StackActions.push(target.name, target.params));
    } else {
      openSheet(
        <SheetLayout title={describeNotification(notification).title}>
          <AppText selectable>{notification.excerpt}</AppText>
        </SheetLayout>,
      );
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title="Notifications"
        actions={
          <>
            {unreadNotificationCount > 0 && (
              <IconButton icon="checkmark-done" label="Mark all as read" onPress={() => markRead({})} />
            )}
            <IconButton
              icon="settings-outline"
              label="Notification settings"
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          </>
        }
      />
      <PaginatedList
        query={useNotificationsQuery()}
        layout="rows"
        header={<PushPrompt />}
        renderItem={({ item }) => <NotificationRow notification={item} onPress={() => openNotification(item)} />}
        emptyState={
          <EmptyState
            icon="notifications"
            title="No notifications yet"
            message="Requests, replies and decisions appear here."
            action={{ label: 'Find people', icon: 'search', onPress: () => navigation.navigate('PeopleSearch') }}
          />
        }
      />
    </Screen>
  );
};
