import { create } from 'zustand';

/** Offline means that the device has no network. An unreachable server is a failed request instead. */
export const useNetworkStore = create<{ isOffline: boolean }>(() => ({ isOffline: false }));

export const useIsOffline = (): boolean => useNetworkStore((state) => state.isOffline);
