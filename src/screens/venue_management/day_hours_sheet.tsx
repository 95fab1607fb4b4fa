import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/controls/button';
import type { Choice } from '@/components/controls/choice';
import { SegmentedPill } from '@/components/controls/segmented_pill';
import { Sheet } from '@/components/overlays/sheet';
import { SettingsGroup } from '@/components/rows/settings_group';
import { SwitchRow } from '@/components/rows/settings_row';
import { useUpdateVenueMutation, type Venue } from '@/generated/api';
import { useFormSubmit } from '@/hooks/use_form_submit';
import { WEEKDAYS, type Weekday } from '@/lib/format/opening_hours_format';
import { getDayValues, replaceDayHours, type DayMode } from './day_hours_values';
import { IntervalFields } from './interval_fields';

const MODE_CHOICES: Choice<DayMode>[] = [
  { value: 'intervals', label: 'Hours' },
  { value: 'whole_day', label: 'All day' },
  { value: 'closed', label: 'Closed' },
];

interface DayHoursSheetProps {
  venue: Venue;
  weekday: Weekday;
  onClose: () => void;
}

export function DayHoursSheet({ venue, weekday, onClose }: DayHoursSheetProps): ReactElement {
  const [updateVenue] = useUpdateVenueMutation();
  const savedValues = getDayValues(venue.openingHours, weekday.day);
  const [mode, setMode] = useState(savedValues.mode);
  const [isForEveryDay, setIsForEveryDay] = useState(false);
  const form = useForm({ defaultValues: { intervals: savedValues.intervals } });
  const submitForm = useFormSubmit(form, async ({ intervals }) => {
    const days = isForEveryDay ? WEEKDAYS.map(({ day }) => day) : [weekday.day];
    const openingHours = replaceDayHours(venue.openingHours, days, { mode, intervals });
    await updateVenue({ id: venue.id, body: { openingHours } }).unwrap();
    onClose();
  });

  return (
    <Sheet
      title={weekday.name}
      hasUnsavedChanges={form.formState.isDirty || mode !== savedValues.mode}
      onClose={onClose}
      footer={<Button label="Save hours" isBusy={form.formState.isSubmitting} onPress={submitForm} />}
    >
      <SegmentedPill label={`Opening on ${weekday.name}`} choices={MODE_CHOICES} value={mode} onChange={setMode} />
      {mode === 'intervals' && <IntervalFields control={form.control} />}
      <SettingsGroup>
        <SwitchRow icon="copy-outline" title="Same every day" isOn={isForEveryDay} onChange={setIsForEveryDay} />
      </SettingsGroup>
    </Sheet>
  );
}
