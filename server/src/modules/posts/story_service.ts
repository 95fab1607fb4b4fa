import { and, desc, eq, lt, max, ne, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { definePreparedQuery } from '../../db/query_helpers.ts';
import { createNotFoundError } from '../../http/api_error.ts';
import { getNewestFirstBounds, toPage, type Page, type PageQuery } from '../../http/pagination.ts';
import { publishEvent } from '../../realtime/events.ts';
import { matchVisibleTo } from '../friends/friend_conditions.ts';
import { toUserSummary, userSummaryColumns } from '../users/user_summary.ts';
import { users } from '../users/user_tables.ts';
import { isSeen, isVisibleStory } from './post_conditions.ts';
import { postsChangedEvent } from './post_events.ts';
import { getPost } from './post_queries.ts';
import type { StoryAuthor, StoryView } from './post_schemas.ts';
import { assertOwnPost } from './post_service.ts';
import { posts, storyViews } from './post_tables.ts';

const MAX_AUTHOR_COUNT = 100;

const hasUnseenStory = sql<boolean>`bool_or(not ${isSeen})`.as('has_unseen_story');

const prepareAuthorQuery = definePreparedQuery((database) =>
  database
    .select({ ...userSummaryColumns, hasUnseenStory })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.userId))
    .where(isVisibleStory)
    .groupBy(users.id)
    .orderBy(
      desc(eq(users.id, sql.placeholder('viewerId'))),
      desc(hasUnseenStory),
      desc(max(posts.createdAt)),
      users.id,
    )
    .limit(MAX_AUTHOR_COUNT)
    .prepare('story_authors'),
);

const prepareViewQuery = definePreparedQuery((database) =>
  database
    .select({ id: storyViews.id, viewedAt: storyViews.viewedAt, viewer: userSummaryColumns })
    .from(storyViews)
    .innerJoin(users, eq(users.id, storyViews.viewerId))
    .where(
      and(
        eq(storyViews.postId, sql.placeholder('postId')),
        lt(storyViews.id, sql.placeholder('beforeId')),
        ne(users.id, sql.placeholder('authorId')),
        matchVisibleTo(sql.placeholder('authorId')),
      ),
    )
    .orderBy(desc(storyViews.id))
    .limit(sql.placeholder('rowLimit'))
    .prepare('story_views'),
);

/** The stories bar: the viewer first, then friends with an unseen story, each group newest first. */
export async function listStoryAuthors(context: AppContext, viewerId: string): Promise<StoryAuthor[]> {
  const rows = await prepareAuthorQuery(context.database).execute({ viewerId, now: context.clock.getNow() });
  return rows.map((row) => ({ ...toUserSummary(context, viewerId, row), hasUnseenStory: row.hasUnseenStory }));
}

/** The author's own view is recorded for their ring, and is left out of the count and the list. */
export async function recordStoryView(context: AppContext, viewerId: string, postId: string): Promise<void> {
  const post = await getPost(context, viewerId, postId);
  if (post.kind !== 'story') throw createNotFoundError('Story', postId);
  if (post.isSeen) return;
  await context.database
    .insert(storyViews)
    .values({ postId, viewerId, viewedAt: context.clock.getNow() })
    .onConflictDoNothing();
  await publishEvent(context, postsChangedEvent, [post.userId], {});
}

export async function listStoryViews(
  context: AppContext,
  authorId: string,
  postId: string,
  query: PageQuery,
): Promise<Page<StoryView>> {
  await assertOwnPost(context, authorId, postId);
  const rows = await prepareViewQuery(context.database).execute({ authorId, postId, ...getNewestFirstBounds(query) });
  const views = rows.map((row) => ({ ...row, viewer: toUserSummary(context, authorId, row.viewer) }));
  return toPage(views, query.limit);
}
