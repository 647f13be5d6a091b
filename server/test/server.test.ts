import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import https from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { pauseWrites } from './support/database-faults.js';
import { createMember } from './support/members.js';
import { startProductionServer } from './support/production-server.js';
import { QUESTION_BODY } from './support/questions.js';
import { connectSocket, waitForEvent } from './support/sockets.js';
import { setUpTestApp } from './support/test-app.js';

setUpTestApp();

async function createTlsEnvironment() {
  const directory = await mkdtemp(path.join(tmpdir(), 'pilcrow-tls-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const opensslArguments = `req -x509 -newkey rsa:2048 -nodes -days 1 -keyout key.pem -out certificate.pem
    -subj /CN=pilcrow-test -addext subjectAltName=IP:127.0.0.1`;
  execFileSync('openssl', opensslArguments.split(/\s+/), { cwd: directory, stdio: 'pipe' });
  return {
    TLS_CERTIFICATE_FILE: path.join(directory, 'certificate.pem'),
    TLS_KEY_FILE: path.join(directory, 'key.pem'),
    TRUSTED_PROXIES: undefined,
  };
}

it('finishes a request in progress after SIGTERM, then exits with code 0', async () => {
  const { accessToken } = await createMember();
  const server = await startProductionServer();
  const pause = await pauseWrites('insert', 'questions');
  const response = server.sendRequest('/questions', {
    accessToken,
    body: { ...QUESTION_BODY, clientId: randomUUID() },
  });
  await pause.waitForPausedWrite();

  const exitCode = server.stopProcess('SIGTERM');
  await expect.poll(() => server.sendRequest('/account').catch((error) => error.cause.code)).toBe('ECONNREFUSED');
  await pause.resumeWrites();

  expect((await response).status).toBe(200);
  expect(await exitCode).toBe(0);
});

it('closes its own TLS connections and sockets after SIGTERM', async () => {
  const environment = await createTlsEnvironment();
  const ca = await readFile(environment.TLS_CERTIFICATE_FILE, 'utf8');
  const server = await startProductionServer(environment);
  const [response] = await once(https.get(`${server.origin}/api/v1/legal/terms`, { ca }), 'response');
  expect(response.resume().statusCode).toBe(200);
  const socket = await connectSocket((await createMember()).accessToken, server.origin, { ca });
  const disconnection = waitForEvent(socket, 'disconnect');

  expect(await server.stopProcess('SIGTERM')).toBe(0);
  expect(await disconnection).toBe('transport close');
});
