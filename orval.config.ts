import { defineConfig } from 'orval';

export default defineConfig({
  pilcrow: {
    input: './server/openapi.json',
    output: {
      target: './src/services/generated/api.ts',
      client: 'axios',
      mode: 'split',
      urlEncodeParameters: true,
      override: { mutator: { path: './src/services/httpClient.ts', name: 'sendRequest' } },
    },
  },
});
