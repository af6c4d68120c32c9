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

function isFullyDiscounted(amounts: LabelledAmount[]): boolean {
  const totals = amounts.filter(({ label }) => label === 'total' || label === 'totalWithGst');
  const hasDiscount = amounts.some(({ label, isNegative }) => label === 'discount' && isNegative);
  return hasDiscount && totals.length > 0 && totals.every(({ cents }) => cents === 0);
}

/** Returns the magnitude of the amount payable. A tie goes to the last labelled total. */
export function findTotalCents(cells: Cell[], amounts: LabelledAmount[]): number | null {
  if (!hasSummary(cells, amounts)) return null;
  if (isFullyDiscounted(amounts)) return 0;

  const scores = scoreTotalCandidates(cells, amounts);
  const bestScore = getMaximum([...scores.values()]);
  if (bestScore < MIN_TOTAL_SCORE) return null;

  const hasBestScore = (cents: number): boolean => scores.get(cents) === bestScore;
  const bestValues = [...scores.keys()].filter(hasBestScore);
  if (bestValues.length === 1) return bestValues[0] ?? null;
  return (
    amounts.findLast(({ label, cents }) => isTotalLabel(label) && hasBestScore(cents))?.cents ??
    null
  );
}
