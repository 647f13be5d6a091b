import type { NetworkServices } from '../../src/services/network';

/** In Chromium, NetInfo listens to `navigator.connection` and misses the `online` and `offline` events. */
export function createFakeNetworkServices(): NetworkServices {
  return {
    subscribeToNetwork(listener) {
      const controller = new AbortController();
      const notifyListener = (): void => listener(!navigator.onLine);
      window.addEventListener('online', notifyListener, controller);
      window.addEventListener('offline', notifyListener, controller);
      notifyListener();
      return () => controller.abort();
    },
  };
}
