import { findSupplier } from './supplier';

describe('findSupplier', () => {
  it.each([
    ['under a title', ['TAX INVOICE', 'Gumtree Bakery']],
    ['beside a title', ['Gumtree Bakery - Tax Invoice']],
    ['after a title', ['Tax Invoice - Gumtree Bakery']],
    ['beside its ABN', ['Gumtree Bakery ABN 51 824 753 556']],
    ['under a number and a date', ['0042', '05/05/2026', 'Gumtree Bakery']],
    ["under the card terminal's bank", ['Commonwealth Bank', 'CUSTOMER COPY', 'Gumtree Bakery']],
    ['in a greeting', ['Welcome to Gumtree Bakery!']],
    ['above a longer greeting', ['Gumtree Bakery', 'TOTAL 4.50', 'Thanks for visiting today']],
    ['after "trading as"', ['Tran Family Trust trading as Gumtree Bakery']],
    ['above an unlabelled customer', ['Gumtree Bakery', '4 High St', 'Juniper Florists Pty Ltd']],
    ['above a labelled customer', ['Gumtree Bakery', 'Bill to:', 'Juniper Florists Pty Ltd']],
    [
      'under a labelled customer',
      ['To: Juniper Florists Pty Ltd', '12 Market St', 'Gumtree Bakery'],
    ],
    ['above a "From" field in the body', ['Gumtree Bakery', '4 High St', 'From: Airport']],
    ['in the footer', ['4 High St', 'Pie 6.50', 'Thank you for shopping at Gumtree Bakery']],
    [
      'in a payment advice',
      [
        'TAX INVOICE',
        'Juniper Florists Pty Ltd',
        'Total 44.00',
        'PAYMENT ADVICE',
        'To: Gumtree Bakery',
      ],
    ],
  ])('finds the name %s', (_, lines) => {
    expect(findSupplier(lines)).toBe('Gumtree Bakery');
  });

  it.each([
    '7-Eleven',
    'BP',
    'Total Fasteners',
    'High Street Deli',
    'Cafe 63',
    'Mobile Mechanics',
    '1300 Taxis',
  ])('accepts "%s" as a name', (name) => {
    expect(findSupplier([name, '4 High St'])).toBe(name);
  });

  it.each([
    [['Hill &', 'Dale Pty Ltd'], 'Hill & Dale Pty Ltd'],
    [['Northside', 'Hardware Pty Ltd'], 'Northside Hardware Pty Ltd'],
    [['Northside Hardware (Gold', 'Coast) Pty', 'Ltd'], 'Northside Hardware (Gold Coast) Pty Ltd'],
  ])('joins the wrapped name %j', (lines, expected) => {
    expect(findSupplier(lines)).toBe(expected);
  });

  it('prefers a company name to a handwritten note above it', () => {
    expect(findSupplier(['site lunch', 'Gumtree Bakery Pty Ltd'])).toBe('Gumtree Bakery Pty Ltd');
  });

  it.each([
    [['4 High St', 'Northcote']],
    [['Description', 'Sourdough loaf']],
    [['TOTAL 6.50']],
    [['Balance due', '6.50']],
  ])('returns null for %j', (lines) => {
    expect(findSupplier(lines)).toBeNull();
  });
});
