import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmDialog, type ConfirmDialogProps } from '@/components/overlays/confirm_dialog';
import { AppText } from '@/components/visuals/app_text';
import { DIALOG_WIDTH, HEADER_HEIGHT, RADII } from '@/constants/layout';
import { useDependencies } from '@/hooks/use_dependencies';
import { useErrorFormatter } from '@/hooks/use_error_formatter';
import { FeedbackContext, type Feedback } from '@/hooks/use_feedback';
import { isAppError } from '@/lib/errors/app_error';

const SNACKBAR_DURATION_MS = 4_500;

export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const { reportError } = useDependencies();
  const formatError = useErrorFormatter();
  const [message, setMessage] = useState<string | null>(null);
  const [dialogProps, setDialogProps] = useState<ConfirmDialogProps | null>(null);

  const feedback = useMemo<Feedback>(
    () => ({
      showMessage: setMessage,
      showError(error) {
        if (!isAppError(error)) reportError(error);
        setMessage(formatError(error));
      },
      async requestConfirmation(confirmation) {
        const isConfirmed = await new Promise<boolean>((onAnswer) => setDialogProps({ ...confirmation, onAnswer }));
        setDialogProps(null);
        return isConfirmed;
      },
    }),
    [formatError, reportError],
  );

  return (
    <FeedbackContext value={feedback}>
      {/* Sheets render in this host, so they can use the feedback context and lie below the snackbar. */}
      <Portal.Host>
        {children}
        {dialogProps && <ConfirmDialog {...dialogProps} />}
      </Portal.Host>
      {message !== null && (
        // At the top, neither the keyboard nor a screen's main action is in its way.
        <Snackbar
          key={message}
          visible
          duration={SNACKBAR_DURATION_MS}
          pointerEvents="none"
          wrapperStyle={[styles.wrapper, { top: insets.top + HEADER_HEIGHT }]}
          style={styles.snackbar}
          onDismiss={() => setMessage(null)}
        >
          <AppText color="background">{message}</AppText>
        </Snackbar>
      )}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 'auto', maxWidth: DIALOG_WIDTH, alignSelf: 'center' },
  snackbar: { borderRadius: RADII.tile },
});
