import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Device data that belongs to one account. */
interface AccountDataHandler {
  /** Runs at sign-in and at launch, before any signed-in screen renders. */
  loadData?(userId: string): Promise<unknown> | void;
  /** Runs at every sign-out, to clear memory. */
  unloadData?(): void;
  /** Runs when the member chooses to sign out or deletes the account. */
  eraseData?(userId: string): Promise<unknown> | void;
}

export interface AccountStorage {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
  removeItem(name: string): Promise<void>;
}

const handlers: AccountDataHandler[] = [];
let loadedUserId: string | null = null;

const getKeyPrefix = (userId: string): string => `account:${userId}:`;

export function registerAccountData(handler: AccountDataHandler): void {
  handlers.push(handler);
}

export async function loadAccountData(userId: string): Promise<void> {
  loadedUserId = userId;
  await Promise.all(handlers.map(async (handler) => handler.loadData?.(userId)));
}

export function unloadAccountData(): void {
  loadedUserId = null;
  for (const handler of handlers) {
    handler.unloadData?.();
  }
}

export async function eraseAccountData(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getKeyPrefix(userId))));
  await Promise.all(handlers.map(async (handler) => handler.eraseData?.(userId)));
}

/** AsyncStorage for `userId`. It drops writes while that account is not loaded, so a late write cannot undo an erasure. */
export function createAccountStorage(userId: string): AccountStorage {
  const getKey = (name: string): string => getKeyPrefix(userId) + name;
  return {
    getItem: (name) => AsyncStorage.getItem(getKey(name)),
    removeItem: (name) => AsyncStorage.removeItem(getKey(name)),
    async setItem(name, value) {
      if (loadedUserId === userId) {
        await AsyncStorage.setItem(getKey(name), value);
      }
    },
  };
}

/** A zustand store that is persisted on the device, separately for each account. */
export function createAccountStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name,
      version: 1,
      skipHydration: true,
      storage: createJSONStorage(() => createAccountStorage('')),
    }),
  );
  registerAccountData({
    loadData(userId) {
      store.persist.setOptions({ storage: createJSONStorage(() => createAccountStorage(userId)) });
      return store.persist.rehydrate();
    },
    unloadData: () => store.setState(initialState, true),
  });
  return store;
}
