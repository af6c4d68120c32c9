import { formatCents } from '@/src/features/capture/lib/receipt-text/amount-formats';
import { splitIntoCells } from '@/src/features/capture/lib/receipt-text/cells';
import { findDocumentDate } from '@/src/features/capture/lib/receipt-text/document-date';
import { findGstCents } from '@/src/features/capture/lib/receipt-text/gst';
import { readLabelledAmounts } from '@/src/features/capture/lib/receipt-text/reading-order';
import { isRefund } from '@/src/features/capture/lib/receipt-text/refund';
import { findSupplier } from '@/src/features/capture/lib/receipt-text/supplier';
import { findSupplierBusinessNumber } from '@/src/features/capture/lib/receipt-text/supplier-business-number';
import { splitIntoLines } from '@/src/features/capture/lib/receipt-text/text-lines';
import { findTotalCents } from '@/src/features/capture/lib/receipt-text/total';

/** Each field is null when the text does not determine it. */
export type ParsedReceipt = {
  supplier: string | null;
  /** YYYY-MM-DD. */
  docDate: string | null;
  /** Two decimal places; negative for a refund. */
  total: string | null;
  /** Two decimal places, with the sign of `total`. */
  gstAmount: string | null;
  /** Eleven digits with a valid checksum. */
  supplierBusinessNumber: string | null;
};

/**
 * Extracts a document's fields from recognised text. docs/text-reading.md describes the rules.
 *
 * @param textSegments Lines or multi-line blocks of all pages, in recognition order.
 * @param referenceDate The capture date as YYYY-MM-DD, which bounds `docDate`.
 */
export function parseReceiptText(textSegments: string[], referenceDate: string): ParsedReceipt {
  const blocks = textSegments.map(splitIntoLines);
  const lines = blocks.flat();
  const cells = splitIntoCells(blocks);
  const amounts = readLabelledAmounts(cells);

  const totalCents = findTotalCents(cells, amounts);
  const gstCents = findGstCents(cells, amounts, totalCents);
  const sign = isRefund(cells, amounts, totalCents) ? -1 : 1;

  return {
    supplier: findSupplier(lines),
    docDate: findDocumentDate(lines, referenceDate),
    total: totalCents === null ? null : formatCents(sign * totalCents),
    gstAmount: gstCents === null ? null : formatCents(sign * gstCents),
    supplierBusinessNumber: findSupplierBusinessNumber(lines),
  };
}
