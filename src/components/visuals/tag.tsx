import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Row } from '@/components/layout/stacks';
import { RADII, SPACING } from '@/constants/layout';
import { TONES, type ToneName } from '@/constants/theme';
import { useTheme } from '@/hooks/use_theme';
import { AppText } from './app_text';
import { Icon, type IconName } from './icon';

interface TagProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A small pill that states a fact. With the `overlay` tone it lies on a picture. */
export function Tag({ label, tone = 'neutral', icon, style }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <AppText variant="tab" color={foreground} numberOfLines={1}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', borderRadius: RADII.full, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
