import { toCalendarDate } from '../system/calendar.ts';
import type { UserRow } from '../users/user_tables.ts';

/** Eligibility ends when the date `studentExpiry` begins in `timeZone`. */
export function isEligibleStudent(
  { studentStatus, studentExpiry }: Pick<UserRow, 'studentStatus' | 'studentExpiry'>,
  now: Date,
  timeZone: string,
): boolean {
  if (studentStatus !== 'verified' || studentExpiry === null) return false;
  return toCalendarDate(now, timeZone) < studentExpiry;
}
