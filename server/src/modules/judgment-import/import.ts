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

interface PendingSave {
  record: JudgmentRecord;
  result: Promise<ImportResult>;
}

/** Concurrent saves let this process parse one judgment while PostgreSQL stores another. */
const MAX_PENDING_SAVE_COUNT = 3;
/** Bounds memory: a longer judgment is saved alone. */
const MAX_PENDING_TEXT_LENGTH = 500_000;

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

async function saveRecord(db: Database, location: string, record: JudgmentRecord): Promise<ImportResult> {
  try {
    return { status: 'imported', location, record, judgmentId: await saveJudgment(db, record) };
  } catch (error) {
    return { status: 'failed', location, cause: getErrorMessage(error) };
  }
}

/** False while `record` would exceed a limit, or could update the same judgment as a pending one. */
function canStartSave(record: JudgmentRecord, pendingSaves: PendingSave[]): boolean {
  const records = pendingSaves.map((pending) => pending.record);
  const textLength = records.reduce((length, { text }) => length + text.length, record.text.length);
  const mayConflict = records.some(({ id, decidedOn }) => decidedOn === record.decidedOn || (id && id === record.id));
  return records.length < MAX_PENDING_SAVE_COUNT && textLength <= MAX_PENDING_TEXT_LENGTH && !mayConflict;
}

async function* saveRecords(db: Database, paths: string[], options: ImportOptions): AsyncGenerator<ImportResult> {
  const pendingSaves: PendingSave[] = [];
  for (const path of paths) {
    for await (const source of readPath(path, options.suppliedFields)) {
      if (source.status !== 'read') {
        yield source;
        continue;
      }
      const record = { ...source.record, ...options.flags };
      while (pendingSaves.length > 0 && !canStartSave(record, pendingSaves)) {
        yield* pendingSaves.splice(0, 1).map(({ result }) => result);
      }
      pendingSaves.push({ record, result: saveRecord(db, source.location, record) });
    }
  }
  yield* pendingSaves.map(({ result }) => result);
}

/** Imports files and directories and yields the result of each record. A bad record stops nothing. */
export async function* importJudgments(
  db: Database,
  paths: string[],
  options: ImportOptions = {},
): AsyncGenerator<ImportResult> {
  for await (const result of saveRecords(db, paths, options)) {
    yield result;
    if (result.status === 'failed') {
      // An outage ends the import instead of failing each remaining record.
      await assertDatabaseReachable(db);
    }
  }
}
