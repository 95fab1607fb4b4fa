import { useEffect, useState, type ReactElement } from 'react';
import { Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { IconBadge } from '@/components/visuals/icon_badge';
import type { Room } from '@/generated/api';
import { useServerEvent } from '@/hooks/use_server_event';
import { getFirstName } from '@/utils/text';

/** A typist's device sends a frame at most this often. */
export const TYPING_INTERVAL_MS = 3_000;
const TYPING_TIMEOUT_MS = TYPING_INTERVAL_MS + 2_000;

/** Names the member who typed last, until their message arrives or they stop. */
export function TypingIndicator({ room }: { room: Room }): ReactElement | null {
  const [typing, setTyping] = useState<{ userId: string } | null>(null);
  useServerEvent(({ type, data }) => {
    if (type === 'typing' && data.roomId === room.id) setTyping(data);
    if (type === 'message' && data.senderId === typing?.userId) setTyping(null);
  });
  useEffect(() => {
    if (!typing) return;
    const timer = setTimeout(() => setTyping(null), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [typing]);

  const typist = room.members.find(({ id }) => id === typing?.userId);
  if (!typist) return null;
  return (
    <Row role="status">
      <IconBadge icon="ellipsis-horizontal" tone="neutral" size={28} />
      <AppText variant="caption">{`${getFirstName(typist.name)} is typing`}</AppText>
    </Row>
  );
}
