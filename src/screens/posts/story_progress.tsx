import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Row } from '@/components/layout/stacks';
import { RADII } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';

interface StoryProgressProps {
  index: number;
  storyCount: number;
  /** Of the story at `index`, from 0 to 1. */
  progress: SharedValue<number>;
}

export function StoryProgress({ index, storyCount, progress }: StoryProgressProps): ReactElement {
  const styles = useStyles();
  const currentStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return (
    <Row accessible role="img" aria-label={`Story ${index + 1} of ${storyCount}`} gap="xxs">
      {Array.from({ length: storyCount }, (_, barIndex) => (
        <View key={barIndex} style={styles.track}>
          {barIndex < index && <View style={styles.fill} />}
          {barIndex === index && <Animated.View style={[styles.fill, currentStyle]} />}
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flex: 1, height: 3, overflow: 'hidden', borderRadius: RADII.full, backgroundColor: colors.outline },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.onMedia },
}));
