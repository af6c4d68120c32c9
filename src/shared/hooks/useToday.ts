import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState } from 'react';

import { toCalendarDate } from '@/src/shared/lib/calendar-date';

import { useAppStateChange } from './useAppStateChange';

const MIDNIGHT_MARGIN_MS = 1000;

function getToday(): string {
  return toCalendarDate(new Date());
}

/** Returns the current calendar date, and renders again when it changes. */
export function useToday(): string {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    const delayMs = startOfTomorrow().getTime() - Date.now() + MIDNIGHT_MARGIN_MS;
    const timer = setTimeout(() => setToday(getToday()), delayMs);
    return () => clearTimeout(timer);
  }, [today]);

  useAppStateChange(() => setToday(getToday()));

  return today;
}
