import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';
import type { OpeningInterval } from '@/generated/api';
import { formatTimeOfDay, toCalendarDate } from './date_format';

/** Monday first, each with its `day` number in opening hours. */
export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
  (name, index) => ({ name, day: (index + 1) % 7 }),
);

export function getWeekday(now: Date, timeZone: string): number {
  return getDay(parseISO(toCalendarDate(now, timeZone)));
}

function formatInterval({ open, close }: OpeningInterval): string {
  const isWholeDay = open === '00:00' && (close === '00:00' || close === '24:00');
  return isWholeDay ? 'Open 24 hours' : `${formatTimeOfDay(open)} – ${formatTimeOfDay(close)}`;
}

export function formatDayHours(openingHours: OpeningInterval[], day: number): string {
  const intervals = openingHours
    .filter((interval) => interval.day === day)
    .sort((first, second) => first.open.localeCompare(second.open));
  return intervals.map(formatInterval).join(', ') || 'Closed';
}
