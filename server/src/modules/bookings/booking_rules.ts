import { addHours, addMinutes, subHours } from 'date-fns';
import { isWithinOpeningHours, type VenueSchedule } from '../venues/opening_hours.ts';

export const BOOKING_STATUSES = ['requested', 'confirmed', 'declined', 'cancelled', 'completed'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** A booking in one of these statuses holds its seats. */
export const ACTIVE_STATUSES: BookingStatus[] = ['requested', 'confirmed'];

export const MAX_PARTY_SIZE = 20;
export const SLOT_STEP_MINUTES = 30;
export const SEATING_MINUTES = 90;
const MAX_LEAD_DAYS = 30;
const CANCELLATION_LEAD_HOURS = 2;

const STAFF_STATUSES_BY_STATUS: Partial<Record<BookingStatus, BookingStatus[]>> = {
  requested: ['confirmed', 'declined'],
  confirmed: ['completed', 'declined'],
};

export interface SeatHold {
  at: Date;
  partySize: number;
}

interface BookingState {
  at: Date;
  status: BookingStatus;
}

export function isBookableTime(venue: VenueSchedule, at: Date, now: Date): boolean {
  return at > now && at <= addHours(now, MAX_LEAD_DAYS * 24) && isWithinOpeningHours(venue, at);
}

function countSeatsAt(holds: SeatHold[], instant: Date): number {
  const seatedHolds = holds.filter(({ at }) => at <= instant && instant < addMinutes(at, SEATING_MINUTES));
  return seatedHolds.reduce((seatCount, { partySize }) => seatCount + partySize, 0);
}

/** The most seats that `holds` take at once during a seating from `start`. The count rises only when a party arrives. */
export function countPeakSeats(holds: SeatHold[], start: Date): number {
  const arrivals = holds.map(({ at }) => at).filter((at) => at > start && at < addMinutes(start, SEATING_MINUTES));
  return Math.max(...[start, ...arrivals].map((instant) => countSeatsAt(holds, instant)));
}

export function getCancellationDeadline(at: Date): Date {
  return subHours(at, CANCELLATION_LEAD_HOURS);
}

export function isCancellable({ at, status }: BookingState, now: Date): boolean {
  return ACTIVE_STATUSES.includes(status) && now <= getCancellationDeadline(at);
}

export function isUpcoming({ at, status }: BookingState, now: Date): boolean {
  return ACTIVE_STATUSES.includes(status) && now < addMinutes(at, SEATING_MINUTES);
}

export function listStaffStatuses({ at, status }: BookingState, now: Date): BookingStatus[] {
  const hasLapsed = status === 'requested' && at <= now;
  return hasLapsed ? [] : (STAFF_STATUSES_BY_STATUS[status] ?? []);
}
