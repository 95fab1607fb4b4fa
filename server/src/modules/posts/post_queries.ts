import { and, desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { selectAsJson } from '../../db/json_selection.ts';
import { definePreparedQueryVariants } from '../../db/query_helpers.ts';
import { createNotFoundError } from '../../http/api_error.ts';
import { getNewestFirstBounds, toPage, type Page, type PageQuery } from '../../http/pagination.ts';
import { isVenueNearby } from '../discovery/nearby_expressions.ts';
import { assertUserVisible } from '../friends/friend_access.ts';
import { matchFriendOf, matchVisibleTo } from '../friends/friend_conditions.ts';
import { media } from '../media/media_tables.ts';
import { mediaColumns, toMedia } from '../media/media_urls.ts';
import { toUserSummary, userSummaryColumns } from '../users/user_summary.ts';
import { users } from '../users/user_tables.ts';
import { venues } from '../venues/venue_tables.ts';
import { isSeen, isVisiblePost, isVisibleStory } from './post_conditions.ts';
import type { FriendPickQuery, Post } from './post_schemas.ts';
import { posts, storyViews } from './post_tables.ts';

const viewerId = sql.placeholder('viewerId');
const isByUser = eq(posts.userId, sql.placeholder('userId'));
const isFriendPick = and(matchFriendOf(viewerId), eq(venues.isPublished, true), isVisiblePost);

const CONDITION_BY_FILTER = {
  id: and(eq(posts.id, sql.placeholder('postId')), isVisiblePost),
  stories: isVisibleStory,
  userStories: and(isByUser, isVisibleStory),
  userGallery: and(isByUser, eq(posts.kind, 'gallery')),
  picks: isFriendPick,
  nearbyPicks: and(isFriendPick, isVenueNearby),
  venuePicks: and(isFriendPick, eq(posts.venueId, sql.placeholder('venueId'))),
};
type PostFilter = keyof typeof CONDITION_BY_FILTER;

const viewCount = sql<number | null>`case when ${posts.kind} = 'story' and ${posts.userId} = ${viewerId} then (
  select count(*)::int from ${storyViews} join ${users} on ${users.id} = ${storyViews.viewerId}
  where ${storyViews.postId} = ${posts.id} and ${users.id} <> ${viewerId} and ${matchVisibleTo(viewerId)}
) end`;

const preparePostQuery = definePreparedQueryVariants((database, filter: PostFilter) =>
  database
    .select({
      post: selectAsJson({ ...getTableColumns(posts), isSeen, viewCount }),
      author: selectAsJson(userSummaryColumns),
      file: selectAsJson(mediaColumns),
      venue: { id: venues.id, name: venues.name },
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.userId))
    .innerJoin(media, eq(media.id, posts.mediaId))
    .leftJoin(venues, eq(venues.id, posts.venueId))
    .where(and(CONDITION_BY_FILTER[filter], lt(posts.id, sql.placeholder('beforeId'))))
    .orderBy(desc(posts.id))
    .limit(sql.placeholder('rowLimit')),
);

/** Lists newest first. `query` also holds the placeholder values that `filter` needs. */
async function listPosts(
  context: AppContext,
  viewerId: string,
  filter: PostFilter,
  query: PageQuery & { postId?: string; userId?: string },
): Promise<Page<Post>> {
  const rows = await preparePostQuery(context.database, filter).execute({
    ...query,
    ...getNewestFirstBounds(query),
    viewerId,
    now: context.clock.getNow(),
  });
  const items = rows.map(({ post, author, file, venue }): Post => {
    const postMedia = toMedia(context, viewerId, file);
    return Object.assign(post, {
      venue,
      author: toUserSummary(context, viewerId, author),
      media: postMedia,
      mediaUrl: postMedia.url,
      mediaType: postMedia.mediaType,
      dishNames: post.dishes.map(({ name }) => name),
    });
  });
  return toPage(items, query.limit);
}

export async function getPost(context: AppContext, viewerId: string, postId: string): Promise<Post> {
  const [post] = (await listPosts(context, viewerId, 'id', { postId, limit: 1 })).items;
  if (!post) throw createNotFoundError('Post', postId);
  return post;
}

export function listStories(
  context: AppContext,
  viewerId: string,
  query: PageQuery & { userId?: string },
): Promise<Page<Post>> {
  return listPosts(context, viewerId, query.userId ? 'userStories' : 'stories', query);
}

export async function listGallery(
  context: AppContext,
  viewerId: string,
  userId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  await assertUserVisible(context, viewerId, userId);
  return listPosts(context, viewerId, 'userGallery', { ...query, userId });
}

/** Built only from posts that friends chose to tag, and never from their orders. */
export function listFriendPicks(context: AppContext, viewerId: string, query: FriendPickQuery): Promise<Page<Post>> {
  if (query.venueId) return listPosts(context, viewerId, 'venuePicks', query);
  return listPosts(context, viewerId, query.lat === undefined ? 'picks' : 'nearbyPicks', query);
}
