import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView } from '@/components/layout/keyboard_views';
import { READING_WIDTH_STYLE } from '@/components/layout/reading_width';
import { Column } from '@/components/layout/stacks';
import { MediaViewer } from '@/components/media/media_viewer';
import { EmptyState } from '@/components/states/empty_state';
import { QueryView } from '@/components/states/query_view';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import type { Media, Message, Room } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useAppSelector } from '@/hooks/use_app_store';
import { useIsAppActive } from '@/hooks/use_is_app_active';
import { useMarkRoomReadMutation, useMessageHistoryQuery } from '@/repositories/chat_repository';
import { MessageActionsSheet } from './message_actions_sheet';
import { MessageComposer } from './message_composer';
import { MessageList } from './message_list';

const SKELETON_BUBBLE_WIDTHS = ['55%', '40%', '70%', '50%', '35%'] as const;

export function ConversationSkeleton(): ReactElement {
  return (
    <Column justify="flex-end" isFlexible style={[styles.skeleton, READING_WIDTH_STYLE]}>
      <Skeleton>
        {SKELETON_BUBBLE_WIDTHS.map((width, index) => (
          <Column key={width} align={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
            <SkeletonBlock width={width} height={MIN_TOUCH_SIZE} radius="banner" />
          </Column>
        ))}
      </Skeleton>
    </Column>
  );
}

/** Marks the messages up to `sequence` as read while the user is looking at them. */
function ReadMarker({ room, sequence }: { room: Room; sequence: number }): null {
  const [markRoomRead] = useMarkRoomReadMutation();
  const accountId = useAccount().id;
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnlineWithoutCall = useAppSelector((state) => state.connection.isOnline && state.call === null);
  const hasUnread = room.members.some(({ id, lastReadSequence }) => id === accountId && lastReadSequence < sequence);
  const shouldMark = hasUnread && isFocused && isAppActive && isOnlineWithoutCall;
  useEffect(() => {
    if (shouldMark) void markRoomRead({ id: room.id, body: { sequence } });
  }, [markRoomRead, room.id, sequence, shouldMark]);
  return null;
}

interface ConversationProps {
  room: Room;
  emptyTitle: string;
  emptyHint: string;
}

/** A room's messages above its input. It reaches the bottom of the window, and shrinks when the keyboard opens. */
export function Conversation({ room, emptyTitle, emptyHint }: ConversationProps): ReactElement {
  const insets = useSafeAreaInsets();
  const historyQuery = useMessageHistoryQuery(room.id);
  const [openPhoto, setOpenPhoto] = useState<Media | null>(null);
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);
  const illustration = room.kind === 'support' ? 'headphone' : 'speechBalloon';

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-insets.bottom}
      style={styles.body}
    >
      <View style={styles.body}>
        <QueryView query={historyQuery} skeleton={<ConversationSkeleton />}>
          {(history) => (
            <>
              <ReadMarker room={room} sequence={history.syncedSequence} />
              <MessageList
                room={room}
                history={history}
                emptyState={<EmptyState illustration={illustration} title={emptyTitle} hint={emptyHint} />}
                onOpenPhoto={setOpenPhoto}
                onOpenActions={setSelectedMessage}
              />
            </>
          )}
        </QueryView>
      </View>
      <View style={{ paddingBottom: insets.bottom }}>
        <MessageComposer roomId={room.id} />
      </View>
      {openPhoto && <MediaViewer media={openPhoto} label="Photo" onClose={() => setOpenPhoto(null)} />}
      {selectedMessage && <MessageActionsSheet message={selectedMessage} onClose={() => setSelectedMessage(null)} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ body: { flex: 1, overflow: 'hidden' }, skeleton: { padding: SPACING.lg } });
