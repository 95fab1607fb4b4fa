import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SidePane } from '@/components/layout/side_pane';
import { Column, Row } from '@/components/layout/stacks';
import { EmptyState } from '@/components/states/empty_state';
import { useLayout } from '@/hooks/use_layout';
import { RoomList } from './room_list';
import { RoomView } from './room_view';

/** The chat list or one room. From desktop width they sit side by side. */
export function ChatScreen(): ReactElement {
  const { roomId } = useLocalSearchParams<{ roomId?: string }>();
  const { isDesktop } = useLayout();
  return (
    <Row gap="none" align="stretch" isFlexible>
      {(isDesktop || !roomId) && (
        <SidePane side="start">
          <RoomList selectedRoomId={roomId} />
        </SidePane>
      )}
      {(isDesktop || roomId !== undefined) && (
        <Column isFlexible>
          {roomId ? (
            <RoomView roomId={roomId} />
          ) : (
            <EmptyState illustration="plate" title="What's for dinner?" hint="Choose a chat, or start a new one." />
          )}
        </Column>
      )}
    </Row>
  );
}
