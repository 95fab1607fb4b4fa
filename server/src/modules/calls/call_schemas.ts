import { z } from 'zod';
import { idSchema } from '../../http/common_schemas.ts';
import { userSummarySchema } from '../users/user_summary.ts';
import { CALL_END_REASONS, CALL_STATUSES } from './call_tables.ts';

const iceServerSchema = z
  .object({ urls: z.array(z.string()), username: z.string().optional(), credential: z.string().optional() })
  .meta({ id: 'IceServer' });
export type IceServer = z.infer<typeof iceServerSchema>;

export const callEndReasonSchema = z.enum(CALL_END_REASONS).meta({ id: 'CallEndReason' });

export const callSchema = z
  .object({
    id: z.string(),
    roomId: z.string(),
    callerId: z.string(),
    calleeId: z.string(),
    peer: userSummarySchema,
    status: z.enum(CALL_STATUSES),
    endReason: callEndReasonSchema.nullable(),
    iceServers: z.array(iceServerSchema),
  })
  .meta({ id: 'Call' });
export type Call = z.infer<typeof callSchema>;

const negotiationSignalSchema = z.object({
  callId: idSchema,
  revision: z.int().min(1).max(1_000_000).describe('Counts the offers of a call, so that a late signal can be ignored'),
});

export const descriptionSignalSchema = negotiationSignalSchema.extend({ sdp: z.string().min(1) });

export const candidateSignalSchema = negotiationSignalSchema.extend({
  candidate: z.object({
    candidate: z.string().max(2_000),
    sdpMid: z.string().max(100).nullable(),
    sdpMLineIndex: z.int().min(0).max(100).nullable(),
  }),
});

export const mediaSignalSchema = z.object({ callId: idSchema, isMuted: z.boolean(), isCameraOn: z.boolean() });
