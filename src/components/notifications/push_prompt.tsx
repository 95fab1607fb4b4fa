import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { GradientView } from '@/components/visuals/gradient_view';
import { Illustration } from '@/components/visuals/illustration';
import { RADII, SPACING } from '@/constants/layout';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import { useFeedback } from '@/hooks/use_feedback';
import { requestPushPermission } from '@/services/push_service';
import { pushPromptDismissed } from '@/store/push_slice';

interface PushPromptProps {
  /** What notifications would do for the user on this screen. */
  benefit: string;
  /** Stays after the user has said no, as their way back. */
  isPersistent?: boolean;
}

/** Explains notifications where they are useful. The system asks only after the user has agreed here. */
export function PushPrompt({ benefit, isPersistent }: PushPromptProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { showError } = useFeedback();
  const { permission, isPromptDismissed } = useAppSelector((state) => state.push);
  const hasDeclined = permission === 'denied' || isPromptDismissed;
  if (permission === null || permission === 'granted' || (hasDeclined && !isPersistent)) return null;

  return (
    <GradientView gradient="peach" style={styles.card}>
      <Row gap="md">
        <Illustration name="bell" size={36} />
        <Column gap="xxs" isFlexible>
          <AppText variant="rowTitle">Turn on notifications</AppText>
          <AppText variant="secondary">{benefit}</AppText>
        </Column>
      </Row>
      <Row justify="flex-end" isWrapping>
        {!isPersistent && (
          <Button label="Not now" variant="neutral" isCompact onPress={() => dispatch(pushPromptDismissed())} />
        )}
        {permission === 'denied' ? (
          <Button label="Open settings" isCompact onPress={() => Linking.openSettings()} />
        ) : (
          <Button label="Turn on" isCompact onPress={() => dispatch(requestPushPermission()).catch(showError)} />
        )}
      </Row>
    </GradientView>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.sheet } });
