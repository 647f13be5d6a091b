import * as SecureStore from 'expo-secure-store';

export interface SecureStoreServices {
  secureStore: Pick<typeof SecureStore, 'getItemAsync' | 'setItemAsync' | 'deleteItemAsync'>;
}

export function createSecureStoreServices(): SecureStoreServices {
  return { secureStore: SecureStore };
}
