import { createFakeMailer } from '../../dev/fake-mailer.js';
import { developmentSettings } from '../../dev/settings.js';
import { systemClock } from '../../src/adapters/clock.js';
import { createDiskBlobStore } from '../../src/adapters/disk-blob-store.js';
import { buildApp } from '../../src/app.js';
import { openDatabase } from '../../src/db/client.js';
import { createLogger } from '../../src/utils/logging.js';

// `forkServerProcess` runs this file as another server process on a test's database.
const [databaseUrl, blobDirectory] = process.argv.slice(2);
const app = await buildApp({
  db: openDatabase(databaseUrl),
  clock: systemClock,
  mailer: createFakeMailer(),
  blobStore: createDiskBlobStore(blobDirectory),
  logger: createLogger('error'),
  settings: developmentSettings,
});
process.once('disconnect', () => process.exit());
process.send(await app.listen({ host: '127.0.0.1', port: 0 }));
