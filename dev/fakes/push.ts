import type { PushServices } from '../../src/services/push';
import type { PushData, PushNotification, PushPermission } from '../../src/types/push';

const PERMISSION_KEY = 'push:permission';

/**
 * Keeps the permission in `localStorage`. In the browser console, `fakePush.shownNotifications` lists what the app
 * raised, and `fakePush.emitNotification({ target: { name: 'Connections' } })` acts as a tap on a notification.
 */
export function createFakePushServices(): PushServices {
  const listeners = new Set<(data: PushData) => void>();
  const fakePush = {
    shownNotifications: [] as PushNotification[],
    emitNotification: (data: PushData): void => listeners.forEach((listener) => listener(data)),
  };
  Object.assign(window, { fakePush });

  const getPermission = async (): Promise<PushPermission> =>
    (localStorage.getItem(PERMISSION_KEY) as PushPermission | null) ?? 'undetermined';

  return {
    pushService: {
      getPermission,
      register() {
        localStorage.setItem(PERMISSION_KEY, 'granted');
        return getPermission();
      },
      async showNotification(notification) {
        if ((await getPermission()) === 'granted') {
          fakePush.shownNotifications.push(notification);
        }
      },
      onNotification(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      async dismissNotifications() {
        fakePush.shownNotifications = [];
      },
    },
  };
}
