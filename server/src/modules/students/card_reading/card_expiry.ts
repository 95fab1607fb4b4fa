import { en } from 'chrono-node';
import { format, getDaysInMonth, isExists } from 'date-fns';
import type { CardEntry } from './card_layout.ts';

const ACADEMIC_YEAR_END_MONTH = 6;
/** An expiry further from today is a misread. */
const MAX_YEAR_DISTANCE = 12;
const RANGE_SEPARATOR = /\s(?:-|to|until)\s|(?<=\/\d{2,4})\s?-\s?(?=\d{1,2}\/)/i;

function expandYear(year: number): number {
  return year < 100 ? 2000 + year : year;
}

/** Without `day`, a card is valid to the end of the month. Returns null for a date that does not exist. */
function toCalendarDate(shortOrFullYear: number, month: number, day?: number): string | null {
  const year = expandYear(shortOrFullYear);
  const dayOfMonth = day ?? getDaysInMonth(new Date(year, month - 1));
  return isExists(year, month - 1, dayOfMonth) ? format(new Date(year, month - 1, dayOfMonth), 'yyyy-MM-dd') : null;
}

function readThreeNumbers(first: number, second: number, third: number): (string | null)[] {
  if (first > 31) return [toCalendarDate(first, second, third)];
  return [toCalendarDate(third, second, first), toCalendarDate(third, first, second)];
}

/** `06/28`, `2027/28`, `2024-2028` or `2028-06`. */
function readTwoNumbers(first: number, second: number): string | null {
  if (first <= 12) return toCalendarDate(second, first);
  if (expandYear(second) > expandYear(first)) return toCalendarDate(second, ACADEMIC_YEAR_END_MONTH);
  return first > 31 ? toCalendarDate(first, second) : null;
}

function readWordedDate(text: string): string | null {
  // chrono reads the 28 of a bare "JUN 28" as a day, and a card means the year.
  const start = en.GB.parse(
    text.replace(/^([a-z]{3,9})[\s./'-]*(\d{2}|\d{4})$/i, (_, month, year) => `${month} ${expandYear(Number(year))}`),
  ).at(-1)?.start;
  if (!start?.isCertain('year') || !start.isCertain('month')) return null;
  return toCalendarDate(
    Number(start.get('year')),
    Number(start.get('month')),
    start.isCertain('day') ? Number(start.get('day')) : undefined,
  );
}

function readDate(text: string): (string | null)[] {
  if (/(?<![a-z])(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\W*\d/i.test(text))
    return [readWordedDate(text)];
  const numericDate = text.match(/(?<![\d./-])\d{1,4}(?: ?[./-] ?\d{1,4}){1,2}(?![\d/-])/)?.[0];
  const [first, second, third] = numericDate?.split(/[./-]/).map(Number) ?? [];
  if (first === undefined || second === undefined) return [];
  return third === undefined ? [readTwoNumbers(first, second)] : readThreeNumbers(first, second, third);
}

/** Every day that a printed date, or the end of a printed range, can mean. `05/06/2028` has two. */
export function listDateReadings(text: string): string[] {
  const rangeEnd = text.replaceAll(/[–—]/g, '-').split(RANGE_SEPARATOR).at(-1) ?? '';
  return [...new Set(readDate(rangeEnd).filter((reading) => reading !== null))];
}

/**
 * The date that is labelled as the expiry, or else the latest unlabelled date after `today`, which cannot be a birth
 * or issue date. Returns null when there is none, or when it could be two days.
 */
export function findExpiry(entries: CardEntry[], today: string): string | null {
  const isPlausible = (reading: string): boolean => Math.abs(parseInt(reading) - parseInt(today)) <= MAX_YEAR_DISTANCE;
  const listDates = (label: CardEntry['label']): string[][] =>
    entries
      .filter((entry) => entry.label === label)
      .map(({ text }) => listDateReadings(text))
      .filter((readings) => readings.some(isPlausible));

  const futureDates = listDates(undefined).filter((readings) => readings.every((reading) => reading > today));
  const [reading = null, otherReading] = listDates('expiry').sort().at(-1) ?? futureDates.sort().at(-1) ?? [];
  return otherReading ? null : reading;
}
