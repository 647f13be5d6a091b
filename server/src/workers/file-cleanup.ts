import { deleteExpiredOrphanedBlobs, deleteUnreferencedUploads } from '../modules/files/cleanup.js';
import type { Worker } from './worker.js';

/** Reads every upload, so it runs once a day, at 03:00 in India. */
export const unreferencedUploadWorker: Worker = {
  name: 'delete-unreferenced-uploads',
  cron: '30 21 * * *',
  run: deleteUnreferencedUploads,
};

export const orphanedBlobWorker: Worker = {
  name: 'delete-orphaned-blobs',
  cron: '*/10 * * * *',
  run: deleteExpiredOrphanedBlobs,
};
