import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ToggleSwitch, type ToggleSwitchProps } from '@/components/controls/toggle_switch';
import { Touchable } from '@/components/controls/touchable';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { Icon, type IconName } from '@/components/visuals/icon';
import { SPACING } from '@/constants/layout';
import { useLargeText } from '@/hooks/use_large_text';

interface RowContentProps {
  icon?: IconName;
  title: string;
  description?: string;
  value?: string;
  isDestructive?: boolean;
}

/** A settings row that is not itself a control. `children` end the row. */
export function InfoRow({
  icon,
  title,
  description,
  value,
  isDestructive,
  children,
}: RowContentProps & { children?: ReactNode }): ReactElement {
  const hasLargeText = useLargeText();
  return (
    <Row gap="md" style={styles.row}>
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'error' : 'secondaryText'} />}
      <Column gap="xxs" isFlexible>
        <AppText variant="rowTitle" color={isDestructive ? 'error' : 'text'}>
          {title}
        </AppText>
        {value && hasLargeText ? <AppText color="secondaryText">{value}</AppText> : null}
        {description ? <AppText variant="secondary">{description}</AppText> : null}
      </Column>
      {value && !hasLargeText ? (
        <AppText color="secondaryText" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {children}
    </Row>
  );
}

function getRowLabel({ title, value, description }: RowContentProps): string {
  return [title, value, description].filter(Boolean).join(', ');
}

/** Opens a screen or a sheet, or starts an action. */
export function SettingsRow({ onPress, ...content }: RowContentProps & { onPress: () => void }): ReactElement {
  return (
    <Touchable label={getRowLabel(content)} feedback="dim" onPress={() => onPress()}>
      <InfoRow {...content}>
        {!content.isDestructive && <Icon name="chevron-forward" size={18} color="outline" />}
      </InfoRow>
    </Touchable>
  );
}

type SwitchRowProps = RowContentProps & Omit<ToggleSwitchProps, 'label'>;

export function SwitchRow({ isOn, isDisabled, onChange, ...content }: SwitchRowProps): ReactElement {
  return (
    <InfoRow {...content}>
      <ToggleSwitch label={content.title} isOn={isOn} isDisabled={isDisabled} onChange={onChange} />
    </InfoRow>
  );
}

interface ChoiceRowProps extends RowContentProps {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role = 'radio',
  isSelected,
  isDisabled,
  onPress,
  ...content
}: ChoiceRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      label={getRowLabel(content)}
      aria-checked={isSelected}
      disabled={isDisabled}
      feedback="dim"
      style={isDisabled && styles.disabled}
      onPress={onPress}
    >
      <InfoRow {...content}>
        <SelectionMark role={role} isSelected={isSelected} />
      </InfoRow>
    </Touchable>
  );
}

export function SelectionMark({ role, isSelected }: Pick<ChoiceRowProps, 'role' | 'isSelected'>): ReactElement {
  if (isSelected) return <Icon name={role === 'radio' ? 'radio-button-on' : 'checkbox'} size={24} color="primary" />;
  return <Icon name={role === 'radio' ? 'radio-button-off' : 'square-outline'} size={24} color="outline" />;
}

const styles = StyleSheet.create({
  row: { minHeight: 54, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  value: { maxWidth: '55%' },
  disabled: { opacity: 0.5 },
});
