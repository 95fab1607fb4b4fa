import { z } from 'zod';
import { defineServerEvent } from '../../realtime/events.ts';
import { messageSchema } from './message_schemas.ts';

const roomEventSchema = z.object({ roomId: z.string() });

/** It can arrive twice or out of order. `sequence` shows both, and any message that was missed. */
export const messageEvent = defineServerEvent('message', messageSchema);

export const readEvent = defineServerEvent('read', roomEventSchema.extend({ userId: z.string(), sequence: z.int() }));

export const typingEvent = defineServerEvent('typing', roomEventSchema.extend({ userId: z.string() }));

/** The room's name or members changed. */
export const roomChangedEvent = defineServerEvent('room.changed', roomEventSchema);

/** Messages that were already delivered have been removed, so the history must be loaded again. */
export const historyChangedEvent = defineServerEvent('room.history', roomEventSchema);
