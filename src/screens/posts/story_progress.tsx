import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/layout/stacks';
import { MotionView, type Motion } from '@/components/motion/motion_view';
import { RADII } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';

/** A story reports its progress about this often, and the bar moves smoothly in between. */
export const PROGRESS_STEP_MS = 250;
const STEP_MOTION: Motion = {
  transitionProperty: 'width',
  transitionDuration: `${PROGRESS_STEP_MS}ms`,
  transitionTimingFunction: 'linear',
};

interface StoryProgressProps {
  index: number;
  storyCount: number;
  /** Of the story at `index`, from 0 to 1. */
  progress: number;
}

export function StoryProgress({ index, storyCount, progress }: StoryProgressProps): ReactElement {
  const styles = useStyles();

  return (
    <Row accessible role="img" aria-label={`Story ${index + 1} of ${storyCount}`} gap="xxs">
      {Array.from({ length: storyCount }, (_, barIndex) => (
        <View key={barIndex} style={styles.track}>
          {barIndex < index && <View style={styles.fill} />}
          {barIndex === index && (
            <MotionView motion={STEP_MOTION} style={[styles.fill, { width: `${progress * 100}%` }]} />
          )}
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flex: 1, height: 3, overflow: 'hidden', borderRadius: RADII.full, backgroundColor: colors.outline },
  fill: { flex: 1, backgroundColor: colors.onMedia },
}));
