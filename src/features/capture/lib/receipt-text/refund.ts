import { isTotalLabel } from './amount-labels';
import type { Cell } from './cells';
import type { LabelledAmount } from './labelled-amounts';

// "Return" alone is also a kind of ticket.
const REFUND_TERM = /refund|sales return|return (?:receipt|docket)|(?:credit|adjustment) note/
  .source;
const TITLE_WORD = /tax|invoice|customer|eftpos|receipt|docket|adjustment note|no|number/.source;
const DOCUMENT_NUMBER = /[a-z]{0,3}-?\d+/.source;
const REFUND_TITLE = new RegExp(
  `^\\W*(?:(?:${TITLE_WORD})\\W+){0,2}(?:${REFUND_TERM})` +
    `(?:\\W+(?:${TITLE_WORD}|${DOCUMENT_NUMBER})){0,3}\\W*$`,
  'i',
);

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
