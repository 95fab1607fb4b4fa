import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { TransactionContext } from '../../context/transaction.ts';
import { definePreparedQuery } from '../../db/query_helpers.ts';
import { createNotFoundError } from '../../http/api_error.ts';
import { users, type UserRow } from './user_tables.ts';

const prepareUserQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('user_by_id'),
);

export async function getUserRow({ database }: AppContext, userId: string): Promise<UserRow> {
  const [user] = await prepareUserQuery(database).execute({ userId });
  if (!user) throw createNotFoundError('User', userId);
  return user;
}

/** `NO KEY UPDATE` lets concurrent transactions insert rows that reference the user without deadlocking. */
export async function lockUser({ database }: TransactionContext, userId: string): Promise<UserRow> {
  const [user] = await database.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw createNotFoundError('User', userId);
  return user;
}
