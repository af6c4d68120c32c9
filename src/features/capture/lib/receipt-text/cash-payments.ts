import { isTotalLabel } from './amount-labels';
import { isPayableInCoins, isRoundedFrom, MAX_ROUNDING_CENTS } from './arithmetic';
import type { LabelledAmount } from './labelled-amounts';

type CashPayment = { dueCents: number; tender: LabelledAmount };

/** GST and savings rows can stand between the total and the tender. */
const MAX_TENDER_DISTANCE = 3;

/** Finds runs of amount due, tender and change by their arithmetic alone. */
export function findCashPayments(amounts: LabelledAmount[]): CashPayment[] {
  const rows = amounts.filter(({ cents }) => cents > MAX_ROUNDING_CENTS);
  const values = rows.map(({ cents }) => cents);
  return rows.flatMap((tender, index) => {
    const changeCents = values[index + 1];
    if (changeCents === undefined || !isPayableInCoins(tender.cents)) return [];

    const paidCents = tender.cents - changeCents;
    const precedingValues = values.slice(Math.max(0, index - MAX_TENDER_DISTANCE), index);
    const isExactPayment = precedingValues.includes(tender.cents);
    const isTotalPaidInTwoParts =
      isTotalLabel(tender.probableLabel) && values[index + 2] === paidCents;
    if (isExactPayment || isTotalPaidInTwoParts) return [];

    const dueCents =
      precedingValues.find((cents) => cents === paidCents) ??
      precedingValues.find((cents) => isRoundedFrom(paidCents, cents));
    return dueCents === undefined ? [] : [{ dueCents, tender }];
  });
}

/** Finds tenders by their labels alone, which works when the amount due is illegible. */
export function findLabelledTenders(amounts: LabelledAmount[]): LabelledAmount[] {
  return amounts.filter(({ label }, index) => {
    const next = amounts[index + 1];
    return label === 'payment' && next?.label === 'change' && next.cents > 0;
  });
}
