import type { AppServices } from './appServices';
import { createNetworkServices } from './network';
import { createSecureStoreServices } from './secureStore';

export function createPhoneServices(serverUrl: string): AppServices {
  return { serverUrl, ...createNetworkServices(), ...createSecureStoreServices() };
}
