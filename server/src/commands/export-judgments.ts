import { createWriteStream } from 'node:fs';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { Command } from 'commander';
import { exportJudgments } from '../modules/judgment-import/export.js';
import { runWithConfiguredDatabase } from './database.js';

export const exportJudgmentsCommand = new Command('export-judgments')
  .description('Write the library as JSON Lines')
  .argument('<file>', 'the output file, gzipped if its name ends in .gz')
  .action((path: string) =>
    runWithConfiguredDatabase(async (db) => {
      let judgmentCount = 0;
      async function* formatLines(): AsyncGenerator<string> {
        for await (const judgment of exportJudgments(db)) {
          judgmentCount += 1;
          yield `${JSON.stringify(judgment)}\n`;
        }
      }
      await pipeline(formatLines, path.endsWith('.gz') ? createGzip() : new PassThrough(), createWriteStream(path));
      console.log(`Exported ${judgmentCount} ${judgmentCount === 1 ? 'judgment' : 'judgments'} to ${path}.`);
    }),
  );
