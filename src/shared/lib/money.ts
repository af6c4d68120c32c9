import { memoizeByKey } from './memoize-by-key';

// Constructing an Intl.NumberFormat is slow on Hermes, and a list formats an amount in each row.
const getFormatter = memoizeByKey(
  (currency) =>
    new Intl.NumberFormat('en-AU', { style: 'currency', currency, maximumFractionDigits: 2 }),
);

/** Formats a decimal string as Australian receipts print it, whatever the app's language. */
export function formatMoney(amount: string, currency: string): string {
  return getFormatter(currency).format(Number(amount));
}
