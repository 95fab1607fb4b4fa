import type { AppContext } from '../../src/context/app_context.ts';
import type { Actor, Role } from '../../src/context/caller.ts';
import { createId } from '../../src/db/columns.ts';
import { createReadableCode } from '../../src/db/readable_code.ts';
import { createAddress } from '../../src/modules/addresses/address_service.ts';
import { users } from '../../src/modules/users/user_tables.ts';

interface AccountSeed {
  name: string;
  username: string;
  bio: string;
  roles?: Role[];
}

/** Each key signs in with the ID token `dev:<key>`. */
const ACCOUNT_SEEDS = {
  customer: { name: 'Maya Okafor', username: 'maya', bio: 'Will cross the river for good noodles.' },
  friend: { name: 'Theo Lindqvist', username: 'theo', bio: 'Home baker, taco loyalist, always five minutes away.' },
  staff: { name: 'Rosa Marchetti', username: 'rosa', bio: 'Third-generation pizzaiola.', roles: ['staff'] },
  courier: { name: 'Kofi Mensah', username: 'kofi', bio: 'Two wheels, no spills.', roles: ['courier'] },
  agent: { name: 'Ines Duarte', username: 'ines', bio: 'Here to put things right.', roles: ['agent'] },
  admin: { name: 'Sam Whitlock', username: 'sam', bio: 'Keeps the lights on.', roles: ['admin'] },
  priya: { name: 'Priya Raman', username: 'priya', bio: 'Ranking every dosa in town.' },
  jonas: { name: 'Jonas Becker', username: 'jonas_b', bio: 'Coffee first, opinions later.' },
  amara: { name: 'Amara Diallo', username: 'amara', bio: 'Grad student, powered by dumplings.' },
  kenji: { name: 'Kenji Sato', username: 'kenji', bio: 'I order dessert before the mains.' },
  lucia: { name: 'Lucía Herrera', username: 'lucia', bio: 'Extra salsa, please.' },
  noor: { name: 'Noor Haddad', username: 'noor', bio: 'Brunch organiser in chief.' },
} satisfies Record<string, AccountSeed>;

export type AccountKey = keyof typeof ACCOUNT_SEEDS;
export type SeededAccounts = Record<AccountKey, Actor>;

export const CITY_CENTER = { lat: 45.5202, lng: -122.6742 };

const HOME_STREETS = ['Alder Street', 'Birch Avenue', 'Juniper Lane', 'Foundry Row'];

async function seedAccount(context: AppContext, key: string, seed: AccountSeed, index: number): Promise<Actor> {
  const actor: Actor = { id: createId(), roles: seed.roles ?? [] };
  await context.database.insert(users).values({
    ...seed,
    ...actor,
    googleSubject: `dev:${key}`,
    phone: `+15035550${100 + index}`,
    referralCode: createReadableCode(8),
    createdAt: context.clock.getNow(),
  });
  await createAddress(context, actor.id, {
    label: 'Home',
    line: `${18 + index * 7} ${HOME_STREETS[index % HOME_STREETS.length]}, Apt ${index + 4}`,
    note: 'Second door on the left',
    lat: CITY_CENTER.lat + Math.sin(index) * index * 0.001,
    lng: CITY_CENTER.lng + Math.cos(index) * index * 0.0015,
  });
  return actor;
}

export async function seedAccounts(context: AppContext): Promise<SeededAccounts> {
  const entries = await Promise.all(
    Object.entries(ACCOUNT_SEEDS).map(async ([key, seed], index) => [
      key,
      await seedAccount(context, key, seed, index),
    ]),
  );
  const accounts = Object.fromEntries(entries) as SeededAccounts;
  await createAddress(context, accounts.customer.id, {
    label: 'Work',
    line: '400 Canal Street, 3rd floor',
    lat: 45.5291,
    lng: -122.6823,
  });
  return accounts;
}
