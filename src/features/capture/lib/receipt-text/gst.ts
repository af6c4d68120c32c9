import { isTotalLabel } from './amount-labels';
import { getMaximum, isOneEleventh, isPlausibleTax } from './arithmetic';
import type { Cell } from './cells';
import type { LabelledAmount } from './labelled-amounts';

/** Returns the magnitude of the printed GST. It is never calculated: items can be GST-free. */
export function findGstCents(
  cells: Cell[],
  amounts: LabelledAmount[],
  totalCents: number | null,
): number | null {
  if (totalCents === null) return amounts.findLast(({ label }) => label === 'gst')?.cents ?? null;

  // An estimated column alignment is trusted once it has put the total beside its label.
  const isAlignmentConfirmed = amounts.some(
    ({ cents, label, probableLabel }) =>
      cents === totalCents && label === null && isTotalLabel(probableLabel),
  );
  const labelledValues = amounts
    .filter(({ label, probableLabel }) => (isAlignmentConfirmed ? probableLabel : label) === 'gst')
    .map(({ cents }) => cents)
    .filter((cents) => isPlausibleTax(cents, totalCents));
  // The GST of the whole document is at least that of any item or section.
  if (labelledValues.length > 0) return getMaximum(labelledValues);

  if (!cells.some(({ label }) => label === 'gst')) return null;
  return amounts.find(({ cents }) => isOneEleventh(cents, totalCents))?.cents ?? null;
}
