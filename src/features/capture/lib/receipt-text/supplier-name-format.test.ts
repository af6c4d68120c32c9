import { formatSupplierName } from './supplier-name-format';

describe('formatSupplierName', () => {
  it.each([
    ['NORTHSIDE HARDWARE PTY LTD', 'Northside Hardware Pty Ltd'],
    ['BP MT IRONBARK', 'BP Mt Ironbark'],
    ['WATTLE GROVE IGA', 'Wattle Grove IGA'],
    ["O'BRIEN'S CAFÉ", "O'Brien's Café"],
    ["McKAY'S", "McKay's"],
    ['THE HOUSE OF TILES', 'The House of Tiles'],
    ['J.R. SMITH & CO', 'J.R. Smith & Co'],
    ['7-ELEVEN', '7-Eleven'],
    ['5TH AVENUE DELI', '5th Avenue Deli'],
    ['NORTHSIDE warehouse', 'Northside Warehouse'],
    ['iFix ACME Repairs', 'iFix ACME Repairs'],
    ['* Gumtree Bakery *', 'Gumtree Bakery'],
    ['PHỞ HÀ NỘI', 'Phở Hà Nội'],
  ])('formats "%s" as "%s"', (text, expected) => {
    expect(formatSupplierName(text)).toBe(expected);
  });

  it('limits the name to 200 characters', () => {
    expect(formatSupplierName('Na'.repeat(140))).toHaveLength(200);
  });
});
