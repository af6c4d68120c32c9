import { type AmountLabel, isTotalLabel, TOTAL_LABELS } from './amount-labels';
import { getMaximum } from './arithmetic';
import type { Cell } from './cells';
import type { LabelledAmount } from './labelled-amounts';
import { scoreTotalCandidates } from './total-evidence';

/** A certain total label reaches this score alone. Weaker evidence needs a second kind. */
const MIN_TOTAL_SCORE = 4;

const SUMMARY_LABELS: AmountLabel[] = [
  ...TOTAL_LABELS,
  'subtotal',
  'gst',
  'purchase',
  'refund',
  'change',
];

/** In a photo of the items alone, any arithmetic is a coincidence. */
function hasSummary(cells: Cell[], amounts: LabelledAmount[]): boolean {
  return (
    cells.some(({ label }) => label !== null && SUMMARY_LABELS.includes(label)) ||
    amounts.some(({ label }) => label === 'payment')
  );
}

/** Returns the magnitude of the amount payable. A tie goes to the last labelled total. */
export function findTotalCents(cells: Cell[], amounts: LabelledAmount[]): number | null {
  if (!hasSummary(cells, amounts)) return null;

  const scores = scoreTotalCandidates(cells, amounts);
  const bestScore = getMaximum([...scores.values()]);
  if (bestScore < MIN_TOTAL_SCORE) return null;

  const bestAmounts = amounts.filter(({ cents }) => scores.get(cents) === bestScore);
  const isTie = new Set(bestAmounts.map(({ cents }) => cents)).size > 1;
  return bestAmounts.findLast(({ label }) => !isTie || isTotalLabel(label))?.cents ?? null;
}
