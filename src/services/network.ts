import NetInfo from '@react-native-community/netinfo';

export interface NetworkServices {
  /** Calls `listener` with the current state and on each change. Returns the function that unsubscribes. */
  subscribeToNetwork(listener: (isOffline: boolean) => void): () => void;
}

export function createNetworkServices(): NetworkServices {
  return {
    subscribeToNetwork: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected === false)),
  };
}
