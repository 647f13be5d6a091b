import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export interface SecureStoreServices {
  secureStore: Pick<typeof SecureStore, 'getItemAsync' | 'setItemAsync' | 'deleteItemAsync'>;
}

/** The iOS Keychain outlives an uninstall and AsyncStorage does not, so this item identifies a current installation. */
const INSTALLATION_MARKER_KEY = 'hasSecureItems';

/** Tokens can be refreshed while the phone is locked, and a backup cannot move them to another phone. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecureStoreServices(): SecureStoreServices {
  return {
    secureStore: {
      async getItemAsync(key) {
        if (await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) {
          return SecureStore.getItemAsync(key);
        }
        await SecureStore.deleteItemAsync(key);
        return null;
      },
      async setItemAsync(key, value) {
        await SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS);
        await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
      },
      deleteItemAsync: (key) => SecureStore.deleteItemAsync(key),
    },
  };
}
