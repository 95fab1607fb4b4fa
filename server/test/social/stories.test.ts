import { describe, expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { createFriend } from '../support/friend_factories.ts';
import { getFileStatus } from '../support/media_factories.ts';
import { createPost, listIds } from '../support/post_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';

const server = await startTestServer();

async function createStory() {
  const author = await createUser(server);
  const friend = await createFriend(server, author);
  const story = await createPost(author, 'story');
  return { author, friend, story };
}

describe('a story', () => {
  it('is visible at 23:59:59 and gone at 24:00:00, its file too, without a job', async () => {
    const { friend } = await createStory();
    server.clock.advanceSeconds(24 * 3600 - 1);
    const [{ mediaUrl }] = (await getBody(friend.get('/stories'))).items;
    expect(await getFileStatus(mediaUrl)).toBe(200);

    server.clock.advanceSeconds(1);
    expect([
      await listIds(friend, '/stories'),
      await listIds(friend, '/story-authors'),
      await getFileStatus(mediaUrl),
    ]).toEqual([[], [], 404]);
  });

  it('is hidden from a user whose request is still pending', async () => {
    const { author, story } = await createStory();
    const stranger = await createUser(server);
    await getBody(stranger.post('/friend-requests', { userId: author.id }));
    expect(await listIds(stranger, '/stories', { userId: author.id })).toEqual([]);
    expect((await stranger.get(`/posts/${story.id}`)).status).toBe(404);
  });

  it.each([
    ['removed', 'delete', 'friends'],
    ['blocked', 'put', 'blocks'],
  ])('and its file are withdrawn from a friend who is %s', async (_description, method, resource) => {
    const { author, friend, story } = await createStory();
    const { mediaUrl } = await getBody(friend.get(`/posts/${story.id}`));
    await getBody(author[method](`/${resource}/${friend.id}`));
    expect([await listIds(friend, '/stories'), await getFileStatus(mediaUrl)]).toEqual([[], 404]);
  });

  it('is not part of the gallery', async () => {
    const { author, friend } = await createStory();
    expect(await listIds(friend, `/users/${author.id}/posts`)).toEqual([]);
  });

  it('is posted once when the request is repeated', async () => {
    const { author, story } = await createStory();
    await getBody(author.post('/posts', { kind: 'story', mediaId: story.media.id }));
    expect(await listIds(author, '/stories')).toEqual([story.id]);
  });

  it("reaches a friend's socket", async () => {
    const author = await createUser(server);
    const socket = await (await createFriend(server, author)).openSocket();
    await createPost(author, 'story');
    expect(await socket.waitForFrame('posts.changed')).toEqual({});
  });

  it('is deleted with its file by its author', async () => {
    const { author, story } = await createStory();
    await getBody(author.delete(`/posts/${story.id}`));
    expect([await listIds(author, '/stories'), await getFileStatus(story.mediaUrl)]).toEqual([[], 404]);
  });

  it('cannot be deleted by a friend', async () => {
    const { friend, story } = await createStory();
    expect((await friend.delete(`/posts/${story.id}`)).status).toBe(403);
  });
});

describe('story views', () => {
  it('count each friend once, and not the author', async () => {
    const { author, friend, story } = await createStory();
    for (const viewer of [friend, friend, author]) await getBody(viewer.post(`/stories/${story.id}/views`));
    expect((await getBody(author.get(`/posts/${story.id}`))).viewCount).toBe(1);
    expect((await getBody(author.get(`/stories/${story.id}/views`))).items).toMatchObject([
      { viewer: { id: friend.id } },
    ]);
  });

  it('are not shown to a friend', async () => {
    const { friend, story } = await createStory();
    expect((await getBody(friend.get(`/posts/${story.id}`))).viewCount).toBeNull();
    expect((await friend.get(`/stories/${story.id}/views`)).status).toBe(403);
  });

  it('move a seen author behind unseen ones in the bar', async () => {
    const { author, friend: viewer } = await createStory();
    server.clock.advanceSeconds(60);
    const newerStory = await createPost(await createFriend(server, viewer), 'story');
    await getBody(viewer.post(`/stories/${newerStory.id}/views`));
    expect((await getBody(viewer.get('/story-authors'))).items).toMatchObject([
      { id: author.id, hasUnseenStory: true },
      { id: newerStory.userId, hasUnseenStory: false },
    ]);
  });
});

describe('a gallery', () => {
  it('stays visible to a stranger after 24 hours', async () => {
    const post = await createPost(await createUser(server), 'gallery');
    await server.advanceMinutes(25 * 60);
    const { items } = await getBody((await createUser(server)).get(`/users/${post.userId}/posts`));
    expect(await getFileStatus(items[0].mediaUrl)).toBe(200);
  });

  it('is counted on the profile, beside the friends', async () => {
    const { author, friend } = await createStory();
    await createFriend(server, author);
    await createPost(author, 'gallery');
    expect(await getBody(friend.get(`/users/${author.id}`))).toMatchObject({ postCount: 1, friendCount: 2 });
  });
});
