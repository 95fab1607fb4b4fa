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
import { useLargeText } from '@/hooks/use_large_text';

const MIN_TILE_WIDTH = 136;
const MIN_SMALL_TILE_WIDTH = 84;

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
  const flexBasis = (description ? MIN_TILE_WIDTH : MIN_SMALL_TILE_WIDTH) * (useLargeText() ? 2 : 1);
  return (
    <Touchable
      label={[title, description, badgeCount].filter(Boolean).join(', ')}
      style={[styles.target, { flexBasis }]}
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
  target: { flexGrow: 1, borderRadius: RADII.sheet },
  smallTile: { gap: SPACING.xs, padding: SPACING.md },
  tile: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.sheet },
});
