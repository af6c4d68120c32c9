import type { Amount } from './amount-formats';
import type { AmountLabel } from './amount-labels';
import type { Cell } from './cells';
import { groupAdjacent } from './group-adjacent';

export type LabelledAmount = Amount & {
  /** Set when the layout leaves no doubt about which text is beside the amount. */
  label: AmountLabel | null;
  /** Equals `label`, or is an estimate from columns of unequal length. */
  probableLabel: AmountLabel | null;
};

function hasLabel(cell: Cell | undefined): boolean {
  return Boolean(cell?.label);
}

/** Returns the last `rowCount` of `textCells` if they form a column of their own. */
function findMatchingColumn(textCells: Cell[], rowCount: number): Cell[] | null {
  if (textCells.length < rowCount) return null;
  const column = textCells.slice(-rowCount);

  const cellAbove = textCells.at(-rowCount - 1);
  const startsBlock = cellAbove?.blockIndex !== column[0]?.blockIndex;
  const isRunOfLabels = !hasLabel(cellAbove) && hasLabel(column[0]) && hasLabel(column.at(-1));
  if (!startsBlock && !isRunOfLabels) return null;

  const blocks = groupAdjacent(column, (previous, cell) => previous.blockIndex === cell.blockIndex);
  return blocks.length === 1 || blocks.every((block) => block.some(hasLabel)) ? column : null;
}

/** Takes the labels of whole blocks, from the last upwards, until there are `rowCount` of them. */
function selectNearestLabels(textCells: Cell[], rowCount: number): AmountLabel[] {
  const labelCells = textCells.filter(hasLabel);
  const firstBlockIndex = labelCells.at(-rowCount)?.blockIndex ?? 0;
  return labelCells
    .filter(({ blockIndex }) => blockIndex >= firstBlockIndex)
    .flatMap(({ label }) => label ?? []);
}

/** `group` is a run of texts followed by a run of amounts. */
function labelGroup(group: Cell[]): LabelledAmount[] {
  const amounts = group.flatMap(({ amount }) => amount ?? []);
  if (amounts.length === 0) return [];
  const textCells = group.filter(({ text }) => text !== '');

  const column = findMatchingColumn(textCells, amounts.length);
  if (column) {
    return amounts.map((amount, index) => {
      const label = column[index]?.label ?? null;
      return { ...amount, label, probableLabel: label };
    });
  }

  // Surplus amounts are item prices above the labels, unless a single label heads a table row.
  const labels = selectNearestLabels(textCells, amounts.length);
  const offset = textCells.length === 1 ? 0 : Math.min(0, labels.length - amounts.length);
  return amounts.map((amount, index) => ({
    ...amount,
    label: null,
    probableLabel: labels[index + offset] ?? null,
  }));
}

function isCompleteRow({ text, amount }: Cell): boolean {
  return text !== '' && amount !== null;
}

function isSameGroup(previous: Cell, cell: Cell): boolean {
  if (isCompleteRow(previous) || isCompleteRow(cell)) return false;
  return previous.amount === null || cell.amount !== null;
}

/** Lists the amounts of `cells` in order, each with the label of its row. */
export function labelAmounts(cells: Cell[]): LabelledAmount[] {
  return groupAdjacent(cells, isSameGroup).flatMap(labelGroup);
}

/** Lists the cents of the amounts that probably have one of `labels`. */
export function selectValues(amounts: LabelledAmount[], labels: AmountLabel[]): number[] {
  return amounts
    .filter(({ probableLabel }) => probableLabel !== null && labels.includes(probableLabel))
    .map(({ cents }) => cents);
}
