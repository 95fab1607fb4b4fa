import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { DateStrip } from '@/components/controls/date_strip';
import { TimeGrid } from '@/components/controls/time_grid';
import { TextField } from '@/components/forms/text_field';
import { Sheet } from '@/components/overlays/sheet';
import { SettingsGroup } from '@/components/rows/settings_group';
import { ChoiceRow } from '@/components/rows/settings_row';
import { Notice } from '@/components/states/notice';
import { QueryView } from '@/components/states/query_view';
import { RowsSkeleton } from '@/components/states/skeleton';
import { useListOrderSlotsQuery, type Venue } from '@/generated/api';
import { useNow } from '@/hooks/use_now';
import { formatTimeOfDay, toCalendarDate } from '@/lib/format/date_format';
import { parseTimeOfDay } from '@/utils/time_of_day';
import type { CheckoutSource } from './use_checkout_source';

interface ScheduleSheetProps {
  venue: Venue;
  source: CheckoutSource;
  onClose: () => void;
}

export function ScheduleSheet({ venue, source, onClose }: ScheduleSheetProps): ReactElement {
  const { timeZone } = venue;
  const today = toCalendarDate(useNow(), timeZone);
  const { scheduledFor } = source.details;
  const slotQuery = useListOrderSlotsQuery({ id: venue.id });
  const [chosenDate, setChosenDate] = useState(scheduledFor && toCalendarDate(scheduledFor, timeZone));
  const [typedTime, setTypedTime] = useState('');

  const slots = useMemo(
    () => slotQuery.data?.items.map((instant) => ({ instant, date: toCalendarDate(instant, timeZone) })) ?? [],
    [slotQuery.data, timeZone],
  );
  const dates = [...new Set(slots.map((slot) => slot.date))];
  const date = dates.find((candidate) => candidate === chosenDate) ?? dates[0] ?? today;
  const instants = slots.filter((slot) => slot.date === date).map(({ instant }) => instant);
  const exactTime = parseTimeOfDay(typedTime);

  function chooseTime(instant: string | null): void {
    source.changeDetails({ scheduledFor: instant });
    onClose();
  }

  function chooseExactTime(): void {
    if (exactTime) chooseTime(new Date(parseISO(`${date}T${exactTime}`, { in: tz(timeZone) })).toISOString());
  }

  const exactTimeButton = (
    <Button
      label={exactTime ? `Schedule for ${formatTimeOfDay(exactTime)}` : `Type a time like ${formatTimeOfDay('18:40')}`}
      isDisabled={!exactTime}
      onPress={chooseExactTime}
    />
  );

  return (
    <Sheet title="When do you want it?" footer={typedTime !== '' && exactTimeButton} onClose={onClose}>
      <SettingsGroup>
        <ChoiceRow
          icon="flash-outline"
          title="As soon as possible"
          description={venue.isOpen ? undefined : 'Closed right now'}
          isSelected={scheduledFor === null}
          onPress={() => chooseTime(null)}
        />
      </SettingsGroup>
      <QueryView query={slotQuery} skeleton={<RowsSkeleton leading="avatar" />}>
        {() =>
          slots.length === 0 ? (
            <Notice message="This place isn't taking orders for the next 7 days." />
          ) : (
            <>
              <DateStrip dates={dates} today={today} value={date} onChange={setChosenDate} />
              <TimeGrid instants={instants} timeZone={timeZone} value={scheduledFor} onChange={chooseTime} />
              <TextField
                label="Or type an exact time"
                placeholder={formatTimeOfDay('18:40')}
                autoCapitalize="none"
                value={typedTime}
                onChangeText={setTypedTime}
                onSubmitEditing={chooseExactTime}
              />
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
