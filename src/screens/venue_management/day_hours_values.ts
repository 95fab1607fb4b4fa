import type { OpeningInterval } from '@/generated/api';
import { isWholeDay, listDayIntervals } from '@/lib/format/opening_hours_format';
import { requireParsed } from '@/utils/number_input';
import { parseTimeOfDay } from '@/utils/time_of_day';

export type DayMode = 'intervals' | 'whole_day' | 'closed';

export type TimeRange = Pick<OpeningInterval, 'open' | 'close'>;

interface DayValues {
  mode: DayMode;
  /** As they are typed. Only the mode `intervals` uses them. */
  intervals: TimeRange[];
}

export function getDayValues(openingHours: OpeningInterval[], day: number): DayValues {
  const intervals = listDayIntervals(openingHours, day);
  const suggestedIntervals = [{ open: '11:00', close: '22:00' }];
  if (intervals.length === 0) return { mode: 'closed', intervals: suggestedIntervals };
  if (intervals.every(isWholeDay)) return { mode: 'whole_day', intervals: suggestedIntervals };
  return { mode: 'intervals', intervals };
}

function parseDayValues({ mode, intervals }: DayValues): TimeRange[] {
  if (mode === 'closed') return [];
  if (mode === 'whole_day') return [{ open: '00:00', close: '00:00' }];
  return intervals.map(({ open, close }) => ({
    open: requireParsed(parseTimeOfDay(open)),
    close: requireParsed(parseTimeOfDay(close)),
  }));
}

export function replaceDayHours(openingHours: OpeningInterval[], days: number[], values: DayValues): OpeningInterval[] {
  const ranges = parseDayValues(values);
  return [
    ...openingHours.filter(({ day }) => !days.includes(day)),
    ...days.flatMap((day) => ranges.map((range) => ({ day, ...range }))),
  ];
}
