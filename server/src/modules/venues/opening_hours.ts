import { TZDate, tzOffset } from '@date-fns/tz';
import { addMinutes, compareAsc } from 'date-fns';

/** Day 0 is Sunday. An interval is half-open, and `close <= open` ends on the next day. */
export interface OpeningInterval {
  day: number;
  open: string;
  close: string;
}

export interface VenueSchedule {
  openingHours: OpeningInterval[];
  timeZone: string;
  isPaused: boolean;
  /** The end of the pause, or null when it lasts until staff end it. */
  pausedUntil: Date | null;
}

/** A half-open range of minutes since Sunday 00:00, local time. */
type WeekMinuteRange = [start: number, end: number];

const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** The one reading of opening hours: the checks below use it, and the venue list filters on its stored result. */
export function toWeekMinuteRanges(openingHours: OpeningInterval[]): WeekMinuteRange[] {
  return openingHours.flatMap(({ day, open, close }): WeekMinuteRange[] => {
    const closingDay = close <= open ? day + 1 : day;
    const start = day * MINUTES_PER_DAY + toMinuteOfDay(open);
    const end = closingDay * MINUTES_PER_DAY + toMinuteOfDay(close);
    if (end <= MINUTES_PER_WEEK) return [[start, end]];
    return [
      [start, MINUTES_PER_WEEK],
      [0, end - MINUTES_PER_WEEK],
    ];
  });
}

function getWeekMinute(instant: Date, timeZone: string): number {
  const wallClock = addMinutes(instant, tzOffset(timeZone, instant));
  return wallClock.getUTCDay() * MINUTES_PER_DAY + wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
}

export function isWithinOpeningHours(schedule: VenueSchedule, instant: Date): boolean {
  const weekMinute = getWeekMinute(instant, schedule.timeZone);
  return toWeekMinuteRanges(schedule.openingHours).some(([start, end]) => start <= weekMinute && weekMinute < end);
}

export function isPausedAt({ isPaused, pausedUntil }: VenueSchedule, instant: Date): boolean {
  return isPaused && (pausedUntil === null || instant < pausedUntil);
}

/** Whether the venue takes orders for `instant`. */
export function isOpenAt(schedule: VenueSchedule, instant: Date): boolean {
  return !isPausedAt(schedule, instant) && isWithinOpeningHours(schedule, instant);
}

/** The first instant from `from` on at which the venue is open, or null when none is known. */
export function findNextOpenInstant(schedule: VenueSchedule, from: Date): Date | null {
  const start = isPausedAt(schedule, from) ? schedule.pausedUntil : from;
  if (start === null || isWithinOpeningHours(schedule, start)) return start;

  const startWeekMinute = getWeekMinute(start, schedule.timeZone);
  const openings = toWeekMinuteRanges(schedule.openingHours).map(([openingWeekMinute]) => {
    // Wall-clock arithmetic, so that a daylight saving change before the opening does not shift it.
    const opening = new TZDate(start, schedule.timeZone);
    const minutesAhead = (openingWeekMinute - startWeekMinute + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;
    return new Date(opening.setMinutes(opening.getMinutes() + minutesAhead, 0, 0));
  });
  return openings.sort(compareAsc)[0] ?? null;
}

/** The instants from `from` to `to`, inclusive, whose local time is a multiple of `stepMinutes`. */
export function listLocalSlots(timeZone: string, from: Date, to: Date, stepMinutes: number): Date[] {
  const stepMs = stepMinutes * 60_000;
  const offsetMs = tzOffset(timeZone, from) * 60_000;
  const firstSlotMs = Math.ceil((from.getTime() + offsetMs) / stepMs) * stepMs - offsetMs;
  const slotCount = Math.floor((to.getTime() - firstSlotMs) / stepMs) + 1;
  return Array.from({ length: slotCount }, (_, index) => new Date(firstSlotMs + index * stepMs));
}
