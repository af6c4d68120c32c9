import { addMinutes } from 'date-fns/addMinutes';
import type { TFunction } from 'i18next';

import type { ReminderPlan } from './reminder-scheduler';

const REMINDER_ID = 'unsent-documents';
const DELAY_MINUTES = 30;

interface UnsentDocuments {
  count: number;
  /** The firm whose Documents tab a tap opens. Without one, a tap only opens the app. */
  firmId: string | undefined;
}

export function planUnsentReminder(
  { count, firmId }: UnsentDocuments,
  now: Date,
  t: TFunction,
): ReminderPlan {
  if (count === 0) return { reminders: [], obsoleteIds: [REMINDER_ID] };

  return {
    reminders: [
      {
        id: REMINDER_ID,
        title: t('notifications.unsentTitle', { count }),
        body: t('notifications.unsentBody'),
        deliveryTime: addMinutes(now, DELAY_MINUTES),
        data: firmId ? { firmId } : {},
      },
    ],
    obsoleteIds: [],
  };
}
