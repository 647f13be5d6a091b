import { hash } from 'node:crypto';
import { decodeModel } from './model-file.js';
import storedModel from './weights.json' with { type: 'json' };

export const trainedModel = decodeModel(storedModel);

/** Stored with each summary. It changes with the weights. */
export const SUMMARY_MODEL_NAME = `pilcrow-ranker-${hash('sha256', JSON.stringify(storedModel)).slice(0, 8)}`;
