import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Schemas } from '@/src/api/types';
import { parseCalendarDate } from '@/src/shared/lib/calendar-date';

const NO_DUE_DATE_SORT_KEY = '9999-99-99';

export type DocumentRequest = Schemas['DocumentRequestResponse'];

/** Negative after the due date. */
export function getDaysUntilDue(dueDate: string, today: string): number {
  return differenceInCalendarDays(parseCalendarDate(dueDate), parseCalendarDate(today));
}

export function isOverdue({ status, dueDate }: DocumentRequest, today: string): boolean {
  return status === 'open' && dueDate !== null && dueDate < today;
}

/** Returns the open requests by due date, followed by those without one. */
export function listOpenRequests(requests: DocumentRequest[]): DocumentRequest[] {
  return requests
    .filter(({ status }) => status === 'open')
    .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}

function getSortKey({ dueDate, createdAt }: DocumentRequest): string {
  return `${dueDate ?? NO_DUE_DATE_SORT_KEY} ${createdAt}`;
}
