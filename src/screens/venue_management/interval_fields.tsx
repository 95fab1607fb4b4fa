import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { Button } from '@/components/controls/button';
import { RoundButton } from '@/components/controls/round_button';
import { FieldPair } from '@/components/forms/field_pair';
import { FormField } from '@/components/forms/form_field';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { formatTimeOfDay } from '@/lib/format/date_format';
import { parseTimeOfDay } from '@/utils/time_of_day';
import type { TimeRange } from './day_hours_values';

const TIME_FIELD_PROPS = {
  autoCapitalize: 'none',
  invalidMessage: `Try ${formatTimeOfDay('18:30')}`,
  rules: { validate: (text: unknown) => parseTimeOfDay(String(text)) !== null },
} as const;

/** The opening and closing times of one day. */
export function IntervalFields({ control }: { control: Control<{ intervals: TimeRange[] }> }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'intervals' });
  return (
    <Column gap="sm">
      {fields.map(({ id }, index) => (
        <Row key={id} gap="none" align="flex-end">
          <Column isFlexible>
            <FieldPair>
              <FormField {...TIME_FIELD_PROPS} control={control} name={`intervals.${index}.open`} label="Opens" />
              <FormField {...TIME_FIELD_PROPS} control={control} name={`intervals.${index}.close`} label="Closes" />
            </FieldPair>
          </Column>
          {fields.length > 1 && (
            <RoundButton icon="close" label="Remove these hours" variant="plain" onPress={() => remove(index)} />
          )}
        </Row>
      ))}
      <AppText variant="caption">Open past midnight? An earlier closing time means the next day.</AppText>
      <Button
        label="Add more hours"
        icon="add"
        variant="text"
        isCompact
        onPress={() => append({ open: '18:00', close: '22:00' })}
      />
    </Column>
  );
}
