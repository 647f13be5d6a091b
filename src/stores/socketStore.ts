import { create } from 'zustand';
import { api } from '../services/api';
import { getAppServices } from '../services/appServices';
import { createSocketConnection, type SocketConnection } from '../services/socket';
import { registerAccountData } from './accountData';
import { getSession } from './sessionStore';

/** Each sign-in has a socket of its own, so an event buffered for one account is never sent as another. */
export const useSocketStore = create<{ connection: SocketConnection | null }>(() => ({ connection: null }));

registerAccountData({
  loadData() {
    const connection = createSocketConnection({
      serverUrl: getAppServices().serverUrl,
      getAccessToken: () => getSession()?.accessToken,
      validateSession: () => api.getAccount(),
    });
    useSocketStore.setState({ connection });
  },
  unloadData() {
    useSocketStore.getState().connection?.closeConnection();
    useSocketStore.setState({ connection: null });
  },
});
