import type { AppServices } from '../src/services/appServices';
import { createFakeFileTransferServices } from './fakes/fileTransfer';
import { createFakeNetworkServices } from './fakes/network';
import { createFakeSecureStoreServices } from './fakes/secureStore';

/** Fakes for the services that a browser lacks. */
export function createBrowserFakes(serverUrl: string): Partial<AppServices> {
  return { ...createFakeFileTransferServices(), ...createFakeNetworkServices(), ...createFakeSecureStoreServices() };
}
