import * as Notifications from 'expo-notifications';
import { createPushServices } from '../../src/services/push';
import type { PushData } from '../../src/types/push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const { pushService } = createPushServices();
const pushData: PushData = { target: { name: 'Thread', params: { memberId: 'member-2' } } };

const buildPermission = (granted: boolean, canAskAgain = false) =>
  ({ granted, canAskAgain }) as Notifications.NotificationPermissionsStatus;

/** Shows a notification and returns the response that a tap on it produces. */
async function createResponse() {
  notifications.getPermissionsAsync.mockResolvedValue(buildPermission(true));
  await pushService.showNotification({ title: 'Rohan Kapadia', ...pushData });
  const [request] = notifications.scheduleNotificationAsync.mock.lastCall;
  return { notification: { request } } as Notifications.NotificationResponse;
}

beforeEach(() => {
  notifications.scheduleNotificationAsync.mockClear();
  notifications.getLastNotificationResponse.mockReturnValue(null);
});

it.each([
  [true, true, 'granted'],
  [false, true, 'undetermined'],
  [false, false, 'denied'],
])('reports granted %s and canAskAgain %s as %s', async (granted, canAskAgain, expectedPermission) => {
  notifications.requestPermissionsAsync.mockResolvedValue(buildPermission(granted, canAskAgain));

  expect(await pushService.register()).toBe(expectedPermission);
});

it('shows nothing without permission', async () => {
  notifications.getPermissionsAsync.mockResolvedValue(buildPermission(false));

  await pushService.showNotification({ title: 'Rohan Kapadia', ...pushData });

  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('passes the target of a tapped notification to the listener', async () => {
  const listener = jest.fn();
  pushService.onNotification(listener);
  const [handleResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;

  handleResponse(await createResponse());

  expect(listener.mock.calls).toEqual([[pushData]]);
});

it('passes the notification that launched the app to the listener', async () => {
  const listener = jest.fn();
  notifications.getLastNotificationResponse.mockReturnValue(await createResponse());

  pushService.onNotification(listener);

  expect(listener.mock.calls).toEqual([[pushData]]);
});
