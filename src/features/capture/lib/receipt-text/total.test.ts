import { parseSegments } from '@/src/features/capture/lib/receipt-text/__fixtures__/parse-segments';

describe('total', () => {
  it.each([
    ['a GST line', 'TOTAL 110.00 | TOTAL includes GST 10.00'],
    ['GST on the same line', 'Total $110.00 (includes GST $10.00)'],
    ['a subtotal on the same line', 'Subtotal 100.00 GST 10.00 Total 110.00'],
    ['larger savings', 'TOTAL 110.00 | TOTAL SAVINGS 240.00'],
    ['an item count', 'TOTAL 110.00 | TOTAL ITEMS 3.00'],
    ['the tender', 'TOTAL 110.00 | TOTAL TENDERED 150.00 | CHANGE 40.00'],
    ['part payments', 'Chair 40.00 | TOTAL 110.00 | CASH 70.00 | EFTPOS 40.00 | CHANGE 0.00'],
    ['part payments with change', 'TOTAL 110.00 | EFTPOS 65.00 | CASH 50.00 | CHANGE 5.00'],
    ['section totals', 'Parts total 30.00 | Labour 80.00 | Labour total 80.00 | Total 110.00'],
    [
      'a section before credits',
      'Sales 130.00 | Total sales 130.00 | Total returns -20.00 | Total 110.00',
    ],
    ['a tax table', 'TOTAL 110.00 | GST summary | Total 104.00 6.00'],
    ['a total before GST', 'Total 100.00 | GST 10.00 | Amount due 110.00'],
    ['a total before a discount', 'Total 130.00 | Discount 20.00 | Total 110.00'],
    ['a total before a tip', 'Total 99.00 | Includes GST 9.00 | Tip 11.00 | Total 110.00'],
    ['a gift card balance', 'TOTAL 110.00 | Gift card 110.00 | Balance 390.00'],
    ['a prize in the footer', 'TOTAL 110.00 | Win a $1,210 voucher'],
    [
      'cash out above the total',
      'Groceries 110.00 | Cash out 50.00 | TOTAL 160.00 | EFTPOS 160.00',
    ],
  ])('is not confused with %s', (_, segments) => {
    expect(parseSegments(segments).total).toBe('110.00');
  });

  it.each([
    ['subtotal plus GST', '40.00\n4.00\n44.00 | Thank you | Subtotal\nGST\nTotal'],
    ['tender minus change', '44.00\n50.00\n6.00 | Thank you | Total\nCash\nChange'],
    ['GST as one eleventh', '44.00\n4.00 | Thank you | Total\nGST included'],
    ['the repeated card amount', 'T#7AL 44.00 | VISA 44.00'],
    ['the last column of a table row', 'Total 40.00 4.00 44.00'],
    [
      'the items above "Total includes GST"',
      'Paint 30.00 | Brush 14.00 | Total includes GST 44.00',
    ],
  ])('is identified by %s where no label decides', (_, segments) => {
    expect(parseSegments(segments).total).toBe('44.00');
  });

  it.each([
    ['subtotal and GST', 'Subtotal 40.00 | GST 4.00 | Total'],
    ['tender and change', 'Total | Cash 50.00 | Change 6.00'],
  ])('is calculated from %s when it is illegible', (_, segments) => {
    expect(parseSegments(segments).total).toBe('44.00');
  });

  it('is found in a tilted photo, where each amount precedes its label', () => {
    const segments = '44.00 | TOTAL | 20.00 | CASH | 24.00 | EFTPOS';

    expect(parseSegments(segments).total).toBe('44.00');
  });

  it('is zero when a discount covers the whole price', () => {
    expect(parseSegments('Coffee 5.00 | Discount -5.00 | TOTAL 0.00').total).toBe('0.00');
  });

  it('is the last of two totals that no arithmetic relates', () => {
    expect(parseSegments('Total 52.00 | Total 44.00').total).toBe('44.00');
  });

  it.each([
    ['item prices', 'Tea 4.00 | Cake 3.00 | Pie 7.00'],
    ['a subtotal', 'Tea 4.00 | Cake 3.00 | Subtotal 7.00'],
    ['a GST line', 'TOTAL includes GST 4.00'],
    ['savings', 'Total savings 4.00'],
    ['a zero balance', 'Amount due 0.00'],
    ['items and an illegible total', 'Tea | 4.00 | Cake | 6.50 | TOTAL'],
  ])('is blank when the text has only %s', (_, segments) => {
    expect(parseSegments(segments).total).toBeNull();
  });
});
