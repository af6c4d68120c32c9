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
 * That order applies when it both pairs more labels and gives a total with more evidence.
 */
export function readLabelledAmounts(cells: Cell[]): LabelledAmount[] {
  const labelFirst = correctLabels(labelAmounts(cells));
  const amountFirst = correctLabels(labelAmountsFromFollowingText(cells));
  const getBestScore = (amounts: LabelledAmount[]): number =>
    getMaximum([...scoreTotalCandidates(cells, amounts).values()]);

  const isAmountFirst =
    countLabels(amountFirst) > countLabels(labelFirst) &&
    getBestScore(amountFirst) > getBestScore(labelFirst);
  return isAmountFirst ? amountFirst : labelFirst;
}
