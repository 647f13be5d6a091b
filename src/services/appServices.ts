import type { CameraServices } from './camera';
import type { ColorSchemeServices } from './colorScheme';
import type { DatePickerServices } from './datePicker';
import type { DownloadFileServices } from './downloadFiles';
import type { EmbeddedPageServices } from './embeddedPage';
import type { FileTransferServices } from './fileTransfer';
import type { NetworkServices } from './network';
import type { PlanServices } from './plan';
import type { PushServices } from './push';
import type { SecureStoreServices } from './secureStore';
import type { TextSharingServices } from './textSharing';
import type { VideoServices } from './video';

/** What the entry point passes to the app: the phone's services, or fakes from `dev/`. */
export interface AppServices
  extends
    CameraServices,
    ColorSchemeServices,
    DatePickerServices,
    DownloadFileServices,
    EmbeddedPageServices,
    FileTransferServices,
    NetworkServices,
    PlanServices,
    PushServices,
    SecureStoreServices,
    TextSharingServices,
    VideoServices {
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
