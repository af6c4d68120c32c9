import type { ParsedReceipt } from '@/src/features/capture/lib/parse-receipt-text';

export type ReceiptFixture = {
  name: string;
  /** The printed page: two or more spaces separate columns, and an empty line separates sections. */
  text: string;
  expected: ParsedReceipt;
};

function splitIntoRows(text: string): string[][] {
  return text
    .split('\n')
    .filter((row) => row !== '')
    .map((row) => row.split(/ {2,}/));
}

function splitIntoColumns(text: string): string[] {
  const rows = splitIntoRows(text);
  const columns = [
    rows.flatMap((row) => row.slice(0, 1)),
    rows.flatMap((row) => row.slice(1, -1)),
    rows.flatMap((row) => row.slice(1).slice(-1)),
  ];
  return columns.filter((column) => column.length > 0).map((column) => column.join('\n'));
}

function splitIntoBlocks(text: string): string[] {
  return text.split('\n\n').flatMap(splitIntoColumns);
}

/** The ways in which text recognition divides a printed page into segments. */
export const LAYOUTS = {
  rows: (text: string): string[] => splitIntoRows(text).map((row) => row.join(' ')),
  lines: (text: string): string[] => splitIntoRows(text).flat(),
  blocks: splitIntoBlocks,
  blockLines: (text: string): string[] => splitIntoBlocks(text).join('\n').split('\n'),
};

/** Lists every division of `text` into two pages that share `overlapRowCount` rows. */
export function splitIntoOverlappingPages(text: string, overlapRowCount: number): string[][] {
  const rows = text.split('\n');
  return rows.map((_, index) => [
    rows.slice(0, index + overlapRowCount).join('\n'),
    rows.slice(index).join('\n'),
  ]);
}
