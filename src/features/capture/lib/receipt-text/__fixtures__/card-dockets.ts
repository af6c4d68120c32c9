import type { ReceiptFixture } from './layouts';

export const CARD_DOCKETS: ReceiptFixture[] = [
  {
    name: 'a café docket with a surcharge',
    text: `
LITTLE WREN CAFÉ
7 Foundry Lane, Brunswick
ABN 41 999 813 185
Table 12
Sunday, 1st March 2026

2 x Flat White  11.00
1 x Mushroom Toast  17.50

Total  28.50
Sunday surcharge 10%  2.85
Total  31.35
Includes GST of  2.85
Mastercard  31.35`,
    expected: {
      supplier: 'Little Wren Café',
      docDate: '2026-03-01',
      total: '31.35',
      gstAmount: '2.85',
      supplierBusinessNumber: '41999813185',
    },
  },
  {
    name: 'a restaurant bill under a trading name',
    text: `
TAX INVOICE
K & L Marino Pty Ltd
T/A The Salty Pelican
ABN: 13 999 172 074
February 14, 2026  8:41 PM

Oysters dozen  54.00
Barramundi  2 @ 42.00  84.00
Riesling  49.00

Food total  138.00
Beverage total  49.00
GST total  17.00
Balance due  187.00`,
    expected: {
      supplier: 'The Salty Pelican',
      docDate: '2026-02-14',
      total: '187.00',
      gstAmount: '17.00',
      supplierBusinessNumber: '13999172074',
    },
  },
  {
    name: 'an EFTPOS slip with a surcharge',
    text: `
WESTPAC
CUSTOMER COPY
HARBOUR CITY CABS
SYDNEY NSW

TERMINAL ID  40017723
EXPIRY DATE  08/28
DATE/TIME  17APR26 22:10

PURCHASE  $52.00
SURCHARGE  $2.60
TOTAL AUD  $54.60

APPROVED  00`,
    expected: {
      supplier: 'Harbour City Cabs',
      docDate: '2026-04-17',
      total: '54.60',
      gstAmount: null,
      supplierBusinessNumber: null,
    },
  },
  {
    name: 'an EFTPOS slip with cash out',
    text: `
ANZ EFTPOS
RIVERBEND GENERAL STORE
18/04/26 12:55

PURCHASE  $62.40
CASH  $40.00
TOTAL  AUD $102.40

APPROVED  00`,
    expected: {
      supplier: 'Riverbend General Store',
      docDate: '2026-04-18',
      total: '62.40',
      gstAmount: null,
      supplierBusinessNumber: null,
    },
  },
  {
    name: 'an EFTPOS slip without a total',
    text: `
METRO PARKING
2026-05-04 16:20

VISA CREDIT
PURCHASE  AUD18.00

APPROVED`,
    expected: {
      supplier: 'Metro Parking',
      docDate: '2026-05-04',
      total: '18.00',
      gstAmount: null,
      supplierBusinessNumber: null,
    },
  },
  {
    name: 'an EFTPOS refund slip',
    text: `
COASTAL WORKWEAR
12 MAY 2026 13:07

REFUND  $89.95
TOTAL  AUD $89.95

APPROVED  00`,
    expected: {
      supplier: 'Coastal Workwear',
      docDate: '2026-05-12',
      total: '-89.95',
      gstAmount: null,
      supplierBusinessNumber: null,
    },
  },
  {
    name: 'a docket cut off above its total',
    text: `
SUMMIT OFFICE SUPPLIES
ABN 23 999 831 858

Stapler  12.00
Staples  3.00
Desk tray  15.00
Toner  165.00`,
    expected: {
      supplier: 'Summit Office Supplies',
      docDate: null,
      total: null,
      gstAmount: null,
      supplierBusinessNumber: '23999831858',
    },
  },
];
