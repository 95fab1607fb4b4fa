import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentType, ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/use_theme';

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A bare, themed input. Inside a bottom sheet on a phone it makes the sheet follow the keyboard. */
export function BaseInput({ style, ...inputProps }: BaseInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const isInNativeSheet = useBottomSheetInternal(true) !== null && Platform.OS !== 'web';
  const Input = (isInNativeSheet ? BottomSheetTextInput : TextInput) as ComponentType<BaseInputProps>;
  return (
    <Input
      placeholderTextColor={colors.placeholder}
      selectionColor={colors.brand}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      // The surrounding field draws the focus ring.
      style={[
        TYPOGRAPHY.input,
        { flex: 1, minWidth: 0, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
        style,
      ]}
    />
  );
}
