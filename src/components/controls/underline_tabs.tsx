import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/visuals/app_text';
import { CountBadge } from '@/components/visuals/count_badge';
import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';
import type { ChoiceControlProps } from './choice';
import { Touchable } from './touchable';

export const UNDERLINE_TABS_HEIGHT = 46;
/** How much of the previous tab stays visible when the selected one is scrolled into view. */
const SCROLL_MARGIN = 64;

/** Tabs that share the width, and scroll sideways when they do not fit. */
export function UnderlineTabs<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceControlProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetByValueRef = useRef(new Map<Value | null, number>());

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, (offsetByValueRef.current.get(value) ?? 0) - SCROLL_MARGIN) });
  }, [value]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      aria-label={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {choices.map((choice) => (
        <Touchable
          key={choice.value}
          role="tab"
          label={choice.badgeCount ? `${choice.label}, ${choice.badgeCount}` : choice.label}
          aria-selected={choice.value === value}
          feedback="dim"
          style={[styles.tab, choice.value === value && styles.selected]}
          onLayout={({ nativeEvent }) => offsetByValueRef.current.set(choice.value, nativeEvent.layout.x)}
          onPress={() => onChange(choice.value)}
        >
          <AppText
            variant="rowTitle"
            color={choice.value === value ? 'primary' : 'secondaryText'}
            maxFontSizeMultiplier={1.5}
          >
            {choice.label}
          </AppText>
          <CountBadge count={choice.badgeCount ?? 0} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.background,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  content: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    height: UNDERLINE_TABS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.brand },
}));
