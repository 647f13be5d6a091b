import { fileURLToPath } from 'node:url';
import { build as createPrettyStream } from 'pino-pretty';
import { systemClock } from '../src/adapters/clock.js';
import { createDiskBlobStore } from '../src/adapters/disk-blob-store.js';
import { buildApp } from '../src/app.js';
import { openDatabase } from '../src/db/client.js';
import { listenUntilSignal } from '../src/listen.js';
import { exitWithError } from '../src/utils/errors.js';
import { createLogger } from '../src/utils/logging.js';
import { registerWorkers } from '../src/workers/scheduler.js';
import { allowBrowserPreview } from './browser-access.js';
import { createMigratedDatabase } from './databases.js';
import { environment } from './environment.js';
import { createFakeMailer } from './fake-mailer.js';
import { seedDatabaseIfEmpty } from './seed/seed-database.js';
import { developmentSettings } from './settings.js';

async function startDevelopmentServer(): Promise<void> {
  const databaseName = new URL(environment.DATABASE_URL).pathname.slice(1);
  await createMigratedDatabase(databaseName);
  const app = await buildApp({
    db: openDatabase(environment.DATABASE_URL),
    clock: systemClock,
    mailer: createFakeMailer(({ to, subject, text }) => console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`)),
    blobStore: createDiskBlobStore(fileURLToPath(new URL(`../.data/${databaseName}`, import.meta.url))),
    logger: createLogger('warn', createPrettyStream()),
    settings: developmentSettings,
  });
  allowBrowserPreview(app);
  registerWorkers(app);
  await seedDatabaseIfEmpty(app.context);
  // Listens on every interface so that a phone on the same network can connect.
  await listenUntilSignal(app, '0.0.0.0', environment.PORT);
  console.log(`Pilcrow server: http://localhost:${environment.PORT} (logins: server/dev/accounts.json)`);
}

await startDevelopmentServer().catch(exitWithError);
