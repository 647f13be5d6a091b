import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Attachment } from '../../services/api';
import { getFileKind } from '../../utils/files';
import { shareFile } from './shareFile';

/** Returns a function that opens an image or a PDF in the viewer, and any other file in the share sheet. */
export function useOpenFile({ isInStorage }: { isInStorage?: boolean } = {}): (file: Attachment) => void {
  const navigation = useAppNavigation();
  return (file) => {
    const { uploadId, name, mimeType } = file;
    if (['image', 'pdf'].includes(getFileKind(mimeType))) {
      navigation.navigate('FileViewer', { uploadId, name, mimeType, isInStorage });
    } else {
      shareFile(file);
    }
  };
}
