import { z } from 'zod';
import { defineServerEvent, type EventContract } from '../../realtime/events.ts';
import {
  callEndReasonSchema,
  callSchema,
  candidateSignalSchema,
  descriptionSignalSchema,
  mediaSignalSchema,
} from './call_schemas.ts';

export const callInviteEvent = defineServerEvent('call.invite', callSchema);

/** Tells the caller to send the offer, and the callee's other devices to stop ringing. */
export const callAcceptEvent = defineServerEvent('call.accept', z.object({ callId: z.string() }));

export const callEndEvent = defineServerEvent(
  'call.end',
  z.object({ callId: z.string(), reason: callEndReasonSchema }),
);

/** The frames that one device of an active call sends and the server relays to the other user. */
export const callSignalEvents: EventContract<{ callId: string }>[] = [
  defineServerEvent('call.offer', descriptionSignalSchema),
  defineServerEvent('call.answer', descriptionSignalSchema),
  defineServerEvent('call.ice', candidateSignalSchema),
  defineServerEvent('call.media', mediaSignalSchema),
];
