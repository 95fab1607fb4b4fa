import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { Button } from '@/components/controls/button';
import { RoundButton } from '@/components/controls/round_button';
import { FieldPair } from '@/components/forms/field_pair';
import { FormField } from '@/components/forms/form_field';
import { AmountField, NumberField } from '@/components/forms/number_fields';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { Column, Row } from '@/components/layout/stacks';
import type { ItemFormValues } from './item_form_values';

const EMPTY_CHOICE = { name: '', price: '' };

interface ChoiceFieldsProps {
  control: Control<ItemFormValues>;
  name: 'extras' | `optionGroups.${number}.choices`;
  addLabel: string;
}

function ChoiceFields({ control, name, addLabel }: ChoiceFieldsProps): ReactElement {
  const choices = useFieldArray({ control, name });
  return (
    <>
      {choices.fields.map(({ id }, index) => (
        <Row key={id} gap="none" align="flex-end">
          <Column isFlexible>
            <FieldPair>
              <FormField
                control={control}
                name={`${name}.${index}.name`}
                label="Option"
                maxLength={80}
                invalidMessage="Name it."
                rules={{ pattern: /\S/, required: true }}
              />
              <AmountField
                control={control}
                name={`${name}.${index}.price`}
                label="Extra cost"
                prefix="+"
                placeholder="Free"
                isOptional
              />
            </FieldPair>
          </Column>
          <RoundButton icon="close" label="Remove this option" variant="plain" onPress={() => choices.remove(index)} />
        </Row>
      ))}
      <Button label={addLabel} icon="add" variant="neutral" onPress={() => choices.append(EMPTY_CHOICE)} />
    </>
  );
}

export function OptionFields({ control }: { control: Control<ItemFormValues> }): ReactElement {
  const groups = useFieldArray({ control, name: 'optionGroups' });
  return (
    <>
      <Section title="Option groups">
        {groups.fields.map(({ id }, index) => (
          <Card key={id}>
            <FormField
              control={control}
              name={`optionGroups.${index}.name`}
              label="Group name"
              placeholder="Size"
              invalidMessage="Enter a name of up to 80 characters."
            />
            <FieldPair>
              <NumberField
                control={control}
                name={`optionGroups.${index}.minSelections`}
                label="Choose at least"
                invalidMessage="No more than the options, or the most."
              />
              <NumberField
                control={control}
                name={`optionGroups.${index}.maxSelections`}
                label="Choose at most"
                invalidMessage="Enter 1 or more."
              />
            </FieldPair>
            <ChoiceFields control={control} name={`optionGroups.${index}.choices`} addLabel="Add an option" />
            <Button label="Remove this group" variant="text" onPress={() => groups.remove(index)} />
          </Card>
        ))}
        <Button
          label="Add a group, such as sizes"
          icon="add"
          variant="neutral"
          onPress={() => groups.append({ name: '', minSelections: '1', maxSelections: '1', choices: [EMPTY_CHOICE] })}
        />
      </Section>
      <Section title="Extras">
        <ChoiceFields control={control} name="extras" addLabel="Add an extra" />
      </Section>
    </>
  );
}
