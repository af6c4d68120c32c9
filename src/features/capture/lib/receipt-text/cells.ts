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

const WORD = /[A-Z][. ]{0,3}[A-Z\d]/i;
const CURRENCY_OR_TAX_CODE = /^\W*(?:[A-Z]{1,2}|AUD|NZD|USD|MYR)\W*$/i;
/** A line such as "Items: 3" is a whole row, and no amount belongs to it. */
const TEXT_WITH_COUNT = /: ?\d+$/;

/** Punctuation, counts, currencies and tax codes can stand between a label and its amount. */
function hasWord(text: string): boolean {
  return WORD.test(text) && !CURRENCY_OR_TAX_CODE.test(text);
}

/** Labels the amount between `textBefore` and `textAfter` on one line. */
function classifySurroundingText(
  textBefore: string,
  textAfter: string,
  isLastAmount: boolean,
): AmountLabel | null {
  if (/\bincludes $/i.test(textBefore) && /^ (?:in |of )?GST/i.test(textAfter)) return 'gst';
  const label = classifyAmountLabel(textBefore);
  // "Total 100.00 10.00" ends a tax table, whose first column is the amount before tax.
  const isFirstColumn = !isLastAmount && !hasWord(textAfter);
  return label === 'total' && isFirstColumn ? 'subtotal' : label;
}

function splitLine(line: string, blockIndex: number): Cell[] {
  const amounts = findAmounts(line);
  if (amounts.length === 0) {
    if (!hasWord(line) || TEXT_WITH_COUNT.test(line)) return [];
    return [{ text: line, label: classifyAmountLabel(line), amount: null, blockIndex }];
  }
  return amounts.map(({ cents, isNegative, startIndex, endIndex }, index) => {
    const textBefore = line.slice(amounts[index - 1]?.endIndex ?? 0, startIndex);
    const textAfter = line.slice(endIndex, amounts[index + 1]?.startIndex);
    return {
      text: hasWord(textBefore) ? textBefore : '',
      label: classifySurroundingText(textBefore, textAfter, index === amounts.length - 1),
      amount: { cents, isNegative },
      blockIndex,
    };
  });
}

export function splitIntoCells(blocks: string[][]): Cell[] {
  return blocks.flatMap((lines, blockIndex) =>
    lines.flatMap((line) => splitLine(line, blockIndex)),
  );
}
