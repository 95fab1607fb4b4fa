import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';
import { AppText } from './app_text';

const MAX_SHOWN_COUNT = 99;

export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="tab" color="onPrimary" allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
