import { io, type Socket } from 'socket.io-client';
import { RequestError } from '../utils/errors';
import type { Message, OutgoingMessageInput, SocketAcknowledgement } from './api';
import { createResponseError, REQUEST_TIMEOUT_MS } from './httpClient';

const REFUSAL_RETRY_DELAY_MS = 10_000;

interface SocketOptions {
  serverUrl: string;
  getAccessToken(): string | undefined;
  /** Resolves once the access token is valid. */
  validateSession(): Promise<unknown>;
}

export interface SocketConnection {
  socket: Socket;
  /** Connects at once, skipping any remaining backoff delay. */
  openConnection(): void;
  closeConnection(): void;
  /** Resolves with the committed message. Rejects with a `RequestError`. */
  sendMessage(message: OutgoingMessageInput): Promise<Message>;
}

/** Socket.IO retries a lost connection with backoff. This also retries after the server refuses or expires the token. */
export function createSocketConnection({
  serverUrl,
  getAccessToken,
  validateSession,
}: SocketOptions): SocketConnection {
  let isEnabled = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const socket = io(serverUrl, {
    autoConnect: false,
    transports: ['websocket'],
    reconnectionDelayMax: 15_000,
    auth: (sendHandshake) => sendHandshake({ accessToken: getAccessToken() }),
  });

  function reconnectSocket(): void {
    clearTimeout(retryTimer);
    if (isEnabled && !socket.connected) {
      socket.disconnect().connect();
    }
  }

  function scheduleReconnection(): void {
    clearTimeout(retryTimer);
    if (isEnabled) {
      retryTimer = setTimeout(reconnectSocket, REFUSAL_RETRY_DELAY_MS);
    }
  }

  function reconnectWithValidToken(): void {
    validateSession().then(reconnectSocket, scheduleReconnection);
  }

  async function requestAcknowledgement(event: string, payload: unknown): Promise<SocketAcknowledgement> {
    reconnectSocket();
    try {
      return await socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck(event, payload);
    } catch {
      // A connection that lost its signal looks open until the heartbeat times out.
      socket.disconnect();
      reconnectSocket();
      throw new RequestError(0, 'network_error', `No acknowledgement for event ${event}`);
    }
  }

  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') {
      reconnectWithValidToken();
    }
  });
  socket.on('connect_error', (error) => {
    if (error.message === 'unauthorized') {
      reconnectWithValidToken();
    } else if (!socket.active) {
      scheduleReconnection();
    }
  });

  return {
    socket,
    openConnection() {
      isEnabled = true;
      reconnectSocket();
    },
    closeConnection() {
      isEnabled = false;
      clearTimeout(retryTimer);
      socket.disconnect();
    },
    async sendMessage(outgoingMessage) {
      const { message, error } = await requestAcknowledgement('message:send', outgoingMessage);
      if (!message) {
        throw createResponseError(error?.status ?? 0, error);
      }
      return message;
    },
  };
}
