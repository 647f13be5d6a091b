import { fork } from 'node:child_process';
import { once } from 'node:events';
import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { testApp } from './test-app.js';

/** Connects a socket that closes when the test ends. Rejects when the handshake is refused or interrupted. */
export function connectSocket(
  accessToken: string,
  origin = testApp.app.listeningOrigin,
  options: { ca?: string; extraHeaders?: Record<string, string> } = {},
) {
  const socket = io(origin, {
    auth: { accessToken },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    ...options,
  });
  onTestFinished(() => void socket.close());
  return new Promise<Socket>((resolve, reject) => {
    socket.once('connect', () => resolve(socket)).once('connect_error', reject);
    // A refusal closes the connection just before it emits connect_error.
    socket.io.once('close', (reason) => setImmediate(reject, new Error(reason)));
  });
}

export function waitForEvent(socket: Socket, event: string) {
  return new Promise((resolve) => socket.once(event, resolve));
}

/** Returns an array that receives the payload of each `event`. */
export function recordEvents(socket: Socket, event: string) {
  const payloads = [];
  socket.on(event, (payload) => payloads.push(payload));
  return payloads;
}

/** Starts a server process on the database of `testApp`. It is killed when the test ends. */
export async function forkServerProcess() {
  const child = fork(new URL('server-process.ts', import.meta.url), [testApp.databaseUrl, testApp.blobDirectory], {
    execArgv: ['--import', 'tsx'],
  });
  const killProcess = () => void child.kill('SIGKILL');
  onTestFinished(killProcess);
  const [origin] = await once(child, 'message');
  return { origin: origin as string, killProcess };
}
