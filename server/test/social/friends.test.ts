import { describe, expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { createFriend } from '../support/friend_factories.ts';
import { uploadPhoto } from '../support/media_factories.ts';
import { listIds, showOnMap } from '../support/post_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, signIn } from '../support/user_factories.ts';
import { createIsolatedPosition } from '../support/venue_factories.ts';

const server = await startTestServer();

async function createRequest() {
  const [sender, recipient] = [await createUser(server, { name: 'Grace' }), await createUser(server)];
  await getBody(sender.post('/friend-requests', { userId: recipient.id }));
  return { sender, recipient };
}

async function getRelationship(viewer, user) {
  return (await getBody(viewer.get(`/users/${user.id}`))).relationship;
}

describe('a friend request', () => {
  it('is incoming for its recipient and outgoing for its sender', async () => {
    const { sender, recipient } = await createRequest();
    expect(await listIds(recipient, '/friend-requests')).toEqual([sender.id]);
    expect(await listIds(sender, '/friend-requests', { direction: 'outgoing' })).toEqual([recipient.id]);
  });

  it('makes both users friends when it is accepted', async () => {
    const { sender, recipient } = await createRequest();
    await getBody(recipient.post(`/friend-requests/${sender.id}/accept`));
    expect([await listIds(sender, '/friends'), await listIds(recipient, '/friends')]).toEqual([
      [recipient.id],
      [sender.id],
    ]);
  });

  it('cannot be accepted by its sender', async () => {
    const { sender, recipient } = await createRequest();
    expect((await sender.post(`/friend-requests/${recipient.id}/accept`)).status).toBe(404);
  });

  it('can be declined', async () => {
    const { sender, recipient } = await createRequest();
    await getBody(recipient.delete(`/friend-requests/${sender.id}`));
    expect(await getRelationship(sender, recipient)).toBe('none');
  });

  it('can be withdrawn', async () => {
    const { sender, recipient } = await createRequest();
    await getBody(sender.delete(`/friend-requests/${recipient.id}`));
    expect((await recipient.post(`/friend-requests/${sender.id}/accept`)).status).toBe(404);
  });

  it('makes one friendship with a request that crosses it', async () => {
    const [first, second] = [await createUser(server), await createUser(server)];
    await Promise.all([
      getBody(first.post('/friend-requests', { userId: second.id })),
      getBody(second.post('/friend-requests', { userId: first.id })),
    ]);
    expect(await listIds(first, '/friends')).toEqual([second.id]);
  });

  it('cannot be sent to oneself', async () => {
    const user = await createUser(server);
    expect((await user.post('/friend-requests', { userId: user.id })).body.errors).toMatchObject([{ field: 'userId' }]);
  });

  it("reaches the recipient's socket", async () => {
    const [sender, recipient] = [await createUser(server), await createUser(server)];
    const socket = await recipient.openSocket();
    await getBody(sender.post('/friend-requests', { userId: recipient.id }));
    expect(await socket.waitForFrame('friends.changed')).toEqual({});
  });

  it('notifies once when it is withdrawn and repeated', async () => {
    const { sender, recipient } = await createRequest();
    await getBody(sender.delete(`/friend-requests/${recipient.id}`));
    await getBody(sender.post('/friend-requests', { userId: recipient.id }));
    expect((await getBody(recipient.get('/notifications'))).items).toMatchObject([
      { body: 'Grace wants to be your friend.' },
    ]);
  });
});

describe('the friend list', () => {
  it('pages by name', async () => {
    const user = await createUser(server);
    for (const name of ['Zoe', 'émile', 'Bea']) await createFriend(server, user, { name });
    const firstPage = await getBody(user.get('/friends', { limit: 2 }));
    const secondPage = await getBody(user.get('/friends', { limit: 2, cursor: firstPage.nextCursor }));
    expect([...firstPage.items, ...secondPage.items].map(({ name }) => name)).toEqual(['Bea', 'émile', 'Zoe']);
  });

  it('loses a removed friend on both sides', async () => {
    const user = await createUser(server);
    const friend = await createFriend(server, user);
    await getBody(user.delete(`/friends/${friend.id}`));
    expect(await listIds(friend, '/friends')).toEqual([]);
  });
});

describe('a block', () => {
  async function createBlock() {
    const blocker = await createUser(server);
    const blocked = await createFriend(server, blocker);
    await getBody(blocker.put(`/blocks/${blocked.id}`));
    return { blocker, blocked };
  }

  it('refuses a new request as if the user did not exist', async () => {
    const { blocker, blocked } = await createBlock();
    expect((await blocked.post('/friend-requests', { userId: blocker.id })).status).toBe(404);
  });

  it('is listed for its author only', async () => {
    const { blocker, blocked } = await createBlock();
    expect([await listIds(blocker, '/blocks'), await listIds(blocked, '/blocks')]).toEqual([[blocked.id], []]);
  });

  it('lists no avatar, since its file is no longer served', async () => {
    const { blocker, blocked } = await createBlock();
    await getBody(blocked.patch('/me', { avatarMediaId: (await uploadPhoto(blocked)).id }));
    expect((await getBody(blocker.get('/blocks'))).items).toMatchObject([{ avatarUrl: null }]);
  });

  it('cannot be lifted by the blocked user', async () => {
    const { blocker, blocked } = await createBlock();
    await getBody(blocked.put(`/blocks/${blocker.id}`));
    await getBody(blocked.delete(`/blocks/${blocker.id}`));
    expect((await blocked.get(`/users/${blocker.id}`)).status).toBe(404);
  });

  it('leaves strangers when it is lifted', async () => {
    const { blocker, blocked } = await createBlock();
    await getBody(blocker.delete(`/blocks/${blocked.id}`));
    expect(await getRelationship(blocked, blocker)).toBe('none');
  });
});

describe('people search', () => {
  it('puts the exact username first, however it is typed', async () => {
    const longerMatch = await createUser(server, { name: 'Aaron', username: 'quill_pen' });
    const exactMatch = await createUser(server, { name: 'Zed', username: 'quill' });
    expect(await listIds(await createUser(server), '/users/search', { query: ' @Quill ' })).toEqual([
      exactMatch.id,
      longerMatch.id,
    ]);
  });

  it('finds a name without its accents', async () => {
    const user = await createUser(server, { name: 'Íñigo Núñez' });
    expect(await listIds(await createUser(server), '/users/search', { query: 'inigo nunez' })).toEqual([user.id]);
  });

  it('leaves out an account that has not finished onboarding', async () => {
    await signIn(server, 'Wilhelmina');
    expect(await listIds(await createUser(server), '/users/search', { query: 'Wilhelmina' })).toEqual([]);
  });
});

describe('suggestions', () => {
  it('are the referrer, invitees, friends of friends and people nearby, in that order', async () => {
    const position = createIsolatedPosition();
    const neighbor = await createUser(server);
    const referrer = await createUser(server);
    const user = await createUser(server, { referredBy: referrer.id });
    const indirectFriend = await createFriend(server, await createFriend(server, user));
    const invitee = await createUser(server, { referredBy: user.id });
    await showOnMap(neighbor, position);
    await getBody(user.post('/addresses', { label: 'Home', line: '7 Elm Road', ...position }));

    expect((await getBody(user.get('/friend-suggestions'))).items).toMatchObject([
      { id: referrer.id, reason: 'referrer' },
      { id: invitee.id, reason: 'invitee' },
      { id: indirectFriend.id, reason: 'mutual_friends' },
      { id: neighbor.id, reason: 'nearby' },
    ]);
  });
});
