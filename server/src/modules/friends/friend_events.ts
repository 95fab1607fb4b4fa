import { z } from 'zod';
import type { AppContext } from '../../context/app_context.ts';
import { defineServerEvent, publishEvent } from '../../realtime/events.ts';

/** A request, friendship or block changed. It names neither, so that a block cannot be told from a removal. */
export const friendsChangedEvent = defineServerEvent('friends.changed', z.object({}));

export function announceFriendChange(context: AppContext, userIds: string[]): Promise<void> {
  return publishEvent(context, friendsChangedEvent, userIds, {});
}
