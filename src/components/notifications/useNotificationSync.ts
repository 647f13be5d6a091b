import { StackActions } from '@react-navigation/native';
import type { QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSocketEvent } from '../../hooks/useSocket';
import { accountQueryKey } from '../../queries/account';
import { memberListsQueryKey, profilesQueryKey } from '../../queries/members';
import {
  fetchNotification,
  invalidateNotifications,
  useMarkNotificationsReadMutation,
} from '../../queries/notifications';
import { queryClient } from '../../queries/queryClient';
import { verificationQueryKey } from '../../queries/verification';
import type { NotificationEvent, NotificationKind } from '../../services/api';
import { getAppServices } from '../../services/appServices';
import { closeSheet } from '../../stores/sheetStore';
import type { PushData } from '../../types/push';
import { describeNotification, getNotificationTarget } from './describeNotification';

const BADGE_QUERY_KEYS = [accountQueryKey, profilesQueryKey, verificationQueryKey];
const APPLICATION_QUERY_KEYS = [['applications'], ['jobs']];

/** The queries that each kind of notification makes out of date. */
const AFFECTED_QUERY_KEYS: Partial<Record<NotificationKind, QueryKey[]>> = {
  member_followed: [profilesQueryKey, memberListsQueryKey],
  post_commented: [
    ['posts', 'comments'],
    ['posts', 'detail'],
  ],
  question_answered: [['questions'], ['answers']],
  answer_accepted: [['questions'], ['answers'], profilesQueryKey],
  firm_invitation: [['firms']],
  firm_join_request: [['firms']],
  firm_joined: [['firms']],
  application_received: APPLICATION_QUERY_KEYS,
  application_viewed: APPLICATION_QUERY_KEYS,
  application_shortlisted: APPLICATION_QUERY_KEYS,
  application_rejected: APPLICATION_QUERY_KEYS,
  application_withdrawn: APPLICATION_QUERY_KEYS,
  verification_approved: BADGE_QUERY_KEYS,
  verification_rejected: BADGE_QUERY_KEYS,
  badge_revoked: BADGE_QUERY_KEYS,
  content_removed: [['posts'], ['questions'], ['answers'], ['firms'], ['jobs']],
};

async function raiseLocalNotification(notificationId: string): Promise<void> {
  const notification = await fetchNotification(notificationId);
  await getAppServices().pushService.showNotification({
    title: describeNotification(notification).title,
    body: notification.excerpt,
    target: getNotificationTarget(notification) ?? { name: 'Notifications' },
    notificationId,
  });
}

function handleNewNotification({ notificationId, kind }: NotificationEvent): void {
  invalidateNotifications();
  for (const queryKey of AFFECTED_QUERY_KEYS[kind] ?? []) {
    void queryClient.invalidateQueries({ queryKey });
  }
  raiseLocalNotification(notificationId).catch((error: unknown) =>
    console.warn(`Local notification ${notificationId} was not shown`, error),
  );
}

/** Keeps the inbox and badges current, raises local notifications and opens the ones that the member taps. */
export function useNotificationSync(): void {
  const navigation = useAppNavigation();
  const markReadMutation = useMarkNotificationsReadMutation();

  const openNotification = useEffectEvent(({ target, notificationId }: PushData) => {
    if (notificationId) {
      markReadMutation.mutate({ notificationId });
    }
    closeSheet();
    navigation.dispatch(StackActions.push(target.name, target.params));
  });

  useEffect(() => {
    const { pushService } = getAppServices();
    const unsubscribe = pushService.onNotification((data) => openNotification(data));
    return () => {
      unsubscribe();
      // The next account on this phone must not see them.
      void pushService.dismissNotifications();
    };
  }, []);

  useSocketEvent('connect', invalidateNotifications);
  useSocketEvent('notifications:changed', invalidateNotifications);
  useSocketEvent('notification:new', handleNewNotification);
}
