import type { AppServices } from './appServices';
import { createFileTransferServices } from './fileTransfer';
import { createNetworkServices } from './network';
import { createPlanServices } from './plan';
import { createSecureStoreServices } from './secureStore';

export function createPhoneServices(serverUrl: string): AppServices {
  return {
    serverUrl,
    ...createFileTransferServices(),
    ...createNetworkServices(),
    ...createPlanServices(serverUrl),
    ...createSecureStoreServices(),
  };
}
