import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useIsOffline } from '../stores/networkStore';
import { useSocketStore } from '../stores/socketStore';

/** Keeps the socket open while the device has a network, and reconnects on returning to the foreground. */
export function useSocketSync(): void {
  const connection = useSocketStore((state) => state.connection);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!connection || isOffline) {
      return;
    }
    connection.openConnection();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        connection.openConnection();
      }
    });
    return () => {
      subscription.remove();
      connection.closeConnection();
    };
  }, [connection, isOffline]);
}

/** The `connect` event fires on the first connection and on each reconnection. */
export function useSocketEvent<Payload = void>(event: string, handler: (payload: Payload) => void): void {
  const socket = useSocketStore((state) => state.connection?.socket);
  const handleEvent = useEffectEvent(handler);

  useEffect(() => {
    const listener = (payload: Payload): void => handleEvent(payload);
    socket?.on(event, listener);
    return () => {
      socket?.off(event, listener);
    };
  }, [socket, event]);
}
