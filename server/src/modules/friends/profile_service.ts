import { and, desc, eq, isNotNull, ne, or, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { definePreparedQuery } from '../../db/query_helpers.ts';
import { matchSearchText } from '../../db/text_search.ts';
import { createNotFoundError } from '../../http/api_error.ts';
import { posts } from '../posts/post_tables.ts';
import { users } from '../users/user_tables.ts';
import { matchFriendOf, matchVisibleTo } from './friend_conditions.ts';
import type { Person, PersonSearch, Profile } from './friend_schemas.ts';
import { personColumns, toPerson } from './person_columns.ts';

const viewerId = sql.placeholder('viewerId');
const userId = sql.placeholder('userId');
const query = sql.placeholder('query');
const isExactUsername = sql`${users.username} = lower(${query})`;

const prepareProfileQuery = definePreparedQuery((database) =>
  database
    .select({
      ...personColumns,
      bio: users.bio,
      level: users.level,
      friendCount: database.$count(users, matchFriendOf(userId)),
      postCount: database.$count(posts, and(eq(posts.userId, userId), eq(posts.kind, 'gallery'))),
    })
    .from(users)
    .where(and(eq(users.id, userId), matchVisibleTo(viewerId)))
    .prepare('public_profile'),
);

const prepareSearchQuery = definePreparedQuery((database) =>
  database
    .select(personColumns)
    .from(users)
    .where(
      and(
        matchSearchText(users.searchText, query),
        // Until onboarding is finished, the name is Google's and not one that the user chose to publish.
        or(isNotNull(users.phone), isExactUsername),
        ne(users.id, viewerId),
        matchVisibleTo(viewerId),
      ),
    )
    .orderBy(desc(isExactUsername), desc(sql`starts_with(${users.username}, lower(${query}))`), users.searchText)
    .limit(sql.placeholder('limit'))
    .prepare('people_search'),
);

export async function getProfile(context: AppContext, viewerId: string, userId: string): Promise<Profile> {
  const [row] = await prepareProfileQuery(context.database).execute({ viewerId, userId });
  if (!row) throw createNotFoundError('User', userId);
  return { ...row, ...toPerson(context, viewerId, row) };
}

export async function searchPeople(context: AppContext, viewerId: string, search: PersonSearch): Promise<Person[]> {
  const rows = await prepareSearchQuery(context.database).execute({ ...search, viewerId });
  return rows.map((row) => toPerson(context, viewerId, row));
}
