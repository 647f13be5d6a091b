import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useDebouncedCallback, useThrottledCallback } from 'use-debounce';
import { useSocketEvent } from '../hooks/useSocket';
import type { Message, ReadEvent, TypingEvent } from '../services/api';
import { useSocketStore } from '../stores/socketStore';
import { useVisibleThreadStore } from '../stores/threadStore';

const TYPING_EVENT_INTERVAL_MS = 2500;
const TYPING_TIMEOUT_MS = 5000;

/** While the thread is on screen, marks it as read up to `sequence` and suppresses its notifications. */
export function useMarkThreadRead(memberId: string, sequence: number): void {
  const socket = useSocketStore((state) => state.connection?.socket);
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isVisible = useIsFocused() && isInForeground;

  const emitRead = useCallback(() => {
    if (isVisible && sequence > 0) {
      socket?.emit('read', { memberId, sequence } satisfies ReadEvent);
    }
  }, [socket, isVisible, memberId, sequence]);
  useEffect(emitRead, [emitRead]);
  useSocketEvent('connect', emitRead);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    useVisibleThreadStore.setState({ memberId });
    return () => useVisibleThreadStore.setState({ memberId: null });
  }, [isVisible, memberId]);
}

export function useIsMemberTyping(memberId: string): boolean {
  const [isTyping, setIsTyping] = useState(false);
  const scheduleReset = useDebouncedCallback(() => setIsTyping(false), TYPING_TIMEOUT_MS);
  useSocketEvent<TypingEvent>('typing', (event) => {
    if (event.memberId === memberId) {
      setIsTyping(true);
      scheduleReset();
    }
  });
  useSocketEvent<Message>('message:new', ({ senderId }) => {
    if (senderId === memberId) {
      setIsTyping(false);
    }
  });
  return isTyping;
}

/** Returns a function to call on each keystroke. */
export function useEmitTyping(memberId: string): () => void {
  const socket = useSocketStore((state) => state.connection?.socket);
  return useThrottledCallback(
    () => {
      if (socket?.connected) {
        socket.emit('typing', { memberId } satisfies TypingEvent);
      }
    },
    TYPING_EVENT_INTERVAL_MS,
    { trailing: false },
  );
}
