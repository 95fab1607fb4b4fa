import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/controls/round_button';
import { READING_WIDTH_STYLE } from '@/components/layout/reading_width';
import { Row } from '@/components/layout/stacks';
import { PhotoSourceSheet } from '@/components/media/photo_source_sheet';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import { createThemedStyles } from '@/hooks/use_theme';
import { playHaptic } from '@/lib/device/haptics';
import { announceTyping } from '@/services/chat_service';
import { chatDraftChanged, messageQueued } from '@/store/outbox_slice';
import { MessageInput } from './message_input';
import { TYPING_INTERVAL_MS } from './typing_indicator';

export const MAX_MESSAGE_LENGTH = 4_000;
const MAX_INPUT_HEIGHT = 132;

export function MessageComposer({ roomId }: { roomId: string }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.outbox.draftByRoomId[roomId] ?? '');
  const [isChoosingPhoto, setIsChoosingPhoto] = useState(false);
  const lastTypingTimeRef = useRef(0);

  function changeDraft(text: string): void {
    dispatch(chatDraftChanged({ roomId, text }));
    if (!text || Date.now() - lastTypingTimeRef.current < TYPING_INTERVAL_MS) return;
    lastTypingTimeRef.current = Date.now();
    void dispatch(announceTyping(roomId));
  }

  function sendDraft(): void {
    if (!draft.trim()) return;
    playHaptic('impact');
    dispatch(messageQueued({ roomId, text: draft.trim() }));
    dispatch(chatDraftChanged({ roomId, text: '' }));
    lastTypingTimeRef.current = 0;
  }

  return (
    <View style={styles.bar}>
      <Row gap="xs" align="flex-end" style={[styles.content, READING_WIDTH_STYLE]}>
        <RoundButton icon="camera-outline" label="Send a photo" onPress={() => setIsChoosingPhoto(true)} />
        <MessageInput
          aria-label="Message"
          placeholder="Message"
          maxLength={MAX_MESSAGE_LENGTH}
          value={draft}
          style={styles.input}
          onChangeText={changeDraft}
          onSend={sendDraft}
        />
        <RoundButton icon="arrow-up" label="Send" variant="primary" isDisabled={!draft.trim()} onPress={sendDraft} />
      </Row>
      {isChoosingPhoto && (
        <PhotoSourceSheet
          title="Send a photo"
          onPick={(photo) => dispatch(messageQueued({ roomId, photo }))}
          onClose={() => setIsChoosingPhoto(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.background, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.divider },
  content: { padding: SPACING.sm },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.fill,
  },
}));
