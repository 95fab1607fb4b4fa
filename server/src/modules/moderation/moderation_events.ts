import { z } from 'zod';
import type { AppContext } from '../../context/app_context.ts';
import { defineServerEvent, publishEvent } from '../../realtime/events.ts';
import { listAgentIds } from '../users/agent_queries.ts';

/** Sent to every agent when a report arrives or an agent acts. */
export const moderationChangedEvent = defineServerEvent('moderation.changed', z.object({}));

export async function announceModerationChange(context: AppContext): Promise<void> {
  await publishEvent(context, moderationChangedEvent, await listAgentIds(context), {});
}
