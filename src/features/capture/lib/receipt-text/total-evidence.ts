import { type AmountLabel, isTotalLabel, TOTAL_LABELS } from './amount-labels';
import { getMaximum } from './arithmetic';
import { findCashPayments, findLabelledTenders } from './cash-payments';
import type { Cell } from './cells';
import { type LabelledAmount, selectValues } from './labelled-amounts';
import { calculateImpliedTotals, findAdjustedSums, findItemSums } from './sums';

/** Each distinct value gains `weight` once, so lines repeated by page overlap count once. */
type Evidence = { weight: number; values: number[] };

const PAYMENT_LABELS: AmountLabel[] = ['payment', 'purchase', 'refund'];

function canBeTotal({ label, probableLabel }: LabelledAmount): boolean {
  if (probableLabel === 'cashOut' || probableLabel === 'totalWithCashOut') return false;
  return label === null || isTotalLabel(label) || PAYMENT_LABELS.includes(label);
}

function listValues(amounts: LabelledAmount[]): number[] {
  return amounts.map(({ cents }) => cents).filter((cents) => cents > 0);
}

function excludeValues(values: number[], excludedValues: number[]): number[] {
  const excludedSet = new Set(excludedValues);
  return values.filter((cents) => !excludedSet.has(cents));
}

/** The card amount repeats the total on the next row, or after the GST row. */
function findRepeatedValues(values: number[]): number[] {
  return values.filter((cents, index) => values.slice(index + 1, index + 3).includes(cents));
}

/** Size does not choose between labelled totals of similar size: a voucher can separate them. */
function findLargestCharges(charges: number[], totals: number[]): number[] {
  const largestCents = getMaximum(charges);
  if (!totals.includes(largestCents)) return [largestCents];
  return totals.filter((cents) => cents > largestCents / 2 && cents <= largestCents);
}

function calculateGstCents(priceCents: number): number {
  return Math.round(priceCents / 11);
}

function collectEvidence(cells: Cell[], amounts: LabelledAmount[]): Record<string, Evidence> {
  const values = listValues(amounts);
  const candidateValues = listValues(amounts.filter(canBeTotal));
  const certainTotals = listValues(amounts.filter(({ label }) => isTotalLabel(label)));

  const sums = findAdjustedSums(amounts);
  const sumResults = new Set(sums.map(({ resultCents }) => resultCents));
  const hasChangeLabel = cells.some(({ label }) => label === 'change');
  // Subtotal, total and GST have the same arithmetic as amount due, tender and change.
  const cashPayments = findCashPayments(amounts).filter(
    ({ tender }) => tender.label === 'payment' || (hasChangeLabel && !sumResults.has(tender.cents)),
  );
  const tenders = listValues([
    ...cashPayments.map(({ tender }) => tender),
    ...findLabelledTenders(amounts),
  ]);
  const charges = excludeValues(candidateValues, tenders);

  const valueSet = new Set(values);
  const valuesWithGst = values.filter((cents) => valueSet.has(calculateGstCents(cents)));

  return {
    probableTotalLabel: { weight: 3, values: selectValues(amounts, TOTAL_LABELS) },
    certainTotalLabel: { weight: 3, values: certainTotals },
    paymentLabel: { weight: 2, values: selectValues(amounts, PAYMENT_LABELS) },
    otherLabelsOnly: { weight: -2, values: excludeValues(values, candidateValues) },
    sumResult: { weight: 3, values: [...sumResults] },
    sumBase: { weight: -3, values: sums.map(({ baseCents }) => baseCents) },
    tenderMinusChange: { weight: 5, values: cashPayments.map(({ dueCents }) => dueCents) },
    impliedTotal: { weight: 4, values: calculateImpliedTotals(amounts) },
    tender: { weight: -3, values: tenders },
    elevenTimesAnother: { weight: 2, values: valuesWithGst },
    oneEleventhOfAnother: { weight: -2, values: valuesWithGst.map(calculateGstCents) },
    itemSum: { weight: 2, values: findItemSums(amounts) },
    repeatedAmount: { weight: 1, values: findRepeatedValues(values) },
    largestCharge: { weight: 2, values: findLargestCharges(charges, certainTotals) },
  };
}

/** Maps each candidate, in cents, to the weight of evidence that it is the total. */
export function scoreTotalCandidates(
  cells: Cell[],
  amounts: LabelledAmount[],
): Map<number, number> {
  const scores = new Map<number, number>();
  for (const { weight, values } of Object.values(collectEvidence(cells, amounts))) {
    for (const cents of new Set(values)) scores.set(cents, (scores.get(cents) ?? 0) + weight);
  }
  // "Amount due 0.00" on a paid invoice is a balance.
  scores.delete(0);
  return scores;
}
