export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  deliveryTime: Date;
  data: Record<string, string>;
}

export interface Notifier {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  cancelNotification: (id: string) => Promise<void>;
  /** Cancels scheduled notifications and dismisses delivered ones. */
  clearNotifications: () => Promise<void>;
  /** Reports each tap once, including the tap that launched the app. Returns the unsubscriber. */
  subscribeToTaps: (listener: (data: Record<string, unknown>) => void) => () => void;
}
