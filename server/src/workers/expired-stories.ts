import { deleteExpiredStories } from '../modules/stories/service.js';
import type { Worker } from './worker.js';

/** Frees the storage of expired stories. The visibility condition hides them from the moment they expire. */
export const expiredStoriesWorker: Worker = {
  name: 'delete-expired-stories',
  cron: '*/10 * * * *',
  run: deleteExpiredStories,
};
