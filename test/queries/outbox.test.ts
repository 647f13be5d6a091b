import { act, renderHook } from '@testing-library/react-native';
import { applyMessage } from '../../src/queries/messages';
import { useOutboxSync } from '../../src/queries/outbox';
import { useNetworkStore } from '../../src/stores/networkStore';
import { enqueueMessage, getUnsentMessageCount, useOutboxStore } from '../../src/stores/outboxStore';
import { endSession, endSessionAndEraseData } from '../../src/stores/sessionStore';
import { useSocketStore } from '../../src/stores/socketStore';
import { RequestError } from '../../src/utils/errors';
import { buildMember } from '../support/account';
import { buildMessage } from '../support/messages';
import { signIn } from '../support/session';

const NETWORK_ERROR = new RequestError(0, 'network_error', '');

const buildOwnMessage = (clientId: string) => buildMessage(1, { clientId, senderId: 'member-1' });
const enqueueText = (text: string, recipient = buildMember()) => enqueueMessage(recipient, { text });
const advanceTime = (durationMs = 60_000) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getStatuses = () => useOutboxStore.getState().messages.map(({ status }) => status);

/** The server acknowledges each message unless a test changes the returned mock. */
function mockSendMessage() {
  return jest
    .spyOn(useSocketStore.getState().connection, 'sendMessage')
    .mockImplementation(async ({ clientId }) => buildOwnMessage(clientId));
}

async function runOutbox(durationMs?: number) {
  renderHook(useOutboxSync);
  await advanceTime(durationMs);
}

beforeEach(async () => {
  await signIn();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

it('retries a lost acknowledgement with the same clientId, before the next message', async () => {
  const sendMessage = mockSendMessage().mockRejectedValueOnce(NETWORK_ERROR);
  const clientIds = [enqueueText('Same text'), enqueueText('Same text')];

  await runOutbox();

  expect(sendMessage.mock.calls.map(([{ clientId }]) => clientId)).toEqual([clientIds[0], ...clientIds]);
  expect(getStatuses()).toEqual([]);
});

it('fails a message after 3 retries', async () => {
  const sendMessage = mockSendMessage().mockRejectedValue(NETWORK_ERROR);
  enqueueText('Text');

  await runOutbox();

  expect(sendMessage).toHaveBeenCalledTimes(4);
  expect(getStatuses()).toEqual(['failed']);
});

it('fails a refused message without a retry', async () => {
  mockSendMessage().mockRejectedValueOnce(new RequestError(403, 'not_connected', ''));
  enqueueText('Text');

  await runOutbox();

  expect(getStatuses()).toEqual(['failed']);
});

it('clears a failed message that the server turns out to have', async () => {
  mockSendMessage().mockRejectedValue(NETWORK_ERROR);
  const clientId = enqueueText('Text');
  await runOutbox();

  applyMessage(buildOwnMessage(clientId));

  expect(getStatuses()).toEqual([]);
});

it('does not delay one recipient for the retries of another', async () => {
  mockSendMessage().mockRejectedValueOnce(NETWORK_ERROR);
  enqueueText('Delayed');
  enqueueText('Delivered', buildMember({ id: 'member-3' }));

  await runOutbox(0);

  expect(useOutboxStore.getState().messages).toMatchObject([{ text: 'Delayed' }]);
});

it('keeps a message as sending until the device has a network', async () => {
  mockSendMessage();
  useNetworkStore.setState({ isOffline: true });
  enqueueText('Text');
  await runOutbox();
  expect(getStatuses()).toEqual(['sending']);

  act(() => useNetworkStore.setState({ isOffline: false }));
  await advanceTime();

  expect(getStatuses()).toEqual([]);
});

it.each([
  ['a chosen sign-out', () => endSessionAndEraseData('member-1')],
  ['a forced sign-out', endSession],
])("never sends one account's message as the next account after %s", async (_description, signOut) => {
  enqueueText('Privileged');
  await signOut();
  await signIn('member-3');
  const sendMessage = mockSendMessage();

  await runOutbox();

  expect(sendMessage).not.toHaveBeenCalled();
  expect(getUnsentMessageCount()).toBe(0);
});

it('restores the outbox when its account signs in again after a forced sign-out', async () => {
  enqueueText('Text');
  await endSession();

  await signIn();

  expect(getUnsentMessageCount()).toBe(1);
});
