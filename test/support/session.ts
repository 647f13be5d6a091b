import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup } from '@testing-library/react-native';
import { queryClient } from '../../src/queries/queryClient';
import { setAppServices, type AppServices } from '../../src/services/appServices';
import { createPhoneServices } from '../../src/services/phoneServices';
import { useNetworkStore } from '../../src/stores/networkStore';
import { endSession, startSession } from '../../src/stores/sessionStore';
import './asyncUpdates';

export const SERVER_URL = 'https://pilcrow.example';

// A finite gcTime would leave timers that keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

/** The phone's real services, with `overrides`. The HTTP client is not configured: stub `api` with `jest.spyOn`. */
export function setUpServices(overrides: Partial<AppServices> = {}) {
  setAppServices({ ...createPhoneServices(SERVER_URL), ...overrides });
}

export function signIn(userId = 'member-1') {
  return startSession({ userId, accessToken: `access-${userId}`, refreshToken: `refresh-${userId}` });
}

beforeEach(() => setUpServices());

afterEach(async () => {
  cleanup();
  await endSession();
  await AsyncStorage.clear();
  queryClient.clear();
  useNetworkStore.setState({ isOffline: false });
});
