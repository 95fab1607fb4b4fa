import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { RoundButton } from '@/components/controls/round_button';
import { Column, Row } from '@/components/layout/stacks';
import { BottomSheetFrame } from '@/components/motion/gesture_views';
import { AppText } from '@/components/visuals/app_text';
import { SPACING } from '@/constants/layout';
import { DISCARD_CONFIRMATION, useFeedback } from '@/hooks/use_feedback';
import { useLayout } from '@/hooks/use_layout';
import { DialogFrame, Scrim } from './dialog_frame';
import { OverlayLayer } from './overlay_layer';

interface SheetProps {
  title: string;
  /** Makes the sheet ask before it closes, and turns off dragging it down. */
  hasUnsavedChanges?: boolean;
  onClose: () => void;
  /** The primary action, which stays visible while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet on a phone, and a centred dialog from tablet width. It is open for as long as it is rendered. */
export function Sheet({ title, hasUnsavedChanges = false, onClose, footer, children }: SheetProps): ReactElement {
  const { isTablet } = useLayout();
  const { requestConfirmation } = useFeedback();

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  }

  const header = (
    <Row style={styles.header}>
      <AppText variant="title" role="heading" aria-level={2} numberOfLines={2} isFlexible>
        {title}
      </AppText>
      <RoundButton icon="close" label="Close" size={32} onPress={requestClose} />
    </Row>
  );
  const body = (
    <Column gap="lg" style={styles.section}>
      {children}
    </Column>
  );
  const actions = footer ? (
    <Column gap="sm" style={styles.section}>
      {footer}
    </Column>
  ) : null;

  return (
    <Portal>
      <OverlayLayer label={title} onClose={requestClose}>
        <Scrim onPress={requestClose} />
        {isTablet ? (
          <DialogFrame>
            {header}
            <ScrollView keyboardShouldPersistTaps="handled">{body}</ScrollView>
            {actions}
          </DialogFrame>
        ) : (
          <BottomSheetFrame header={header} footer={actions} isDraggable={!hasUnsavedChanges} onClose={onClose}>
            {body}
          </BottomSheetFrame>
        )}
      </OverlayLayer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: SPACING.xs },
  section: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
