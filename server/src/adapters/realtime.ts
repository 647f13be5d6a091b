import type { DefaultEventsMap, Server, Socket } from 'socket.io';

export interface SocketData {
  userId: string;
  sessionId: string;
  accessToken: string;
  accessExpiresAt: Date;
}

export type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;
export type MemberSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

/** Reaches sockets on every server process. */
export interface Realtime {
  emitToUser(userId: string, event: string, payload: unknown): void;
  /** One broadcast, however many members receive it. */
  emitToUsers(userIds: [string, ...string[]], event: string, payload: unknown): void;
  disconnectSession(sessionId: string): void;
}

export const getUserRoom = (userId: string): string => `user:${userId}`;
export const getSessionRoom = (sessionId: string): string => `session:${sessionId}`;

export function createRealtime(io: SocketServer): Realtime {
  return {
    emitToUser(userId, event, payload) {
      io.to(getUserRoom(userId)).emit(event, payload);
    },
    emitToUsers(userIds, event, payload) {
      io.to(userIds.map(getUserRoom)).emit(event, payload);
    },
    disconnectSession(sessionId) {
      io.in(getSessionRoom(sessionId)).disconnectSockets(true);
    },
  };
}
