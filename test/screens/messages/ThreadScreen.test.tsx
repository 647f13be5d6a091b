import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { useMessageSync } from '../../../src/queries/messageEvents';
import { useIsNotificationEnabled } from '../../../src/queries/notificationPreferences';
import { buildEmptyThread } from '../../../src/queries/threads';
import { ThreadScreen } from '../../../src/screens/messages/ThreadScreen';
import { api, type Message, type Thread } from '../../../src/services/api';
import { getAppServices } from '../../../src/services/appServices';
import { useSocketStore } from '../../../src/stores/socketStore';
import { RequestError } from '../../../src/utils/errors';
import { buildMember } from '../../support/account';
import { buildMessage } from '../../support/messages';
import { renderScreen } from '../../support/render';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('../../../src/queries/notificationPreferences');

function SynchronizedThread(props) {
  useMessageSync();
  return <ThreadScreen {...props} />;
}

/** `messages` is oldest first. */
async function renderThread(messages: Message[], threadOverrides: Partial<Thread> = {}) {
  jest.spyOn(api, 'getThread').mockResolvedValue({ ...buildEmptyThread(buildMember()), ...threadOverrides });
  jest.spyOn(api, 'listMessages').mockResolvedValue({ items: [...messages].reverse(), nextCursor: null });
  await renderScreen(SynchronizedThread, { params: { memberId: 'member-2' } });
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  // FlashList renders its rows over several frames.
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function receiveMessage(message: Message) {
  const listeners = useSocketStore.getState().connection.socket.listeners('message:new');
  await act(async () => {
    listeners.forEach((listener) => listener(message));
    await jest.advanceTimersByTimeAsync(1000);
  });
}

beforeEach(() => jest.useFakeTimers());

it('moves sent text from the input to the thread', async () => {
  await renderThread([]);

  fireEvent.changeText(screen.getByLabelText('Message'), 'Court 4');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(await screen.findByText('Court 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('copies a message from its screen reader action', async () => {
  await renderThread([buildMessage(1)]);

  fireEvent(screen.getByText('m1'), 'accessibilityAction');
  fireEvent.press(await screen.findByRole('button', { name: 'Copy text' }));

  await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith('m1'));
});

it('fetches a message that a later event shows to be missing', async () => {
  jest.spyOn(api, 'listMessageChanges').mockResolvedValue({ items: [buildMessage(2)], nextCursor: null });
  await renderThread([buildMessage(1)]);

  await receiveMessage(buildMessage(3));

  expect(await screen.findByText('m2')).toBeOnTheScreen();
});

it('fetches a message whose event was lost within a minute', async () => {
  jest.spyOn(api, 'listMessageChanges').mockResolvedValue({ items: [buildMessage(2)], nextCursor: null });
  await renderThread([buildMessage(1)]);

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(await screen.findByText('m2')).toBeOnTheScreen();
});

it('shows a failure, not an empty thread, when the history does not load', async () => {
  jest.spyOn(api, 'listMessages').mockRejectedValueOnce(new RequestError(0, 'network_error', ''));

  await renderThread([]);

  expect(screen.getByText('This didn’t load')).toBeOnTheScreen();
});

it("has no input in a deleted member's thread", async () => {
  await renderThread([], { status: 'deleted', member: null });

  expect(screen.getByText('Deleted member')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it.each([
  ['another thread', 'member-3', true, 1],
  ['another thread, with message notifications off,', 'member-3', false, 0],
  ['the visible thread', 'member-2', true, 0],
  ["the member's other device", 'member-1', true, 0],
])('notifies of a repeated event from %s as expected', async (_description, senderId, isEnabled, expectedCount) => {
  jest.mocked(useIsNotificationEnabled).mockReturnValue(isEnabled);
  const showNotification = jest.spyOn(getAppServices().pushService, 'showNotification').mockResolvedValue();
  await renderThread([]);

  await receiveMessage(buildMessage(1, { senderId }));
  await receiveMessage(buildMessage(1, { senderId }));

  expect(showNotification).toHaveBeenCalledTimes(expectedCount);
});
