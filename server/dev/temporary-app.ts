import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import { createDiskBlobStore } from '../src/adapters/disk-blob-store.js';
import { buildApp, type Dependencies } from '../src/app.js';
import type { Context } from '../src/context.js';
import { openDatabase, type Database } from '../src/db/client.js';
import { createLogger } from '../src/utils/logging.js';
import { createDatabaseIfMissing, createMigratedDatabase, dropDatabase, getDatabaseUrl } from './databases.js';
import { createFakeClock, type FakeClock } from './fake-clock.js';
import { createFakeMailer, type FakeMailer } from './fake-mailer.js';
import { developmentSettings } from './settings.js';

export interface TemporaryApp {
  app: FastifyInstance;
  context: Context;
  db: Database;
  clock: FakeClock;
  mailer: FakeMailer;
  databaseUrl: string;
  blobDirectory: string;
  /** Closes the app, then deletes its database and blobs. */
  destroyApp(): Promise<void>;
}

const generateDatabaseName = (): string => `pilcrow_test_${randomUUID().replaceAll('-', '')}`;

/** Builds the app with fakes, on a new database: a copy of `templateName`, or else a freshly migrated one. */
export async function createTemporaryApp(
  templateName?: string,
  overrides: Partial<Dependencies> = {},
): Promise<TemporaryApp> {
  const databaseName = generateDatabaseName();
  await (templateName ? createDatabaseIfMissing(databaseName, templateName) : createMigratedDatabase(databaseName));
  const databaseUrl = getDatabaseUrl(databaseName);
  const blobDirectory = await mkdtemp(path.join(tmpdir(), 'pilcrow-blobs-'));
  const adapters = { db: openDatabase(databaseUrl), clock: createFakeClock(), mailer: createFakeMailer() };
  const app = await buildApp({
    ...adapters,
    blobStore: createDiskBlobStore(blobDirectory),
    logger: createLogger('error'),
    settings: developmentSettings,
    ...overrides,
  });
  return {
    ...adapters,
    app,
    context: app.context,
    databaseUrl,
    blobDirectory,
    async destroyApp() {
      await app.close();
      await dropDatabase(databaseName);
      await rm(blobDirectory, { recursive: true, force: true });
    },
  };
}
