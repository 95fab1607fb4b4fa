import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '@/constants/layout';
import type { Level } from '@/generated/api';
import { AppText } from './app_text';
import { GradientView } from './gradient_view';
import { Icon } from './icon';

export const LEVEL_NAMES: Record<Level, string> = { silver: 'Silver', gold: 'Gold', platinum: 'Platinum' };

export function LevelBadge({ level }: { level: Level }): ReactElement {
  return (
    <GradientView gradient={level} style={styles.pill}>
      <Icon name="ribbon" size={12} color="onMedia" />
      <AppText variant="tab" color="onMedia">
        {LEVEL_NAMES[level]}
      </AppText>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.full,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
