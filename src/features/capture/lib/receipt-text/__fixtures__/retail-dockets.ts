import type { ReceiptFixture } from './layouts';

export const RETAIL_DOCKETS: ReceiptFixture[] = [
  {
    name: 'a supermarket docket with savings',
    text: `
WATTLE GROVE IGA
18 Banksia Rd, Wattle Grove NSW 2173
TAX INVOICE - ABN 52 999 191 667

Full Cream Milk 2L  3.55
*Laundry Liquid 1L  11.00
Lamb Cutlets  17.10
*Dark Chocolate 180g  6.50

4 SUBTOTAL  $38.15
TOTAL  $38.15
EFT  $38.15
Change  $0.00

* Taxable items
TOTAL includes GST  $1.59
TOTAL SAVINGS  $41.20

14/03/26 17:42  Lane 3
Fuel offer valid until 11/04/26`,
    expected: {
      supplier: 'Wattle Grove IGA',
      docDate: '2026-03-14',
      total: '38.15',
      gstAmount: '1.59',
      supplierBusinessNumber: '52999191667',
    },
  },
  {
    name: 'a supermarket docket with cash out',
    text: `
Greenfield Grocer
Tax Invoice ABN: 52 999 359 640
Store: 412  Register: 7
Date: 02/02/2026  Time: 09:15

CHICKEN THIGHS 1KG  16.00
OLIVE OIL 1L  23.00
% PAPER TOWEL  6.60

Total for 3 items:  $45.60

PURCHASE  AUD$ 45.60
CASH OUT  AUD$ 100.00
TOTAL  AUD$ 145.60
APPROVED  00

EFT  $145.60
CHANGE  $100.00
GST INCLUDED IN TOTAL  $0.60`,
    expected: {
      supplier: 'Greenfield Grocer',
      docDate: '2026-02-02',
      total: '45.60',
      gstAmount: '0.60',
      supplierBusinessNumber: '52999359640',
    },
  },
  {
    name: 'a docket with a rounded cash total',
    text: `
MCKAY'S FRUIT BARN
A.B.N. 62 999 706 354
Mon 5 Jan 2026 8:03am

Bananas 1.240kg @ $4.50/kg  5.58
Mangoes 3 @ $2.99  8.97
Asparagus  8.92

TOTAL  23.47
ROUNDING  -0.02
TOTAL TO PAY  23.45
CASH  50.00
CHANGE  26.55
GST  0.00`,
    expected: {
      supplier: "McKay's Fruit Barn",
      docDate: '2026-01-05',
      total: '23.45',
      gstAmount: '0.00',
      supplierBusinessNumber: '62999706354',
    },
  },
  {
    name: 'a docket that rounds only the change',
    text: `
PARKSIDE NEWSAGENCY
Shop 4, Parkside Plaza
09.04.2026 11:20

Copy paper A4  8.99
Ballpoint pens  3.99

TOTAL  $12.98
Rounding  $0.02
Cash tendered  $20.00
Change due  $7.00
Total incl. GST  $1.18`,
    expected: {
      supplier: 'Parkside Newsagency',
      docDate: '2026-04-09',
      total: '12.98',
      gstAmount: '1.18',
      supplierBusinessNumber: null,
    },
  },
  {
    name: 'a fuel docket with a discount',
    text: `
WELCOME TO
BP IRONBARK CREEK
2210 Northern Hwy
ABN 65999236869
TAX INVOICE

Pump 6 Unleaded 91
46.45L @ $1.899/L  $88.18
4c/L fuel discount  -$1.86

Total inc GST  $86.32
Visa  $86.32
GST amount  $7.85

21-May-26 06:48`,
    expected: {
      supplier: 'BP Ironbark Creek',
      docDate: '2026-05-21',
      total: '86.32',
      gstAmount: '7.85',
      supplierBusinessNumber: '65999236869',
    },
  },
  {
    name: 'a hardware docket',
    text: `
*** NORTHSIDE HARDWARE ***
Ph: (07) 5550 0142
ABN 77 999 139 966
Sat 06/06/2026 10:31:07 AM
** TAX INVOICE **

TOTAL WEED KILLER 5L  1  $49.50
MITRE SAW 305MM  1  $1,200.00

2 @ SubTotal:  $1,249.50

Total  $1,249.50
GST INCLUDED IN THE TOTAL  $113.59
GIFT CARD  $200.00
EFT  $1,049.50

Keep your receipt for a
refund`,
    expected: {
      supplier: 'Northside Hardware',
      docDate: '2026-06-06',
      total: '1249.50',
      gstAmount: '113.59',
      supplierBusinessNumber: '77999139966',
    },
  },
  {
    name: 'a refund with negative amounts',
    text: `
NORTHSIDE HARDWARE
ABN 62 999 814 165
08/06/2026 14:02

GARDEN SPRAYER 5L  -$49.50

Total  -$49.50
GST included  -$4.50
EFT  -$49.50`,
    expected: {
      supplier: 'Northside Hardware',
      docDate: '2026-06-08',
      total: '-49.50',
      gstAmount: '-4.50',
      supplierBusinessNumber: '62999814165',
    },
  },
];
