import { Command } from 'commander';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/client.js';
import { importJudgments, type ImportOptions, type ImportResult } from '../modules/judgment-import/import.js';
import { isJsonLinesFile, isSupportedFile, type SuppliedFields } from '../modules/judgment-import/sources/files.js';
import { runWithConfiguredDatabase } from './database.js';

type CommandOptions = SuppliedFields & { free?: true; landmark?: true };

const PROGRESS_INTERVAL = 100;

function isDocumentFile(path: string): boolean {
  return isSupportedFile(path) && !isJsonLinesFile(path);
}

function assertFieldsApply(paths: string[], { court, ...caseFields }: SuppliedFields): void {
  if (Object.keys(caseFields).length > 0 && (paths.length > 1 || !paths.every(isDocumentFile))) {
    throw new Error('--id, --title, --decided-on and --citation require exactly one PDF, text, HTML or XML file');
  }
  if (court !== undefined && paths.some(isJsonLinesFile)) {
    throw new Error('--court does not apply to JSON Lines: set `court` in each record');
  }
}

function printResult(result: ImportResult): void {
  if (result.status === 'failed') {
    console.error(`${result.location}: ${result.cause}`);
  } else if (result.status === 'skipped') {
    console.log(`${result.location}: skipped, unsupported file type`);
  } else if (isDocumentFile(result.location)) {
    const { title, court, decidedOn, citation } = result.record;
    console.log(
      `${result.location}: ${[title, court, decidedOn, citation ?? 'no citation', result.judgmentId].join(' | ')}`,
    );
  }
}

async function runImport(db: Database, paths: string[], options: ImportOptions): Promise<void> {
  const counts = { imported: 0, failed: 0, skipped: 0 };
  for await (const result of importJudgments(db, paths, options)) {
    counts[result.status] += 1;
    printResult(result);
    if (result.status === 'imported' && counts.imported % PROGRESS_INTERVAL === 0) {
      console.log(`${counts.imported} imported, at ${result.location}`);
    }
  }
  if (counts.imported >= PROGRESS_INTERVAL) {
    // Search needs current statistics for its plans, and the visibility map for index-only scans.
    await db.execute(sql`vacuum (analyze)`);
  }
  console.log(
    `Imported ${counts.imported} ${counts.imported === 1 ? 'judgment' : 'judgments'}; ${counts.failed} failed.`,
  );
  process.exitCode = counts.failed > 0 ? 1 : 0;
}

export const importJudgmentsCommand = new Command('import-judgments')
  .description('Add judgments to the library, or update them')
  .argument('<path...>', 'JSON Lines, PDF, text, HTML or Akoma Ntoso files, or directories of them')
  .option('--free', 'make the judgments readable on the free plan')
  .option('--landmark', 'list the judgments as landmarks')
  .option('--court <name>', 'the court of the documents')
  .option('--title <title>', 'the title of one document')
  .option('--decided-on <date>', 'the date of one document, as YYYY-MM-DD')
  .option('--citation <citation>', 'the citation of one document')
  .option('--id <id>', 'the id under which to add or update one document')
  .action(async (paths: string[], { free, landmark, ...suppliedFields }: CommandOptions) => {
    assertFieldsApply(paths, suppliedFields);
    const flags = { ...(free && { isFree: true }), ...(landmark && { isLandmark: true }) };
    await runWithConfiguredDatabase((db) => runImport(db, paths, { suppliedFields, flags }));
  });
