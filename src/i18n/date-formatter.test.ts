import { createDateFormatter } from './date-formatter';
import { i18n } from './i18n';
import type { Language } from './languages';

function createFormatter(language: Language) {
  return createDateFormatter(i18n.getFixedT(language), language, '2027-01-09');
}

it.each<[Language, string]>([
  ['en-AU', '1 Jul 2026'],
  ['zh-Hans', '2026/7/1'],
  ['vi', '01/07/2026'],
])('formats a date in %s as %s', (language, expectedText) => {
  expect(createFormatter(language).formatDate('2026-07-01')).toBe(expectedText);
});

it.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-07', '7 Jan'],
  ['2026-12-14', '14 Dec'],
  ['2026-09-30', '30 Sep 2026'],
  ['2028-01-02', '2 Jan 2028'],
])('formats %s relative to today as %s', (date, expectedText) => {
  expect(createFormatter('en-AU').formatRelativeDate(date)).toBe(expectedText);
});

it('formats a time with a lower-case day period', () => {
  expect(createFormatter('en-AU').formatTime('2027-01-09T21:05:00')).toBe('9:05 pm');
});
