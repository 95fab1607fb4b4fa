export type ParsedPrice = { amount: number } | { problem: 'invalid_price' | 'ambiguous_price' };

/** A code or sign before or after the number. The cent sign is not one, since it changes the unit. */
const CURRENCY_MARK_PATTERN = /^(?:[A-Z]{3}|[A-Z]{0,2}[^\P{Sc}¢])|(?:[A-Z]{3}|[^\P{Sc}¢])$/gu;
const UNGROUPED_PATTERN = /^(?=.*\d)(?<whole>\d*)(?:[.,](?<fraction>\d*))?$/;
/** Thousands are set off by one mark, and the decimals by another. */
const GROUPED_PATTERN =
  /^(?<whole>[1-9]\d{0,2}(?<mark>[.,'’ ])(?:\d{2,3}\k<mark>)*\d{3})(?:(?!\k<mark>)[.,](?<fraction>\d*))?$/;

/** Reads a price as a spreadsheet or a person writes it, such as `16.99`, `16,99 €` or `$1,234.50`, in minor units. */
export function parsePriceText(text: string, minorUnitDigits: number): ParsedPrice {
  const numberText = text.normalize('NFKC').trim().replaceAll(CURRENCY_MARK_PATTERN, '').trim();
  const asGrouped = numberText.match(GROUPED_PATTERN)?.groups;
  const asUngrouped = numberText.match(UNGROUPED_PATTERN)?.groups;
  // `1.234` fits both patterns. Only a currency without decimals settles which is meant.
  if (asGrouped && asUngrouped && minorUnitDigits > 0) return { problem: 'ambiguous_price' };

  const parts = asGrouped ?? asUngrouped;
  if (!parts) return { problem: 'invalid_price' };
  const { whole = '', fraction = '' } = parts;
  if (/[1-9]/.test(fraction.slice(minorUnitDigits))) return { problem: 'invalid_price' };
  return {
    amount: Number(whole.replaceAll(/\D/g, '') + fraction.slice(0, minorUnitDigits).padEnd(minorUnitDigits, '0')),
  };
}
