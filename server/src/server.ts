import { readFileSync } from 'node:fs';
import type { ServerOptions } from 'node:https';
import type { BlobStore } from './adapters/blob-store.js';
import { systemClock } from './adapters/clock.js';
import { createDiskBlobStore } from './adapters/disk-blob-store.js';
import { createSmtpMailer } from './adapters/mailer.js';
import { createS3BlobStore } from './adapters/s3-blob-store.js';
import { buildApp } from './app.js';
import { loadConfig, type Config } from './config.js';
import { openDatabase, runWithDatabase } from './db/client.js';
import { assertMigrationsApplied } from './db/migrate.js';
import { listenUntilSignal } from './listen.js';
import { exitWithError } from './utils/errors.js';
import { createLogger } from './utils/logging.js';
import { registerWorkers } from './workers/scheduler.js';

function readTlsFiles({ TLS_CERTIFICATE_FILE, TLS_KEY_FILE }: Config): ServerOptions | undefined {
  return TLS_CERTIFICATE_FILE && TLS_KEY_FILE
    ? { cert: readFileSync(TLS_CERTIFICATE_FILE), key: readFileSync(TLS_KEY_FILE) }
    : undefined;
}

function createBlobStore({ blobStore }: Config): BlobStore {
  return 'directory' in blobStore ? createDiskBlobStore(blobStore.directory) : createS3BlobStore(blobStore);
}

async function startServer(): Promise<void> {
  const config = loadConfig(process.env);
  await runWithDatabase(config.DATABASE_URL, assertMigrationsApplied);
  const app = await buildApp({
    db: openDatabase(config.DATABASE_URL),
    clock: systemClock,
    mailer: createSmtpMailer(config.SMTP_URL, `Pilcrow <${config.CONTACT_EMAIL}>`),
    blobStore: createBlobStore(config),
    logger: createLogger(config.LOG_LEVEL),
    tls: readTlsFiles(config),
    trustedProxies: config.TRUSTED_PROXIES,
    settings: {
      contactEmail: config.CONTACT_EMAIL,
      managePlanUrl: config.MANAGE_PLAN_URL,
      leaderboardTimeZone: config.LEADERBOARD_TIME_ZONE,
      requiresHttps: true,
      memberRequestsPerMinute: config.MEMBER_REQUESTS_PER_MINUTE,
      addressRequestsPerMinute: config.ADDRESS_REQUESTS_PER_MINUTE,
    },
  });
  registerWorkers(app);
  await listenUntilSignal(app, config.HOST, config.PORT);
}

await startServer().catch(exitWithError);
