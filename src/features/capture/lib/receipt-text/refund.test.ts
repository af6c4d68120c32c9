import { parseSegments } from '@/src/features/capture/lib/receipt-text/__fixtures__/parse-segments';

describe('refund', () => {
  it.each([
    'TOTAL -$22.00',
    'Total (22.00)',
    'Amount due $22.00 CR',
    'Refund total 22.00',
    '*** REFUND *** | Kettle 22.00 | TOTAL 22.00',
    'TAX INVOICE - REFUND | TOTAL 22.00',
    'Adjustment Note No. CN-104 | Total 22.00',
    'Kettle -52.00 | Toaster 30.00 | TOTAL -22.00',
  ])('makes the total of "%s" negative', (segments) => {
    expect(parseSegments(segments).total).toBe('-22.00');
  });

  it.each([
    'No refund without a receipt | TOTAL 22.00',
    'TOTAL 22.00 | Keep this docket for a | refund',
    'Total 22.00 | Payment -22.00 | Amount due 0.00',
    'Kettle 30.00 | Refund -8.00 | TOTAL 22.00',
    'RETURN | Mug -8.00 | Kettle 30.00 | TOTAL 22.00',
    'Island Ferry | Adult | Return | TOTAL 22.00',
  ])('keeps the total of "%s" positive', (segments) => {
    expect(parseSegments(segments).total).toBe('22.00');
  });

  it('gives zero GST no sign', () => {
    expect(parseSegments('TOTAL -22.00 | GST 0.00').gstAmount).toBe('0.00');
  });
});
