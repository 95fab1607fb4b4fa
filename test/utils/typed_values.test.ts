import { createMoneyFormatter, parseAmountInput } from '@/utils/money';
import { parseTimeOfDay } from '@/utils/time_of_day';

const USD = { currencyCode: 'USD', minorUnitDigits: 2 };
const JPY = { currencyCode: 'JPY', minorUnitDigits: 0 };

it.each([
  ['en-US', USD, '$10.00'],
  ['en-US', JPY, '¥1,000'],
  ['de-DE', USD, '10,00\u00A0$'],
])('formats 1000 minor units for %s in %j as %s', (locale, currency, expected) => {
  expect(createMoneyFormatter(locale, currency)(1000)).toBe(expected);
});

it.each([
  ['16.99', 1699],
  ['16,99', 1699],
  [' $16.9 ', 1690],
  ['16', 1600],
  ['1,234', null],
  ['12 50', null],
  ['-5', null],
  ['', null],
])('reads the typed amount "%s" as %s', (text, expected) => {
  expect(parseAmountInput(text, USD)).toBe(expected);
});

it.each([
  ['18:05', '18:05'],
  ['1805', '18:05'],
  ['930', '09:30'],
  ['6.05 PM', '18:05'],
  ['6:05\u202Fp.m.', '18:05'],
  ['12am', '00:00'],
  ['12 pm', '12:00'],
  ['24:00', '00:00'],
  ['25:00', null],
  ['13 pm', null],
  ['9:60', null],
])('reads the typed time "%s" as %s', (text, expected) => {
  expect(parseTimeOfDay(text)).toBe(expected);
});
