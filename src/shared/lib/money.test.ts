import { formatMoney } from './money';

it.each([
  ['1264.9', 'AUD', '$1,264.90'],
  ['-12.00', 'AUD', '-$12.00'],
  ['20.00', 'USD', 'USD\u00a020.00'],
  ['1500.00', 'JPY', 'JPY\u00a01,500'],
])('formats %s %s as %s', (amount, currency, expectedText) => {
  expect(formatMoney(amount, currency)).toBe(expectedText);
});
