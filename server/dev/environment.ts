import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { databaseEnvironmentSchema, parseEnvironment } from '../src/config.js';

process.loadEnvFile(fileURLToPath(new URL('defaults.env', import.meta.url)));

export const environment = parseEnvironment(
  databaseEnvironmentSchema.extend({ PORT: z.coerce.number().int() }),
  process.env,
);
