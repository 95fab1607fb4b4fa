import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { Column, Row } from '@/components/layout/stacks';
import { Notice } from '@/components/states/notice';
import { AppText } from '@/components/visuals/app_text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { TYPOGRAPHY } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import { useDependencies } from '@/hooks/use_dependencies';
import { useErrorFormatter } from '@/hooks/use_error_formatter';
import { useLegalLinks } from '@/hooks/use_legal_links';
import { signIn } from '@/services/session_service';

/** The sign-in button, with its failure above it and the deployment's legal links below. */
export function SignInControls(): ReactElement {
  const dispatch = useAppDispatch();
  const formatError = useErrorFormatter();
  const legalLinks = useLegalLinks();
  const hasTerms = useAppSelector((state) => Boolean(state.account.config?.termsUrl));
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
    <Column gap="md">
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
      <SignInButton
        isBusy={isBusy}
        onIdToken={submitIdToken}
        onFailure={() => setErrorMessage("Google sign-in didn't finish. Please try again.")}
      />
      <Column style={styles.legal}>
        {hasTerms && (
          <AppText variant="caption" align="center">
            By continuing you accept our terms.
          </AppText>
        )}
        <Row gap="none" justify="center" isWrapping>
          {legalLinks.map(({ title, onPress }) => (
            <Button key={title} label={title} variant="text" isCompact style={styles.link} onPress={onPress} />
          ))}
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Reserved before the configuration loads, so that the sign-in button does not move during a press.
  legal: { minHeight: TYPOGRAPHY.caption.lineHeight + MIN_TOUCH_SIZE },
  link: { paddingHorizontal: SPACING.sm },
});
