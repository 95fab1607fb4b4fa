import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type SpacingName } from '@/constants/layout';

export interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 'none', align, justify, isFlexible, style, ...viewProps }: StackProps): ReactElement {
  return (
    <View
      {...viewProps}
      // Flattened, because on the web an inline `gap` would otherwise outrank a `rowGap` or `columnGap` in `style`.
      style={StyleSheet.flatten([
        { gap: SPACING[gap], alignItems: align, justifyContent: justify },
        isFlexible && { flex: 1 },
        style,
      ])}
    />
  );
}

export function Row({ isWrapping, style, ...stackProps }: StackProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Column
      gap="sm"
      align="center"
      {...stackProps}
      style={[{ flexDirection: 'row' }, isWrapping && { flexWrap: 'wrap' }, style]}
    />
  );
}
