import { createAvatar } from '@dicebear/core';
import * as notionists from '@dicebear/notionists';
import { addYears } from 'date-fns';
import { computeDestinationPoint } from 'geolib';
import { friendships } from '../../src/modules/friends/friend_tables.ts';
import { sendFriendRequest, toPair } from '../../src/modules/friends/friendship_service.ts';
import { updateMapPosition } from '../../src/modules/nearby/nearby_service.ts';
import { mapPositions } from '../../src/modules/nearby/nearby_tables.ts';
import { updateUser } from '../../src/modules/users/user_service.ts';
import type { DevContext } from '../dev_context.ts';
import { CITY_CENTER, type AccountKey, type SeededAccounts } from './seed_accounts.ts';
import { seedUpload } from './seed_photos.ts';

const AVATAR_COLORS = ['ffd9b8', 'ffe9a8', 'c5ead9', 'fccfd8', 'cfdefa', 'e0d2f8'];

const HAIR_BY_ACCOUNT: Partial<Record<string, notionists.Options['hair']>> = {
  customer: ['variant47'],
  friend: ['variant33'],
  priya: ['variant37'],
  kenji: ['variant21'],
  agent: ['variant45'],
  courier: ['variant27'],
};

const FRIENDS_BY_ACCOUNT: [AccountKey, AccountKey[]][] = [
  ['customer', ['friend', 'priya', 'jonas', 'amara']],
  ['friend', ['priya', 'jonas', 'lucia', 'staff']],
  ['priya', ['amara', 'noor']],
];

const PENDING_REQUESTS: [from: AccountKey, to: AccountKey][] = [
  ['kenji', 'customer'],
  ['noor', 'customer'],
  ['amara', 'friend'],
];

/** Lucía and Noor share a cell. */
const MAP_SPOTS: [AccountKey, distanceMeters: number, bearing: number][] = [
  ['friend', 1_100, 60],
  ['priya', 2_300, 310],
  ['kenji', 2_700, 120],
  ['lucia', 1_600, 215],
  ['noor', 1_600, 215],
  ['amara', 900, 285],
];

async function seedAvatar(context: DevContext, key: string, userId: string): Promise<void> {
  const options = {
    seed: key,
    ...(key in HAIR_BY_ACCOUNT && { hair: HAIR_BY_ACCOUNT[key] }),
    lips: ['variant03' as const],
    size: 320,
    scale: 120,
    beardProbability: 0,
    gestureProbability: 0,
    backgroundColor: AVATAR_COLORS,
  };
  const picture = Buffer.from(createAvatar(notionists, options).toString());
  await updateUser(context, userId, { avatarMediaId: await seedUpload(context, picture, userId) });
}

async function seedFriendships(context: DevContext, accounts: SeededAccounts): Promise<void> {
  const createdAt = context.clock.getNow();
  for (const [key, friendKeys] of FRIENDS_BY_ACCOUNT) {
    const requestedBy = accounts[key].id;
    const pairs = friendKeys.map((friendKey) => toPair(requestedBy, accounts[friendKey].id));
    await context.database
      .insert(friendships)
      .values(pairs.map((pair) => ({ ...pair, status: 'accepted' as const, requestedBy, createdAt })));
  }
  for (const [from, to] of PENDING_REQUESTS) await sendFriendRequest(context, accounts[from].id, accounts[to].id);
}

async function seedMapPositions(context: DevContext, accounts: SeededAccounts): Promise<void> {
  for (const [key, distanceMeters, bearing] of MAP_SPOTS) {
    const { latitude, longitude } = computeDestinationPoint(CITY_CENTER, distanceMeters, bearing);
    await updateUser(context, accounts[key].id, { mapVisible: true });
    await updateMapPosition(context, accounts[key].id, { lat: latitude, lng: longitude });
  }
  // Sample people send no updates, and would leave the map after an hour.
  await context.database.update(mapPositions).set({ expiresAt: addYears(context.clock.getNow(), 1) });
}

export async function seedSocial(context: DevContext, accounts: SeededAccounts): Promise<void> {
  await Promise.all(Object.entries(accounts).map(([key, { id }]) => seedAvatar(context, key, id)));
  await seedFriendships(context, accounts);
  await seedMapPositions(context, accounts);
}
