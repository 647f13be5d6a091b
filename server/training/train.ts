import { writeFileSync } from 'node:fs';
import { program } from 'commander';
import { serializeModel } from '../src/modules/summaries/model-file.js';
import {
  computeMean,
  computeSum,
  predictImportance,
  ROLES,
  type Classifier,
  type Classifiers,
  type Ranker,
} from '../src/modules/summaries/model.js';
import { classifyPassages, extractRankerFeatures } from '../src/modules/summaries/ranker-features.js';
import { readReports, readRoleDocuments } from './datasets.js';
import { buildRoleExamples, labelReport, type LabelledReport } from './examples.js';
import { trainClassifier, trainRanker, type Example } from './optimizers.js';

const FOLD_COUNT = 5;
const WEIGHTS_URL = new URL('../src/modules/summaries/weights.json', import.meta.url);

/** How often each MIT-licensed source is repeated. The UK source has twice the sentences of the Indian ones together. */
const ROLE_SOURCE_WEIGHTS: Record<string, number> = { 'law-ai-2019': 2, 'marro-in': 2, 'marro-uk': 1 };

/** The ranker examples of one judgment. */
type JudgmentExamples = Example[];

function trainRoleClassifier(dataDirectory: string): Classifier {
  const examples = readRoleDocuments(dataDirectory, 'train').flatMap((document) =>
    Array.from({ length: ROLE_SOURCE_WEIGHTS[document.source] ?? 0 }, () => buildRoleExamples(document)).flat(),
  );
  return trainClassifier(examples, { classCount: ROLES.length, bucketCount: 32_749, epochCount: 5, learningRate: 0.3 });
}

function trainClassifiers(role: Classifier, reports: LabelledReport[]): Classifiers {
  const options = { classCount: 2, bucketCount: 99_991 };
  return {
    role,
    holding: trainClassifier(
      reports.flatMap(({ holdingExamples }) => holdingExamples),
      { ...options, epochCount: 3, learningRate: 0.15 },
    ),
    passage: trainClassifier(
      reports.flatMap(({ passageExamples }) => passageExamples),
      { ...options, epochCount: 5, learningRate: 0.3 },
    ),
  };
}

const excludeFold = <Item>(folds: Item[][], foldIndex: number): Item[] => folds.toSpliced(foldIndex, 1).flat();

/** Each fold is classified by models that never saw it, as a new judgment will be. */
function buildRankerFolds(role: Classifier, folds: LabelledReport[][]): JudgmentExamples[][] {
  return folds.map((reports, foldIndex) => {
    const classifiers = trainClassifiers(role, excludeFold(folds, foldIndex));
    return reports.map(({ passages, passageExamples }) =>
      extractRankerFeatures(classifyPassages(classifiers, passages)).map((features, index) => ({
        features,
        label: passageExamples[index]!.label,
      })),
    );
  });
}

function computePrecisionAt3(ranker: Ranker, examples: JudgmentExamples): number {
  const ranked = examples
    .map(({ features, label }) => ({ label, score: predictImportance(ranker, features) }))
    .sort((first, second) => second.score - first.score);
  return computeSum(ranked.slice(0, 3).map(({ label }) => label)) / 3;
}

function crossValidateRanker(folds: JudgmentExamples[][]): number {
  return computeMean(
    folds.flatMap((judgments, foldIndex) => {
      const ranker = trainRanker(excludeFold(folds, foldIndex).flat());
      return judgments.map((examples) => computePrecisionAt3(ranker, examples));
    }),
  );
}

function trainModel(dataDirectory: string): void {
  const role = trainRoleClassifier(dataDirectory);
  const reports = readReports(dataDirectory, 'train').map(labelReport);
  const folds = Array.from({ length: FOLD_COUNT }, (_, foldIndex) =>
    reports.filter((_report, index) => index % FOLD_COUNT === foldIndex),
  );
  const rankerFolds = buildRankerFolds(role, folds);
  console.log(
    `Cross-validated precision at 3 on ${reports.length} training reports: ${crossValidateRanker(rankerFolds).toFixed(3)}`,
  );

  const weights = serializeModel({
    classifiers: trainClassifiers(role, reports),
    ranker: trainRanker(rankerFolds.flat(2)),
  });
  writeFileSync(WEIGHTS_URL, `${weights}\n`);
  console.log(`Wrote ${weights.length} bytes of weights`);
}

program.argument('<data-directory>', 'holds key-paragraphs/ and rhetorical-roles/').action(trainModel).parse();
