import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { z } from 'zod';
import type { SummarySentence } from '../src/db/schema/summaries.js';
import type { JudgmentRow } from '../src/modules/summaries/opinions.js';

type Split = 'train' | 'validation';

const reportSchema = z.object({
  headnote: z.string(),
  keyParagraphs: z.array(z.number()),
  paragraphs: z.array(z.object({ number: z.number(), text: z.string() })).nullable(),
  text: z.string().nullable(),
});

const roleRecordSchema = z.object({
  source: z.string(),
  sentences: z.array(z.object({ text: z.string(), label: z.string() })),
});

export type Report = z.output<typeof reportSchema> & { rows: JudgmentRow[]; keyIndexes: number[] };

export interface RoleDocument {
  source: string;
  rows: JudgmentRow[];
  hasRuling: boolean;
  /** The annotators' label at the middle of the sentence. */
  getLabel(sentence: SummarySentence): string | undefined;
}

export function readRecords<Record>(filePath: string, schema: z.ZodType<Record>): Record[] {
  return gunzipSync(readFileSync(filePath))
    .toString()
    .trim()
    .split('\n')
    .map((line) => schema.parse(JSON.parse(line)));
}

const createRow = (text: string): JudgmentRow => ({
  kind: 'body',
  text,
  isContinuation: false,
  opinionIndex: 0,
  opinionTitle: null,
});

const PAGE_HEADER_PATTERN =
  /(?:\d+ )?\[\d{4}\] \d+ S\.C\.R\.(?: \d+)?|(?:Digital )?Supreme Court Reports|\bA B C D E F G H\b/gi;

/** Law reports whose official headnote cites its key paragraphs. */
export function readReports(dataDirectory: string, split: Split): Report[] {
  return readRecords(path.join(dataDirectory, 'key-paragraphs', `${split}.jsonl.gz`), reportSchema).map((report) => {
    const paragraphs = report.paragraphs ?? [];
    return {
      ...report,
      rows: paragraphs.map(({ text }) => createRow(text.replace(/^\d+\.\s*/, '').replace(PAGE_HEADER_PATTERN, ''))),
      keyIndexes: paragraphs.flatMap(({ number }, index) => (report.keyParagraphs.includes(number) ? [index] : [])),
    };
  });
}

/** The data has no paragraphs, so consecutive sentences are grouped without regard to their labels. */
const SENTENCES_PER_ROW = 5;

export function readRoleDocuments(dataDirectory: string, split: Split): RoleDocument[] {
  return readRecords(path.join(dataDirectory, 'rhetorical-roles', `${split}.jsonl.gz`), roleRecordSchema).map(
    (record) => {
      // One source omits each sentence's final full stop.
      const sentences = record.sentences.map(({ text, label }) => ({
        label,
        text: `${text.trim().replace(/[\w)]$/, '$&.')} `,
      }));
      const groups = Array.from({ length: Math.ceil(sentences.length / SENTENCES_PER_ROW) }, (_, index) =>
        sentences.slice(index * SENTENCES_PER_ROW, (index + 1) * SENTENCES_PER_ROW),
      );
      const rows = groups.map((group) => createRow(group.map(({ text }) => text).join('')));
      return {
        source: record.source,
        rows,
        hasRuling: sentences.some(({ label }) => label === 'ruling'),
        getLabel({ text, paragraphIndex }) {
          let remainingLength = rows[paragraphIndex]!.text.indexOf(text) + text.length / 2;
          return groups[paragraphIndex]!.find((sentence) => (remainingLength -= sentence.text.length) < 0)?.label;
        },
      };
    },
  );
}
