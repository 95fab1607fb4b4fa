import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { NotificationsButton } from '@/components/notifications/notifications_button';
import { AppText } from '@/components/visuals/app_text';
import { Avatar } from '@/components/visuals/avatar';
import { RADII, SPACING } from '@/constants/layout';
import { useAccount } from '@/hooks/use_account';
import { HeaderBar, ScreenFrame } from './screen';
import { Row } from './stacks';

interface TabScreenProps {
  /** Text, or a control such as Home's address pill. */
  title: string | ReactElement;
  actions?: ReactNode;
  children: ReactNode;
}

/** A tab's screen: the title on the left, then round buttons and the avatar that opens Profile. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactElement {
  const account = useAccount();
  const header = (
    <HeaderBar>
      <Row isFlexible style={styles.title}>
        {typeof title === 'string' ? (
          <AppText variant="name" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </Row>
      {actions}
      <NotificationsButton />
      <Touchable label="Your profile" style={styles.avatar} onPress={() => router.push('/profile')}>
        <Avatar person={account} size={40} />
      </Touchable>
    </HeaderBar>
  );
  return <ScreenFrame header={header}>{children}</ScreenFrame>;
}

const styles = StyleSheet.create({
  title: { paddingLeft: SPACING.sm },
  avatar: { padding: SPACING.xxs, marginRight: SPACING.xs, borderRadius: RADII.full },
});
