// Arithmetic on calendar dates written as `YYYY-MM-DD`.
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return lightFormat(addDays(parseISO(calendarDate), dayCount), 'yyyy-MM-dd');
}

export function listCalendarDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(firstDate, index));
}

export function getMonthStart(calendarDate: string): string {
  return `${calendarDate.slice(0, 8)}01`;
}
