import { type AmountLabel, isTotalLabel } from './amount-labels';
import { isOneEleventh, isRoundedFrom, MAX_ROUNDING_CENTS } from './arithmetic';
import type { LabelledAmount } from './labelled-amounts';

type AdjustedSum = { baseCents: number; resultCents: number };

/** Discount, surcharge, delivery, GST and rounding. */
const MAX_ADJUSTMENT_COUNT = 5;
const NON_PRICE_LABELS: (AmountLabel | null)[] = ['payment', 'change', 'cashOut'];

function getSignedCents({ cents, isNegative, probableLabel }: LabelledAmount): number {
  return isNegative || probableLabel === 'discount' ? -cents : cents;
}

function findSumResult(baseCents: number, followingAmounts: LabelledAmount[]): number | null {
  let sumCents = baseCents;
  for (const amount of followingAmounts) {
    if (NON_PRICE_LABELS.includes(amount.probableLabel)) return null;
    const equalsSum = amount.cents === sumCents || isRoundedFrom(amount.cents, sumCents);
    if (equalsSum && amount.cents !== baseCents) return amount.cents;
    // A repeat of the base adds nothing, and rounding is often printed without its sign.
    if (equalsSum || amount.cents <= MAX_ROUNDING_CENTS) continue;
    if (amount.cents >= baseCents || isTotalLabel(amount.label)) return null;
    sumCents += getSignedCents(amount);
  }
  return null;
}

/** Finds runs such as subtotal, GST, total: an amount, smaller adjustments, then their sum. */
export function findAdjustedSums(amounts: LabelledAmount[]): AdjustedSum[] {
  return amounts.flatMap(({ cents: baseCents, label }, index) => {
    if (label === 'payment') return [];
    const followingAmounts = amounts.slice(index + 1, index + MAX_ADJUSTMENT_COUNT + 2);
    const resultCents = findSumResult(baseCents, followingAmounts);
    return resultCents ? [{ baseCents, resultCents }] : [];
  });
}

/** Finds amounts that equal the sum of all amounts above them. */
export function findItemSums(amounts: LabelledAmount[]): number[] {
  const itemSums: number[] = [];
  let sumCents = 0;
  for (const amount of amounts) {
    if (amount.cents === sumCents) itemSums.push(sumCents);
    sumCents += getSignedCents(amount);
  }
  return itemSums;
}

/** Calculates the totals that adjacent labelled rows imply, whether or not they are printed. */
export function calculateImpliedTotals(amounts: LabelledAmount[]): number[] {
  return amounts.flatMap(({ label, cents }, index) => {
    const next = amounts[index + 1];
    if (label === 'payment' && next?.label === 'change') {
      return next.cents > 0 && next.cents < cents ? [cents - next.cents] : [];
    }
    if (label === 'cashOut' && next?.label === 'totalWithCashOut') {
      return next.cents > cents ? [next.cents - cents] : [];
    }
    if (label === 'subtotal' && next?.label === 'gst') {
      return isOneEleventh(next.cents, cents + next.cents) ? [cents + next.cents] : [];
    }
    return [];
  });
}
