import { isTotalLabel } from './amount-labels';
import type { Cell } from './cells';
import type { LabelledAmount } from './labelled-amounts';

const REFUND_TITLE =
  /^\W*(?:(?:tax invoice|tax|customer|eftpos|sales?)\W+)?(?:refund|return|(?:credit|adjustment) note)(?:\W+(?:receipt|docket|tax invoice|adjustment note|no|number))?\W*(?:[a-z]{0,3}-?\d+)?$/i;

/** Only text above the first amount or total counts, because footers state the refund policy. */
function hasRefundTitle(cells: Cell[]): boolean {
  const bodyIndex = cells.findIndex(({ amount, label }) => amount !== null || isTotalLabel(label));
  return cells.slice(0, bodyIndex).some(({ text }) => REFUND_TITLE.test(text));
}

export function isRefund(
  cells: Cell[],
  amounts: LabelledAmount[],
  totalCents: number | null,
): boolean {
  const occurrences = amounts.filter(({ cents }) => cents === totalCents);
  const totalRow = occurrences.find(({ label }) => isTotalLabel(label));
  const isPrintedNegative =
    totalRow?.isNegative ??
    (occurrences.length > 0 && occurrences.every(({ isNegative }) => isNegative));
  return (
    isPrintedNegative ||
    occurrences.some(({ label }) => label === 'refund') ||
    hasRefundTitle(cells)
  );
}
