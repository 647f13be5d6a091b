import { io, type Socket } from 'socket.io-client';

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
  };
}
