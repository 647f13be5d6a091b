import { deleteExpiredCredentials } from '../modules/auth/expiry.js';
import type { Worker } from './worker.js';

export const expiredCredentialsWorker: Worker = {
  name: 'delete-expired-credentials',
  cron: '0 * * * *',
  run: deleteExpiredCredentials,
};
