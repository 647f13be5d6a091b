import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, type Attachment, type CreateUploadPurpose, type UploadMetadata } from '../services/api';
import { getAppServices } from '../services/appServices';
import { sendUpload, type TransferControls } from '../services/transfers';
import { useNetworkStore } from '../stores/networkStore';
import type { LocalFile } from '../types/files';
import { RequestError } from '../utils/errors';
import { invalidatePlan } from './plan';

export type UploadPurpose = CreateUploadPurpose;

const QUOTA_EXEMPT_PURPOSES: UploadPurpose[] = ['avatar', 'certificate'];

/** Throws the error that the server would return, without spending the member's data on the transfer. */
async function assertUploadAllowed({ sizeBytes }: LocalFile, purpose: UploadPurpose): Promise<void> {
  if (useNetworkStore.getState().isOffline) {
    throw new RequestError(0, 'upload_offline', 'The device has no network');
  }
  const { maxFileBytes, storage } = await getAppServices().planService.getPlan();
  if (sizeBytes > maxFileBytes) {
    throw new RequestError(413, 'file_too_large', `sizeBytes ${sizeBytes} exceeds ${maxFileBytes}`);
  }
  if (!QUOTA_EXEMPT_PURPOSES.includes(purpose) && storage.used + sizeBytes > storage.limit) {
    const details = { kind: 'storage', limit: storage.limit };
    throw new RequestError(403, 'plan_limit_reached', `sizeBytes ${sizeBytes} exceeds the free storage`, details);
  }
}

/** Aborting `controls.signal` rejects with code `transfer_cancelled`. */
export async function uploadFile(
  file: LocalFile,
  purpose: UploadPurpose,
  controls: TransferControls = {},
): Promise<Attachment> {
  await assertUploadAllowed(file, purpose);
  const attachment = await sendUpload(file, purpose, controls);
  void invalidatePlan();
  return attachment;
}

/** Is never cached, so success means that the file is readable and the access token is current. */
export function useUploadQuery(uploadId: string): UseQueryResult<UploadMetadata> {
  return useQuery({ queryKey: ['uploads', uploadId], queryFn: () => api.getUpload(uploadId), gcTime: 0 });
}
