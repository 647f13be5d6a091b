import { Command } from 'commander';
import { isNull } from 'drizzle-orm';
import type { Database } from '../db/client.js';
import { summaries } from '../db/schema/summaries.js';
import { generateAllSummaries } from '../modules/summaries/generation.js';
import { getErrorMessage } from '../utils/errors.js';
import { runWithConfiguredDatabase } from './database.js';

const PROGRESS_INTERVAL = 500;

async function generateSummaries(db: Database): Promise<void> {
  const counts = { generated: 0, unavailable: 0 };
  await db.delete(summaries).where(isNull(summaries.summary));
  await generateAllSummaries(db, ({ judgmentId, summary, error }) => {
    if (error) {
      console.error(`Judgment ${judgmentId}: ${getErrorMessage(error)}`);
      process.exitCode = 1;
    }
    counts[summary ? 'generated' : 'unavailable']++;
    if (summary && counts.generated % PROGRESS_INTERVAL === 0) {
      console.log(`${counts.generated} generated…`);
    }
  });
  console.log(`${counts.generated} generated, ${counts.unavailable} unavailable.`);
}

export const generateSummariesCommand = new Command('generate-summaries')
  .description('Summarize every judgment whose summary is missing or unavailable, and wait until all are done')
  .action(() => runWithConfiguredDatabase(generateSummaries));
