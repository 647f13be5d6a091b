import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { getAppServices } from '../services/appServices';
import { useNetworkStore } from '../stores/networkStore';

/** Pauses queries while the device has no network, and refetches stale ones on returning to the foreground. */
export function subscribeToDeviceState(): void {
  const { serverUrl, subscribeToNetwork } = getAppServices();
  // The default reachability URL belongs to a third party.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    subscribeToNetwork((isOffline) => {
      useNetworkStore.setState({ isOffline });
      setOnline(!isOffline);
    }),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (appState) => setFocused(appState === 'active'));
    return () => subscription.remove();
  });
}
