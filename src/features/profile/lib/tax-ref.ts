const EIGHT_DIGIT_WEIGHTS = [10, 7, 8, 4, 6, 3, 5, 1];
const NINE_DIGIT_WEIGHTS = [1, 4, 3, 7, 5, 8, 6, 9, 10];
const CHECKSUM_MODULUS = 11;

/** Checks an Australian tax file number. `digits` has no separators. */
export function isValidTaxRef(digits: string): boolean {
  if (!/^\d{8,9}$/.test(digits)) return false;
  const weights = digits.length === 8 ? EIGHT_DIGIT_WEIGHTS : NINE_DIGIT_WEIGHTS;
  const checksum = weights.reduce((sum, weight, index) => sum + Number(digits[index]) * weight, 0);
  return checksum > 0 && checksum % CHECKSUM_MODULUS === 0;
}
