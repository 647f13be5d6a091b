import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import { z } from 'zod';
import { getSessionRoom, getUserRoom, type MemberSocket, type SocketServer } from '../adapters/realtime.js';
import type { Context } from '../context.js';
import { assertDatabaseReachable, type Database } from '../db/client.js';
import { authenticateAccessToken, hashToken } from '../modules/auth/sessions.js';
import { ApiError } from '../utils/errors.js';
import { convertSocketError, registerSocketEvents } from './socket-events.js';
import { createSocketRateLimiter, type SocketRateLimiter } from './socket-rate-limit.js';
import { createAdapterPool } from './socket-subscription.js';

/** Closes a connection that has not authenticated. */
const HANDSHAKE_TIMEOUT_MS = 20_000;

/** `setTimeout` fires at once for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const handshakeSchema = z.object({ accessToken: z.string().catch('') });

/** Resolves once the adapter's connection has run LISTEN. Closing the adapter earlier would leak that connection. */
export async function createSocketServer(app: FastifyInstance, db: Database): Promise<SocketServer> {
  await assertDatabaseReachable(db);
  return new Promise((resolve) => {
    const adapterPool = createAdapterPool(db.$client, () => {
      // Open sockets have missed other processes' events and revocations. Reconnecting makes them authenticate and catch up.
      for (const socket of io.sockets.sockets.values()) {
        socket.conn.close();
      }
      resolve(io);
    });
    const io: SocketServer = new Server(app.server, {
      // Without HTTP long-polling, several processes need no sticky sessions.
      transports: ['websocket'],
      serveClient: false,
      connectTimeout: HANDSHAKE_TIMEOUT_MS,
      maxHttpBufferSize: app.initialConfig.bodyLimit,
      adapter: createAdapter(adapterPool, {
        errorHandler: (error) => app.log.error({ err: error }, 'Socket adapter failed'),
      }),
    });
  });
}

async function authenticateSocket(
  context: Context,
  socket: MemberSocket,
  countEvent: SocketRateLimiter,
): Promise<void> {
  // A WebSocket upgrade bypasses Fastify's hooks.
  const { secure, headers } = socket.handshake;
  if (context.settings.requiresHttps && !secure && !/^(https|wss)\b/.test(String(headers['x-forwarded-proto']))) {
    throw new ApiError(403, 'https_required', 'Sockets must use TLS');
  }
  const { accessToken } = handshakeSchema.parse(socket.handshake.auth);
  countEvent(hashToken(accessToken));
  const { userId, sessionId, accessExpiresAt } = await authenticateAccessToken(context, accessToken);
  countEvent(userId);
  socket.data = { userId, sessionId, accessToken, accessExpiresAt };
}

function handleConnection(context: Context, socket: MemberSocket): void {
  const { userId, sessionId, accessToken, accessExpiresAt } = socket.data;
  void socket.join([getUserRoom(userId), getSessionRoom(sessionId)]);
  const remainingMs = accessExpiresAt.getTime() - context.clock.getNow().getTime();
  const expiryTimer = setTimeout(() => socket.disconnect(true), Math.min(remainingMs, MAX_TIMEOUT_MS));
  socket.on('disconnect', () => clearTimeout(expiryTimer));
  // A revocation during the handshake found no socket in the session's room.
  authenticateAccessToken(context, accessToken).catch(() => socket.disconnect(true));
}

/** A refused handshake reaches the client as `connect_error`, with the error code as its message. */
export function registerSocketHandlers(app: FastifyInstance, io: SocketServer): void {
  const { context } = app;
  const countEvent = createSocketRateLimiter(context);
  io.use((socket, next) => {
    authenticateSocket(context, socket, countEvent).then(
      () => next(),
      (error: unknown) => next(new Error(convertSocketError(context, error).code)),
    );
  });
  io.on('connection', (socket) => {
    handleConnection(context, socket);
    registerSocketEvents(context, socket, countEvent);
  });

  app.addHook('preClose', async () => {
    io.engine.close();
    await io.of('/').adapter.close();
  });
}
