import { assertDatabaseReachable, type Database } from '../../db/client.js';
import { getErrorMessage } from '../../utils/errors.js';
import { parseJudgmentRecord, type JudgmentRecord } from './record.js';
import { saveJudgment } from './save.js';

import { decodeText } from './sources/document.js';
import {
  isJsonLinesFile,
  isSupportedFile,
  listDirectoryFiles,
  readDocumentRecord,
  type SuppliedFields,
} from './sources/files.js';
import { readLines } from './sources/json-lines.js';

export interface ImportOptions {
  suppliedFields?: SuppliedFields;
  flags?: Pick<JudgmentRecord, 'isFree' | 'isLandmark'>;
}

/** `location` is a path, followed by `:line` for JSON Lines. */
type UnreadSource = { location: string } & ({ status: 'failed'; cause: string } | { status: 'skipped' });
type ReadResult = UnreadSource | { status: 'read'; location: string; record: JudgmentRecord };
export type ImportResult =
  UnreadSource | { status: 'imported'; location: string; record: JudgmentRecord; judgmentId: string };

function parseLine(location: string, bytes: Buffer): ReadResult {
  try {
    return { status: 'read', location, record: parseJudgmentRecord(JSON.parse(decodeText(bytes))) };
  } catch (error) {
    const cause = error instanceof SyntaxError ? `Invalid JSON: ${error.message}` : getErrorMessage(error);
    return { status: 'failed', location, cause };
  }
}

async function* readPath(path: string, suppliedFields?: SuppliedFields): AsyncGenerator<ReadResult> {
  try {
    const filePaths = await listDirectoryFiles(path);
    if (filePaths && !filePaths.some(isSupportedFile)) {
      yield { status: 'failed', location: path, cause: 'The directory has no file of a supported type' };
    } else if (filePaths) {
      for (const filePath of filePaths) {
        yield* isSupportedFile(filePath)
          ? readPath(filePath, suppliedFields)
          : [{ status: 'skipped', location: filePath } as const];
      }
    } else if (isJsonLinesFile(path)) {
      for await (const { lineNumber, bytes } of readLines(path)) {
        yield parseLine(`${path}:${lineNumber}`, bytes);
      }
    } else {
      yield { status: 'read', location: path, record: await readDocumentRecord(path, suppliedFields) };
    }
  } catch (error) {
    yield { status: 'failed', location: path, cause: getErrorMessage(error) };
  }
}

async function importRecord(db: Database, location: string, record: JudgmentRecord): Promise<ImportResult> {
  try {
    return { status: 'imported', location, record, judgmentId: await saveJudgment(db, record) };
  } catch (error) {
    // An outage ends the import instead of failing each remaining record.
    await assertDatabaseReachable(db);
    return { status: 'failed', location, cause: getErrorMessage(error) };
  }
}

/** Imports files and directories in order, and yields the result of each record. A bad record stops nothing. */
export async function* importJudgments(
  db: Database,
  paths: string[],
  options: ImportOptions = {},
): AsyncGenerator<ImportResult> {
  for (const path of paths) {
    for await (const result of readPath(path, options.suppliedFields)) {
      yield result.status === 'read'
        ? await importRecord(db, result.location, { ...result.record, ...options.flags })
        : result;
    }
  }
}
