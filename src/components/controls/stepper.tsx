import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { playHaptic } from '@/lib/device/haptics';
import { RoundButton } from './round_button';

interface StepperProps {
  /** What is counted, for screen readers. */
  label: string;
  value: number;
  /** With 0, the last step down shows as a removal. */
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactElement {
  const isRemoval = min === 0 && value === 1;

  function stepValue(step: number): void {
    playHaptic('selection');
    onChange(value + step);
  }

  return (
    <Row gap="none">
      <RoundButton
        icon={isRemoval ? 'trash-outline' : 'remove'}
        label={`${isRemoval ? 'Remove' : 'Decrease'} ${label}`}
        variant="raised"
        size={32}
        isDisabled={value <= min}
        onPress={() => stepValue(-1)}
      />
      <AppText variant="rowTitle" align="center" isTabular aria-live="polite" style={styles.value}>
        {value}
      </AppText>
      <RoundButton
        icon="add"
        label={`Increase ${label}`}
        variant="raised"
        size={32}
        isDisabled={value >= max}
        onPress={() => stepValue(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 20 } });
