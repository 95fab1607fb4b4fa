import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button } from '@/components/controls/button';
import { READING_WIDTH_STYLE } from '@/components/layout/reading_width';
import { SPACING } from '@/constants/layout';
import type { Room } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import { useFeedback } from '@/hooks/use_feedback';
import { listOtherMembers } from '@/lib/chat/chat_wording';
import type { MessageHistory } from '@/lib/chat/message_history';
import { loadOlderMessages } from '@/services/chat_service';
import type { MessageHandlers } from './message_content';
import { MessageRow } from './message_row';
import { buildMessageRows, type MessageRowModel } from './message_rows';
import { TypingIndicator } from './typing_indicator';

/** A reader within this distance of the end follows new messages. One further back keeps their position. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps extends MessageHandlers {
  room: Room;
  history: MessageHistory;
  emptyState: ReactElement;
}

/** An inverted list, so that the latest message stays in place when the keyboard opens or a card changes height. */
export function MessageList({ room, history, emptyState, ...handlers }: MessageListProps): ReactElement {
  const dispatch = useAppDispatch();
  const { showError } = useFeedback();
  const accountId = useAccount().id;
  const listRef = useRef<FlatList<MessageRowModel>>(null);
  const [isLoadingOlder, setIsLoadingOlder] = useState(false);
  const queuedMessages = useAppSelector(
    (state) => state.outbox.messages.filter(({ roomId }) => roomId === room.id),
    shallowEqual,
  );
  const rows = useMemo(
    () => buildMessageRows(history.messages, queuedMessages, accountId),
    [history.messages, queuedMessages, accountId],
  );

  const lastQueuedId = queuedMessages.at(-1)?.clientMessageId;
  useEffect(() => {
    if (lastQueuedId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastQueuedId]);

  async function loadOlderPage(): Promise<void> {
    if (history.olderCursor === null || isLoadingOlder) return;
    setIsLoadingOlder(true);
    await dispatch(loadOlderMessages(room.id, history.olderCursor)).catch(showError);
    setIsLoadingOlder(false);
  }

  function renderRow({ key, ...row }: MessageRowModel): ReactElement {
    const { senderId, sequence } = row.message;
    const readers = listOtherMembers(room, accountId).filter(({ lastReadSequence }) => lastReadSequence >= sequence);
    return (
      <MessageRow
        key={key}
        {...row}
        {...handlers}
        roomKind={room.kind}
        senderAvatarUrl={room.members.find(({ id }) => id === senderId)?.avatarUrl}
        readerCount={senderId === accountId ? readers.length : 0}
      />
    );
  }

  if (rows.length === 0) {
    return (
      <>
        {emptyState}
        <View style={[styles.content, READING_WIDTH_STYLE]}>
          <TypingIndicator room={room} />
        </View>
      </>
    );
  }
  return (
    <FlatList
      ref={listRef}
      inverted
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={<TypingIndicator room={room} />}
      ListFooterComponent={
        history.olderCursor === null ? null : (
          <Button label="Show earlier messages" variant="text" isBusy={isLoadingOlder} onPress={loadOlderPage} />
        )
      }
      initialNumToRender={20}
      windowSize={9}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      // On the web any scroll counts as a drag, so a new message would take the focus from the input.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={[styles.content, READING_WIDTH_STYLE]}
      onEndReachedThreshold={1}
      onEndReached={loadOlderPage}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm } });
