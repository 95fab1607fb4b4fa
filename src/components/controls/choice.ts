import type { IconName } from '@/components/visuals/icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  badgeCount?: number;
}

/** The props of a control that selects one of `choices`. */
export interface ChoiceControlProps<Value> {
  /** Names the whole control for screen readers. */
  label: string;
  choices: Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}
