import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/common_schemas.ts';
import { pageQuerySchema } from '../../http/pagination.ts';

export const userIdSchema = z.object({ userId: idSchema });

export const friendshipSchema = z
  .object({ userA: z.string(), userB: z.string(), status: z.enum(['pending', 'accepted']), requestedBy: z.string() })
  .meta({ id: 'Friendship' });
export type Friendship = z.infer<typeof friendshipSchema>;

export const nameQuerySchema = createTextSchema(80)
  .overwrite((query) => query.replace(/^@/, ''))
  .describe('Part of a name or username');

export const userListQuerySchema = pageQuerySchema.extend({ query: nameQuerySchema.optional() });
export type UserListQuery = z.infer<typeof userListQuerySchema>;

export const requestListQuerySchema = pageQuerySchema.extend({
  direction: z.enum(['incoming', 'outgoing']).default('incoming'),
});
