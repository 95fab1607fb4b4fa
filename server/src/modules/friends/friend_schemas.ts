import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/common_schemas.ts';
import { pageLimitSchema, pageQuerySchema } from '../../http/pagination.ts';
import { levelSchema, removeAtSign } from '../users/user_schemas.ts';
import { userSummarySchema } from '../users/user_summary.ts';

export const userIdSchema = z.object({ userId: idSchema });

export const friendshipSchema = z
  .object({ userA: z.string(), userB: z.string(), status: z.enum(['pending', 'accepted']), requestedBy: z.string() })
  .meta({ id: 'Friendship' });
export type Friendship = z.infer<typeof friendshipSchema>;

export const nameQuerySchema = createTextSchema(100).overwrite(removeAtSign).describe('Part of a name or username');

export const userListQuerySchema = pageQuerySchema.extend({ query: nameQuerySchema.optional() });
export type UserListQuery = z.infer<typeof userListQuerySchema>;

export const requestListQuerySchema = pageQuerySchema.extend({
  direction: z.enum(['incoming', 'outgoing']).default('incoming'),
});

const relationshipSchema = z.enum(['self', 'friend', 'incoming', 'outgoing', 'none']).meta({
  id: 'Relationship',
  description: "The caller's own relation to the user; a request is incoming or outgoing",
});

export const personSchema = userSummarySchema.extend({ relationship: relationshipSchema }).meta({ id: 'Person' });
export type Person = z.infer<typeof personSchema>;

/** The most that one user learns about another. */
export const profileSchema = personSchema
  .extend({ bio: z.string().nullable(), level: levelSchema, friendCount: z.int(), postCount: z.int() })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;

export const friendSuggestionSchema = personSchema
  .extend({ reason: z.enum(['referrer', 'invitee', 'mutual_friends', 'nearby']) })
  .meta({ id: 'FriendSuggestion' });
export type FriendSuggestion = z.infer<typeof friendSuggestionSchema>;

export const personSearchSchema = z.object({ query: nameQuerySchema.min(1), limit: pageLimitSchema });
export type PersonSearch = z.infer<typeof personSearchSchema>;
