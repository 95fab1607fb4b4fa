import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Choice } from '@/components/controls/choice';
import { Touchable } from '@/components/controls/touchable';
import { Row } from '@/components/layout/stacks';
import { SettingsGroup } from '@/components/rows/settings_group';
import { ChoiceRow } from '@/components/rows/settings_row';
import { Icon } from '@/components/visuals/icon';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { ACCENT_SEED_COLORS, type AccentName } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import { settingsChanged, type ThemeMode } from '@/store/settings_slice';

const MODE_CHOICES: Choice<ThemeMode>[] = [
  { value: 'system', label: 'Match device', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

const ACCENT_NAMES = Object.keys(ACCENT_SEED_COLORS) as AccentName[];

export function AppearanceSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  return (
    <>
      <SettingsGroup title="Theme">
        {MODE_CHOICES.map(({ value: themeMode, label, icon }) => (
          <ChoiceRow
            key={themeMode}
            icon={icon}
            title={label}
            isSelected={themeMode === settings.themeMode}
            onPress={() => dispatch(settingsChanged({ themeMode }))}
          />
        ))}
      </SettingsGroup>
      <SettingsGroup title="Accent colour">
        <Row role="radiogroup" aria-label="Accent colour" gap="none" justify="space-around" style={styles.swatches}>
          {ACCENT_NAMES.map((accent) => (
            <Touchable
              key={accent}
              role="radio"
              label={accent}
              aria-checked={accent === settings.accent}
              style={styles.target}
              onPress={() => dispatch(settingsChanged({ accent }))}
            >
              <View style={[styles.swatch, { backgroundColor: ACCENT_SEED_COLORS[accent] }]}>
                {accent === settings.accent && <Icon name="checkmark" color="onMedia" />}
              </View>
            </Touchable>
          ))}
        </Row>
      </SettingsGroup>
    </>
  );
}

const styles = StyleSheet.create({
  swatches: { padding: SPACING.sm },
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: SPACING.xs, borderRadius: RADII.full },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
