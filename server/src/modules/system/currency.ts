/** PayPal refuses decimals in these currencies, although `Intl` gives some of them two. */
const ZERO_DECIMAL_CURRENCY_CODES = ['HUF', 'JPY', 'TWD'];

/** Writes an amount in minor units as a price, for text that the server words, such as a push. */
export function formatAmount(amount: number, currencyCode: string): string {
  const digitCount = getMinorUnitDigits(currencyCode);
  return (amount / 10 ** digitCount).toLocaleString('en', {
    style: 'currency',
    currency: currencyCode,
    minimumFractionDigits: digitCount,
  });
}

/** The number of decimal digits in a major unit: 1000 minor units are 10.00 USD, but 1000 JPY. */
export function getMinorUnitDigits(currencyCode: string): number {
  if (ZERO_DECIMAL_CURRENCY_CODES.includes(currencyCode)) return 0;
  const format = new Intl.NumberFormat('en', { style: 'currency', currency: currencyCode });
  return format.resolvedOptions().maximumFractionDigits ?? 0;
}

/** Writes minor units as a plain decimal, such as `16.99`. */
export function formatMajorUnits(amount: number, minorUnitDigits: number): string {
  return (amount / 10 ** minorUnitDigits).toFixed(minorUnitDigits);
}
