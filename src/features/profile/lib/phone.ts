// The smaller metadata sets accept overseas numbers that the server refuses, or refuse landlines.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

const DEFAULT_COUNTRY = 'AU';

/** Returns the E.164 form, or null for an invalid number. `text` has no separators. */
export function parsePhone(text: string): string | null {
  // The library would skip surrounding words and drop an extension.
  if (!/^\+?\d+$/.test(text)) return null;
  const phoneNumber = parsePhoneNumberFromString(text, DEFAULT_COUNTRY);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats an Australian number as "0491 570 156", and any other with its country code. */
export function formatPhone(e164Number: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164Number);
  if (!phoneNumber) return e164Number;
  return phoneNumber.format(phoneNumber.country === DEFAULT_COUNTRY ? 'NATIONAL' : 'INTERNATIONAL');
}
