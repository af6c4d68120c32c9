import { findAmounts } from './amount-formats';

describe('findAmounts', () => {
  it.each([
    ['12.50', 1250],
    ['$ 12.50', 1250],
    ['AUD12.50', 1250],
    ['A$12.50', 1250],
    ['12,50', 1250],
    ['12 . 50', 1250],
    ['Total amt.12.50', 1250],
    ['TOTAL:12.50', 1250],
    ['12.50*', 1250],
    ['You paid $12.50.', 1250],
    ['.45', 45],
    ['$450', 45000],
    ['$1,200', 120000],
    ['1,234.50', 123450],
    ['1.234,50', 123450],
    ['$1 234.50', 123450],
    ['$1,234,567.89', 123456789],
    ['$1,234 .50', 123450],
    ['$1,234,50', 123450],
    ['$1O.5O', 1050],
    ['l2.50', 1250],
  ])('reads "%s" as %i cents', (line, cents) => {
    expect(findAmounts(line)).toMatchObject([{ cents, isNegative: false }]);
  });

  it.each(['-12.50', '-$12.50', '$-12.50', '- $12.50', '12.50-', '($12.50)', '$12.50 CR'])(
    'reads "%s" as negative',
    (line) => {
      expect(findAmounts(line)).toMatchObject([{ cents: 1250, isNegative: true }]);
    },
  );

  it.each(['Total - $12.50', '(includes GST 12.50)', '12.50 CREDIT CARD'])(
    'reads "%s" as positive',
    (line) => {
      expect(findAmounts(line)).toMatchObject([{ cents: 1250, isNegative: false }]);
    },
  );

  it.each([
    '14.03.26',
    '14.03.2026',
    '9.38 PM',
    '10.00%',
    '46.45L',
    '1.25 kg',
    '$1.899/L',
    '450',
    '$12 50',
    '$12.5',
    'Shop 4, 12 High St',
    '9312345678901.50',
  ])('finds no amount in "%s"', (line) => {
    expect(findAmounts(line)).toEqual([]);
  });
});
