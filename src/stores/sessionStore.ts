import { create } from 'zustand';
import type { Session } from '../services/api';
import { getAppServices } from '../services/appServices';
import { eraseAccountData, loadAccountData, unloadAccountData } from './accountData';

const SESSION_KEY = 'session';

interface SessionState {
  isRestored: boolean;
  session: Session | null;
}

export const useSessionStore = create<SessionState>(() => ({ isRestored: false, session: null }));

export const getSession = (): Session | null => useSessionStore.getState().session;

/** The signed-in member's id, or an empty string when signed out. */
export const useUserId = (): string => useSessionStore((state) => state.session?.userId ?? '');

export async function restoreSession(): Promise<void> {
  try {
    const storedSession = await getAppServices().secureStore.getItemAsync(SESSION_KEY);
    if (storedSession) {
      const session = JSON.parse(storedSession) as Session;
      await loadAccountData(session.userId);
      useSessionStore.setState({ session });
    }
  } catch (error) {
    console.warn('The stored session could not be restored', error);
  }
  useSessionStore.setState({ isRestored: true });
}

export async function saveSession(session: Session): Promise<void> {
  useSessionStore.setState({ session });
  await getAppServices().secureStore.setItemAsync(SESSION_KEY, JSON.stringify(session));
}

export async function startSession(session: Session): Promise<void> {
  await loadAccountData(session.userId);
  await saveSession(session);
}

/** Signs out on this device and keeps the account's device data for its next sign-in. */
export async function endSession(): Promise<void> {
  useSessionStore.setState({ session: null });
  unloadAccountData();
  await getAppServices().secureStore.deleteItemAsync(SESSION_KEY);
}

export async function endSessionAndEraseData(userId: string): Promise<void> {
  await endSession();
  await eraseAccountData(userId);
}
