import { setStringAsync } from 'expo-clipboard';
import type { TextSharingServices } from '../../src/services/textSharing';
import { showToast } from '../../src/stores/toastStore';

/** Copies the text, since a desktop browser has no share sheet. */
export function createFakeTextSharingServices(): TextSharingServices {
  return {
    async shareText(message) {
      await setStringAsync(message);
      showToast({ message: 'Copied to the clipboard' });
    },
  };
}
