// Constructing an Intl.NumberFormat is slow on Hermes, and a list formats an amount in each row.
const formattersByCurrency = new Map<string, Intl.NumberFormat>();

/** Formats a decimal string as Australian receipts print it, whatever the app's language. */
export function formatMoney(amount: string, currency: string): string {
  const formatter =
    formattersByCurrency.get(currency) ??
    new Intl.NumberFormat('en-AU', { style: 'currency', currency, maximumFractionDigits: 2 });
  formattersByCurrency.set(currency, formatter);
  return formatter.format(Number(amount));
}
