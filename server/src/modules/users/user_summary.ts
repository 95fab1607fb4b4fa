import { z } from 'zod';
import type { AppContext } from '../../context/app_context.ts';
import { getSignedMediaUrl } from '../media/media_urls.ts';
import { users, type UserRow } from './user_tables.ts';

/** How one user appears to another in a list, a message or a card. */
export const userSummarySchema = z
  .object({ id: z.string(), name: z.string(), username: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: 'UserSummary' });
export type UserSummary = z.infer<typeof userSummarySchema>;

export const userSummaryColumns = {
  id: users.id,
  name: users.name,
  username: users.username,
  avatarMediaId: users.avatarMediaId,
};
export type UserSummaryRow = Pick<UserRow, keyof typeof userSummaryColumns>;

/** The avatar's URL is signed for `viewerId`, so each recipient needs a summary of their own. */
export function toUserSummary(context: AppContext, viewerId: string, row: UserSummaryRow): UserSummary {
  const avatarUrl = getSignedMediaUrl(context, viewerId, row.avatarMediaId, 'thumbnail');
  return { id: row.id, name: row.name, username: row.username, avatarUrl };
}
