import { addHours } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { runTransaction, type TransactionContext } from '../../context/transaction.ts';
import { createId } from '../../db/columns.ts';
import { ApiError } from '../../http/api_error.ts';
import { publishEvent } from '../../realtime/events.ts';
import { listFriendIds } from '../friends/friend_access.ts';
import { attachMedia, releaseMedia } from '../media/media_attachment.ts';
import { lockUser } from '../users/user_queries.ts';
import { createDishTag } from './dish_tag_service.ts';
import { postsChangedEvent } from './post_events.ts';
import { getPost } from './post_queries.ts';
import type { Post, PostInput } from './post_schemas.ts';
import { posts } from './post_tables.ts';

const STORY_LIFETIME_HOURS = 24;
/** One page holds all of a user's stories. */
const MAX_ACTIVE_STORY_COUNT = 100;

async function announcePostChange(context: AppContext, authorId: string): Promise<void> {
  await publishEvent(context, postsChangedEvent, [authorId, ...(await listFriendIds(context, authorId))], {});
}

async function assertBelowStoryLimit({ database, clock }: AppContext, userId: string): Promise<void> {
  const storyCount = await database.$count(posts, and(eq(posts.userId, userId), gt(posts.expiresAt, clock.getNow())));
  if (storyCount >= MAX_ACTIVE_STORY_COUNT) {
    throw new ApiError('story_limit_reached', `A user has at most ${MAX_ACTIVE_STORY_COUNT} unexpired stories`);
  }
}

async function insertPost(transaction: TransactionContext, userId: string, input: PostInput): Promise<string> {
  const { kind, mediaId, caption, orderId, itemIds = [] } = input;
  if (kind === 'story') await assertBelowStoryLimit(transaction, userId);
  const dishTag = orderId ? await createDishTag(transaction, userId, orderId, itemIds) : undefined;

  const id = createId();
  const createdAt = transaction.clock.getNow();
  const expiresAt = kind === 'story' ? addHours(createdAt, STORY_LIFETIME_HOURS) : null;
  await attachMedia(transaction, { mediaId, uploaderId: userId, purpose: kind, expiresAt });
  await transaction.database
    .insert(posts)
    .values({ id, userId, kind, mediaId, caption, ...dishTag, createdAt, expiresAt });
  await announcePostChange(transaction, userId);
  return id;
}

/** A retry with the same `mediaId` returns the post that the first request created. */
export async function createPost(context: AppContext, userId: string, input: PostInput): Promise<Post> {
  const postId = await runTransaction(context, async (transaction) => {
    await lockUser(transaction, userId);
    const [existing] = await transaction.database
      .select({ id: posts.id })
      .from(posts)
      .where(and(eq(posts.mediaId, input.mediaId), eq(posts.userId, userId), eq(posts.kind, input.kind)));
    return existing?.id ?? insertPost(transaction, userId, input);
  });
  return getPost(context, userId, postId);
}

/** Deletes any user's post and its file. A post that is already gone is no error. */
export async function removePost(transaction: TransactionContext, postId: string): Promise<void> {
  const [post] = await transaction.database.delete(posts).where(eq(posts.id, postId)).returning();
  if (!post) return;
  await releaseMedia(transaction, [post.mediaId]);
  await announcePostChange(transaction, post.userId);
}

export async function assertOwnPost(context: AppContext, userId: string, postId: string): Promise<void> {
  const post = await getPost(context, userId, postId);
  if (post.userId !== userId) throw new ApiError('forbidden', `Post ${postId} belongs to another user`);
}

export async function deleteOwnPost(context: AppContext, userId: string, postId: string): Promise<void> {
  await assertOwnPost(context, userId, postId);
  await runTransaction(context, (transaction) => removePost(transaction, postId));
}
