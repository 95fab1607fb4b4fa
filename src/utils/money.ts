export interface Currency {
  currencyCode: string;
  minorUnitDigits: number;
}

export function createMoneyFormatter(
  locale: string,
  { currencyCode, minorUnitDigits }: Currency,
): (amount: number) => string {
  const numberFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: currencyCode,
    minimumFractionDigits: minorUnitDigits,
    maximumFractionDigits: minorUnitDigits,
  });
  return (amount) => numberFormat.format(amount / 10 ** minorUnitDigits);
}

/** The plain decimal that a text field starts with, such as `16.99`. */
export function formatAmountInput(amount: number, { minorUnitDigits }: Currency): string {
  return (amount / 10 ** minorUnitDigits).toFixed(minorUnitDigits);
}

/**
 * Reads a typed amount as minor units, with a point or a comma as the decimal mark. Returns null for text that is
 * not an amount or has more decimals than the currency, which also refuses the ambiguous `1,234`.
 */
export function parseAmountInput(text: string, { minorUnitDigits }: Currency): number | null {
  const match = text
    .normalize('NFKC')
    .replace(/\p{Sc}/u, '')
    .trim()
    .match(/^(?=.*\d)(\d*)(?:[.,](\d*))?$/);
  if (!match) return null;
  const [, wholeDigits = '', fractionDigits = ''] = match;
  if (fractionDigits.length > minorUnitDigits) return null;
  return Number(wholeDigits + fractionDigits.padEnd(minorUnitDigits, '0'));
}
