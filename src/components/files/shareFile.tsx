import { showErrorToast } from '../../queries/queryClient';
import { getAppServices } from '../../services/appServices';
import { downloadUpload } from '../../services/transfers';
import { registerAccountData } from '../../stores/accountData';
import { openSheet } from '../../stores/sheetStore';
import type { RemoteFile } from '../../types/files';
import { TransferSheet } from './TransferSheet';

registerAccountData({ eraseData: () => getAppServices().fileTransfer.deleteCachedFiles() });

/** Downloads `file`, then opens the phone's share sheet. */
export function shareFile(file: RemoteFile & { sizeBytes: number }): void {
  function openShareSheet(uri: string): void {
    getAppServices()
      .fileTransfer.openShareSheet(uri, file)
      .catch((error: unknown) => showErrorToast(error, () => openShareSheet(uri)));
  }

  openSheet(
    <TransferSheet
      title="Download"
      file={file}
      runTransfer={(controls) => downloadUpload(file, controls)}
      onComplete={openShareSheet}
    />,
  );
}
