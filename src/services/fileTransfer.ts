import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { LocalFile, RemoteFile } from '../types/files';
import { RequestError } from '../utils/errors';
import { convertToDeviceFileName } from '../utils/files';

export interface TransferOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface FileTransferServices {
  fileTransfer: {
    /** Posts the fields `name` and `file` as multipart data. Resolves with any HTTP status. */
    sendFile(url: string, file: LocalFile, options: TransferOptions): Promise<{ status: number; body: string }>;
    /** Returns the URI of a temporary copy. */
    fetchFile(url: string, file: RemoteFile, options: TransferOptions): Promise<string>;
    openShareSheet(uri: string, file: RemoteFile): Promise<void>;
    deleteCachedFiles(): void;
  };
}

/** The cache subdirectories in which Expo's modules leave copies of picked and recorded files. */
const PICKER_DIRECTORY_NAMES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

const getFetchedFilesDirectory = (): Directory => new Directory(Paths.cache, 'fetched-files');

export function createFileTransferServices(): FileTransferServices {
  return {
    fileTransfer: {
      async sendFile(url, { uri, name, mimeType }, { onProgress, ...options }) {
        const file = new File(uri);
        if (!file.exists) {
          throw new RequestError(400, 'local_file_missing', `No file exists at ${uri}`);
        }
        return file.upload(url, {
          ...options,
          uploadType: UploadType.MULTIPART,
          fieldName: 'file',
          mimeType,
          parameters: { name },
          onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
        });
      },

      async fetchFile(url, { uploadId, name }, { onProgress, ...options }) {
        const directory = new Directory(getFetchedFilesDirectory(), uploadId);
        directory.create({ intermediates: true, idempotent: true });
        const file = await File.downloadFileAsync(url, new File(directory, convertToDeviceFileName(name)), {
          ...options,
          idempotent: true,
          onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten / totalBytes),
        });
        return file.uri;
      },

      openShareSheet: (uri, { name, mimeType }) =>
        shareAsync(uri, {
          dialogTitle: name,
          // Without a type, Android derives one from the extension, which finds an app for text formats.
          mimeType: ['application/octet-stream', 'application/x-cfb'].includes(mimeType) ? undefined : mimeType,
        }),

      deleteCachedFiles() {
        const pickerDirectories = PICKER_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
        for (const directory of [getFetchedFilesDirectory(), ...pickerDirectories].filter(({ exists }) => exists)) {
          directory.delete();
        }
      },
    },
  };
}
