import { findSupplierBusinessNumber } from './supplier-business-number';

describe('findSupplierBusinessNumber', () => {
  it.each([
    [['ABN 51 824 753 556']],
    [['A.B.N.: 51-824-753-556']],
    [['ABN51824753556']],
    [['ABN', '51824753556']],
    [['Ph 02 5550 0142 ABN 51 824 753 556']],
    [['ABN', 'Phone', '51 824 753 556']],
    [['A8N 51 824 753 556']],
    [['ABN 51 824 753 557', 'ABN 51 824 753 556']],
  ])('reads %j', (lines) => {
    expect(findSupplierBusinessNumber(lines)).toBe('51824753556');
  });

  it.each([
    ['an invalid checksum', ['ABN 51 824 753 557']],
    ['a reference number that passes the checksum', ['Ref 51824753556']],
    ['part of a longer number', ['ABN 518247535561']],
    ["a number labelled as the customer's", ['Customer ABN 51 824 753 556']],
    ['a number under "Bill to"', ['Bill to', 'Juniper Florists', 'ABN 51 824 753 556']],
  ])('ignores %s', (_, lines) => {
    expect(findSupplierBusinessNumber(lines)).toBeNull();
  });
});
