import { subDays } from 'date-fns/subDays';

import { parseCalendarDate } from '@/src/shared/lib/calendar-date';

import type { DocumentEntry } from './document-entry';

/** A number identifies a month. */
type Section = 'unsent' | 'today' | 'yesterday' | number;

export interface HeadingItem {
  type: 'heading';
  key: string;
  section: Section;
  sentAt: string;
}

interface RowItem {
  type: 'row';
  key: string;
  entry: DocumentEntry;
  isFirst: boolean;
  isLast: boolean;
}

export type ListItem = HeadingItem | RowItem;

/** Puts a heading before each run of `entries` that were sent today, yesterday or in one month. */
export function buildListItems(entries: DocumentEntry[], today: string): ListItem[] {
  const sections = getSections(entries, today);

  return entries.flatMap((entry, index): ListItem[] => {
    const section = sections[index] as Section;
    const key = entry.document.id;
    const isFirst = section !== sections[index - 1];
    const isLast = section !== sections[index + 1];
    const row: RowItem = { type: 'row', key, entry, isFirst, isLast };
    if (!isFirst) return [row];
    return [{ type: 'heading', key: `heading-${key}`, section, sentAt: entry.sentAt }, row];
  });
}

/** Puts all `entries` in one group without a heading. */
export function buildRowItems(entries: DocumentEntry[]): ListItem[] {
  return entries.map((entry, index) => ({
    type: 'row',
    key: entry.document.id,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
}

function getSections(entries: DocumentEntry[], today: string): Section[] {
  const todayStart = parseCalendarDate(today);
  const yesterdayStart = subDays(todayStart, 1);
  // Unsent documents stay at the top, where an earlier date would put the headings out of order.
  const hasOldJob = entries.some(({ job, sentAt }) => job && new Date(sentAt) < todayStart);

  return entries.map(({ job, sentAt }) => {
    const date = new Date(sentAt);
    if (job && hasOldJob) return 'unsent';
    if (date >= todayStart) return 'today';
    if (date >= yesterdayStart) return 'yesterday';
    return date.getFullYear() * 12 + date.getMonth();
  });
}
