import { workers } from '../../src/workers/registry.js';
import { testApp } from './test-app.js';

/** Runs every scheduled worker once. */
export async function runWorkers() {
  for (const worker of workers) {
    await worker.run(testApp.context);
  }
}
