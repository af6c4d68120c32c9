import { isValidBusinessNumber } from '@/src/shared/lib/business-number';

import { removeCustomerDetails } from './customer-details';

const LABEL = /\bA\.? ?[B8]\.? ?N(?![a-z])|\bbusiness (?:number|no)\b/i;
const CUSTOMER_LABEL = /\b(?:customer|client|your|buyer|recipient)(?:'s)? A\.?B\.?N/i;
const ELEVEN_DIGITS = /(?<!\d)\d(?:[ .-]?\d){10}(?!\d)/g;
const STANDARD_GROUPING = /^\W*\d\d \d{3} \d{3} \d{3}$/;

/** One number in 89 passes the checksum by chance, so a label or the usual grouping is required. */
export function findSupplierBusinessNumber(lines: string[]): string | null {
  const supplierLines = removeCustomerDetails(lines);
  const candidates = supplierLines.flatMap((line, index) => {
    const labelText = /[a-z]/i.test(line) ? line : (supplierLines[index - 1] ?? '');
    if (CUSTOMER_LABEL.test(labelText)) return [];
    if (!LABEL.test(labelText) && !STANDARD_GROUPING.test(line)) return [];
    return line.slice(Math.max(0, line.search(LABEL))).match(ELEVEN_DIGITS) ?? [];
  });
  return candidates.map((text) => text.replace(/\D/g, '')).find(isValidBusinessNumber) ?? null;
}
