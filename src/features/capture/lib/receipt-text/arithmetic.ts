/** Rounding to five cents moves a total by two cents, or by four where it always rounds down. */
export const MAX_ROUNDING_CENTS = 4;
/** The share of a price that a 20% tax makes up, which allows for overseas receipts. */
const MAX_TAX_SHARE = 1 / 6;

/** GST of 10% is one eleventh of the price, rounded up or down to a cent. */
export function isOneEleventh(gstCents: number, totalCents: number): boolean {
  return gstCents > 0 && Math.abs(totalCents / 11 - gstCents) < 1;
}

export function isPlausibleTax(taxCents: number, totalCents: number): boolean {
  return taxCents <= Math.ceil(totalCents * MAX_TAX_SHARE);
}

export function isPayableInCoins(cents: number): boolean {
  return cents % 5 === 0;
}

export function isRoundedFrom(roundedCents: number, exactCents: number): boolean {
  return (
    isPayableInCoins(roundedCents) &&
    !isPayableInCoins(exactCents) &&
    Math.abs(roundedCents - exactCents) <= MAX_ROUNDING_CENTS
  );
}

/** Returns 0 for no values. Spreading a long list into Math.max would overflow the stack. */
export function getMaximum(values: number[]): number {
  return values.reduce((maximum, value) => Math.max(maximum, value), 0);
}
