import type { RootRoutes } from './navigation/root';

/** The screen that a notification opens. */
export type NotificationTarget = {
  [Name in keyof RootRoutes]: { name: Name; params?: RootRoutes[Name] };
}[keyof RootRoutes];

export interface PushData {
  target: NotificationTarget;
  /** The inbox item that opening the notification marks as read. */
  notificationId?: string;
}

export interface PushNotification extends PushData {
  title: string;
  body?: string | null;
}

export type PushPermission = 'granted' | 'undetermined' | 'denied';
