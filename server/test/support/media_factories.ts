import sharp from 'sharp';
import { getBody } from './api_client.ts';

export function createImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

export function requestUpload(user, bytes, { purpose, filename = 'upload', path = '/media' } = {}) {
  return user.post(path).query({ purpose }).attach('file', bytes, filename);
}

/** Uploads a small photo, and returns its `id` and `url`. */
export async function uploadPhoto(user, purpose) {
  return getBody(requestUpload(user, await createImage().jpeg().toBuffer(), { purpose }));
}

export async function getFileStatus(url) {
  return (await fetch(url, { method: 'HEAD' })).status;
}

export async function downloadFile(url) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}
