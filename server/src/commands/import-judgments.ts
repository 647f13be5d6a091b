import { Command } from 'commander';
import { parseJudgmentRecord } from '../modules/judgment-import/record.js';
import { saveJudgment } from '../modules/judgment-import/save.js';
import { readLines } from '../modules/judgment-import/sources/json-lines.js';
import { getErrorMessage } from '../utils/errors.js';
import { runWithConfiguredDatabase } from './database.js';

export const importJudgmentsCommand = new Command('import-judgments')
  .description('Add judgments to the library, or update them')
  .argument('<path...>', 'files or directories')
  .option('--free', 'make the judgments readable on the free plan')
  .action((paths: string[], { free }: { free?: boolean }) =>
    runWithConfiguredDatabase(async (db) => {
      for (const path of paths) {
        for await (const { lineNumber, bytes } of readLines(path)) {
          try {
            const record = parseJudgmentRecord(JSON.parse(bytes.toString()));
            await saveJudgment(db, { ...record, isFree: free ?? record.isFree });
          } catch (error) {
            console.error(`${path}:${lineNumber}: ${getErrorMessage(error)}`);
            process.exitCode = 1;
          }
        }
      }
    }),
  );
