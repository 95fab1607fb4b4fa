import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/stacks';
import { Chip } from './chip';
import type { ChoiceControlProps } from './choice';

/** Wrapping chips, of which one is selected. */
export function ChipGroup<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
}: ChoiceControlProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} isWrapping style={styles.group}>
      {choices.map((choice) => (
        <Chip
          key={choice.value}
          label={choice.label}
          icon={choice.icon}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Row>
  );
}

// Each chip's touch target already spaces the lines.
const styles = StyleSheet.create({ group: { rowGap: 0 } });
