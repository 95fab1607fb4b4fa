import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/modules/users/user_tables.ts';
import { getBody } from '../support/api_client.ts';
import { makeFriends } from '../support/friend_factories.ts';
import { getFileStatus, uploadPhoto } from '../support/media_factories.ts';
import { createPost, showOnMap } from '../support/post_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';
import { createIsolatedPosition } from '../support/venue_factories.ts';

const PUBLIC_FIELDS = ['id', 'name', 'username', 'avatarUrl', 'bio', 'level', 'friendCount', 'postCount'];
/** The viewer's own relation to the user, and the map cell that the user chose to show. */
const VIEWER_FIELDS = ['relationship', 'reason', 'hasUnseenStory', 'lat', 'lng', 'distanceMeters'];

const server = await startTestServer();

/** Each function makes `user` appear in a response for `viewer`, and returns the path of that response. */
const EXPOSURES = Object.entries({
  profile: (_viewer, user) => `/users/${user.id}`,
  search: (_viewer, user) => `/users/search?query=${user.username}`,
  suggestions: () => '/friend-suggestions',
  async friends(viewer, user) {
    await makeFriends(viewer, user);
    return '/friends';
  },
  async requests(viewer, user) {
    await getBody(user.post('/friend-requests', { userId: viewer.id }));
    return '/friend-requests';
  },
  async gallery(_viewer, user) {
    await createPost(user, 'gallery');
    return `/users/${user.id}/posts`;
  },
  post: async (_viewer, user) => `/posts/${(await createPost(user, 'gallery')).id}`,
  async stories(viewer, user) {
    await makeFriends(viewer, user);
    await createPost(user, 'story');
    return '/stories';
  },
  async storyAuthors(viewer, user) {
    await makeFriends(viewer, user);
    await createPost(user, 'story');
    return '/story-authors';
  },
  async storyViews(viewer, user) {
    await makeFriends(viewer, user);
    const path = `/stories/${(await createPost(viewer, 'story')).id}/views`;
    await getBody(user.post(path));
    return path;
  },
  async map(_viewer, user) {
    const position = createIsolatedPosition();
    await showOnMap(user, position);
    return `/users/nearby?lat=${position.lat}&lng=${position.lng}`;
  },
});

/** Every object with the id of `user`, at any depth of the response. */
async function listOccurrences(viewer, path, user) {
  const occurrences = [];
  JSON.parse((await viewer.get(path)).text, (_key, value) => {
    if (value?.id === user.id) occurrences.push(value);
    return value;
  });
  return occurrences;
}

describe.each(EXPOSURES)('another user in the %s response', (_name, exposeUser) => {
  async function createExposure() {
    const viewer = await createUser(server);
    const user = await createUser(server, { referredBy: viewer.id });
    return { viewer, user, path: await exposeUser(viewer, user) };
  }

  it('has no field outside the public profile', async () => {
    const { viewer, user, path } = await createExposure();
    const fields = (await listOccurrences(viewer, path, user)).flatMap(Object.keys);
    expect(fields).toContain('username');
    expect([...PUBLIC_FIELDS, ...VIEWER_FIELDS]).toEqual(expect.arrayContaining(fields));
  });

  it.each([
    ['has blocked the viewer', (viewer, user) => getBody(user.put(`/blocks/${viewer.id}`))],
    ['is blocked by the viewer', (viewer, user) => getBody(viewer.put(`/blocks/${user.id}`))],
    [
      'is suspended',
      (_viewer, user) =>
        server.database.update(users).set({ suspendedAt: server.clock.getNow() }).where(eq(users.id, user.id)),
    ],
  ])('is absent when that user %s', async (_description, hideUser) => {
    const { viewer, user, path } = await createExposure();
    await hideUser(viewer, user);
    expect(await listOccurrences(viewer, path, user)).toEqual([]);
  });
});

it('withdraws an avatar from a blocked viewer', async () => {
  const [viewer, user] = [await createUser(server), await createUser(server)];
  await getBody(user.patch('/me', { avatarMediaId: (await uploadPhoto(user)).id }));
  const { avatarUrl } = await getBody(viewer.get(`/users/${user.id}`));
  const statusBefore = await getFileStatus(avatarUrl);
  await getBody(user.put(`/blocks/${viewer.id}`));
  expect([statusBefore, await getFileStatus(avatarUrl)]).toEqual([200, 404]);
});
