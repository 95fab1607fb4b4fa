import { useState, type ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import type { Choice } from '@/components/controls/choice';
import { SegmentedPill } from '@/components/controls/segmented_pill';
import { DateField } from '@/components/forms/date_field';
import { SearchField } from '@/components/forms/search_field';
import { Section } from '@/components/layout/section';
import { Sheet } from '@/components/overlays/sheet';
import { SettingsGroup } from '@/components/rows/settings_group';
import { ChoiceRow, SettingsRow, SwitchRow } from '@/components/rows/settings_row';
import { QueryView } from '@/components/states/query_view';
import { RowsSkeleton } from '@/components/states/skeleton';
import { useListAdminVenuesQuery, type Level } from '@/generated/api';
import { useDebouncedValue } from '@/hooks/use_debounced_value';
import type { PromotionFormValues } from './promotion_form_values';

const LEVEL_CHOICES: Choice<Level>[] = [
  { value: 'silver', label: 'Everyone' },
  { value: 'gold', label: 'Gold up' },
  { value: 'platinum', label: 'Platinum' },
];

interface VenueChoiceProps {
  value: PromotionFormValues['venue'];
  onChange: (venue: PromotionFormValues['venue']) => void;
}

function VenueChoices({ value, onChange }: VenueChoiceProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useListAdminVenuesQuery({ query: useDebouncedValue(searchText) });
  return (
    <>
      <SearchField label="Search venues" value={searchText} onChangeText={setSearchText} />
      <QueryView query={query} skeleton={<RowsSkeleton leading="avatar" />}>
        {({ items }) => (
          <SettingsGroup>
            <ChoiceRow title="Every venue" isSelected={value === null} onPress={() => onChange(null)} />
            {items.map(({ id, name, areaName }) => (
              <ChoiceRow
                key={id}
                title={name}
                description={areaName}
                isSelected={id === value?.id}
                onPress={() => onChange({ id, name })}
              />
            ))}
          </SettingsGroup>
        )}
      </QueryView>
    </>
  );
}

function VenueRow({ value, onChange }: VenueChoiceProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function chooseVenue(venue: VenueChoiceProps['value']): void {
    onChange(venue);
    setIsSheetOpen(false);
  }

  return (
    <>
      <SettingsRow
        icon="storefront-outline"
        title="Venue"
        value={value?.name ?? 'Every venue'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Where does it apply?" onClose={() => setIsSheetOpen(false)}>
          <VenueChoices value={value} onChange={chooseVenue} />
        </Sheet>
      )}
    </>
  );
}

export function PromotionAudienceFields({ control }: { control: Control<PromotionFormValues> }): ReactElement {
  return (
    <Section title="Who, where and when">
      <Controller
        control={control}
        name="minLevel"
        render={({ field }) => (
          <SegmentedPill label="Lowest level" choices={LEVEL_CHOICES} value={field.value} onChange={field.onChange} />
        )}
      />
      <SettingsGroup>
        <Controller
          control={control}
          name="studentOnly"
          render={({ field }) => (
            <SwitchRow icon="school-outline" title="Students only" isOn={field.value} onChange={field.onChange} />
          )}
        />
        <Controller
          control={control}
          name="venue"
          render={({ field }) => <VenueRow value={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="firstDate"
          render={({ field }) => <DateField label="First day" value={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="lastDate"
          render={({ field }) => <DateField label="Last day" value={field.value} onChange={field.onChange} />}
        />
      </SettingsGroup>
    </Section>
  );
}
