import {
  buildNetworkInputs,
  computeMean,
  getFeatureValue,
  getWeightOffset,
  predictClasses,
  runNetwork,
  type Classifier,
  type Network,
  type Ranker,
} from '../src/modules/summaries/model.js';

export interface Example {
  features: number[];
  label: number;
}

const SEED = 20270110;

/** A linear congruential generator of numbers in [0, 1). */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Stochastic gradient descent: visits the examples in a seeded order, with a linearly decaying learning rate. */
function runEpochs<Item>(
  examples: Item[],
  epochCount: number,
  initialRate: number,
  getRandom: () => number,
  applyStep: (example: Item, rate: number) => void,
): void {
  const stepCount = epochCount * examples.length;
  let stepIndex = 0;
  for (let epoch = 0; epoch < epochCount; epoch++) {
    const shuffled = examples
      .map((example) => ({ example, key: getRandom() }))
      .sort((first, second) => first.key - second.key);
    for (const { example } of shuffled) {
      applyStep(example, initialRate * (1 - stepIndex++ / stepCount));
    }
  }
}

interface ClassifierOptions {
  classCount: number;
  bucketCount: number;
  epochCount: number;
  learningRate: number;
}

const BIAS_RATE_FRACTION = 0.05;

export function trainClassifier(
  examples: Example[],
  { classCount, bucketCount, epochCount, learningRate }: ClassifierOptions,
): Classifier {
  const classifier = {
    classCount,
    biases: Array<number>(classCount).fill(0),
    weights: new Float32Array(bucketCount * classCount),
  };
  runEpochs(examples, epochCount, learningRate, createRandom(SEED), ({ features, label }, rate) => {
    const featureValue = getFeatureValue(features);
    for (const [classIndex, probability] of predictClasses(classifier, features).entries()) {
      const step = rate * (Number(classIndex === label) - probability);
      classifier.biases[classIndex]! += step * BIAS_RATE_FRACTION;
      for (const featureHash of features) {
        classifier.weights[getWeightOffset(classifier, featureHash) + classIndex]! += step * featureValue;
      }
    }
  });
  return classifier;
}

const NETWORK_OPTIONS = { networkCount: 4, hiddenCount: 12, epochCount: 10, learningRate: 0.01, weightDecay: 0.002 };

function trainNetwork(examples: Example[], seed: number): Network {
  const { hiddenCount, epochCount, learningRate, weightDecay } = NETWORK_OPTIONS;
  const getRandom = createRandom(seed);
  const createWeights = (length: number): number[] =>
    Array.from({ length }, () => (2 * getRandom() - 1) / Math.sqrt(length));
  const network = {
    hiddenWeights: Array.from({ length: hiddenCount }, () => createWeights(examples[0]!.features.length)),
    outputWeights: createWeights(hiddenCount),
    outputBias: 0,
  };
  runEpochs(examples, epochCount, learningRate, getRandom, ({ features, label }, rate) => {
    const { activations, probability } = runNetwork(network, features);
    const step = rate * (label - probability);
    const retention = 1 - rate * weightDecay;
    network.outputBias += step;
    for (const [unitIndex, activation] of activations.entries()) {
      const outputWeight = network.outputWeights[unitIndex]!;
      const weights = network.hiddenWeights[unitIndex]!;
      const hiddenStep = step * outputWeight * (1 - activation ** 2);
      network.outputWeights[unitIndex] = outputWeight * retention + step * activation;
      for (let index = 0; index < weights.length; index++) {
        weights[index] = weights[index]! * retention + hiddenStep * features[index]!;
      }
    }
  });
  return network;
}

export function trainRanker(examples: Example[]): Ranker {
  const columns = examples[0]!.features.map((_value, index) => examples.map(({ features }) => features[index]!));
  const means = columns.map(computeMean);
  const deviations = columns.map(
    (values, index) => Math.sqrt(computeMean(values.map((value) => (value - means[index]!) ** 2))) || 1,
  );
  const standardized = examples.map(({ features, label }) => ({
    features: buildNetworkInputs({ means, deviations }, features),
    label,
  }));
  return {
    means,
    deviations,
    networks: Array.from({ length: NETWORK_OPTIONS.networkCount }, (_, index) =>
      trainNetwork(standardized, SEED + index),
    ),
  };
}
