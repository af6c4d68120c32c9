import fc from 'fast-check';

import { parseTypedAmount } from './typed-amount';

it.each([
  ['$1,234.5', '1234.50'],
  ['1234.50', '1234.50'],
  ['12', '12.00'],
  ['12.', '12.00'],
  ['.5', '0.50'],
  ['007', '7.00'],
  ['12,50', '12.50'],
  ['1,234', '1234.00'],
  ['1,234,567', '1234567.00'],
  ['1.234,50', '1234.50'],
  [' 1 234.50 ', '1234.50'],
  ['1\u00a0234,50', '1234.50'],
  ['A$ 12.50', '12.50'],
  ['$12.50 aud', '12.50'],
  ['１２．５０', '12.50'],
  ['12。50', '12.50'],
  ['-12.50', '-12.50'],
  ['− $12.50', '-12.50'],
  ['$-12.50', '-12.50'],
  ['12.50-', '-12.50'],
  ['($12.50)', '-12.50'],
  ['-0', '0.00'],
  ['999999999999999.99', '999999999999999.99'],
])('reads "%s" as %s', (text, expectedValue) => {
  expect(parseTypedAmount(text, 'AUD')).toEqual({ value: expectedValue });
});

it.each([
  ['1.234', 'ambiguous_separator'],
  ['1234.567', 'too_many_decimals'],
  ['12 50', 'invalid_amount'],
  ['12$50', 'invalid_amount'],
  ['1,23,4', 'invalid_amount'],
  ['0,123', 'invalid_amount'],
  ['1e5', 'invalid_amount'],
  ['--5', 'invalid_amount'],
  ['$', 'invalid_amount'],
  ['twelve', 'invalid_amount'],
  ['€12', 'other_currency'],
  ['US$12', 'other_currency'],
  ['1000000000000000', 'amount_too_large'],
])('refuses "%s" with %s', (text, expectedError) => {
  expect(parseTypedAmount(text, 'AUD')).toEqual({ value: null, error: expectedError });
});

it('accepts the symbol of the selected currency', () => {
  expect(parseTypedAmount('12,50 €', 'EUR')).toEqual({ value: '12.50' });
});

it("returns only values in the server's format", () => {
  const typedText = fc.string({ unit: fc.constantFrom(...'0011259.,-$ ()') });

  fc.assert(
    fc.property(typedText, (text) => {
      expect(parseTypedAmount(text, 'AUD').value ?? '0.00').toMatch(/^-?\d{1,15}\.\d\d$/);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
