import { Socket } from 'socket.io-client';
import { createSocketConnection, type SocketConnection } from '../../src/services/socket';

const connect = jest.spyOn(Socket.prototype, 'connect').mockReturnThis();
const validateSession = jest.fn(async () => undefined);
let connection: SocketConnection;

function refuseConnection(message: string) {
  const [listener] = connection.socket.listeners('connect_error');
  listener(new Error(message));
}

beforeEach(() => {
  jest.useFakeTimers();
  connection = createSocketConnection({
    serverUrl: 'https://pilcrow.example',
    getAccessToken: () => 'access-1',
    validateSession,
  });
  connection.openConnection();
  connect.mockClear();
});

afterEach(() => {
  connection.closeConnection();
  jest.useRealTimers();
});

it('validates the session and reconnects when the server refuses the token', async () => {
  refuseConnection('unauthorized');
  await jest.advanceTimersByTimeAsync(0);

  expect(validateSession).toHaveBeenCalledTimes(1);
  expect(connect).toHaveBeenCalledTimes(1);
});

it('reconnects 10 s after any other refusal', () => {
  refuseConnection('rate_limited');

  jest.advanceTimersByTime(9999);
  expect(connect).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(connect).toHaveBeenCalledTimes(1);
});

it('stays closed when it is closed during session validation', async () => {
  refuseConnection('unauthorized');
  connection.closeConnection();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(connect).not.toHaveBeenCalled();
});

it('rejects a message that has no acknowledgement after 15 s', async () => {
  const delivery = connection.sendMessage({ clientId: 'client-1', recipientId: 'member-2', text: 'Hello' });

  jest.advanceTimersByTime(15_000);

  await expect(delivery).rejects.toMatchObject({ code: 'network_error' });
});
