import type { ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { RoundButton } from '@/components/controls/round_button';
import { FieldPair } from '@/components/forms/field_pair';
import { FormField } from '@/components/forms/form_field';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Column, Row } from '@/components/layout/stacks';
import { Notice } from '@/components/states/notice';
import { RouteVenueView } from '@/components/venues/route_venue_view';
import { AppText } from '@/components/visuals/app_text';
import { SPACING } from '@/constants/layout';
import type { OpeningInterval, Venue } from '@/generated/api';
import { useDiscardGuard } from '@/hooks/use_discard_guard';
import { useFormSubmit } from '@/hooks/use_form_submit';
import { formatTimeOfDay } from '@/lib/format/date_format';
import { WEEKDAYS } from '@/lib/format/opening_hours_format';
import { goBack } from '@/lib/navigation';
import { useUpdateVenueMutation } from '@/repositories/management_repository';
import { requireParsed } from '@/utils/number_input';
import { parseTimeOfDay } from '@/utils/time_of_day';

const TIME_FIELD_PROPS = {
  autoCapitalize: 'none',
  invalidMessage: `Try ${formatTimeOfDay('18:30')}`,
  rules: { validate: (text: unknown) => parseTimeOfDay(String(text)) !== null },
} as const;

function parseInterval({ day, open, close }: OpeningInterval): OpeningInterval {
  return { day, open: requireParsed(parseTimeOfDay(open)), close: requireParsed(parseTimeOfDay(close)) };
}

function OpeningHoursForm({ venue }: { venue: Venue }): ReactElement {
  const [updateVenue] = useUpdateVenueMutation();
  const form = useForm({ defaultValues: { openingHours: venue.openingHours } });
  const { control, formState } = form;
  const intervals = useFieldArray({ control, name: 'openingHours' });
  const markSaved = useDiscardGuard(formState.isDirty);

  const submitForm = useFormSubmit(form, async ({ openingHours }) => {
    await updateVenue({ id: venue.id, body: { openingHours: openingHours.map(parseInterval) } }).unwrap();
    markSaved();
    goBack();
  });

  function copyToEveryDay(sourceDay: number): void {
    const sourceIntervals = form.getValues('openingHours').filter(({ day }) => day === sourceDay);
    intervals.replace(WEEKDAYS.flatMap(({ day }) => sourceIntervals.map((interval) => ({ ...interval, day }))));
  }

  return (
    <ScrollContent footer={<Button label="Save hours" isBusy={formState.isSubmitting} onPress={submitForm} />}>
      <Column gap="sm">
        <Notice
          icon="moon"
          message="Open past midnight? A closing time at or before the opening time means the next day."
        />
        {WEEKDAYS.map(({ name, day }) => {
          const dayIntervals = [...intervals.fields.entries()].filter(([, interval]) => interval.day === day);
          return (
            <Card key={day} role="group" aria-label={name} gap="xs" style={styles.day}>
              <Row gap="none">
                <AppText variant="rowTitle" isFlexible>
                  {name}
                </AppText>
                {dayIntervals.length === 0 ? (
                  <AppText variant="secondary">Closed</AppText>
                ) : (
                  <Button label="Copy to all" variant="text" isCompact onPress={() => copyToEveryDay(day)} />
                )}
                <RoundButton
                  icon="add"
                  label={`Add hours on ${name}`}
                  variant="plain"
                  iconColor="primary"
                  onPress={() => intervals.append({ day, open: '11:00', close: '22:00' })}
                />
              </Row>
              {dayIntervals.map(([index, { id }]) => (
                <Row key={id} gap="none" align="flex-end" style={styles.interval}>
                  <Column isFlexible>
                    <FieldPair>
                      <FormField
                        {...TIME_FIELD_PROPS}
                        control={control}
                        name={`openingHours.${index}.open`}
                        label="Opens"
                      />
                      <FormField
                        {...TIME_FIELD_PROPS}
                        control={control}
                        name={`openingHours.${index}.close`}
                        label="Closes"
                      />
                    </FieldPair>
                  </Column>
                  <RoundButton
                    icon="close"
                    label={`Remove these hours on ${name}`}
                    variant="plain"
                    onPress={() => intervals.remove(index)}
                  />
                </Row>
              ))}
            </Card>
          );
        })}
      </Column>
    </ScrollContent>
  );
}

export function OpeningHoursScreen(): ReactElement {
  return (
    <Screen title="Opening hours">
      <RouteVenueView>{(venue) => <OpeningHoursForm venue={venue} />}</RouteVenueView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: SPACING.xs, paddingRight: SPACING.xs },
  interval: { paddingBottom: SPACING.md },
});
