import { z } from 'zod';
import { createQueryNumberSchema, createTextSchema, idSchema, instantSchema } from '../../http/common_schemas.ts';
import { pageLimitSchema } from '../../http/pagination.ts';
import { mediaSchema } from '../media/media_schemas.ts';
import { CARD_TYPES, NOTICE_TYPES, SHAREABLE_CARD_TYPES } from './room_tables.ts';

const MAX_MESSAGE_LENGTH = 4_000;
export const MAX_SEQUENCE = 2 ** 31 - 1;

export const sequenceSchema = z.int().min(0).max(MAX_SEQUENCE);

const messageCardSchema = z
  .object({ type: z.enum(CARD_TYPES), id: z.string() })
  .meta({ id: 'MessageCard', description: 'A reference that each reader loads with their own permissions' });
export type MessageCard = z.infer<typeof messageCardSchema>;

export const messageSchema = z
  .object({
    id: z.string(),
    roomId: z.string(),
    sequence: z.int(),
    senderId: z.string().nullable(),
    senderName: z.string().nullable(),
    clientMessageId: z.string().nullable(),
    text: z.string().nullable(),
    mediaUrl: z.string().nullable(),
    media: mediaSchema.nullable(),
    card: messageCardSchema.nullable(),
    notice: z.enum(NOTICE_TYPES).meta({ id: 'NoticeType' }).nullable(),
    callSeconds: z.int().nullable(),
    isRemoved: z.boolean(),
    readBy: z.array(z.string()).describe('The members other than the sender who have read it'),
    sentAt: instantSchema,
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

const sharedCardSchema = z.object({ type: z.enum(SHAREABLE_CARD_TYPES), id: idSchema }).meta({ id: 'SharedCard' });
export type SharedCard = z.infer<typeof sharedCardSchema>;

export const messageInputSchema = z
  .object({
    clientMessageId: createTextSchema(100).min(1).describe('A repeat with this id returns the first message'),
    text: createTextSchema(MAX_MESSAGE_LENGTH).optional(),
    mediaId: idSchema.optional(),
    card: sharedCardSchema.optional(),
  })
  .refine(({ text, mediaId, card }) => text || mediaId || card, {
    path: ['text'],
    message: 'Required without mediaId or card',
  });
export type MessageInput = z.infer<typeof messageInputSchema>;

export const messageListQuerySchema = z.object({
  cursor: createQueryNumberSchema(sequenceSchema).optional(),
  limit: pageLimitSchema,
  afterSequence: createQueryNumberSchema(sequenceSchema)
    .optional()
    .describe('Lists the messages after this one, oldest first, to catch up'),
});
export type MessageListQuery = z.infer<typeof messageListQuerySchema>;
