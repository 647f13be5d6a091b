import axios from 'axios';
import type { FileTransferServices } from '../../src/services/fileTransfer';

/** Keeps files as blob URLs, and saves a file to the browser's downloads in place of the share sheet. */
export function createFakeFileTransferServices(): FileTransferServices {
  const fetchedUris: string[] = [];
  return {
    fileTransfer: {
      async sendFile(url, file, { onProgress, ...options }) {
        const form = new FormData();
        form.append('name', file.name);
        form.append('file', await (await fetch(file.uri)).blob());
        const { status, data } = await axios.post<string>(url, form, {
          ...options,
          responseType: 'text',
          validateStatus: null,
          onUploadProgress: ({ progress = 0 }) => onProgress(progress),
        });
        return { status, body: data };
      },

      async fetchFile(url, _file, { onProgress, ...options }) {
        const { data } = await axios.get<Blob>(url, {
          ...options,
          responseType: 'blob',
          onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
        });
        const uri = URL.createObjectURL(data);
        fetchedUris.push(uri);
        return uri;
      },

      async openShareSheet(uri, { name }) {
        Object.assign(document.createElement('a'), { href: uri, download: name }).click();
      },

      deleteCachedFiles: () => fetchedUris.splice(0).forEach((uri) => URL.revokeObjectURL(uri)),
    },
  };
}
