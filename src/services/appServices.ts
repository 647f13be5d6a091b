import type { FileTransferServices } from './fileTransfer';
import type { NetworkServices } from './network';
import type { PlanServices } from './plan';
import type { SecureStoreServices } from './secureStore';

/** What the entry point passes to the app: the phone's services, or fakes from `dev/`. */
export interface AppServices extends FileTransferServices, NetworkServices, PlanServices, SecureStoreServices {
  serverUrl: string;
}

let appServices: AppServices | undefined;

export function setAppServices(services: AppServices): void {
  appServices = services;
}

export function getAppServices(): AppServices {
  if (!appServices) {
    throw new Error('getAppServices was called before createApp');
  }
  return appServices;
}
