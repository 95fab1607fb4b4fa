import { existsSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { generateVideo } from '../../dev/fixtures/video_generator.ts';
import { restoreSeedPhotos, seedPhoto } from '../../dev/seed/seed_photos.ts';
import { getBody } from '../support/api_client.ts';
import { createImage, getFileStatus, requestUpload, uploadPhoto } from '../support/media_factories.ts';
import { createPost } from '../support/post_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';

const server = await startTestServer();

function isOnDisk(mediaId) {
  return existsSync(server.context.mediaStorage.getFilePath(mediaId, 'full'));
}

describe('a private URL', () => {
  it('is refused without its signature', async () => {
    const { mediaUrl } = await createPost(await createUser(server), 'gallery');
    expect(await getFileStatus(mediaUrl.split('?')[0])).toBe(404);
  });

  it('is refused for another viewer', async () => {
    const author = await createUser(server);
    const { mediaUrl } = await createPost(author, 'gallery');
    expect(await getFileStatus(mediaUrl.replace(author.id, (await createUser(server)).id))).toBe(404);
  });

  it('is refused for another file', async () => {
    const user = await createUser(server);
    const [first, second] = [await uploadPhoto(user), await uploadPhoto(user)];
    expect(await getFileStatus(first.url.replace(first.id, second.id))).toBe(404);
  });

  it('stays the same for an hour', async () => {
    const author = await createUser(server);
    const post = await createPost(author, 'gallery');
    server.clock.advanceSeconds(3599);
    expect((await getBody(author.get(`/posts/${post.id}`))).mediaUrl).toBe(post.mediaUrl);
  });

  it('expires after two hours', async () => {
    const { mediaUrl } = await createPost(await createUser(server), 'gallery');
    server.clock.advanceSeconds(7200);
    expect(await getFileStatus(mediaUrl)).toBe(404);
  });
});

describe('an upload', () => {
  it('for a menu is not public before it is attached', async () => {
    const { url } = await uploadPhoto(await createUser(server), 'menu');
    expect(await getFileStatus(url.split('?')[0])).toBe(404);
  });

  it('cannot be attached by another user', async () => {
    const { id } = await uploadPhoto(await createUser(server));
    const { body } = await (await createUser(server)).patch('/me', { avatarMediaId: id });
    expect(body).toMatchObject({ status: 404, errors: [{ field: 'avatarMediaId' }] });
  });

  it('of a student card cannot be posted', async () => {
    const user = await createUser(server);
    const { id } = await uploadPhoto(user, 'student_card');
    expect((await user.post('/posts', { kind: 'gallery', mediaId: id })).status).toBe(400);
  });

  it('of a video cannot be an avatar', async () => {
    const user = await createUser(server);
    const { id } = await getBody(requestUpload(user, await generateVideo()));
    expect((await user.patch('/me', { avatarMediaId: id })).status).toBe(400);
  });

  it('is deleted after 24 hours unless it is attached', async () => {
    const user = await createUser(server);
    const unattached = await uploadPhoto(user);
    const post = await createPost(user, 'gallery');
    await server.advanceMinutes(24 * 60);
    expect([isOnDisk(unattached.id), isOnDisk(post.media.id)]).toEqual([false, true]);
  });

  it('is deleted when another avatar replaces it', async () => {
    const user = await createUser(server);
    const { id } = await uploadPhoto(user);
    await getBody(user.patch('/me', { avatarMediaId: id }));
    await getBody(user.patch('/me', { avatarMediaId: (await uploadPhoto(user)).id }));
    expect(isOnDisk(id)).toBe(false);
  });
});

it('restores a sample picture whose files were deleted', async () => {
  const { context } = server;
  await restoreSeedPhotos(context);
  const mediaId = await seedPhoto(context, await createImage().png().toBuffer(), (await createUser(server)).id, 'menu');
  await context.mediaStorage.deleteFiles(mediaId);
  await restoreSeedPhotos(context);
  expect(await getFileStatus(`${server.url}/media/${mediaId}/full`)).toBe(200);
});
