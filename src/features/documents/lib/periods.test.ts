import { i18n } from '@/src/i18n/i18n';

import { getPeriodLabel, listFinancialYears, listQuarters } from './periods';

it.each([
  ['2026-06-30', '2025-07-01', '2026-06-30'],
  ['2026-07-01', '2026-07-01', '2027-06-30'],
  ['2026-12-31', '2026-07-01', '2027-06-30'],
  ['2027-01-01', '2026-07-01', '2027-06-30'],
])('puts %s in the financial year from %s to %s', (today, dateFrom, dateTo) => {
  expect(listFinancialYears(today)[0]).toMatchObject({ dateFrom, dateTo });
});

it.each([
  ['2026-09-30', '2026-07-01', '2026-09-30'],
  ['2026-10-01', '2026-10-01', '2026-12-31'],
  ['2028-02-29', '2028-01-01', '2028-03-31'],
])('puts %s in the quarter from %s to %s', (today, dateFrom, dateTo) => {
  expect(listQuarters(today)[0]).toMatchObject({ dateFrom, dateTo });
});

it('labels the latest quarters, newest first', () => {
  const labels = listQuarters('2027-05-31').map((quarter) => getPeriodLabel(quarter, i18n.t));

  expect(labels).toEqual(['Apr–Jun 2027', 'Jan–Mar 2027', 'Oct–Dec 2026', 'Jul–Sep 2026']);
});

it('labels a financial year with both calendar years', () => {
  const [label] = listFinancialYears('2027-01-09').map((year) => getPeriodLabel(year, i18n.t));

  expect(label).toBe('2026–27 financial year');
});
