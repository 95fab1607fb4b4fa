import { and, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { definePreparedQuery } from '../../db/query_helpers.ts';
import { isActiveUser } from '../friends/friend_conditions.ts';
import { users } from './user_tables.ts';

const prepareAgentIdQuery = definePreparedQuery((database) =>
  database
    .select({ id: users.id })
    .from(users)
    // The role is a literal, so that the partial index of agents applies.
    .where(and(sql`'agent' = any(${users.roles})`, isActiveUser))
    .prepare('agent_ids'),
);

export async function listAgentIds({ database }: AppContext): Promise<string[]> {
  const agents = await prepareAgentIdQuery(database).execute();
  return agents.map(({ id }) => id);
}
