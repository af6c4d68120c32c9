import type { LocalNotification, NotificationPermission, Notifier } from '@/src/device/notifier';

type TapListener = (data: Record<string, unknown>) => void;

export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the system prompt, which appears only while `undetermined`. */
  promptResult: 'granted' | 'denied' = 'granted';
  promptCount = 0;
  readonly scheduledById = new Map<string, LocalNotification>();

  private readonly tapListeners = new Set<TapListener>();
  private launchTapData: Record<string, unknown> | null = null;

  /** A tap with no subscriber launches the app, so the first subscriber receives it. */
  emitTap(data: Record<string, unknown>): void {
    this.launchTapData = this.tapListeners.size === 0 ? data : null;
    this.tapListeners.forEach((listener) => listener(data));
  }

  getPermission = (): Promise<NotificationPermission> => {
    return Promise.resolve(this.permission);
  };

  requestPermission = (): Promise<NotificationPermission> => {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptResult;
    }
    return this.getPermission();
  };

  scheduleNotification = (notification: LocalNotification): Promise<void> => {
    this.scheduledById.set(notification.id, notification);
    return Promise.resolve();
  };

  listScheduledIds = (): Promise<string[]> => {
    return Promise.resolve([...this.scheduledById.keys()]);
  };

  cancelNotification = (id: string): Promise<void> => {
    this.scheduledById.delete(id);
    return Promise.resolve();
  };

  clearNotifications = (): Promise<void> => {
    this.scheduledById.clear();
    return Promise.resolve();
  };

  subscribeToTaps = (listener: TapListener): (() => void) => {
    this.tapListeners.add(listener);
    if (this.launchTapData) {
      this.emitTap(this.launchTapData);
    }
    return () => {
      this.tapListeners.delete(listener);
    };
  };
}
