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
  /** Without one the tile is small enough for three in a row on a phone. */
  description?: string;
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
    <Touchable
      label={[title, description, badgeCount].filter(Boolean).join(', ')}
      style={[styles.target, !description && styles.smallTarget]}
      onPress={onPress}
    >
      <GradientView gradient={gradient} style={[styles.tile, !description && styles.smallTile]}>
        <Row align="flex-start" justify="space-between">
          <Illustration name={illustration} size={description ? 36 : 28} />
          <CountBadge count={badgeCount} />
        </Row>
        <Column gap="xxs">
          <AppText variant="rowTitle">{title}</AppText>
          {description ? <AppText variant="caption">{description}</AppText> : null}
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
  smallTarget: { flexBasis: 84 },
  smallTile: { gap: SPACING.xs, padding: SPACING.md },
  tile: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.sheet },
});
