import type { AppServices } from '../src/services/appServices';
import { createFakeCameraServices } from './fakes/camera';
import { createFakeColorSchemeServices } from './fakes/colorScheme';
import { createFakeDatePickerServices } from './fakes/datePicker';
import { createFakeDownloadFileServices } from './fakes/downloadFiles';
import { createFakeEmbeddedPageServices } from './fakes/embeddedPage';
import { createFakeFileTransferServices } from './fakes/fileTransfer';
import { createFakeNetworkServices } from './fakes/network';
import { createFakePushServices } from './fakes/push';
import { createFakeSecureStoreServices } from './fakes/secureStore';
import { createFakeTextSharingServices } from './fakes/textSharing';
import { createFakeVideoServices } from './fakes/video';

/** Fakes for the services that a browser lacks. */
export function createBrowserFakes(serverUrl: string): Partial<AppServices> {
  return {
    ...createFakeCameraServices(),
    ...createFakeColorSchemeServices(),
    ...createFakeDatePickerServices(),
    ...createFakeDownloadFileServices(),
    ...createFakeEmbeddedPageServices(),
    ...createFakeFileTransferServices(),
    ...createFakeNetworkServices(),
    ...createFakePushServices(),
    ...createFakeSecureStoreServices(),
    ...createFakeTextSharingServices(),
    ...createFakeVideoServices(),
  };
}
