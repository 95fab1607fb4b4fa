import type { ReactElement, ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { READING_WIDTH_STYLE } from '@/components/layout/reading_width';
import { Column, Row } from '@/components/layout/stacks';
import { MotionView, type Motion } from '@/components/motion/motion_view';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use_theme';

const PULSE_MOTION: Motion = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Pulses its blocks, and tells screen readers that content is loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  return (
    <MotionView role="progressbar" aria-label="Loading" motion={PULSE_MOTION}>
      <Column gap="lg">{children}</Column>
    </MotionView>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof RADII;
}

/** By default, one line of text. */
export function SkeletonBlock({ width = '100%', height = 14, radius = 'small' }: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: RADII[radius], backgroundColor: colors.skeleton }} />;
}

interface RowsSkeletonProps {
  leading?: 'avatar' | 'thumbnail';
  /** The height of a cover or banner above the rows. */
  bannerHeight?: number;
}

export function RowsSkeleton({ leading = 'thumbnail', bannerHeight }: RowsSkeletonProps): ReactElement {
  const leadingSize = leading === 'avatar' ? 48 : 64;
  return (
    <Skeleton>
      {bannerHeight !== undefined && <SkeletonBlock height={bannerHeight} radius="banner" />}
      {Array.from({ length: 5 }, (_, index) => (
        <Row key={index} gap="md">
          <SkeletonBlock width={leadingSize} height={leadingSize} radius={leading === 'avatar' ? 'full' : 'tile'} />
          <Column gap="sm" isFlexible>
            <SkeletonBlock width="55%" />
            <SkeletonBlock width="80%" height={12} />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}

/** The rows skeleton as the whole body of a screen. */
export function ScreenSkeleton(skeletonProps: RowsSkeletonProps): ReactElement {
  return (
    <View style={[READING_WIDTH_STYLE, { flex: 1, overflow: 'hidden', padding: SPACING.lg }]}>
      <RowsSkeleton {...skeletonProps} />
    </View>
  );
}
