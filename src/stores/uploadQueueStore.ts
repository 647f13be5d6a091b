import { create } from 'zustand';
import type { LocalFile } from '../types/files';
import { registerAccountData } from './accountData';

export interface QueuedUpload {
  /** Also the `clientId` of the Storage entry. */
  id: string;
  file: LocalFile;
  parentId: string | null;
  status: 'waiting' | 'uploading' | 'failed';
  progress: number;
  controller: AbortController;
  /** Set once the server has the bytes, so that a retry does not send them again. */
  uploadId?: string;
  error?: unknown;
  onError(error: unknown): void;
}

/** Uploads to Storage. They continue while the member uses other screens. */
export const useUploadQueueStore = create<{ uploads: QueuedUpload[] }>(() => ({ uploads: [] }));

export const getQueuedUploads = (): QueuedUpload[] => useUploadQueueStore.getState().uploads;

export function addQueuedUploads(newUploads: QueuedUpload[]): void {
  useUploadQueueStore.setState({ uploads: [...getQueuedUploads(), ...newUploads] });
}

export function updateQueuedUpload(id: string, changes: Partial<QueuedUpload>): void {
  useUploadQueueStore.setState({
    uploads: getQueuedUploads().map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
  });
}

/** Also cancels the transfer. */
export function removeQueuedUpload({ id, controller }: QueuedUpload): void {
  controller.abort();
  useUploadQueueStore.setState({ uploads: getQueuedUploads().filter((upload) => upload.id !== id) });
}

registerAccountData({ unloadData: () => getQueuedUploads().forEach(removeQueuedUpload) });
