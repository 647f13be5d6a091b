import { accountPurgeWorker } from './account-purge.js';
import { expiredCredentialsWorker } from './expired-credentials.js';
import { expiredStoriesWorker } from './expired-stories.js';
import { unreferencedUploadWorker, orphanedBlobWorker } from './file-cleanup.js';
import { summariesWorker } from './summaries.js';
import type { Worker } from './worker.js';

export const workers: Worker[] = [
  accountPurgeWorker,
  expiredCredentialsWorker,
  expiredStoriesWorker,
  unreferencedUploadWorker,
  orphanedBlobWorker,
  summariesWorker,
];
