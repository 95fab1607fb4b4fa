import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { SwipeDownView } from '@/components/motion/gesture_views';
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
  return (
    <SwipeDownView style={styles.areas} onSwipeDown={goBack}>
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
    </SwipeDownView>
  );
}

const styles = StyleSheet.create({ areas: { position: 'absolute', inset: 0, flexDirection: 'row' } });
