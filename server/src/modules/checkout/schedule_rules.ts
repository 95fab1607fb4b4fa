import { addHours, addMinutes } from 'date-fns';
import { ApiError, createFieldError } from '../../http/api_error.ts';
import { isOpenAt, listLocalSlots, type VenueSchedule } from '../venues/opening_hours.ts';

const MIN_LEAD_MINUTES = 30;
const MAX_LEAD_DAYS = 7;
const SLOT_STEP_MINUTES = 15;

function getScheduleWindow(now: Date): { earliest: Date; latest: Date } {
  return { earliest: addMinutes(now, MIN_LEAD_MINUTES), latest: addHours(now, MAX_LEAD_DAYS * 24) };
}

/** Refuses an order that the venue cannot take at `scheduledFor`, or now when that is null. */
export function assertOrderTime(venue: VenueSchedule, scheduledFor: Date | null, now: Date): void {
  if (scheduledFor === null) {
    if (!isOpenAt(venue, now)) throw new ApiError('venue_closed', `The venue takes no orders at ${now.toISOString()}`);
    return;
  }
  const { earliest, latest } = getScheduleWindow(now);
  if (scheduledFor < earliest) {
    const message = `Expected a time at least ${MIN_LEAD_MINUTES} minutes ahead`;
    throw createFieldError('schedule_too_soon', 'scheduledFor', message, { minLeadMinutes: MIN_LEAD_MINUTES });
  }
  if (scheduledFor > latest) {
    const message = `Expected a time at most ${MAX_LEAD_DAYS} days ahead`;
    throw createFieldError('schedule_too_far', 'scheduledFor', message, { maxLeadDays: MAX_LEAD_DAYS });
  }
  if (!isOpenAt(venue, scheduledFor)) {
    throw createFieldError(
      'schedule_outside_hours',
      'scheduledFor',
      `The venue is closed at ${scheduledFor.toISOString()}`,
    );
  }
}

export function listOrderSlots(venue: VenueSchedule, now: Date): Date[] {
  const { earliest, latest } = getScheduleWindow(now);
  return listLocalSlots(venue.timeZone, earliest, latest, SLOT_STEP_MINUTES).filter((slot) => isOpenAt(venue, slot));
}
