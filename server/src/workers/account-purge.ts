import { purgeDeletedAccounts } from '../modules/account/deletion.js';
import type { Worker } from './worker.js';

export const accountPurgeWorker: Worker = {
  name: 'purge-deleted-accounts',
  cron: '* * * * *',
  run: purgeDeletedAccounts,
};
