import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

export interface ToggleSwitchProps {
  /** What a screen reader says. */
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleSwitch({ label, isOn, isDisabled, onChange }: ToggleSwitchProps): ReactElement {
  return <Switch accessible aria-label={label} value={isOn} disabled={isDisabled} onValueChange={onChange} />;
}
