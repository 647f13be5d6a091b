import { AppState } from 'react-native';
import type { LocalFile, RemoteFile } from '../types/files';
import { RequestError } from '../utils/errors';
import { getUploadContentUrl } from '../utils/uploadUrl';
import { api, type Attachment, type CreateUploadPurpose, type ErrorBody } from './api';
import { getAppServices } from './appServices';
import type { TransferOptions } from './fileTransfer';
import { createResponseError, REQUEST_TIMEOUT_MS, runWithAccessToken } from './httpClient';

export type TransferControls = Partial<Pick<TransferOptions, 'onProgress' | 'signal'>>;

const createCancellationError = (): RequestError => new RequestError(400, 'transfer_cancelled', 'signal was aborted');

/** Aborts `transfer` after `REQUEST_TIMEOUT_MS` without progress. Every failure becomes a `RequestError`. */
async function monitorTransfer<Result>(
  transfer: (options: TransferOptions) => Promise<Result>,
  accessToken: string | undefined,
  { onProgress, signal }: TransferControls,
): Promise<Result> {
  if (signal?.aborted) {
    throw createCancellationError();
  }
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;

  // A transfer continues in the background, where its progress events are not delivered.
  function restartTimer(): void {
    clearTimeout(timer);
    timer = AppState.currentState === 'background' ? undefined : setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
  }

  const appStateSubscription = AppState.addEventListener('change', restartTimer);
  signal?.addEventListener('abort', abortTransfer);
  restartTimer();
  try {
    return await transfer({
      headers: { Authorization: `Bearer ${accessToken}` },
      signal: controller.signal,
      onProgress(fraction) {
        restartTimer();
        onProgress?.(fraction);
      },
    });
  } catch (error) {
    if (error instanceof RequestError) throw error;
    if (signal?.aborted) throw createCancellationError();
    throw new RequestError(0, controller.signal.aborted ? 'timeout' : 'network_error', String(error));
  } finally {
    clearTimeout(timer);
    appStateSubscription.remove();
    signal?.removeEventListener('abort', abortTransfer);
  }
}

export function sendUpload(
  file: LocalFile,
  purpose: CreateUploadPurpose,
  controls: TransferControls,
): Promise<Attachment> {
  const { serverUrl, fileTransfer } = getAppServices();

  async function sendFile(options: TransferOptions): Promise<Attachment> {
    const response = await fileTransfer.sendFile(`${serverUrl}/api/v1/uploads?purpose=${purpose}`, file, options);
    if (response.status !== 200) {
      throw createResponseError(response.status, JSON.parse(response.body) as ErrorBody);
    }
    return JSON.parse(response.body) as Attachment;
  }

  return runWithAccessToken((accessToken) => monitorTransfer(sendFile, accessToken, controls));
}

/** Returns the URI of a temporary copy of `file`. */
export async function downloadUpload(file: RemoteFile, controls: TransferControls): Promise<string> {
  const { serverUrl, fileTransfer } = getAppServices();
  const url = getUploadContentUrl(serverUrl, file.uploadId);
  // A native download reports no HTTP status, so this request refreshes the token and detects a deleted file.
  await api.getUpload(file.uploadId);
  return runWithAccessToken((accessToken) =>
    monitorTransfer((options) => fileTransfer.fetchFile(url, file, options), accessToken, controls),
  );
}
