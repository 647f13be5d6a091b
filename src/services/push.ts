import * as Notifications from 'expo-notifications';
import type { PushData, PushNotification, PushPermission } from '../types/push';

const CHANNEL_ID = 'activity';

/** Local notifications, raised from socket events. With no push vendor, they arrive only while the app is running. */
export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Asks for permission. */
  register(): Promise<PushPermission>;
  /** Has no effect without permission. */
  showNotification(notification: PushNotification): Promise<void>;
  /** Calls `listener` for each notification that the member opens. Returns the function that unsubscribes. */
  onNotification(listener: (data: PushData) => void): () => void;
  dismissNotifications(): Promise<void>;
}

export interface PushServices {
  pushService: PushService;
}

function convertPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

const getPermission = (): Promise<PushPermission> => Notifications.getPermissionsAsync().then(convertPermission);

/** Android needs a channel before it prompts for permission or shows a notification. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Messages and activity',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function requestPermission(): Promise<PushPermission> {
  await createChannel();
  return convertPermission(await Notifications.requestPermissionsAsync());
}

async function showNotification({ title, body, ...pushData }: PushNotification): Promise<void> {
  if ((await getPermission()) !== 'granted') {
    return;
  }
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    content: { title, body: body ?? '', data: { pushData } },
    trigger: { channelId: CHANNEL_ID },
  });
}

function subscribeToResponses(listener: (data: PushData) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const pushData = response?.notification.request.content.data?.pushData as PushData | undefined;
    if (pushData) {
      Notifications.clearLastNotificationResponse();
      listener(pushData);
    }
  }

  // Without a handler, the system hides a notification that arrives while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner when this is false.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // The last response belongs to the notification that launched the app.
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createPushServices(): PushServices {
  return {
    pushService: {
      getPermission,
      register: requestPermission,
      showNotification,
      onNotification: subscribeToResponses,
      dismissNotifications: Notifications.dismissAllNotificationsAsync,
    },
  };
}
