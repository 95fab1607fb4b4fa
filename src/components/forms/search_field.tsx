import { useState, type ReactElement } from 'react';
import { RoundButton } from '@/components/controls/round_button';
import { Touchable } from '@/components/controls/touchable';
import { Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { Icon } from '@/components/visuals/icon';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';
import { BaseInput } from './base_input';

const MAX_QUERY_LENGTH = 100;

export interface SearchFieldProps {
  label: string;
  /** By default, `label`. */
  placeholder?: string;
  value: string;
  onChangeText: (value: string) => void;
  /** Called when the user submits or leaves the field. */
  onEditingEnd?: () => void;
  autoFocus?: boolean;
}

export function SearchField({ label, onEditingEnd, ...inputProps }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row style={[styles.pill, isFocused && styles.focused]}>
      <Icon name="search" size={18} color="secondaryText" />
      <BaseInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onEditingEnd?.();
        }}
        {...inputProps}
      />
      {inputProps.value ? (
        <RoundButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          size={34}
          iconColor="secondaryText"
          onPress={() => inputProps.onChangeText('')}
        />
      ) : null}
    </Row>
  );
}

/** Looks like the search field, and opens the screen that has one. */
export function SearchButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} style={styles.pill} onPress={onPress}>
      <Icon name="search" size={18} color="secondaryText" />
      <AppText color="secondaryText" numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.full,
    backgroundColor: colors.fill,
  },
  focused: { boxShadow: `inset 0 0 0 1.5px ${colors.primary}` },
  input: { minHeight: MIN_TOUCH_SIZE },
}));
