import { createContext, createElement, use, type ComponentType, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/use_theme';

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A bottom sheet supplies an input of its own. */
export const InputComponentContext = createContext<ComponentType<BaseInputProps>>(TextInput);

/** A bare, themed input. */
export function BaseInput({ style, ...inputProps }: BaseInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  return createElement(use(InputComponentContext), {
    placeholderTextColor: colors.placeholder,
    selectionColor: colors.brand,
    keyboardAppearance: isDark ? 'dark' : 'light',
    ...inputProps,
    // The surrounding field draws the focus ring.
    style: [
      TYPOGRAPHY.input,
      { flex: 1, minWidth: 0, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
      style,
    ],
  });
}
