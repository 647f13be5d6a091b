import { randomUUID } from 'expo-crypto';
import { api } from '../services/api';
import {
  addQueuedUploads,
  getQueuedUploads,
  removeQueuedUpload,
  updateQueuedUpload,
  type QueuedUpload,
} from '../stores/uploadQueueStore';
import type { LocalFile } from '../types/files';
import { getErrorCode, isRetryableError } from '../utils/errors';
import { invalidateStorage } from './storage';
import { uploadFile } from './uploads';

const MAX_CONCURRENT_UPLOADS = 2;

async function sendBytes({ id, file, controller }: QueuedUpload): Promise<string> {
  const { uploadId } = await uploadFile(file, 'document', {
    signal: controller.signal,
    onProgress: (progress) => updateQueuedUpload(id, { progress }),
  });
  updateQueuedUpload(id, { uploadId });
  return uploadId;
}

async function runUpload(upload: QueuedUpload): Promise<void> {
  const { id, file, parentId, controller } = upload;
  updateQueuedUpload(id, { status: 'uploading' });
  try {
    const uploadId = upload.uploadId ?? (await sendBytes(upload));
    await api.addStorageFile({ clientId: id, uploadId, name: file.name, parentId });
    removeQueuedUpload(upload);
    void invalidateStorage();
  } catch (error) {
    if (!controller.signal.aborted) {
      updateQueuedUpload(id, { status: 'failed', error });
      upload.onError(error);
    }
  }
  startWaitingUploads();
}

function startWaitingUploads(): void {
  const uploads = getQueuedUploads();
  const activeCount = uploads.filter(({ status }) => status === 'uploading').length;
  const waitingUploads = uploads.filter(({ status }) => status === 'waiting');
  for (const upload of waitingUploads.slice(0, MAX_CONCURRENT_UPLOADS - activeCount)) {
    void runUpload(upload);
  }
}

export function enqueueUploads(files: LocalFile[], parentId: string | null, onError: QueuedUpload['onError']): void {
  addQueuedUploads(
    files.map((file) => ({
      id: randomUUID(),
      file,
      parentId,
      onError,
      status: 'waiting',
      progress: 0,
      controller: new AbortController(),
    })),
  );
  startWaitingUploads();
}

/** An upload refused by the quota may succeed after the member deletes something. */
export function canRetryUpload({ status, error }: QueuedUpload): boolean {
  return status === 'failed' && (isRetryableError(error) || getErrorCode(error) === 'plan_limit_reached');
}

export function retryUpload(upload: QueuedUpload): void {
  updateQueuedUpload(upload.id, { status: 'waiting', progress: 0, error: undefined });
  startWaitingUploads();
}

export function retryFailedUploads(): void {
  getQueuedUploads().filter(canRetryUpload).forEach(retryUpload);
}
