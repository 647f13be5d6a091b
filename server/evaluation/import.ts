import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { Command } from 'commander';
import { z } from 'zod';
import { createMigratedDatabase, dropDatabase, getDatabaseUrl } from '../dev/databases.js';
import { runWithDatabase, type Database } from '../src/db/client.js';
import { importJudgments } from '../src/modules/judgment-import/import.js';
import { parseParagraphs } from '../src/modules/judgment-import/paragraphs/parser.js';
import type { ParsedParagraph } from '../src/modules/judgment-import/paragraphs/types.js';
import { readDocumentRecord } from '../src/modules/judgment-import/sources/files.js';
import { readLines } from '../src/modules/judgment-import/sources/json-lines.js';
import { exitWithError, getErrorMessage } from '../src/utils/errors.js';

const sourceFileSchema = z.object({
  file: z.string(),
  expected: z.object({ decidedOn: z.string(), lastParagraphNumber: z.number().nullable() }),
});
const manifestSchema = z.object({ files: z.array(sourceFileSchema) });
const reportedJudgmentSchema = z.object({
  text: z.string().nullable(),
  paragraphs: z.array(z.object({ number: z.number(), text: z.string() })).nullable(),
});

/** The number of letters by which a paragraph is recognised in another edition. */
const OPENING_LENGTH = 20;

function parseNumberedParagraphs(text: string): ParsedParagraph[] {
  return parseParagraphs(text).filter(({ label, isLabelGenerated }) => label !== null && !isLabelGenerated);
}

/** Describes how the import of a source file differs from the manifest. Null if it does not. */
async function findMismatch(
  directory: string,
  { file, expected }: z.output<typeof sourceFileSchema>,
): Promise<string | null> {
  const { decidedOn, text } = await readDocumentRecord(join(directory, file));
  const actualValues = `${decidedOn}, ${parseNumberedParagraphs(text).at(-1)?.label ?? null}`;
  const expectedValues = `${expected.decidedOn}, ${expected.lastParagraphNumber}`;
  return actualValues === expectedValues ? null : `expected ${expectedValues}; received ${actualValues}`;
}

async function evaluateSourceFiles(directory: string): Promise<void> {
  const { files } = manifestSchema.parse(JSON.parse(await readFile(join(directory, 'manifest.json'), 'utf8')));
  let correctCount = 0;
  for (const sourceFile of files) {
    const mismatch = await findMismatch(directory, sourceFile).catch(getErrorMessage);
    if (mismatch) {
      console.log(`  ${sourceFile.file}: ${mismatch}`);
    } else {
      correctCount += 1;
    }
  }
  console.log(
    `Source files with the right date and last paragraph number: ${correctCount} of ${files.length} (target 19 of 21)`,
  );
}

/** The reports lost every occurrence of `judgment` and `order` at their source. */
function getOpening(text: string): string {
  return text
    .toLowerCase()
    .replace(/judgment|order|[^a-z]/g, '')
    .slice(0, OPENING_LENGTH);
}

/** Compares the numbers parsed from the court's own text with those of the official report of the same judgment. */
async function evaluateParagraphNumbers(path: string): Promise<void> {
  const counts = { judgments: 0, paragraphs: 0, matches: 0 };
  for await (const { bytes } of readLines(path)) {
    const { text, paragraphs } = reportedJudgmentSchema.parse(JSON.parse(bytes.toString()));
    if (text && paragraphs) {
      const parsed = new Set(parseNumberedParagraphs(text).map((row) => `${row.label} ${getOpening(row.text)}`));
      // The report numbers an opening paragraph that the court leaves unnumbered.
      const reported = paragraphs.filter(({ number }) => number > 1);
      counts.judgments += 1;
      counts.paragraphs += reported.length;
      counts.matches += reported.filter((row) => parsed.has(`${row.number} ${getOpening(row.text)}`)).length;
    }
  }
  console.log(
    `Paragraphs with the official report's number and opening: ${counts.matches} of ${counts.paragraphs}, in ${counts.judgments} judgments`,
  );
}

async function measureCorpusImport(db: Database, directory: string): Promise<void> {
  const counts = { imported: 0, failed: 0, skipped: 0 };
  const startTime = performance.now();
  const startUsage = process.cpuUsage();
  for await (const { status } of importJudgments(db, [directory])) {
    counts[status] += 1;
  }
  const elapsedSeconds = (performance.now() - startTime) / 1000;
  const { user, system } = process.cpuUsage(startUsage);
  console.log(`Corpus: ${counts.imported} imported and ${counts.failed} failed in ${elapsedSeconds.toFixed(1)} s`);
  console.log(`Import rate: ${(counts.imported / elapsedSeconds).toFixed(1)} judgments a second (target 20)`);
  console.log(`Importer CPU time, without PostgreSQL: ${((user + system) / 1e6).toFixed(1)} s`);
  console.log(`Peak memory: ${Math.round(process.resourceUsage().maxRSS / 1024)} MB (target under 500)`);
}

async function evaluateImport(directoryArgument: string): Promise<void> {
  const dataDirectory = resolve(process.env.INIT_CWD ?? '.', directoryArgument);
  const databaseName = `pilcrow_importer_evaluation_${process.pid}`;
  // The corpus comes first, so that the peak memory is its own.
  try {
    await createMigratedDatabase(databaseName);
    await runWithDatabase(getDatabaseUrl(databaseName), (db) => measureCorpusImport(db, join(dataDirectory, 'corpus')));
  } finally {
    await dropDatabase(databaseName);
  }
  await evaluateSourceFiles(join(dataDirectory, 'source-files'));
  await evaluateParagraphNumbers(join(dataDirectory, 'key-paragraphs', 'validation.jsonl.gz'));
}

await new Command('evaluate-import')
  .description('Measure the accuracy and speed of the importer, in a temporary database')
  .argument('<data-directory>', 'holds corpus/, source-files/ and key-paragraphs/')
  .action(evaluateImport)
  .parseAsync()
  .catch(exitWithError);
