import { writeFile } from 'node:fs/promises';
import { createTemporaryApp } from './temporary-app.js';

const temporaryApp = await createTemporaryApp('template0');
try {
  await temporaryApp.app.ready();
  await writeFile(
    new URL('../openapi.json', import.meta.url),
    `${JSON.stringify(temporaryApp.app.swagger(), null, 2)}\n`,
  );
} finally {
  await temporaryApp.destroyApp();
}
