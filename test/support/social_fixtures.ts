// Friends and photos made through the API, for the phone tests and the end-to-end tests.
import { Buffer } from 'node:buffer';
import sharp from 'sharp';
import { createUser } from './api_fixtures';

export async function makeFriends(firstUser, secondUser) {
  await firstUser.api.post('/friend-requests', { userId: secondUser.id });
  await secondUser.api.post(`/friend-requests/${firstUser.id}/accept`);
}

export async function createFriend(serverUrl, user, name = 'Grace Hopper') {
  const friend = await createUser(serverUrl, { name });
  await makeFriends(user, friend);
  return friend;
}

export function createPhotoBytes() {
  return sharp({ create: { width: 60, height: 40, channels: 3, background: 'orange' } })
    .jpeg()
    .toBuffer();
}

/** Encoded by hand, because the phone presets replace `FormData` with React Native's. */
export function createMultipartRequest(bytes, fieldName = 'file') {
  const partHeader = `--boundary\r\nContent-Disposition: form-data; name="${fieldName}"; filename="upload"\r\n\r\n`;
  return {
    method: 'POST',
    data: Buffer.concat([Buffer.from(partHeader), bytes, Buffer.from('\r\n--boundary--')]),
    headers: { 'Content-Type': 'multipart/form-data; boundary=boundary' },
  };
}

export async function uploadPhoto(user, bytes) {
  return user.api.request({ url: '/media', ...createMultipartRequest(bytes ?? (await createPhotoBytes())) });
}
