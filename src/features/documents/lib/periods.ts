import { endOfQuarter } from 'date-fns/endOfQuarter';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { subMonths } from 'date-fns/subMonths';
import { subQuarters } from 'date-fns/subQuarters';
import type { TFunction } from 'i18next';

import { parseCalendarDate, toCalendarDate } from '@/src/shared/lib/calendar-date';

const QUARTER_COUNT = 4;
// The current year, and the five for which tax records are kept.
const FINANCIAL_YEAR_COUNT = 6;
const MONTHS_BEFORE_JULY = 6;
const QUARTER_NAMES = { 0: 'janMar', 3: 'aprJun', 6: 'julSep', 9: 'octDec' } as const;

export interface Period {
  kind: 'quarter' | 'financialYear';
  /** Inclusive calendar dates. */
  dateFrom: string;
  dateTo: string;
}

/** Returns the latest BAS quarters, starting with the one that contains `today`. */
export function listQuarters(today: string): Period[] {
  return Array.from({ length: QUARTER_COUNT }, (_value, index) => {
    const date = subQuarters(parseCalendarDate(today), index);
    return {
      kind: 'quarter',
      dateFrom: toCalendarDate(startOfQuarter(date)),
      dateTo: toCalendarDate(endOfQuarter(date)),
    };
  });
}

/** Returns the latest Australian financial years, starting with the one that contains `today`. */
export function listFinancialYears(today: string): Period[] {
  const latestStartYear = subMonths(parseCalendarDate(today), MONTHS_BEFORE_JULY).getFullYear();

  return Array.from({ length: FINANCIAL_YEAR_COUNT }, (_value, index) => {
    const year = latestStartYear - index;
    return { kind: 'financialYear', dateFrom: `${year}-07-01`, dateTo: `${year + 1}-06-30` };
  });
}

/** "Oct–Dec" or "2026–27" */
export function getShortPeriodLabel({ kind, dateFrom, dateTo }: Period, t: TFunction): string {
  if (kind === 'financialYear') return `${dateFrom.slice(0, 4)}–${dateTo.slice(2, 4)}`;
  const firstMonthIndex = parseCalendarDate(dateFrom).getMonth() as keyof typeof QUARTER_NAMES;
  return t(`documents.period.quarterNames.${QUARTER_NAMES[firstMonthIndex]}`);
}

/** "Oct–Dec 2026" or "2026–27 financial year" */
export function getPeriodLabel(period: Period, t: TFunction): string {
  const name = getShortPeriodLabel(period, t);
  return t(`documents.period.${period.kind}`, { name, year: period.dateFrom.slice(0, 4) });
}
