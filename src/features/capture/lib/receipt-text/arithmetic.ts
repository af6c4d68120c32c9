import { type AmountLabel, isTotalLabel } from './amount-labels';
import type { LabelledAmount } from './labelled-amounts';

/** Rounding to five cents moves a total by two cents, or by four where it always rounds down. */
const MAX_ROUNDING_CENTS = 4;
/** Discount, surcharge, delivery, GST and rounding. */
const MAX_ADJUSTMENT_COUNT = 5;
/** GST and savings rows can stand between the total and the tender. */
const MAX_TENDER_DISTANCE = 3;
/** The share of a price that a 20% tax makes up, which allows for overseas receipts. */
const MAX_TAX_SHARE = 1 / 6;

const SETTLEMENT_LABELS: (AmountLabel | null)[] = ['payment', 'change', 'cashOut'];

type AdjustedSum = { baseCents: number; resultCents: number };
type CashPayment = { dueCents: number; tender: LabelledAmount };

/** GST of 10% is one eleventh of the price. Rounding per item can move it by a cent. */
export function isOneEleventh(gstCents: number, totalCents: number): boolean {
  return gstCents > 0 && Math.abs(totalCents / 11 - gstCents) < 1;
}

export function isPlausibleTax(taxCents: number, totalCents: number): boolean {
  return taxCents <= Math.ceil(totalCents * MAX_TAX_SHARE);
}

/** Returns 0 for no values. Spreading a long list into Math.max would overflow the stack. */
export function getMaximum(values: number[]): number {
  return values.reduce((maximum, value) => Math.max(maximum, value), 0);
}

function isCashMultiple(cents: number): boolean {
  return cents % 5 === 0;
}

function isRoundedFrom(roundedCents: number, exactCents: number): boolean {
  return (
    isCashMultiple(roundedCents) &&
    !isCashMultiple(exactCents) &&
    Math.abs(roundedCents - exactCents) <= MAX_ROUNDING_CENTS
  );
}

function getSignedCents({ cents, isNegative, probableLabel }: LabelledAmount): number {
  return isNegative || probableLabel === 'discount' ? -cents : cents;
}

function findAdjustedSum(base: LabelledAmount, following: LabelledAmount[]): AdjustedSum | null {
  if (base.label === 'payment') return null;
  let sumCents = base.cents;
  for (const amount of following) {
    if (SETTLEMENT_LABELS.includes(amount.label)) return null;
    const isResult = amount.cents === sumCents || isRoundedFrom(amount.cents, sumCents);
    if (isResult && amount.cents !== base.cents) {
      return { baseCents: base.cents, resultCents: amount.cents };
    }
    if (isResult || amount.cents <= MAX_ROUNDING_CENTS) continue;
    if (amount.cents >= base.cents || isTotalLabel(amount.label)) return null;
    sumCents += getSignedCents(amount);
  }
  return null;
}

/** Finds runs such as subtotal, GST, total: an amount, smaller adjustments, then their sum. */
export function findAdjustedSums(amounts: LabelledAmount[]): AdjustedSum[] {
  return amounts.flatMap((base, index) => {
    const following = amounts.slice(index + 1, index + MAX_ADJUSTMENT_COUNT + 2);
    const sum = findAdjustedSum(base, following);
    return sum && sum.resultCents > 0 ? [sum] : [];
  });
}

/** Finds runs of amount due, tender and change, where the change is the difference. */
export function findCashPayments(amounts: LabelledAmount[]): CashPayment[] {
  const rows = amounts.filter(({ cents }) => cents > MAX_ROUNDING_CENTS);
  return rows.flatMap((tender, index) => {
    const change = rows[index + 1];
    const precedingValues = rows
      .slice(Math.max(0, index - MAX_TENDER_DISTANCE), index)
      .map(({ cents }) => cents);
    // A tender that repeats the total is an exact payment, so the next amount is no change.
    if (!change || !isCashMultiple(tender.cents) || precedingValues.includes(tender.cents))
      return [];
    const paidCents = tender.cents - change.cents;
    const dueCents =
      precedingValues.find((cents) => cents === paidCents) ??
      precedingValues.find((cents) => isRoundedFrom(paidCents, cents));
    return dueCents === undefined ? [] : [{ dueCents, tender }];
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
