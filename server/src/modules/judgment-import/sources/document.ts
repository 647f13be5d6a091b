import type { JudgmentRecord } from '../record.js';

export type JudgmentMetadata = Partial<Pick<JudgmentRecord, 'title' | 'court' | 'decidedOn' | 'citation'>>;

/** What a reader extracts from one published judgment. */
export interface SourceDocument {
  /** Quotations and nested lists are indented. */
  text: string;
  /** The page headers and footers that were removed from `text`. */
  pageHeaders?: string[];
  /** The fields that the format states explicitly. */
  metadata?: JudgmentMetadata;
}

/** Throws for bytes that are invalid in `encoding`, and drops a byte order mark. */
export function decodeText(bytes: Uint8Array, encoding = 'utf-8'): string {
  return new TextDecoder(encoding, { fatal: true }).decode(bytes);
}
