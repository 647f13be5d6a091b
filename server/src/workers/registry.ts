import type { Worker } from './worker.js';

export const workers: Worker[] = [];
