// Conditions on `posts` joined with their authors in `users`, for statements with the placeholders `viewerId` and `now`.
import { and, eq, gt, or, sql } from 'drizzle-orm';
import { isActiveUser, matchVisibleTo, selectFriendIds } from '../friends/friend_conditions.ts';
import { posts, storyViews } from './post_tables.ts';

const viewerId = sql.placeholder('viewerId');

export const isVisibleStory = and(
  eq(posts.kind, 'story'),
  gt(posts.expiresAt, sql.placeholder('now')),
  sql`${posts.userId} in (${selectFriendIds(viewerId)} union all select ${viewerId}::uuid)`,
  isActiveUser,
);

export const isVisiblePost = or(isVisibleStory, and(eq(posts.kind, 'gallery'), matchVisibleTo(viewerId)));

export const isSeen = sql<boolean>`exists (
  select from ${storyViews} where ${storyViews.postId} = ${posts.id} and ${storyViews.viewerId} = ${viewerId}
)`;
