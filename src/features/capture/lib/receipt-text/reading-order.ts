import { getMaximum } from './arithmetic';
import type { Cell } from './cells';
import { correctLabels } from './label-corrections';
import { labelAmounts, type LabelledAmount } from './labelled-amounts';
import { scoreTotalCandidates } from './total-evidence';

function countLabels(amounts: LabelledAmount[]): number {
  return amounts.filter(({ label }) => label !== null).length;
}

function labelAmountsFromFollowingText(cells: Cell[]): LabelledAmount[] {
  return labelAmounts([...cells].reverse())
    .reverse()
    .map((amount) => ({ ...amount, probableLabel: amount.label }));
}

/**
 * Labels the amounts of `cells`. In a tilted photo each amount is recognised before its label.
 * That order applies when it pairs more labels and gives a total with more evidence. One pair is
 * not enough: it can be the last item above an illegible total.
 */
export function readLabelledAmounts(cells: Cell[]): LabelledAmount[] {
  const labelFirst = correctLabels(labelAmounts(cells));
  const uncorrectedAmountFirst = labelAmountsFromFollowingText(cells);
  if (countLabels(uncorrectedAmountFirst) <= Math.max(1, countLabels(labelFirst)))
    return labelFirst;

  const amountFirst = correctLabels(uncorrectedAmountFirst);
  const getBestScore = (amounts: LabelledAmount[]): number =>
    getMaximum([...scoreTotalCandidates(cells, amounts).values()]);
  return getBestScore(amountFirst) > getBestScore(labelFirst) ? amountFirst : labelFirst;
}
