import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Returns the day on which `date` falls in the phone's time zone, as YYYY-MM-DD. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns local midnight of a YYYY-MM-DD date. `new Date(text)` would return UTC midnight. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}
