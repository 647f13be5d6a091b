import type { AppServices } from './appServices';
import { createCameraServices } from './camera';
import { createColorSchemeServices } from './colorScheme';
import { createDatePickerServices } from './datePicker';
import { createDownloadFileServices } from './downloadFiles';
import { createEmbeddedPageServices } from './embeddedPage';
import { createFileTransferServices } from './fileTransfer';
import { createNetworkServices } from './network';
import { createPlanServices } from './plan';
import { createPushServices } from './push';
import { createSecureStoreServices } from './secureStore';
import { createTextSharingServices } from './textSharing';
import { createVideoServices } from './video';

export function createPhoneServices(serverUrl: string): AppServices {
  return {
    serverUrl,
    ...createCameraServices(),
    ...createColorSchemeServices(),
    ...createDatePickerServices(),
    ...createDownloadFileServices(),
    ...createEmbeddedPageServices(),
    ...createFileTransferServices(),
    ...createNetworkServices(),
    ...createPlanServices(serverUrl),
    ...createPushServices(),
    ...createSecureStoreServices(),
    ...createTextSharingServices(),
    ...createVideoServices(),
  };
}
