import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton } from '@/components/controls/round_button';
import { OfflineBanner } from '@/components/states/offline_banner';
import { AppText } from '@/components/visuals/app_text';
import { HEADER_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';
import { goBack } from '@/lib/navigation';
import { Row } from './stacks';

interface ScreenFrameProps {
  header?: ReactNode;
  /** False for a pane beside another one that has the banner. */
  hasOfflineBanner?: boolean;
  children: ReactNode;
}

/** The background of a screen, with the top safe area, `header`, and the offline banner. */
export function ScreenFrame({ header, hasOfflineBanner = true, children }: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {hasOfflineBanner && <OfflineBanner />}
      {children}
    </View>
  );
}

export function BackButton({ variant = 'plain' }: { variant?: 'plain' | 'overlay' }): ReactElement {
  return <RoundButton icon="arrow-back" label="Back" variant={variant} onPress={goBack} />;
}

export function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.header}>
      {children}
    </Row>
  );
}

interface ScreenProps extends Omit<ScreenFrameProps, 'header'> {
  title: string;
  /** Round buttons at the right of the header. */
  actions?: ReactNode;
}

/** A pushed screen, with a back button and a centred title. */
export function Screen({ title, actions, ...frameProps }: ScreenProps): ReactElement {
  const styles = useStyles();
  const header = (
    <HeaderBar>
      <Row style={styles.side}>
        <BackButton />
      </Row>
      <AppText variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
      <Row gap="none" justify="flex-end" style={styles.side}>
        {actions ?? <View style={styles.emptyAction} />}
      </Row>
    </HeaderBar>
  );
  return <ScreenFrame header={header} {...frameProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: HEADER_HEIGHT, paddingHorizontal: SPACING.sm },
  side: { flexGrow: 1 },
  emptyAction: { width: MIN_TOUCH_SIZE },
}));
