import { generatePendingSummaries } from '../modules/summaries/generation.js';
import type { Worker } from './worker.js';

/** Bounds one run, so that it ends well before the work queue considers it expired. */
const MAX_SUMMARIES_PER_RUN = 2000;

export const summariesWorker: Worker = {
  name: 'generate-summaries',
  cron: '* * * * *',
  async run({ db, logger }) {
    let summaryCount = 0;
    for await (const { judgmentId, error } of generatePendingSummaries(db)) {
      if (error) {
        logger.error({ err: error, judgmentId }, 'Summary generation failed');
      }
      if (++summaryCount === MAX_SUMMARIES_PER_RUN) {
        return;
      }
    }
  },
};
