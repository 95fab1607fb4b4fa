import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SignInControls } from '@/components/auth/sign_in_controls';
import { Column } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { GradientView } from '@/components/visuals/gradient_view';
import { SPACING } from '@/constants/layout';
import { FoodCollage } from './food_collage';

const CONTENT_WIDTH = 380;

export function SignInScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  return (
    <GradientView gradient="peach" style={{ flex: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView contentContainerStyle={styles.content}>
        <FoodCollage size={Math.min(width - SPACING.xxl - SPACING.lg, height * 0.45, CONTENT_WIDTH)} />
        <Column gap="sm" style={styles.column}>
          <AppText variant="amount" role="heading" align="center">
            Tuckin
          </AppText>
          <AppText variant="section" color="secondaryText" align="center">
            Food, groceries and friends, all at one table.
          </AppText>
        </Column>
        <Column style={styles.column}>
          <SignInControls />
        </Column>
      </ScrollView>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxl, padding: SPACING.xl },
  column: { width: '100%', maxWidth: CONTENT_WIDTH },
});
