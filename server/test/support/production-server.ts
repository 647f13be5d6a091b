import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { testApp } from './test-app.js';

const ENTRY_POINT_PATH = fileURLToPath(new URL('../../src/server.ts', import.meta.url));

/** Ends a process that hangs before it listens. */
const MAX_LIFETIME_MS = 300_000;

/** Identifies the connections of these processes in pg_stat_activity. */
export const APPLICATION_NAME = 'pilcrow-production-test';

interface RequestOptions {
  accessToken?: string;
  /** Makes the request a POST. */
  body?: object;
}

export const buildProxyHeaders = (accessToken?: string) => ({
  'x-forwarded-proto': 'https',
  ...(accessToken && { authorization: `Bearer ${accessToken}` }),
});

/**
 * Runs the production entry point on the database and blobs of `testApp`.
 * Rejects with the process's error output when it exits without listening.
 */
async function spawnProductionServer(environment: NodeJS.ProcessEnv = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_POINT_PATH], {
    timeout: MAX_LIFETIME_MS,
    killSignal: 'SIGKILL',
    env: {
      DATABASE_URL: testApp.databaseUrl,
      PGAPPNAME: APPLICATION_NAME,
      HOST: '127.0.0.1',
      PORT: '0',
      TRUSTED_PROXIES: '127.0.0.1',
      SMTP_URL: 'smtps://mail.pilcrow.example',
      CONTACT_EMAIL: 'support@pilcrow.example',
      BLOB_DIRECTORY: testApp.blobDirectory,
      ...environment,
    },
  });
  const errorOutput = readText(child.stderr);
  const exitCode = once(child, 'exit').then(([code]) => code);
  /** Resolves with the exit code. */
  function stopProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }

  const logLines = [];
  const origin = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const match = line.match(/Server listening at ([^"]+)/);
      if (match) {
        resolve(match[1]);
      }
    });
    child.once('exit', async () => reject(new Error(await errorOutput)));
  });

  async function sendRequest(path: string, { accessToken, body }: RequestOptions = {}) {
    const response = await fetch(`${origin}/api/v1${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { ...buildProxyHeaders(accessToken), 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  }

  return { origin, pid: child.pid, logLines, sendRequest, stopProcess };
}

/** Starts a process that is killed when the test ends. */
export async function startProductionServer(environment?: NodeJS.ProcessEnv) {
  const server = await spawnProductionServer(environment);
  onTestFinished(() => server.stopProcess('SIGKILL'));
  return server;
}

/** The process that the tests of the current file share. `setUpProductionServer` assigns it before the first test. */
export let productionServer: Awaited<ReturnType<typeof spawnProductionServer>>;

/** Call this after `setUpTestApp`. */
export function setUpProductionServer() {
  beforeAll(async () => {
    productionServer = await spawnProductionServer();
  });
  afterAll(() => productionServer.stopProcess('SIGKILL'));
}
