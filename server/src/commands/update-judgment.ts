import { Command } from 'commander';
import { updateJudgment, type JudgmentChanges } from '../modules/judgment-import/update.js';
import { runWithConfiguredDatabase } from './database.js';

const REFERENCE_DESCRIPTION = "the judgment's id or citation";

function applyChanges(reference: string, changes: JudgmentChanges): Promise<void> {
  return runWithConfiguredDatabase(async (db) => {
    const { title, isFree, isLandmark, withdrawnAt } = await updateJudgment(db, reference, changes);
    console.log(`${title}: isFree=${isFree} isLandmark=${isLandmark} isWithdrawn=${withdrawnAt !== null}`);
  });
}

export const setJudgmentFlagsCommand = new Command('set-judgment-flags')
  .description("Change a judgment's free and landmark flags")
  .argument('<judgment>', REFERENCE_DESCRIPTION)
  .option('--free', 'make it readable on the free plan')
  .option('--no-free', 'make it readable on the Pro plan only')
  .option('--landmark', 'list it as a landmark')
  .option('--no-landmark', 'remove it from the landmarks')
  .action(async (reference: string, { free, landmark }: { free?: boolean; landmark?: boolean }) => {
    if (free === undefined && landmark === undefined) {
      throw new Error('Expected --free, --no-free, --landmark or --no-landmark');
    }
    await applyChanges(reference, { isFree: free, isLandmark: landmark });
  });

export const withdrawJudgmentCommand = new Command('withdraw-judgment')
  .description('Hide a judgment from every member, without deleting it')
  .argument('<judgment>', REFERENCE_DESCRIPTION)
  .action((reference: string) => applyChanges(reference, { withdrawnAt: new Date() }));

export const restoreJudgmentCommand = new Command('restore-judgment')
  .description('Show a withdrawn judgment again')
  .argument('<judgment>', REFERENCE_DESCRIPTION)
  .action((reference: string) => applyChanges(reference, { withdrawnAt: null }));
