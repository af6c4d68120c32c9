import { findDocumentDate } from './document-date';

const REFERENCE_DATE = '2026-07-01';

describe('findDocumentDate', () => {
  it.each([
    ['a due date', ['Due date: 19/05/2026', 'Date: 05/05/2026']],
    ['a due date on the same line', ['Due 19/05/2026 Issued 05/05/2026']],
    ['a due date in the same column', ['Due date', 'Invoice date', '19/05/2026', '05/05/2026']],
    ['a due date in words', ['Due date', 'On receipt', 'Invoice date', '05/05/2026']],
    ['an order date', ['Order date 01/05/2026', 'Invoice date 05/05/2026']],
    ['a billing period', ['01/04/2026 - 30/04/2026', '05/05/2026']],
    ['an expiry', ['Offer expires 30/06/2026', '05/05/2026']],
    ['a date without a time', ['Member since 12/01/2020', '05/05/2026 10:15']],
    ['a future date', ['05/05/2028', '05/05/2026']],
  ])('prefers the date of issue to %s', (_, lines) => {
    expect(findDocumentDate(lines, REFERENCE_DATE)).toBe('2026-05-05');
  });

  it.each([
    ['a card expiry', ['EXPIRY DATE', '08/28', '05/05/2026']],
    ['the amount due', ['Balance due', '12.50', '05/05/2026']],
    ['a farewell', ['See you next time', '05/05/2026']],
  ])('does not take %s as the label of a later date', (_, lines) => {
    expect(findDocumentDate(lines, REFERENCE_DATE)).toBe('2026-05-05');
  });

  it('accepts the day after referenceDate, for a supplier in a later time zone', () => {
    expect(findDocumentDate(['02/07/2026'], REFERENCE_DATE)).toBe('2026-07-02');
  });

  it.each(['Due date 19/05/2026', '03/07/2026', '05/05/2001'])('returns null for "%s"', (line) => {
    expect(findDocumentDate([line], REFERENCE_DATE)).toBeNull();
  });

  it('names referenceDate when it is not a date', () => {
    expect(() => findDocumentDate([], '1/7/2026')).toThrow('referenceDate "1/7/2026"');
  });
});
