import { getBody } from './api_client.ts';
import { createUser } from './user_factories.ts';

export async function makeFriends(firstUser, secondUser) {
  await getBody(firstUser.post('/friend-requests', { userId: secondUser.id }));
  await getBody(secondUser.post(`/friend-requests/${firstUser.id}/accept`));
}

/** Creates an accepted friend of `user`. */
export async function createFriend(server, user, columns = {}) {
  const friend = await createUser(server, columns);
  await makeFriends(user, friend);
  return friend;
}
