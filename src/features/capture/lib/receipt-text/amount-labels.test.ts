import { classifyAmountLabel } from './amount-labels';

describe('classifyAmountLabel', () => {
  it.each([
    ['TOTAL', 'total'],
    ['T0TAL', 'total'],
    ['Tota1:', 'total'],
    ['T O T A L', 'total'],
    ['Grand Total (AUD)', 'total'],
    ['Total for 3 items', 'total'],
    ['Total (3 items)', 'total'],
    ['Tax invoice total', 'total'],
    ['Total inc GST', 'totalWithGst'],
    ['Total (GST inclusive)', 'totalWithGst'],
    ['Total (GST included)', 'totalWithGst'],
    ['Balance due incl. GST', 'totalWithGst'],
    ['Amount due', 'amountDue'],
    ['Balance to pay', 'amountDue'],
    ['Payment due', 'amountDue'],
    ['Sub Total', 'subtotal'],
    ['Total excl. G.S.T.', 'subtotal'],
    ['TOTAL includes GST', 'gst'],
    ['Total GST', 'gst'],
    ['GST payable', 'gst'],
    ['Total savings', 'discount'],
    ['Total tendered', 'payment'],
    ['Change due', 'change'],
    ['Cash out', 'cashOut'],
    ['Cash rounding', 'rounding'],
    ['Visa surcharge 1.5%', 'surcharge'],
    ['Total refund', 'refund'],
    ['Total items', 'unrelated'],
    ['Gift card balance', 'unrelated'],
    ['Previous balance', 'unrelated'],
  ])('classifies "%s" as %s', (text, expected) => {
    expect(classifyAmountLabel(text)).toBe(expected);
  });

  it.each([
    'TAX INVOICE',
    'GST summary',
    'Oil change',
    'Total care toothpaste',
    'No refund',
    'Delivery (incl. GST)',
    'Tax return preparation',
  ])('finds no label in "%s"', (text) => {
    expect(classifyAmountLabel(text)).toBeNull();
  });
});
