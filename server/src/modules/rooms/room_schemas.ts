import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/common_schemas.ts';
import { userSummarySchema } from '../users/user_summary.ts';
import { messageSchema } from './message_schemas.ts';
import { ROOM_KINDS } from './room_tables.ts';

export const MAX_MEMBER_COUNT = 20;

const roomMemberSchema = z.object({ ...userSummarySchema.shape, lastReadSequence: z.int() }).meta({ id: 'RoomMember' });

export const roomSchema = z
  .object({
    id: z.string(),
    kind: z.enum(ROOM_KINDS),
    name: z.string().nullable(),
    members: z.array(roomMemberSchema).describe('Those whom the caller may see, the caller included'),
    lastMessage: messageSchema.nullable(),
    unreadCount: z.int().describe('Counted up to 100'),
  })
  .meta({ id: 'Room' });
export type Room = z.infer<typeof roomSchema>;

export const roomNameSchema = z.object({ name: createTextSchema(60).describe('Empty for a group without a name') });

export const memberIdsSchema = z.object({
  memberIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_MEMBER_COUNT - 1, `A group has at most ${MAX_MEMBER_COUNT} members`),
});

export const roomInputSchema = memberIdsSchema.extend(roomNameSchema.partial().shape);
export type RoomInput = z.infer<typeof roomInputSchema>;
