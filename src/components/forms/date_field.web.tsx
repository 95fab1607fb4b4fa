import type { ReactElement } from 'react';
import { InfoRow } from '@/components/rows/settings_row';
import { TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/use_theme';
import type { DateFieldProps } from './date_field';

export function DateField({ label, value, onChange }: DateFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const style = {
    border: 0,
    background: 'none',
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    fontFamily: '-apple-system, "Segoe UI", Roboto, sans-serif',
    fontSize: TYPOGRAPHY.input.fontSize,
  };
  return (
    <InfoRow icon="calendar-outline" title={label}>
      <input
        type="date"
        aria-label={label}
        value={value}
        style={style}
        onChange={(event) => onChange(event.target.value)}
      />
    </InfoRow>
  );
}
