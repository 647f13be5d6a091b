import { defineConfig } from 'vitest/config';

/** The tests that need the S3-compatible store that .ci/test-s3 starts. */
export default defineConfig({
  test: { include: ['test/**/*.s3-test.ts'], testTimeout: 60_000, hookTimeout: 60_000 },
});
