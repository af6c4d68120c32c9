import { parseSegments } from '@/src/features/capture/lib/receipt-text/__fixtures__/parse-segments';

describe('GST amount', () => {
  it.each([
    ['below one eleventh', 'TOTAL 55.00 | GST included 1.20', '1.20'],
    ['of zero', 'TOTAL 55.00 | GST 0.00', '0.00'],
    ['under a label that can also mean the total', 'TOTAL 55.00 | Total inc GST 5.00', '5.00'],
    ['of the whole document', 'GST 2.00 | GST 3.00 | Total GST 5.00 | TOTAL 55.00', '5.00'],
    ['in a tax table', 'TOTAL 55.00 | Net | GST | 50.00 | 5.00', '5.00'],
    ['before its label', 'TOTAL $55.00 | Includes $5.00 GST', '5.00'],
    ['without a total', 'GST included 5.00', '5.00'],
  ])('reads an amount %s', (_, segments, expected) => {
    expect(parseSegments(segments).gstAmount).toBe(expected);
  });

  it.each([
    ['none is printed', 'TOTAL 55.00 | All prices include GST'],
    ['an item costs one eleventh of the total', 'Tea 5.00 | Platter 50.00 | TOTAL 55.00'],
    ['the amount is too large to be tax', 'TOTAL 55.00 | GST 45.00'],
  ])('is blank when %s', (_, segments) => {
    expect(parseSegments(segments).gstAmount).toBeNull();
  });
});
