import { type Amount, findAmounts } from './amount-formats';
import { type AmountLabel, classifyAmountLabel } from './amount-labels';

/** A text, an amount, or a text with the amount that follows it on the same line. */
export type Cell = {
  /** Empty when the amount stands alone. */
  text: string;
  label: AmountLabel | null;
  amount: Amount | null;
  blockIndex: number;
};

/** A line such as "Items: 3" is a whole row, and no amount belongs to it. */
const TEXT_WITH_COUNT = /: ?\d+$/;

/** Punctuation, counts, currencies and tax codes can stand between a label and its amount. */
function hasWord(text: string): boolean {
  return (
    /[A-Z][A-Z\d. ]*[A-Z\d]/i.test(text) && !/^\W*(?:[A-Z]{1,2}|AUD|NZD|USD|MYR)\W*$/i.test(text)
  );
}

function splitLine(line: string, blockIndex: number): Cell[] {
  const amounts = findAmounts(line);
  if (amounts.length === 0) {
    return hasWord(line) && !TEXT_WITH_COUNT.test(line)
      ? [{ text: line, label: classifyAmountLabel(line), amount: null, blockIndex }]
      : [];
  }
  return amounts.map(({ cents, isNegative, startIndex }, index) => {
    const precedingText = line.slice(amounts[index - 1]?.endIndex ?? 0, startIndex);
    const text = hasWord(precedingText) ? precedingText : '';
    return { text, label: classifyAmountLabel(text), amount: { cents, isNegative }, blockIndex };
  });
}

export function splitIntoCells(blocks: string[][]): Cell[] {
  return blocks.flatMap((lines, blockIndex) =>
    lines.flatMap((line) => splitLine(line, blockIndex)),
  );
}
