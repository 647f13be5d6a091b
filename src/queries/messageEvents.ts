import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useSocketEvent } from '../hooks/useSocket';
import { api, type Message } from '../services/api';
import { getAppServices } from '../services/appServices';
import { getSession } from '../stores/sessionStore';
import { useVisibleThreadStore } from '../stores/threadStore';
import { applyMessage, restartQueries, scheduleThreadRefresh } from './messages';
import { useIsNotificationEnabled } from './notificationPreferences';
import { queryClient } from './queryClient';

const POLL_INTERVAL_MS = 60_000;

/** Recovers an event that was lost between server processes while this device stayed connected. */
function pollMessages(): void {
  if (focusManager.isFocused()) {
    void queryClient.invalidateQueries({ queryKey: ['messages'] }, { cancelRefetch: false });
  }
}

/** Names the sender only: a message may be privileged, and a notification can appear on a locked screen. */
async function showMessageNotification({ senderId, recipientId }: Message): Promise<void> {
  const senderName = await api.getThread(senderId).then(
    (thread) => thread.member?.name,
    () => undefined,
  );
  if (getSession()?.userId === recipientId) {
    await getAppServices().pushService.showNotification({
      title: senderName ?? 'Pilcrow',
      body: 'New message',
      target: { name: 'Thread', params: { memberId: senderId } },
    });
  }
}

export function useMessageSync(): void {
  const isNotificationEnabled = useIsNotificationEnabled('message');
  const receivedMessageIds = useRef(new Set<string>());

  useEffect(() => {
    const pollTimer = setInterval(pollMessages, POLL_INTERVAL_MS);
    return () => clearInterval(pollTimer);
  }, []);

  useSocketEvent('connect', () => void restartQueries(['messages']));
  useSocketEvent('relationship:changed', () => void restartQueries(['messages']));
  useSocketEvent('read', scheduleThreadRefresh);
  useSocketEvent<Message>('message:deleted', applyMessage);
  useSocketEvent<Message>('message:new', (message) => {
    applyMessage(message);
    // The server repeats the event when the sender retries.
    const isFirstDelivery = !receivedMessageIds.current.has(message.id);
    receivedMessageIds.current.add(message.id);
    const isIncoming = message.senderId !== getSession()?.userId;
    const isOnScreen = message.senderId === useVisibleThreadStore.getState().memberId;
    if (isNotificationEnabled && isFirstDelivery && isIncoming && !isOnScreen) {
      void showMessageNotification(message);
    }
  });
}
