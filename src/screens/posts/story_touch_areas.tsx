import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SWIPE_DISTANCE } from '@/components/media/zoomable_view';
import { SPACING } from '@/constants/layout';
import { goBack } from '@/lib/navigation';

const HOLD_DELAY_MS = 250;

const AREAS = [
  { label: 'Previous story', step: -1, flex: 1 },
  { label: 'Next story', step: 1, flex: 2 },
];

interface StoryTouchAreasProps {
  onStep: (step: number) => void;
  onHoldChange: (isHeld: boolean) => void;
}

/** Covers a story: a tap steps, holding pauses, and a swipe down closes. */
export function StoryTouchAreas({ onStep, onHoldChange }: StoryTouchAreasProps): ReactElement {
  const swipeDown = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.xl)
    .onEnd(({ translationY }) => {
      if (translationY > SWIPE_DISTANCE) goBack();
    });
  return (
    <GestureDetector gesture={swipeDown}>
      <View collapsable={false} style={styles.areas}>
        {AREAS.map(({ label, step, flex }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            delayLongPress={HOLD_DELAY_MS}
            style={{ flex }}
            onPress={() => onStep(step)}
            onLongPress={() => onHoldChange(true)}
            onPressOut={() => onHoldChange(false)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ areas: { position: 'absolute', inset: 0, flexDirection: 'row' } });
