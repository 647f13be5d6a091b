import type { ImagePickerOptions } from 'expo-image-picker';
import {
  launchDocumentPicker,
  launchMediaPicker,
  requestPhotoAccess,
  type DocumentPickerOptions,
} from '../../services/devicePickers';
import { closeSheet, openSheet, useSheetStore } from '../../stores/sheetStore';
import { showToast } from '../../stores/toastStore';
import type { LocalFile } from '../../types/files';
import { SheetLayout } from '../BottomSheet';
import { Button } from '../Button';
import { PermissionNotice } from '../PermissionNotice';

function reportPickerError(error: unknown): LocalFile[] {
  console.warn('The file picker failed', error);
  showToast({ kind: 'error', message: 'That file couldn’t be opened. Try another.' });
  return [];
}

/** Resolves once the sheet has closed: true when the member chose the document picker. */
function showPhotoAccessNotice(): Promise<boolean> {
  let hasChosenDocumentPicker = false;

  function chooseDocumentPicker(): void {
    hasChosenDocumentPicker = true;
    closeSheet();
  }

  openSheet(
    <SheetLayout
      title="Photo library"
      footer={<Button label="Choose from Files instead" variant="tonal" onPress={chooseDocumentPicker} />}
    >
      <PermissionNotice
        icon="images-outline"
        title="Photo access is off"
        message="Pilcrow needs it to show your photos and videos. Only the ones you choose are uploaded."
        actionLabel="Allow photos in settings"
      />
    </SheetLayout>,
  );
  return new Promise((resolve) => {
    const unsubscribe = useSheetStore.subscribe(({ content }) => {
      if (!content) {
        unsubscribe();
        resolve(hasChosenDocumentPicker);
      }
    });
  });
}

async function pickMedia(options: ImagePickerOptions, documentTypes: string[]): Promise<LocalFile[]> {
  if (await requestPhotoAccess()) {
    return launchMediaPicker(options);
  }
  return (await showPhotoAccessNotice())
    ? launchDocumentPicker({ mimeTypes: documentTypes, isMultiple: options.allowsMultipleSelection })
    : [];
}

/** Like the other pickers, needs every sheet closed, and resolves with nothing when cancelled or failed. */
export function pickDocuments(options: DocumentPickerOptions = {}): Promise<LocalFile[]> {
  return launchDocumentPicker(options).catch(reportPickerError);
}

interface PhotoPickerOptions {
  limit?: number;
  /** Lets the member crop a single photo to a square. */
  isSquare?: boolean;
}

export async function pickPhotos({ limit = 1, isSquare = false }: PhotoPickerOptions = {}): Promise<LocalFile[]> {
  const options: ImagePickerOptions = {
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    allowsEditing: isSquare,
    aspect: [1, 1],
  };
  const photos = await pickMedia(options, ['image/jpeg', 'image/png', 'image/webp']).catch(reportPickerError);
  return photos.slice(0, limit);
}

export async function pickVideo(): Promise<LocalFile | undefined> {
  const [video] = await pickMedia({ mediaTypes: 'videos' }, ['video/mp4', 'video/quicktime']).catch(reportPickerError);
  return video;
}
