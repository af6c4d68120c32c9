import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enAU } from 'date-fns/locale/en-AU';
import { vi } from 'date-fns/locale/vi';
import { zhCN } from 'date-fns/locale/zh-CN';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import type { Language } from './languages';

const DATE_LOCALES = { 'en-AU': enAU, 'zh-Hans': zhCN, vi };
const MAX_RECENT_AGE_DAYS = 90;

/** Each method takes a calendar date or an instant in ISO 8601, and uses the phone's time zone. */
export interface DateFormatter {
  /** "7 Jan 2027" */
  formatDate: (isoDate: string) => string;
  /** "7 Jan", with the year unless the date is recent or in the current year. */
  formatShortDate: (isoDate: string) => string;
  /** "Today", "Yesterday" or the short date. */
  formatRelativeDate: (isoDate: string) => string;
  /** "January 2027" */
  formatMonth: (isoDate: string) => string;
  /** "9:32 am" */
  formatTime: (isoDate: string) => string;
}

export function createDateFormatter(
  t: TFunction,
  language: Language,
  today: string,
): DateFormatter {
  function formatWithPattern(isoDate: string, name: 'date' | 'day' | 'month' | 'time'): string {
    return format(parseISO(isoDate), t(`common.datePatterns.${name}`), {
      locale: DATE_LOCALES[language],
    });
  }

  function getAgeInDays(isoDate: string): number {
    return differenceInCalendarDays(parseISO(today), parseISO(isoDate));
  }

  function formatShortDate(isoDate: string): string {
    const isCurrentYear = isSameYear(parseISO(isoDate), parseISO(today));
    const ageInDays = getAgeInDays(isoDate);
    const isRecent = ageInDays >= 0 && ageInDays <= MAX_RECENT_AGE_DAYS;
    return formatWithPattern(isoDate, isCurrentYear || isRecent ? 'day' : 'date');
  }

  return {
    formatDate: (isoDate) => formatWithPattern(isoDate, 'date'),
    formatShortDate,
    formatRelativeDate: (isoDate) => {
      const ageInDays = getAgeInDays(isoDate);
      if (ageInDays === 0) return t('common.today');
      if (ageInDays === 1) return t('common.yesterday');
      return formatShortDate(isoDate);
    },
    formatMonth: (isoDate) => formatWithPattern(isoDate, 'month'),
    formatTime: (isoDate) => formatWithPattern(isoDate, 'time'),
  };
}
