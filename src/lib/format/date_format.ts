import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';
import { deviceLocale } from './device_locale';

type Instant = Date | string | number;

const formatByOptions = new Map<string, Intl.DateTimeFormat>();

/** Constructing a format is slow on Hermes, so each one is kept. */
function formatInstant(
  instant: Instant,
  options: Intl.DateTimeFormatOptions,
  locale = deviceLocale.languageTag,
): string {
  const optionsKey = JSON.stringify([locale, options]);
  const format = formatByOptions.get(optionsKey) ?? new Intl.DateTimeFormat(locale, options);
  formatByOptions.set(optionsKey, format);
  return format.format(new Date(instant));
}

// Without `timeZone`, each function below uses the device's.

export function formatTime(instant: Instant, timeZone?: string): string {
  return formatInstant(instant, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: deviceLocale.uses24HourClock ? 'h23' : 'h12',
    timeZone,
  });
}

export function getHourOfDay(instant: Instant, timeZone: string): number {
  return parseInt(formatInstant(instant, { hour: 'numeric', hourCycle: 'h23', timeZone }, 'en-GB'), 10);
}

/** The calendar date of `instant` as `YYYY-MM-DD`. */
export function toCalendarDate(instant: Instant, timeZone?: string): string {
  const options = { year: 'numeric', month: '2-digit', day: '2-digit', timeZone } as const;
  const [month, day, year] = formatInstant(instant, options, 'en-US').split('/');
  return `${year}-${month}-${day}`;
}

/** Formats a `YYYY-MM-DD` date, which no time zone shifts. */
export function formatCalendarDate(
  calendarDate: string,
  options: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'long', year: 'numeric' },
): string {
  return formatInstant(`${calendarDate}T12:00:00Z`, { ...options, timeZone: 'UTC' });
}

/** Formats an `HH:mm` time of day. */
export function formatTimeOfDay(timeOfDay: string): string {
  return formatTime(parseISO(`2000-01-01T${timeOfDay}:00Z`), 'UTC');
}

const NAME_BY_DAY_OFFSET: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today", "Tomorrow", "Yesterday", or a short date. */
export function formatDay(instant: Instant, now: Date, timeZone?: string): string {
  const date = toCalendarDate(instant, timeZone);
  const today = toCalendarDate(now, timeZone);
  const year = date.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';
  return (
    NAME_BY_DAY_OFFSET[differenceInCalendarDays(parseISO(date), parseISO(today))] ??
    formatCalendarDate(date, { weekday: 'short', day: 'numeric', month: 'short', year })
  );
}

export function formatDayAndTime(instant: Instant, now: Date, timeZone?: string): string {
  return `${formatDay(instant, now, timeZone)}, ${formatTime(instant, timeZone)}`;
}

/** "Just now", "5 min ago", "3 h ago", then the day. */
export function formatElapsedTime(instant: Instant, now: Date): string {
  const minuteCount = differenceInMinutes(now, instant);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (minuteCount < 24 * 60) return `${Math.floor(minuteCount / 60)} h ago`;
  return formatDay(instant, now);
}
