import { type AmountLabel, isTotalLabel, TOTAL_LABELS } from './amount-labels';
import { findAdjustedSums, findCashPayments, findItemSums, getMaximum } from './arithmetic';
import type { Cell } from './cells';
import { type LabelledAmount, selectValues } from './labelled-amounts';

/** Each distinct value gains `weight` once, so lines repeated by page overlap count once. */
type Evidence = { weight: number; values: number[] };

const PAYMENT_LABELS: AmountLabel[] = ['payment', 'purchase', 'refund'];

function canBeTotal({ label }: LabelledAmount): boolean {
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

function collectEvidence(cells: Cell[], amounts: LabelledAmount[]): Record<string, Evidence> {
  const values = listValues(amounts);
  const candidateValues = listValues(amounts.filter(canBeTotal));
  const certainAmounts = amounts.filter(({ label }) => label !== null);

  const sums = findAdjustedSums(amounts);
  const sumResults = new Set(sums.map(({ resultCents }) => resultCents));
  const hasChangeLabel = cells.some(({ label }) => label === 'change');
  const cashPayments = findCashPayments(amounts).filter(
    ({ tender }) =>
      tender.label === 'payment' ||
      (hasChangeLabel && !isTotalLabel(tender.label) && !sumResults.has(tender.cents)),
  );
  const tenders = cashPayments.map(({ tender }) => tender.cents);

  const valueSet = new Set(values);
  const getGstCents = (cents: number): number => Math.round(cents / 11);
  const valuesWithGst = values.filter((cents) => valueSet.has(getGstCents(cents)));

  return {
    probableTotalLabel: { weight: 3, values: selectValues(amounts, TOTAL_LABELS) },
    certainTotalLabel: { weight: 3, values: selectValues(certainAmounts, TOTAL_LABELS) },
    paymentLabel: { weight: 2, values: selectValues(amounts, PAYMENT_LABELS) },
    otherLabelsOnly: { weight: -2, values: excludeValues(values, candidateValues) },
    sumResult: { weight: 3, values: [...sumResults] },
    sumBase: { weight: -3, values: sums.map(({ baseCents }) => baseCents) },
    tenderMinusChange: { weight: 5, values: cashPayments.map(({ dueCents }) => dueCents) },
    tender: { weight: -3, values: tenders },
    elevenTimesAnother: { weight: 2, values: valuesWithGst },
    oneEleventhOfAnother: { weight: -2, values: valuesWithGst.map(getGstCents) },
    itemSum: { weight: 2, values: findItemSums(amounts) },
    repeatedAmount: { weight: 1, values: findRepeatedValues(values) },
    largestCharge: { weight: 2, values: [getMaximum(excludeValues(candidateValues, tenders))] },
  };
}

/** Maps each printed value, in cents, to the weight of evidence that it is the total. */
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
