import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import { createTemporaryApp, type TemporaryApp } from '../../dev/temporary-app.js';
import type { Dependencies } from '../../src/app.js';

/** The app of the current test file. `setUpTestApp` assigns it before the first test. */
export let testApp: TemporaryApp;

export function setUpTestApp(overrides: Partial<Dependencies> = {}) {
  beforeAll(async () => {
    testApp = await createTemporaryApp(inject('templateName'), overrides);
    await testApp.app.listen({ host: '127.0.0.1', port: 0 });
  });
  afterEach(() => testApp.clock.resetTime());
  afterAll(() => testApp.destroyApp());
}
