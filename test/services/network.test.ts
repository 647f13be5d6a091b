import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNetworkServices } from '../../src/services/network';

it.each([
  [true, false],
  [null, false],
  [false, true],
])('reports isConnected %s as isOffline %s', (isConnected, isOffline) => {
  const listener = jest.fn();
  createNetworkServices().subscribeToNetwork(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  emitState({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(isOffline);
});
