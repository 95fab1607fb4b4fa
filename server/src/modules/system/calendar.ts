import { tz } from '@date-fns/tz';
import { addDays, format, parseISO, startOfDay } from 'date-fns';

/** The date of `instant` in `timeZone`, as `YYYY-MM-DD`. */
export function toCalendarDate(instant: Date, timeZone: string): string {
  return format(instant, 'yyyy-MM-dd', { in: tz(timeZone) });
}

/** When `calendarDate` begins in `timeZone`, and when the next day does. */
export function getDayBounds(calendarDate: string, timeZone: string): { start: Date; end: Date } {
  const start = parseISO(calendarDate, { in: tz(timeZone) });
  return { start: new Date(start), end: new Date(startOfDay(addDays(start, 1))) };
}
