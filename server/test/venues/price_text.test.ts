import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parsePriceText } from '../../src/modules/menu_files/price_text.ts';

it.each([
  ['16.99', 2, 1699],
  ['16,99', 2, 1699],
  ['16,9', 2, 1690],
  ['16', 2, 1600],
  ['.5', 2, 50],
  ['0.500', 2, 50],
  ['16.9900', 2, 1699],
  ['$16.99', 2, 1699],
  ['16,99\u00A0€', 2, 1699],
  ['USD 16.99', 2, 1699],
  ['1,234.50', 2, 123450],
  ['1.234,50', 2, 123450],
  ['1\u202F234,50', 2, 123450],
  ["1'234.50", 2, 123450],
  ['¥1,000', 0, 1000],
  ['１２００', 0, 1200],
])('reads %s with %i decimals as %i', (text, minorUnitDigits, amount) => {
  expect(parsePriceText(text, minorUnitDigits)).toEqual({ amount });
});

it.each(['1.234', '1,234', '12.500'])('reports %s as ambiguous', (text) => {
  expect(parsePriceText(text, 2)).toEqual({ problem: 'ambiguous_price' });
});

it.each(['', 'free', '-5', '(5.00)', '1e3', '1.2.3', '9.9999', '5-7', '12 50', '50¢', '10%'])(
  'refuses "%s"',
  (text) => {
    expect(parsePriceText(text, 2)).toEqual({ problem: 'invalid_price' });
  },
);

it('reads back any amount that a locale formats', () => {
  const locales = fc.constantFrom('en-US', 'en-GB', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR', 'sv-SE');
  fc.assert(
    fc.property(fc.nat(999_999_999), locales, (amount, locale) => {
      const text = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }).format(amount / 100);
      expect(parsePriceText(text, 2)).toEqual({ amount });
    }),
    { seed: 1, numRuns: 500 },
  );
});
