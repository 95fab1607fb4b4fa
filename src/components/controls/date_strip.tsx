import type { ReactElement } from 'react';
import { Rail } from '@/components/layout/rail';
import { AppText } from '@/components/visuals/app_text';
import { RADII, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';
import { formatCalendarDate } from '@/lib/format/date_format';
import { Touchable } from './touchable';

/** Every date is a calendar date, `YYYY-MM-DD`. */
interface DateStripProps {
  dates: string[];
  today: string;
  value: string;
  onChange: (date: string) => void;
}

export function DateStrip({ dates, today, value, onChange }: DateStripProps): ReactElement {
  const styles = useStyles();
  return (
    <Rail>
      {dates.map((date) => {
        const isSelected = date === value;
        return (
          <Touchable
            key={date}
            role="radio"
            label={formatCalendarDate(date, { weekday: 'long', day: 'numeric', month: 'long' })}
            aria-checked={isSelected}
            style={[styles.day, isSelected && styles.selectedDay]}
            onPress={() => onChange(date)}
          >
            <AppText variant="caption" color={isSelected ? 'onPrimary' : 'secondaryText'}>
              {date === today ? 'Today' : formatCalendarDate(date, { weekday: 'short' })}
            </AppText>
            <AppText variant="section" color={isSelected ? 'onPrimary' : 'text'}>
              {Number(date.slice(-2))}
            </AppText>
          </Touchable>
        );
      })}
    </Rail>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    minWidth: 58,
    alignItems: 'center',
    gap: SPACING.xxs,
    padding: SPACING.sm,
    borderRadius: RADII.tile,
    backgroundColor: colors.fill,
  },
  selectedDay: { backgroundColor: colors.primary },
}));
