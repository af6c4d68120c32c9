import { type AmountLabel, isTotalLabel, TOTAL_LABELS } from './amount-labels';
import { getMaximum, isPlausibleTax } from './arithmetic';
import { type LabelledAmount, selectValues } from './labelled-amounts';

type ValueTest = (cents: number) => boolean;

/** Keeps the comparisons linear. A real document has few payments or adjustments. */
const MAX_OFFSET_COUNT = 12;
const ROUNDING_OFFSETS = [-2, -1, 1, 2];

/** Creates a test of whether a value plus one of `offsets` equals one of `targets`. */
function createOffsetTest(targets: number[], offsets: number[]): ValueTest {
  const targetSet = new Set(targets);
  const distinctOffsets = [...new Set(offsets)].slice(-MAX_OFFSET_COUNT);
  return (cents) => distinctOffsets.some((offset) => offset !== 0 && targetSet.has(cents + offset));
}

/** A card terminal can print cash out as plain "CASH", directly under the purchase. */
function findCashOutValues(amounts: LabelledAmount[]): number[] {
  const rowsUnderPurchase = amounts.filter(
    (_, index) => amounts[index - 1]?.probableLabel === 'purchase',
  );
  return [...selectValues(amounts, ['cashOut']), ...selectValues(rowsUnderPurchase, ['payment'])];
}

function findDeductions(amounts: LabelledAmount[]): number[] {
  const credits = amounts.filter(({ isNegative }) => isNegative);
  return [...selectValues(amounts, ['discount']), ...selectValues(credits, TOTAL_LABELS)];
}

function sumItemsAboveCashOut(amounts: LabelledAmount[]): number {
  const cashOutIndex = amounts.findIndex(({ label }) => label === 'cashOut');
  return amounts.slice(0, Math.max(0, cashOutIndex)).reduce((sum, { cents }) => sum + cents, 0);
}

/** Replaces each label whose wording the amounts contradict. */
export function correctLabels(amounts: LabelledAmount[]): LabelledAmount[] {
  const totals = selectValues(amounts, TOTAL_LABELS).filter((cents) => cents > 0);
  const charges = [...totals, ...selectValues(amounts, ['subtotal', 'purchase'])];
  const largestChargeCents = getMaximum(charges);
  const largestCents = getMaximum(amounts.map(({ cents }) => cents));

  const isRoundedTotal = createOffsetTest(totals, ROUNDING_OFFSETS);
  const isRemainingBalance = createOffsetTest(totals, selectValues(amounts, ['payment']));
  const isBeforeAdjustment = createOffsetTest(totals, [
    ...selectValues(amounts, ['surcharge', 'gst']),
    ...findDeductions(amounts).map((cents) => -cents),
  ]);
  const includesCashOut = createOffsetTest(
    [...charges, sumItemsAboveCashOut(amounts)].filter((cents) => cents > 0),
    findCashOutValues(amounts).map((cents) => -cents),
  );
  const lastTotalCents =
    totals.findLast(
      (cents) => !isPlausibleTax(cents, largestChargeCents) && !includesCashOut(cents),
    ) ?? 0;

  function correctLabel(label: AmountLabel | null, cents: number): AmountLabel | null {
    // Dockets print both "Total incl. GST" and "Total includes GST" beside either amount.
    const isTaxSized = cents > 0 && isPlausibleTax(cents, largestChargeCents);
    if (label === 'totalWithGst' && isTaxSized) return 'gst';
    if (label === 'gst' && cents === largestCents && amounts.length > 1) return null;
    if (label === 'rounding' && isRoundedTotal(cents)) return 'total';
    if (label === 'amountDue' && isRemainingBalance(cents)) return 'unrelated';
    const isCharge = isTotalLabel(label) || label === 'payment';
    if (isCharge && includesCashOut(cents)) return 'totalWithCashOut';
    if (isTotalLabel(label) && isBeforeAdjustment(cents)) return 'subtotal';
    // A smaller total above the last one is that of a section, such as parts or labour.
    if (isTotalLabel(label) && cents > 0 && cents < lastTotalCents) return 'subtotal';
    return label;
  }

  return amounts.map((amount) => {
    const probableLabel = correctLabel(amount.probableLabel, amount.cents);
    return { ...amount, label: amount.label === null ? null : probableLabel, probableLabel };
  });
}
