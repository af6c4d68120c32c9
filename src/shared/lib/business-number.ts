const CHECKSUM_WEIGHTS = [10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19];
const CHECKSUM_MODULUS = 89;

/** Checks an Australian Business Number. `digits` has no separators. */
export function isValidBusinessNumber(digits: string): boolean {
  if (!/^[1-9]\d{10}$/.test(digits)) return false;
  const weightedSum = CHECKSUM_WEIGHTS.reduce((sum, weight, index) => {
    const digit = Number(digits[index]) - (index === 0 ? 1 : 0);
    return sum + digit * weight;
  }, 0);
  return weightedSum % CHECKSUM_MODULUS === 0;
}

/** Groups `digits` as "51 824 753 556". An incomplete number is grouped as far as it goes. */
export function formatBusinessNumber(digits: string): string {
  const groups = [digits.slice(0, 2), digits.slice(2, 5), digits.slice(5, 8), digits.slice(8)];
  return groups.join(' ').trimEnd();
}
