import { useMutation, useQuery } from '@tanstack/react-query';
import { api, type BadgeCounts, type InboxNotification } from '../services/api';
import { updateCachedLists, usePaginatedQuery, type PaginatedQuery } from './pagination';
import { queryClient } from './queryClient';
import type { Mutation } from './types';

const notificationsQueryKey = ['notifications'];

export function invalidateNotifications(): void {
  void queryClient.invalidateQueries({ queryKey: notificationsQueryKey });
}

export function useNotificationsQuery(): PaginatedQuery<InboxNotification> {
  return usePaginatedQuery({
    queryKey: [...notificationsQueryKey, 'list'],
    fetchPage: (cursor) => api.listNotifications({ cursor }),
  });
}

export function useBadgeCounts(): BadgeCounts {
  const { data } = useQuery({ queryKey: [...notificationsQueryKey, 'counts'], queryFn: () => api.getBadgeCounts() });
  return data ?? { unreadNotificationCount: 0, receivedRequestCount: 0 };
}

export function fetchNotification(notificationId: string): Promise<InboxNotification> {
  return api.getNotification(notificationId);
}

/** Without `notificationId`, marks every notification. */
export function useMarkNotificationsReadMutation(): Mutation<{ notificationId?: string }> {
  return useMutation({
    mutationFn: ({ notificationId }) =>
      notificationId ? api.markNotificationRead(notificationId) : api.markAllNotificationsRead(),
    onSuccess(_result, { notificationId }) {
      updateCachedLists<InboxNotification>(notificationsQueryKey, (items) =>
        items.map((item) => (!notificationId || item.id === notificationId ? { ...item, isRead: true } : item)),
      );
      invalidateNotifications();
    },
  });
}
