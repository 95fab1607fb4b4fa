import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import type { UserRow } from '../users/user_tables.ts';

/** Eligibility ends when the date `studentExpiry` begins in `timeZone`. */
export function isEligibleStudent(
  { studentStatus, studentExpiry }: Pick<UserRow, 'studentStatus' | 'studentExpiry'>,
  now: Date,
  timeZone: string,
): boolean {
  if (studentStatus !== 'verified' || studentExpiry === null) return false;
  return format(now, 'yyyy-MM-dd', { in: tz(timeZone) }) < studentExpiry;
}
