import { openActionSheet } from '../../components/ActionSheet';
import { pickDocuments, pickPhotos } from '../../components/files/pickers';
import { getFolderName } from '../../components/files/StorageEntryRow';
import { openLimitNotice } from '../../components/plan/LimitNotice';
import { STORAGE_ERROR_MESSAGES } from '../../constants/errorMessages/storage';
import { showErrorToast } from '../../queries/queryClient';
import { enqueueUploads, retryFailedUploads } from '../../queries/storageUploads';
import type { FolderSummary } from '../../services/api';
import { useNetworkStore } from '../../stores/networkStore';
import { showToast } from '../../stores/toastStore';
import type { LocalFile } from '../../types/files';
import { getErrorCode } from '../../utils/errors';

const MAX_PHOTO_COUNT = 30;

function reportUploadError(error: unknown): void {
  if (getErrorCode(error) === 'plan_limit_reached') {
    openLimitNotice('storage');
  } else {
    showErrorToast(error, retryFailedUploads);
  }
}

/** Lets the member choose files for the folder at `path`. `onStart` runs if they choose any. */
export function openUploadMenu(path: FolderSummary[], onStart: () => void): void {
  if (useNetworkStore.getState().isOffline) {
    showToast({ kind: 'error', message: STORAGE_ERROR_MESSAGES.upload_offline });
    return;
  }

  function uploadFiles(files: LocalFile[]): void {
    if (files.length > 0) {
      enqueueUploads(files, path.at(-1)?.id ?? null, reportUploadError);
      onStart();
    }
  }

  openActionSheet(`Upload to ${getFolderName(path)}`, [
    {
      icon: 'document-outline',
      label: 'Files',
      description: 'Any type, stored exactly as it is',
      onPress: async () => uploadFiles(await pickDocuments({ isMultiple: true })),
    },
    {
      icon: 'images-outline',
      label: 'Photos',
      description: 'From your photo library',
      onPress: async () => uploadFiles(await pickPhotos({ limit: MAX_PHOTO_COUNT })),
    },
  ]);
}
