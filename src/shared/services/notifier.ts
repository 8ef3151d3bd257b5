import type { PermissionStatus } from './permission';

export interface LocalNotification {
  id: string;
  fireAtMs: number;
  title: string;
  body: string;
  /** The in-app path that a tap opens. */
  route: string;
}

export interface Notifier {
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Also reports, once, the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (route: string) => void): () => void;
}
