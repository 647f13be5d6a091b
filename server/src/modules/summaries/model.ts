/** Softmax regression over hashed features. `weights` holds `classCount` values for each hash bucket. */
export interface Classifier {
  classCount: number;
  biases: number[];
  weights: Float32Array;
}

/** One hidden layer of tanh units. Each row of `hiddenWeights` ends with its bias. */
export interface Network {
  hiddenWeights: number[][];
  outputWeights: number[];
  outputBias: number;
}

export interface Ranker {
  means: number[];
  deviations: number[];
  networks: Network[];
}

export const ROLES = [
  'facts',
  'argument',
  'statute',
  'precedent',
  'lower_court_ruling',
  'reasoning',
  'ruling',
] as const;

export interface Classifiers<Value = Classifier> {
  /** The rhetorical role of a sentence, in the order of `ROLES`. */
  role: Value;
  /** Whether an official headnote would repeat a sentence. */
  holding: Value;
  /** Whether an official headnote would cite a paragraph, from its words alone. */
  passage: Value;
}

export interface SummaryModel {
  classifiers: Classifiers;
  ranker: Ranker;
}

export const computeSum = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);
export const computeMean = (values: number[]): number => computeSum(values) / Math.max(values.length, 1);
const computeSigmoid = (logit: number): number => 1 / (1 + Math.exp(-logit));

export const getFeatureValue = (features: number[]): number => 1 / Math.sqrt(features.length + 1);

export function getWeightOffset({ weights, classCount }: Classifier, featureHash: number): number {
  return (featureHash % (weights.length / classCount)) * classCount;
}

export function predictClasses(classifier: Classifier, features: number[]): number[] {
  const featureValue = getFeatureValue(features);
  const offsets = features.map((featureHash) => getWeightOffset(classifier, featureHash));
  const odds = classifier.biases.map((bias, classIndex) => {
    let weightSum = 0;
    for (const offset of offsets) {
      weightSum += classifier.weights[offset + classIndex]!;
    }
    return Math.exp(bias + weightSum * featureValue);
  });
  const total = computeSum(odds);
  return odds.map((value) => value / total);
}

/** Standardizes `features` and appends the constant input of the hidden biases. */
export function buildNetworkInputs({ means, deviations }: Omit<Ranker, 'networks'>, features: number[]): number[] {
  return [...features.map((value, index) => (value - means[index]!) / deviations[index]!), 1];
}

function computeDotProduct(first: number[], second: number[]): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    sum += first[index]! * second[index]!;
  }
  return sum;
}

export function runNetwork(network: Network, inputs: number[]): { activations: number[]; probability: number } {
  const activations = network.hiddenWeights.map((weights) => Math.tanh(computeDotProduct(weights, inputs)));
  return {
    activations,
    probability: computeSigmoid(computeDotProduct(network.outputWeights, activations) + network.outputBias),
  };
}

/** The probability that an official headnote would cite the paragraph with these features. */
export function predictImportance(ranker: Ranker, features: number[]): number {
  const inputs = buildNetworkInputs(ranker, features);
  return computeMean(ranker.networks.map((network) => runNetwork(network, inputs).probability));
}
