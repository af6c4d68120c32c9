import pLimit from 'p-limit';

import type { LocalNotification, Notifier } from '@/src/device/notifier';

export interface ReminderPlan {
  reminders: LocalNotification[];
  obsoleteIds: string[];
}

export interface ReminderScheduler {
  /** Starts to apply a plan after any earlier one, and returns the function that cancels it. */
  applyPlan: (createPlan: (scheduledIds: string[]) => ReminderPlan) => () => void;
}

export function createReminderScheduler(notifier: Notifier): ReminderScheduler {
  const runExclusively = pLimit(1);
  // The system reports only ids, so this tells an unchanged reminder from an edited one.
  const scheduledJsonById = new Map<string, string>();

  return {
    applyPlan: (createPlan) => {
      let isCancelled = false;

      async function updateReminders(): Promise<void> {
        if (isCancelled) return;
        const scheduledIds = await notifier.listScheduledIds();
        const { reminders, obsoleteIds } = createPlan(scheduledIds);
        await Promise.all(obsoleteIds.map((id) => notifier.cancelNotification(id)));

        for (const reminder of reminders) {
          // Sign-out clears all notifications, and none may be added after that.
          if (isCancelled) return;
          const json = JSON.stringify(reminder);
          const isUnchanged =
            scheduledIds.includes(reminder.id) && scheduledJsonById.get(reminder.id) === json;
          if (!isUnchanged) await notifier.scheduleNotification(reminder);
          scheduledJsonById.set(reminder.id, json);
        }
      }

      // A plan is applied again whenever the app opens or closes, which repairs a failure.
      runExclusively(updateReminders).catch(() => null);
      return () => {
        isCancelled = true;
      };
    },
  };
}
