import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/visuals/app_text';
import type { IconName } from '@/components/visuals/icon';
import { IconBadge } from '@/components/visuals/icon_badge';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';

interface AccountLinkProps {
  icon: IconName;
  title: string;
  onPress: () => void;
}

export function AccountLink({ icon, title, onPress }: AccountLinkProps): ReactElement {
  return (
    <Touchable label={title} style={styles.link} onPress={() => onPress()}>
      <IconBadge icon={icon} size={40} />
      <AppText variant="tab">{title}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, alignItems: 'center', gap: SPACING.xs },
});
