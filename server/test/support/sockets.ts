import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { testApp } from './test-app.js';

/** Connects a socket that closes when the test ends. Rejects when the handshake is refused. */
export function connectSocket(accessToken: string, origin = testApp.app.listeningOrigin) {
  const socket = io(origin, { auth: { accessToken }, transports: ['websocket'], reconnection: false, forceNew: true });
  onTestFinished(() => void socket.close());
  return new Promise<Socket>((resolve, reject) => {
    socket.once('connect', () => resolve(socket)).once('connect_error', reject);
  });
}

export function waitForEvent(socket: Socket, event: string) {
  return new Promise((resolve) => socket.once(event, resolve));
}
