import { readdirSync } from 'node:fs';
import path from 'node:path';
import { program } from 'commander';
import { z } from 'zod';
import { parseParagraphs } from '../src/modules/judgment-import/paragraphs/parser.js';
import { computeMean } from '../src/modules/summaries/model.js';
import { summarizeJudgment } from '../src/modules/summaries/summarizer.js';
import { trainedModel } from '../src/modules/summaries/trained-model.js';
import { readRecords, readReports, readRoleDocuments } from './datasets.js';

interface Measure {
  measure: string;
  result: string;
  target: string;
}

const createMeasure = (measure: string, result: string, target = ''): Measure => ({ measure, result, target });

function formatShare(outcomes: boolean[]): string {
  const count = outcomes.filter(Boolean).length;
  return `${((100 * count) / outcomes.length).toFixed(1)}% (${count} of ${outcomes.length})`;
}

function formatPrecisionAt3(rankings: { ranked: number[]; expected: number[] }[]): string {
  const precisions = rankings.map(
    ({ ranked, expected }) => [...new Set(ranked)].slice(0, 3).filter((item) => expected.includes(item)).length / 3,
  );
  return `${computeMean(precisions).toFixed(3)} (${rankings.length} judgments)`;
}

function measureKeyParagraphs(dataDirectory: string): Measure[] {
  const reports = readReports(dataDirectory, 'validation');
  const splitReports = reports.filter(({ rows }) => rows.length > 0);
  const reportRankings = splitReports.map(({ rows, keyIndexes }) => ({
    ranked: summarizeJudgment(trainedModel, rows)?.paragraphRefs ?? [],
    expected: keyIndexes,
  }));
  const courtTextRankings = reports.flatMap(({ text, keyParagraphs }) => {
    if (text === null) {
      return [];
    }
    const rows = parseParagraphs(text);
    const paragraphRefs = summarizeJudgment(trainedModel, rows)?.paragraphRefs ?? [];
    return { ranked: paragraphRefs.map((index) => Number.parseInt(rows[index]?.label ?? '')), expected: keyParagraphs };
  });
  return [
    createMeasure('Precision at 3, law report paragraphs', formatPrecisionAt3(reportRankings), '0.80'),
    createMeasure('Precision at 3, court text through the importer', formatPrecisionAt3(courtTextRankings), '0.80'),
  ];
}

function measureRoles(dataDirectory: string): Measure[] {
  const results = readRoleDocuments(dataDirectory, 'validation').map(({ rows, hasRuling, getLabel }) => {
    const { ratio = [], holdings = [] } = summarizeJudgment(trainedModel, rows) ?? {};
    return { hasRuling, ratioLabels: ratio.map(getLabel), labels: [...ratio, ...holdings].map(getLabel) };
  });
  const ratioLabels = results.flatMap((result) => result.ratioLabels);
  return [
    createMeasure(
      'The final ruling is in the summary',
      formatShare(results.filter(({ hasRuling }) => hasRuling).map(({ labels }) => labels.includes('ruling'))),
      '90%',
    ),
    ...['reasoning', 'argument', 'lower_court_ruling', 'precedent'].map((role) =>
      createMeasure(`Ratio sentences labelled ${role}`, formatShare(ratioLabels.map((label) => label === role))),
    ),
  ];
}

function measureCorpus(dataDirectory: string): Measure[] {
  const corpusDirectory = path.join(dataDirectory, 'corpus');
  const judgments = readdirSync(corpusDirectory)
    .flatMap((fileName) => readRecords(path.join(corpusDirectory, fileName), z.object({ text: z.string() })))
    .map(({ text }) => parseParagraphs(text));
  const startTime = performance.now();
  const results = judgments.map((rows) => ({ rows, summary: summarizeJudgment(trainedModel, rows) }));
  const elapsedSeconds = (performance.now() - startTime) / 1000;
  const sentences = results.flatMap(({ rows, summary }) =>
    [...(summary?.ratio ?? []), ...(summary?.holdings ?? [])].map(({ text, paragraphIndex }) => ({
      text,
      row: rows[paragraphIndex]!,
    })),
  );
  return [
    createMeasure(
      'Sentences found verbatim in the linked paragraph',
      formatShare(sentences.map(({ text, row }) => row.text.includes(text))),
      '100%',
    ),
    createMeasure(
      'Sentences from a marked headnote or dissent',
      formatShare(sentences.map(({ row }) => row.kind === 'headnote' || /dissent/i.test(row.opinionTitle ?? ''))),
    ),
    createMeasure('Judgments without a summary', formatShare(results.map(({ summary }) => summary === null))),
    createMeasure(
      'Summaries with fewer than three holdings',
      formatShare(results.flatMap(({ summary }) => (summary ? summary.holdings.length < 3 : []))),
    ),
    createMeasure('Judgments a second', (judgments.length / elapsedSeconds).toFixed(0), '20'),
  ];
}

function evaluateModel(dataDirectory: string): void {
  console.table(
    [measureKeyParagraphs, measureRoles, measureCorpus].flatMap((measureArea) => measureArea(dataDirectory)),
  );
}

program
  .argument('<data-directory>', 'holds key-paragraphs/, rhetorical-roles/ and corpus/')
  .action(evaluateModel)
  .parse();
