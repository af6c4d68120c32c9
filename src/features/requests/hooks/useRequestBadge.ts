import { useTranslation } from 'react-i18next';

import {
  getDaysUntilDue,
  type DocumentRequest,
} from '@/src/features/requests/lib/document-request';
import { useDateFormatter } from '@/src/shared/hooks/useDateFormatter';
import { useToday } from '@/src/shared/hooks/useToday';
import type { BadgeProps } from '@/src/shared/ui/Badge';

/** Describes the status of a request and, while it is open, how soon it is due. */
export function useRequestBadge({ status, dueDate }: DocumentRequest): BadgeProps {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const today = useToday();

  if (status === 'fulfilled') {
    return { label: t('requests.status.fulfilled'), icon: 'check', tone: 'success' };
  }
  if (status === 'cancelled') {
    return { label: t('requests.status.cancelled'), icon: 'cancel', tone: 'info' };
  }
  if (dueDate === null) {
    return { label: t('requests.status.noDueDate'), icon: 'calendar-blank-outline', tone: 'info' };
  }

  const date = formatShortDate(dueDate);
  const daysUntilDue = getDaysUntilDue(dueDate, today);
  if (daysUntilDue < 0) {
    const label = t('requests.status.overdue', { date });
    return { label, icon: 'alert-circle-outline', tone: 'danger' };
  }
  if (daysUntilDue <= 1) {
    const label = t(
      daysUntilDue === 0 ? 'requests.status.dueToday' : 'requests.status.dueTomorrow',
    );
    return { label, icon: 'clock-outline', tone: 'warning' };
  }
  return { label: t('requests.status.dueOn', { date }), icon: 'calendar-outline', tone: 'info' };
}
