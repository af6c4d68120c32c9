import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/src/i18n/i18n';

import { trackSystemScreen } from './system-screens';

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

const CHANNEL_ID = 'reminders';
// iOS truncates the delivery time to whole seconds, then rejects one that is not in the future.
const MIN_DELIVERY_DELAY_MS = 2000;

/** Creates the Android channel, or renames it in the current language. */
async function upsertChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('common.reminderChannel'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

/** Without a handler, a notification that is due while the app is open is dropped. */
export function enableForegroundNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
}

export const nativeNotifier: Notifier = {
  async getPermission() {
    // Android 13 reports the status "denied" before the first prompt, so `status` is unusable.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await upsertChannel();
    const { granted } = await trackSystemScreen(() => Notifications.requestPermissionsAsync());
    return granted ? 'granted' : 'denied';
  },

  async scheduleNotification({ id, title, body, data, deliveryTime }) {
    await upsertChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Math.max(deliveryTime.getTime(), Date.now() + MIN_DELIVERY_DELAY_MS),
        channelId: CHANNEL_ID,
      },
    });
  },

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  cancelNotification: Notifications.cancelScheduledNotificationAsync,

  async clearNotifications() {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    // The launch tap can arrive both as the stored response and as an event. Reading and clearing
    // the stored one reports it once.
    function reportPendingTap(): void {
      const response = Notifications.getLastNotificationResponse();
      if (response) {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data ?? {});
      }
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportPendingTap);
    reportPendingTap();
    return () => subscription.remove();
  },
};
