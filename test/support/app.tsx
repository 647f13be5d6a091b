import { configure, render } from '@testing-library/react-native';
import { Socket } from 'socket.io-client';
import * as app from '../../App';
import * as phoneServices from '../../src/services/phoneServices';
import { createSecureStoreServices } from '../../src/services/secureStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { SERVER_URL } from './session';

export const SESSION = { userId: 'member-1', accessToken: 'access-1', refreshToken: 'refresh-1' };

configure({ asyncUtilTimeout: 15_000 });

// The navigators and the cache persister start timers that would otherwise fire after a test has ended.
jest.useFakeTimers();

/** Stores a session as an earlier launch would have. */
export function storeSession(session = SESSION) {
  return createSecureStoreServices().secureStore.setItemAsync('session', JSON.stringify(session));
}

/** Evaluates index.ts again, on the modules that are already loaded, and renders the component that it registers. */
export function launchApp(serverUrl = SERVER_URL) {
  const registerRootComponent = jest.fn();
  process.env.EXPO_PUBLIC_API_URL = serverUrl;
  useSessionStore.setState(useSessionStore.getInitialState());
  jest.spyOn(Socket.prototype, 'connect').mockReturnThis();
  jest.doMock('../../App', () => app);
  jest.doMock('../../src/services/phoneServices', () => phoneServices);
  jest.doMock('expo', () => ({ registerRootComponent }));
  try {
    jest.isolateModules(() => jest.requireActual('../../index'));
  } finally {
    jest.dontMock('expo');
  }

  const [App] = registerRootComponent.mock.lastCall;
  render(<App />);
}
