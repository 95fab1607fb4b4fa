import { getBody } from './api_client.ts';
import { uploadPhoto } from './media_factories.ts';

export async function requestPost(user, kind, fields = {}) {
  return user.post('/posts', { kind, mediaId: (await uploadPhoto(user)).id, ...fields });
}

export async function createPost(user, kind, fields = {}) {
  return getBody(user.post('/posts', { kind, mediaId: (await uploadPhoto(user)).id, ...fields }));
}

export async function listIds(user, path, query) {
  return (await getBody(user.get(path, query))).items.map(({ id }) => id);
}

export async function showOnMap(user, position) {
  await getBody(user.patch('/me', { mapVisible: true }));
  await getBody(user.put('/me/location', position));
}
