import type { ReactElement } from 'react';
import { Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { Icon } from '@/components/visuals/icon';
import { MIN_TOUCH_SIZE, RADII, SPACING, SUBTLE_SHADOW } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';
import { playHaptic } from '@/lib/device/haptics';
import type { ChoiceControlProps } from './choice';
import { Touchable } from './touchable';

export function SegmentedPill<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceControlProps<Value>): ReactElement {
  const styles = useStyles();

  function selectValue(newValue: Value): void {
    playHaptic('selection');
    onChange(newValue);
  }

  return (
    <Row role="radiogroup" aria-label={label} gap="none" align="stretch" style={styles.track}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        const color = isSelected ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={choice.value}
            role="radio"
            label={choice.label}
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => selectValue(choice.value)}
          >
            <Row justify="center" style={[styles.segment, isSelected && styles.selected]}>
              {choice.icon && <Icon name={choice.icon} size={17} color={color} />}
              <AppText variant="rowTitle" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {choice.label}
              </AppText>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: RADII.full, backgroundColor: colors.fill },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs, borderRadius: RADII.full },
  segment: { flexGrow: 1, paddingHorizontal: SPACING.sm, borderRadius: RADII.full },
  selected: { backgroundColor: colors.thumb, boxShadow: SUBTLE_SHADOW },
}));
