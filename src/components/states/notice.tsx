import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { Icon, type IconName } from '@/components/visuals/icon';
import { RADII, SPACING } from '@/constants/layout';
import { TONES, type ToneName } from '@/constants/theme';
import { useTheme } from '@/hooks/use_theme';

interface NoticeProps {
  message: string;
  tone?: ToneName;
  icon?: IconName;
}

/** A message that stays in the page, unlike the snackbar. */
export function Notice({ message, tone = 'primary', icon }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const isError = tone === 'error';
  return (
    <Row role={isError ? 'alert' : undefined} style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? (isError ? 'alert-circle' : 'information-circle')} color={foreground} />
      <AppText variant="label" color={foreground} isFlexible>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACING.md, borderRadius: RADII.tile } });
