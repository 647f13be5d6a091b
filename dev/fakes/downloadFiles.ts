import type { DownloadFileServices } from '../../src/services/downloadFiles';

const getCacheName = (userId: string): string => `judgments:${userId}`;

/** Keeps downloads in the browser's Cache Storage, which survives a reload. */
export function createFakeDownloadFileServices(): DownloadFileServices {
  return {
    downloadFiles: {
      async readFile(userId, judgmentId) {
        const response = await caches.match(`/${judgmentId}`, { cacheName: getCacheName(userId) });
        return response ? response.text() : null;
      },
      async writeFile(userId, judgmentId, content) {
        const cache = await caches.open(getCacheName(userId));
        const blob = new Blob([content]);
        await cache.put(`/${judgmentId}`, new Response(blob));
        return blob.size;
      },
      async deleteFile(userId, judgmentId) {
        const cache = await caches.open(getCacheName(userId));
        await cache.delete(`/${judgmentId}`);
      },
      async deleteAllFiles(userId) {
        await caches.delete(getCacheName(userId));
      },
    },
  };
}
