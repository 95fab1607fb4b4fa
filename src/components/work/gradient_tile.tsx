import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { CountBadge } from '@/components/visuals/count_badge';
import { GradientView } from '@/components/visuals/gradient_view';
import { Illustration } from '@/components/visuals/illustration';
import type { IllustrationName } from '@/constants/illustrations';
import { RADII, SPACING } from '@/constants/layout';
import type { GradientName } from '@/constants/theme';

export interface GradientTileProps {
  title: string;
  description: string;
  gradient: GradientName;
  illustration: IllustrationName;
  badgeCount?: number;
  onPress: () => void;
}

/** Opens a work mode, or one of its areas. */
export function GradientTile({
  title,
  description,
  gradient,
  illustration,
  badgeCount = 0,
  onPress,
}: GradientTileProps): ReactElement {
  return (
    <Touchable label={`${title}, ${description}`} style={styles.target} onPress={onPress}>
      <GradientView gradient={gradient} style={styles.tile}>
        <Row align="flex-start" justify="space-between">
          <Illustration name={illustration} size={36} />
          <CountBadge count={badgeCount} />
        </Row>
        <Column gap="xxs">
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="caption">{description}</AppText>
        </Column>
      </GradientView>
    </Touchable>
  );
}

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row align="stretch" isWrapping>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, flexBasis: 136, borderRadius: RADII.sheet },
  tile: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.sheet },
});
