import type { Classifier, Classifiers, Ranker, SummaryModel } from './model.js';

/** `weights` is base64 of signed bytes, each a multiple of `scale`. */
interface StoredClassifier extends Omit<Classifier, 'weights'> {
  scale: number;
  weights: string;
}

interface StoredModel {
  classifiers: Classifiers<StoredClassifier>;
  ranker: Ranker;
}

function mapClassifiers<From, To>(
  { role, holding, passage }: Classifiers<From>,
  convert: (classifier: From) => To,
): Classifiers<To> {
  return { role: convert(role), holding: convert(holding), passage: convert(passage) };
}

function encodeClassifier(classifier: Classifier): StoredClassifier {
  const scale = classifier.weights.reduce((maximum, weight) => Math.max(maximum, Math.abs(weight)), 0) / 127;
  const bytes = Int8Array.from(classifier.weights, (weight) => Math.round(weight / scale));
  return { ...classifier, scale, weights: Buffer.from(bytes.buffer).toString('base64') };
}

function decodeClassifier({ scale, weights, ...classifier }: StoredClassifier): Classifier {
  return {
    ...classifier,
    weights: Float32Array.from(new Int8Array(Buffer.from(weights, 'base64')), (byte) => byte * scale),
  };
}

export function serializeModel({ classifiers, ranker }: SummaryModel): string {
  const storedModel: StoredModel = { classifiers: mapClassifiers(classifiers, encodeClassifier), ranker };
  return JSON.stringify(storedModel, (_key, value: unknown) =>
    typeof value === 'number' ? Number(value.toPrecision(5)) : value,
  );
}

export function decodeModel({ classifiers, ranker }: StoredModel): SummaryModel {
  return { classifiers: mapClassifiers(classifiers, decodeClassifier), ranker };
}
