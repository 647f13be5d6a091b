import { File, Paths } from 'expo-file-system';
import { createFakePlanService } from '../../dev/fakes/plan';
import { configureHttpClient } from '../../src/services/httpClient';
import { endSession, getSession, saveSession } from '../../src/stores/sessionStore';
import type { LocalFile } from '../../src/types/files';
import { SERVER_URL, setUpServices } from './session';

export const UPLOAD_RESPONSE = { status: 200, headers: {}, body: JSON.stringify({ uploadId: 'upload-1' }) };

/** Creates the file in the in-memory file system of jest-expo. */
export function createLocalFile(overrides: Partial<LocalFile> = {}): LocalFile {
  const file = new File(Paths.cache, 'picked-file');
  file.write('content');
  return { uri: file.uri, name: 'Order.pdf', mimeType: 'application/pdf', sizeBytes: 1000, ...overrides };
}

/** Uses the real transfer service, and returns the spy that replaces the native upload. */
export function setUpUploads(usedBytes = 0) {
  const storage = { used: usedBytes, limit: 1e9, proLimit: 50e9, resetsAt: null };
  setUpServices({ planService: createFakePlanService(SERVER_URL, 'free', { storage }) });
  configureHttpClient({
    serverUrl: SERVER_URL,
    getSession,
    onTokensRefreshed: saveSession,
    onSessionRevoked: endSession,
  });
  return jest.spyOn(File.prototype, 'upload').mockResolvedValue(UPLOAD_RESPONSE);
}

/** A native upload that ends only when it is aborted. */
export const uploadUntilAborted: File['upload'] = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));
