import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';
import type { OpeningInterval } from '@/generated/api';
import { formatTimeOfDay, toCalendarDate } from './date_format';

export interface Weekday {
  name: string;
  /** Its number in opening hours. */
  day: number;
}

export const WEEKDAYS: Weekday[] = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
  (name, index) => ({ name, day: (index + 1) % 7 }),
);

export function getWeekday(now: Date, timeZone: string): number {
  return getDay(parseISO(toCalendarDate(now, timeZone)));
}

export function isWholeDay({ open, close }: OpeningInterval): boolean {
  return open === '00:00' && (close === '00:00' || close === '24:00');
}

function formatInterval(interval: OpeningInterval): string {
  return isWholeDay(interval)
    ? 'Open 24 hours'
    : `${formatTimeOfDay(interval.open)} – ${formatTimeOfDay(interval.close)}`;
}

export function listDayIntervals(openingHours: OpeningInterval[], day: number): OpeningInterval[] {
  return openingHours
    .filter((interval) => interval.day === day)
    .sort((first, second) => first.open.localeCompare(second.open));
}

export function formatDayHours(openingHours: OpeningInterval[], day: number): string {
  return listDayIntervals(openingHours, day).map(formatInterval).join(', ') || 'Closed';
}
