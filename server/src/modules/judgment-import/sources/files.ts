import { readdir, readFile, stat } from 'node:fs/promises';
import { extname, join, relative, sep } from 'node:path';
import { extractMetadata } from '../metadata/extraction.js';
import { parseJudgmentRecord, type JudgmentRecord } from '../record.js';
import { readAkomaNtoso } from './akoma-ntoso.js';
import { decodeText, type JudgmentMetadata, type SourceDocument } from './document.js';
import { readHtml } from './html.js';
import { readPdf } from './pdf.js';

/** The fields that an operator supplies for a document. They replace what the document states. */
export type SuppliedFields = JudgmentMetadata & Pick<JudgmentRecord, 'id'>;

const JSON_LINES_EXTENSION = /\.(?:jsonl|ndjson)(?:\.gz)?$/i;
const DOCUMENT_READERS: Record<string, (bytes: Uint8Array) => SourceDocument | Promise<SourceDocument>> = {
  '.pdf': readPdf,
  '.txt': (bytes) => ({ text: decodeText(bytes) }),
  '.html': readHtml,
  '.htm': readHtml,
  '.xml': readAkomaNtoso,
};
const REQUIRED_FIELD_OPTIONS = [
  ['title', '--title'],
  ['court', '--court'],
  ['decidedOn', '--decided-on'],
] as const;

export function isJsonLinesFile(path: string): boolean {
  return JSON_LINES_EXTENSION.test(path);
}

export function isSupportedFile(path: string): boolean {
  return isJsonLinesFile(path) || extname(path).toLowerCase() in DOCUMENT_READERS;
}

/** Lists the files under `path`, without hidden ones, in name order. Returns null if `path` is a file. */
export async function listDirectoryFiles(path: string): Promise<string[] | null> {
  if (!(await stat(path)).isDirectory()) {
    return null;
  }
  const entries = await readdir(path, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => !entry.isDirectory())
    .map((entry) => join(entry.parentPath, entry.name))
    .filter(
      (filePath) =>
        !relative(path, filePath)
          .split(sep)
          .some((name) => name.startsWith('.')),
    )
    .sort();
}

/** Reads one published judgment, or throws an error that names the fields that it does not state. */
export async function readDocumentRecord(path: string, suppliedFields: SuppliedFields = {}): Promise<JudgmentRecord> {
  const readDocument = DOCUMENT_READERS[extname(path).toLowerCase()];
  if (!readDocument) {
    throw new Error(`Unsupported file type. Expected .jsonl, .jsonl.gz, ${Object.keys(DOCUMENT_READERS).join(', ')}`);
  }
  const document = await readDocument(await readFile(path));
  if (!document.text.trim()) {
    throw new Error('The file has no text');
  }
  const { candidateDates, ...metadata } = extractMetadata(document);
  const fields = { ...metadata, ...suppliedFields };
  const missingFields = REQUIRED_FIELD_OPTIONS.filter(([field]) => !fields[field]).map(([field, option]) => {
    const conflict =
      field === 'decidedOn' && candidateDates.length > 0 ? `found ${candidateDates.join(' and ')}; ` : '';
    return `${field} (${conflict}supply it with ${option})`;
  });
  if (missingFields.length > 0) {
    throw new Error(`Cannot determine ${missingFields.join(', ')}`);
  }
  return parseJudgmentRecord({ ...fields, text: document.text });
}
