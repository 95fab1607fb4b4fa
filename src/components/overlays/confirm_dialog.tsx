import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { Button } from '@/components/controls/button';
import { Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { SPACING } from '@/constants/layout';
import type { Confirmation } from '@/hooks/use_feedback';
import { DialogFrame, Scrim } from './dialog_frame';
import { OverlayLayer } from './overlay_layer';

export interface ConfirmDialogProps extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  return (
    <Portal>
      <OverlayLayer label={title} onClose={() => onAnswer(false)}>
        <Scrim onPress={() => onAnswer(false)} />
        <DialogFrame>
          <ScrollView>
            <Dialog.Content style={styles.content}>
              <AppText variant="title" role="heading" aria-level={2}>
                {title}
              </AppText>
              <AppText color="secondaryText">{message}</AppText>
            </Dialog.Content>
          </ScrollView>
          <Row isWrapping style={styles.actions}>
            <Button label={cancelLabel} variant="neutral" style={styles.action} onPress={() => onAnswer(false)} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              style={styles.action}
              onPress={() => onAnswer(true)}
            />
          </Row>
        </DialogFrame>
      </OverlayLayer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.md },
  actions: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
  action: { flexGrow: 1 },
});
