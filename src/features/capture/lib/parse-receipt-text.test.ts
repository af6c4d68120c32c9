import fc from 'fast-check';

import { ACCOUNT_INVOICES } from '@/src/features/capture/lib/receipt-text/__fixtures__/account-invoices';
import { CARD_DOCKETS } from '@/src/features/capture/lib/receipt-text/__fixtures__/card-dockets';
import {
  LAYOUTS,
  splitIntoOverlappingPages,
} from '@/src/features/capture/lib/receipt-text/__fixtures__/layouts';
import { RETAIL_DOCKETS } from '@/src/features/capture/lib/receipt-text/__fixtures__/retail-dockets';
import { TRADE_INVOICES } from '@/src/features/capture/lib/receipt-text/__fixtures__/trade-invoices';

import { parseReceiptText } from './parse-receipt-text';

const REFERENCE_DATE = '2026-07-01';
const DOCKETS = [...RETAIL_DOCKETS, ...CARD_DOCKETS];
const DOCUMENTS = [...DOCKETS, ...TRADE_INVOICES, ...ACCOUNT_INVOICES];
const BLANK_RECEIPT = {
  supplier: null,
  docDate: null,
  total: null,
  gstAmount: null,
  supplierBusinessNumber: null,
};

function convertToFullWidth(character: string) {
  return String.fromCharCode(character.charCodeAt(0) + 0xfee0);
}

describe.each(Object.entries(LAYOUTS))(
  'parseReceiptText in the %s layout',
  (_, splitIntoSegments) => {
    it.each(DOCUMENTS)('reads $name', ({ text, expected }) => {
      expect(parseReceiptText(splitIntoSegments(text), REFERENCE_DATE)).toEqual(expected);
    });

    it.each(DOCKETS)('reads $name wherever two pages overlap', ({ text, expected }) => {
      const documents = splitIntoOverlappingPages(text, 3);

      const results = documents.map((pages) =>
        parseReceiptText(pages.flatMap(splitIntoSegments), REFERENCE_DATE),
      );

      expect(results).toEqual(documents.map(() => expected));
    });
  },
);

describe('parseReceiptText', () => {
  it.each<[string, (segment: string) => string]>([
    ['non-breaking spaces', (segment) => segment.replaceAll(' ', '\u00a0')],
    ['tabs', (segment) => segment.replaceAll(' ', '\t')],
    ['zero-width spaces', (segment) => [...segment].join('\u200b')],
    ['CRLF line endings', (segment) => `${segment.replaceAll('\n', '\r\n')}\r\n`],
    ['full-width digits', (segment) => segment.replace(/[\d.$]/g, convertToFullWidth)],
    ['typographic dashes', (segment) => segment.replaceAll('-', '\u2212')],
    ['typographic apostrophes', (segment) => segment.replaceAll("'", '\u2019')],
    ['a space before the decimal point', (segment) => segment.replace(/(\d)\.(\d)/g, '$1 .$2')],
    ['a space after the decimal point', (segment) => segment.replace(/(\d)\.(\d)/g, '$1. $2')],
    ['decimal commas', (segment) => segment.replace(/\.(\d\d)$/gm, ',$1')],
  ])('reads text with %s as it reads clean text', (_, addNoise) => {
    const documents = DOCUMENTS.map(({ text }) => LAYOUTS.blocks(text).map(addNoise));

    const results = documents.map((segments) => parseReceiptText(segments, REFERENCE_DATE));

    expect(results).toEqual(DOCUMENTS.map(({ expected }) => expected));
  });

  it.each([[[]], [['']], [[' \n ', '-----']]])('leaves every field blank for %j', (segments) => {
    expect(parseReceiptText(segments, REFERENCE_DATE)).toEqual(BLANK_RECEIPT);
  });

  it('ignores a line of 100,000 characters', () => {
    const segments = ['9.99 '.repeat(20_000), 'TOTAL 12.50'];

    expect(parseReceiptText(segments, REFERENCE_DATE)).toEqual({
      ...BLANK_RECEIPT,
      total: '12.50',
    });
  });

  it('finds the total on the last of 20 pages', () => {
    const itemRows = Array.from(
      { length: 20 * 60 },
      (_, index) => `Part ${index} ${(index % 97) + 1}.50`,
    );

    const { total } = parseReceiptText([...itemRows, 'TOTAL $58,302.00'], REFERENCE_DATE);

    expect(total).toBe('58302.00');
  });

  it('returns a well-formed or blank total for any mixture of receipt lines and other text', () => {
    const receiptLine = fc.constantFrom(...DOCUMENTS.flatMap(({ text }) => LAYOUTS.lines(text)));
    const segments = fc.array(fc.oneof(receiptLine, fc.string({ unit: 'binary' })), {
      size: 'medium',
    });

    fc.assert(
      fc.property(segments, (textSegments) => {
        const { total } = parseReceiptText(textSegments, REFERENCE_DATE);

        expect(String(total)).toMatch(/^(?:null|-?\d+\.\d\d)$/);
      }),
    );
  });
});
