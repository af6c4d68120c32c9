import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { parseCalendarDate } from '@/src/shared/lib/calendar-date';

import { isOverdue, listOpenRequests, type DocumentRequest } from './document-request';

/** Older requests are left out of the progress, which after a few years would always look full. */
const PROGRESS_PERIOD_DAYS = 90;

export interface RequestCounts {
  openCount: number;
  overdueCount: number;
  recentlyFulfilledCount: number;
}

type SectionName = 'overdue' | 'upcoming';

export type RequestRow =
  | { type: 'heading'; key: SectionName }
  | { type: 'fulfilledToggle'; key: 'fulfilled'; requestCount: number }
  | { type: 'request'; key: string; request: DocumentRequest };

export function countRequests(requests: DocumentRequest[], today: string): RequestCounts {
  function isRecentlyFulfilled({ fulfilledAt }: DocumentRequest): boolean {
    if (fulfilledAt === null) return false;
    return differenceInCalendarDays(parseCalendarDate(today), fulfilledAt) <= PROGRESS_PERIOD_DAYS;
  }

  return {
    openCount: requests.filter(({ status }) => status === 'open').length,
    overdueCount: requests.filter((request) => isOverdue(request, today)).length,
    recentlyFulfilledCount: requests.filter(isRecentlyFulfilled).length,
  };
}

/** Cancelled requests have no row. */
export function buildRequestRows(
  requests: DocumentRequest[],
  today: string,
  isFulfilledExpanded: boolean,
): RequestRow[] {
  const openRequests = listOpenRequests(requests);
  const overdueRequests = openRequests.filter((request) => isOverdue(request, today));
  const upcomingRequests = openRequests.filter((request) => !isOverdue(request, today));
  const fulfilledRequests = requests
    .filter(({ status }) => status === 'fulfilled')
    .sort((first, second) => (second.fulfilledAt ?? '').localeCompare(first.fulfilledAt ?? ''));

  return [
    ...buildOpenSection('overdue', overdueRequests),
    ...buildOpenSection('upcoming', upcomingRequests),
    ...buildFulfilledSection(fulfilledRequests, isFulfilledExpanded),
  ];
}

function buildOpenSection(name: SectionName, requests: DocumentRequest[]): RequestRow[] {
  if (requests.length === 0) return [];
  return [{ type: 'heading', key: name }, ...requests.map(toRequestRow)];
}

function buildFulfilledSection(requests: DocumentRequest[], isExpanded: boolean): RequestRow[] {
  if (requests.length === 0) return [];
  return [
    { type: 'fulfilledToggle', key: 'fulfilled', requestCount: requests.length },
    ...(isExpanded ? requests.map(toRequestRow) : []),
  ];
}

function toRequestRow(request: DocumentRequest): RequestRow {
  return { type: 'request', key: request.id, request };
}
