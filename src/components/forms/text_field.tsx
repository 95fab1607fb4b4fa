import { useState, type ReactElement } from 'react';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { RADII, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';
import { BaseInput, type BaseInputProps } from './base_input';

export interface TextFieldProps extends Omit<BaseInputProps, 'style'> {
  label: string;
  /** Fixed text before the value, such as `@`. */
  prefix?: string;
  hint?: string;
  errorMessage?: string;
}

export function TextField({ label, prefix, hint, errorMessage, onBlur, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <Row gap="xs" style={[styles.box, isFocused && styles.focused, Boolean(errorMessage) && styles.invalid]}>
        {prefix ? (
          <AppText variant="input" color="secondaryText" style={styles.prefix}>
            {prefix}
          </AppText>
        ) : null}
        <BaseInput
          aria-label={label}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
      </Row>
      {errorMessage ? (
        <AppText variant="secondary" color="error" role="alert">
          {errorMessage}
        </AppText>
      ) : null}
      {hint && !errorMessage ? <AppText variant="caption">{hint}</AppText> : null}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error },
  prefix: { flexShrink: 0 },
  input: { minHeight: 48, paddingVertical: SPACING.md },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
}));
