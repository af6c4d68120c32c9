import type { ReceiptFixture } from './layouts';

export const ACCOUNT_INVOICES: ReceiptFixture[] = [
  {
    name: 'an electricity bill',
    text: `
Southern Plains Energy
ABN 91 999 381 912
Electricity tax invoice

Billing period  1 Jan 2026 to 31 Mar 2026
Due date  28 Apr 2026
Issue date  7 Apr 2026
Next meter read  29 Jun 2026

Previous balance  $538.20
Payment received  $538.20 CR
Balance brought forward  $0.00

Usage 1,020.00 kWh  $285.00
Supply charge  $90.00
GST  $37.50
Total new charges (incl. GST)  $412.50

Total amount due  $412.50
Average daily cost  $4.58`,
    expected: {
      supplier: 'Southern Plains Energy',
      docDate: '2026-04-07',
      total: '412.50',
      gstAmount: '37.50',
      supplierBusinessNumber: '91999381912',
    },
  },
  {
    name: 'a phone bill with the amount due at the top',
    text: `
Skylark Mobile
Your tax invoice

Total due by 16 May 2026  $79.00

Bill issued 02 May 2026

Business plan  $69.00
Extra data  $10.00
GST included in this bill  $7.18

Skylark Communications Pty Ltd ABN 50 999 397 215`,
    expected: {
      supplier: 'Skylark Mobile',
      docDate: '2026-05-02',
      total: '79.00',
      gstAmount: '7.18',
      supplierBusinessNumber: '50999397215',
    },
  },
  {
    name: 'an online order with delivery and a discount',
    text: `
Receipt from Inkwell Print Co
Order date: Jun 11, 2026
Delivery date: Jun 16, 2026

Business cards  $100.00

Item total  $100.00
Discount  -$10.00
Delivery  $12.95
Order total  $102.95
Tax included  $9.36`,
    expected: {
      supplier: 'Inkwell Print Co',
      docDate: '2026-06-11',
      total: '102.95',
      gstAmount: '9.36',
      supplierBusinessNumber: null,
    },
  },
  {
    name: 'a credit note with positive amounts',
    text: `
Tablelands Packaging Pty Ltd
ABN 37 999 157 909

CREDIT NOTE
Date: 19-06-2026

Damaged cartons  120.00

Subtotal  120.00
GST  12.00
Total  132.00`,
    expected: {
      supplier: 'Tablelands Packaging Pty Ltd',
      docDate: '2026-06-19',
      total: '-132.00',
      gstAmount: '-12.00',
      supplierBusinessNumber: '37999157909',
    },
  },
];
