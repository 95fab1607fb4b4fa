import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/controls/button';
import { Sheet } from '@/components/overlays/sheet';
import { SettingsRow } from '@/components/rows/settings_row';
import { useTheme } from '@/hooks/use_theme';
import { formatCalendarDate } from '@/lib/format/date_format';

export interface DateFieldProps {
  label: string;
  /** `YYYY-MM-DD`, or empty for no date. */
  value: string;
  onChange: (value: string) => void;
}

/** A settings row that opens the platform's date picker. */
export function DateField({ label, value, onChange }: DateFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [draftDate, setDraftDate] = useState<Date | null>(null);

  function acceptDate(date: Date | null): void {
    setDraftDate(null);
    onChange(date ? lightFormat(date, 'yyyy-MM-dd') : '');
  }

  function openPicker(): void {
    const date = value ? parseISO(value) : new Date();
    if (Platform.OS === 'ios') setDraftDate(date);
    else
      DateTimePickerAndroid.open({
        value: date,
        neutralButton: { label: 'Clear' },
        onNeutralButtonPress: () => acceptDate(null),
        onValueChange: (_event, newDate) => acceptDate(newDate),
      });
  }

  return (
    <>
      <SettingsRow
        icon="calendar-outline"
        title={label}
        value={value ? formatCalendarDate(value) : 'Not set'}
        onPress={openPicker}
      />
      {draftDate && (
        <Sheet
          title={label}
          footer={<Button label="Done" onPress={() => acceptDate(draftDate)} />}
          onClose={() => setDraftDate(null)}
        >
          <DateTimePicker
            value={draftDate}
            display="inline"
            accentColor={colors.primary}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_event, date) => setDraftDate(date)}
          />
          <Button label="Clear" variant="text" onPress={() => acceptDate(null)} />
        </Sheet>
      )}
    </>
  );
}
