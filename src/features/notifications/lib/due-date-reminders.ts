import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';
import type { TFunction } from 'i18next';

import type { LocalNotification } from '@/src/device/notifier';
import type { DocumentRequest } from '@/src/features/requests/lib/document-request';
import { parseCalendarDate } from '@/src/shared/lib/calendar-date';

import type { ReminderPlan } from './reminder-scheduler';

const ID_PREFIX = 'due-date';
const DELIVERY_HOUR = 9;
/** iOS keeps 64 pending notifications, and one is left for the reminder about unsent documents. */
const MAX_REMINDER_COUNT = 63;
const REMINDER_KINDS = [
  { name: 'dueTomorrow', daysBeforeDue: 1 },
  { name: 'dueToday', daysBeforeDue: 0 },
] as const;

export interface FirmRequests {
  firmId: string;
  firmName: string;
  /** Null when they could not be loaded yet. */
  requests: DocumentRequest[] | null;
}

/** Plans the soonest reminders. A firm whose requests are unknown keeps the reminders it has. */
export function planDueDateReminders(
  firms: FirmRequests[],
  scheduledIds: string[],
  now: Date,
  t: TFunction,
): ReminderPlan {
  const ownIds = scheduledIds.filter((id) => id.startsWith(`${ID_PREFIX}/`));
  const retainedIds = firms
    .filter(({ requests }) => requests === null)
    .flatMap(({ firmId }) => ownIds.filter((id) => id.startsWith(`${ID_PREFIX}/${firmId}/`)));
  const reminders = firms
    .flatMap(({ firmName, requests }) =>
      (requests ?? []).flatMap((request) => createReminders(request, firmName, t)),
    )
    .filter(({ deliveryTime }) => deliveryTime > now)
    .sort((first, second) => first.deliveryTime.getTime() - second.deliveryTime.getTime())
    .slice(0, MAX_REMINDER_COUNT - retainedIds.length);

  const plannedIds = new Set([...retainedIds, ...reminders.map(({ id }) => id)]);
  return { reminders, obsoleteIds: ownIds.filter((id) => !plannedIds.has(id)) };
}

function createReminders(
  { id: requestId, firmId, title, status, dueDate }: DocumentRequest,
  firmName: string,
  t: TFunction,
): LocalNotification[] {
  if (status !== 'open' || dueDate === null) return [];

  return REMINDER_KINDS.map(({ name, daysBeforeDue }) => ({
    id: `${ID_PREFIX}/${firmId}/${requestId}/${name}`,
    title: t(`notifications.${name}`, { title }),
    body: t('notifications.dueDateBody', { firmName }),
    deliveryTime: setHours(subDays(parseCalendarDate(dueDate), daysBeforeDue), DELIVERY_HOUR),
    data: { firmId, requestId },
  }));
}
