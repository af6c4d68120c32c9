import { formatBusinessNumber, isValidBusinessNumber } from './business-number';

describe('isValidBusinessNumber', () => {
  it('accepts eleven digits with a valid checksum', () => {
    expect(isValidBusinessNumber('51824753556')).toBe(true);
  });

  it.each([
    ['a changed digit', '51824753557'],
    ['transposed digits', '51827453556'],
    ['ten digits', '5182475355'],
    ['twelve digits', '518247535560'],
    ['separators', '51 824 753 556'],
    ['an empty string', ''],
  ])('rejects %s', (_, digits) => {
    expect(isValidBusinessNumber(digits)).toBe(false);
  });
});

describe('formatBusinessNumber', () => {
  it.each([
    ['51824753556', '51 824 753 556'],
    ['518247', '51 824 7'],
    ['', ''],
  ])('formats "%s" as "%s"', (digits, expected) => {
    expect(formatBusinessNumber(digits)).toBe(expected);
  });
});
