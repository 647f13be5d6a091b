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

/** Throws for bytes that are not UTF-8, and drops a byte order mark. */
export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
}
