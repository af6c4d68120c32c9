import { clear, createStore, del, keys, set, values } from 'idb-keyval';

import type { LocalNotification, NotificationPermission, Notifier } from '@/src/device/notifier';

const DELIVERY_CHECK_INTERVAL_MS = 5000;

const notificationStore = createStore('paperbark-notifications', 'scheduled');

function getPermission(): Promise<NotificationPermission> {
  const { permission } = Notification;
  return Promise.resolve(permission === 'default' ? 'undetermined' : permission);
}

/** Delivers notifications only while the page is open. */
export function createBrowserNotifier(): Notifier {
  const tapListeners = new Set<(data: Record<string, unknown>) => void>();

  async function deliverDueNotifications(): Promise<void> {
    const notifications = await values<LocalNotification>(notificationStore);
    for (const { id, title, body, data, deliveryTime } of notifications) {
      if (deliveryTime <= new Date()) {
        await del(id, notificationStore);
        new Notification(title, { body, tag: id }).addEventListener('click', () => {
          window.focus();
          tapListeners.forEach((listener) => listener(data));
        });
      }
    }
  }

  setInterval(() => void deliverDueNotifications(), DELIVERY_CHECK_INTERVAL_MS);

  return {
    getPermission,
    requestPermission: () => Notification.requestPermission().then(getPermission),
    scheduleNotification: (notification) => set(notification.id, notification, notificationStore),
    listScheduledIds: () => keys<string>(notificationStore),
    cancelNotification: (id) => del(id, notificationStore),
    clearNotifications: () => clear(notificationStore),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => {
        tapListeners.delete(listener);
      };
    },
  };
}
