import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { MAX_MESSAGE_LENGTH } from '@/components/chat/message_composer';
import { RoundButton } from '@/components/controls/round_button';
import { BaseInput } from '@/components/forms/base_input';
import { Row } from '@/components/layout/stacks';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import type { Post } from '@/generated/api';
import { useAppDispatch } from '@/hooks/use_app_store';
import { useFeedback } from '@/hooks/use_feedback';
import { createThemedStyles, useTheme } from '@/hooks/use_theme';
import { sendToFriend } from '@/services/outbox_service';
import { getFirstName } from '@/utils/text';

interface StoryReplyFieldProps {
  story: Post;
  /** The story must not move on while the field has the focus or unsent text. */
  onComposingChange: (isComposing: boolean) => void;
}

export function StoryReplyField({ story, onComposingChange }: StoryReplyFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { showMessage, showError } = useFeedback();
  const [draft, setDraft] = useState('');
  const [isSending, setIsSending] = useState(false);
  const text = draft.trim();
  const label = `Reply to ${getFirstName(story.author.name)}`;

  function finishReply(): void {
    setDraft('');
    Keyboard.dismiss();
    onComposingChange(false);
    showMessage('Reply sent');
  }

  async function sendReply(): Promise<void> {
    if (!text || isSending) return;
    setIsSending(true);
    await dispatch(sendToFriend(story.userId, { text, card: { type: 'story', id: story.id } })).then(
      finishReply,
      showError,
    );
    setIsSending(false);
  }

  return (
    <Row gap="xs">
      <BaseInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onMedia}
        keyboardAppearance="dark"
        returnKeyType="send"
        maxLength={MAX_MESSAGE_LENGTH}
        value={draft}
        style={styles.input}
        onChangeText={setDraft}
        onFocus={() => onComposingChange(true)}
        onBlur={() => onComposingChange(text !== '')}
        onSubmitEditing={sendReply}
      />
      {text !== '' && (
        <RoundButton icon="arrow-up" label="Send reply" variant="primary" isDisabled={isSending} onPress={sendReply} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.mediaOverlay,
    color: colors.onMedia,
  },
}));
