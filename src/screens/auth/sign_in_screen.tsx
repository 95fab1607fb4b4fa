import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/layout/stacks';
import { Notice } from '@/components/states/notice';
import { AppText } from '@/components/visuals/app_text';
import { GradientView } from '@/components/visuals/gradient_view';
import { SPACING } from '@/constants/layout';
import { useAppDispatch } from '@/hooks/use_app_store';
import { useDependencies } from '@/hooks/use_dependencies';
import { useErrorFormatter } from '@/hooks/use_error_formatter';
import { signIn } from '@/services/session_service';
import { FoodCollage } from './food_collage';

const CONTENT_WIDTH = 380;

export function SignInScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const formatError = useErrorFormatter();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { SignInButton } = useDependencies();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function submitIdToken(idToken: string): Promise<void> {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await dispatch(signIn(idToken));
    } catch (error) {
      setErrorMessage(formatError(error));
      setIsBusy(false);
    }
  }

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
        <Column gap="md" style={styles.column}>
          {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
          <SignInButton
            isBusy={isBusy}
            onIdToken={submitIdToken}
            onFailure={() => setErrorMessage("Google sign-in didn't finish. Please try again.")}
          />
        </Column>
      </ScrollView>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxl, padding: SPACING.xl },
  column: { width: '100%', maxWidth: CONTENT_WIDTH },
});
