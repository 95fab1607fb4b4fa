import type { AppContext } from '../../src/context/app_context.ts';
import type { Actor, Role } from '../../src/context/caller.ts';
import { getOnlyRow } from '../../src/db/query_helpers.ts';
import { createReadableCode } from '../../src/db/readable_code.ts';
import { users } from '../../src/modules/users/user_tables.ts';

/** The simulator's accounts. No ID token has these subjects, so nobody can sign in as one. */
export const SIMULATED_WORKERS: { googleSubject: string; name: string; username: string; roles: Role[] }[] = [
  { googleSubject: 'simulator:staff', name: 'Gus Ferreira', username: 'gus', roles: ['staff'] },
  { googleSubject: 'simulator:courier-1', name: 'Dani Kowalski', username: 'dani', roles: ['courier'] },
  { googleSubject: 'simulator:courier-2', name: 'Marcus Bell', username: 'marcus', roles: ['courier'] },
  { googleSubject: 'simulator:courier-3', name: 'Yuna Park', username: 'yuna', roles: ['courier'] },
];

/** Creates the simulator's accounts, and returns its staff member. */
export async function seedWorkers({ database, clock }: AppContext): Promise<Actor> {
  const workers = await database
    .insert(users)
    .values(
      SIMULATED_WORKERS.map((worker) => ({
        ...worker,
        referralCode: createReadableCode(8),
        createdAt: clock.getNow(),
      })),
    )
    .returning();
  return getOnlyRow(workers.filter(({ roles }) => roles.includes('staff')));
}
