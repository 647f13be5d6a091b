import type { SecureStoreServices } from '../../src/services/secureStore';

export function createFakeSecureStoreServices(): SecureStoreServices {
  return {
    secureStore: {
      getItemAsync: async (key) => localStorage.getItem(`secure:${key}`),
      setItemAsync: async (key, value) => localStorage.setItem(`secure:${key}`, value),
      deleteItemAsync: async (key) => localStorage.removeItem(`secure:${key}`),
    },
  };
}
