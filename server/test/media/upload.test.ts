import { readdir, readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { getMediaDirectory } from '../../dev/dev_database.ts';
import { generateVideo } from '../../dev/fixtures/video_generator.ts';
import { getBody } from '../support/api_client.ts';
import { createImage, downloadFile, getFileStatus, requestUpload } from '../support/media_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';

const MB = 1024 * 1024;
const GPS_POSITION = '+51.5007-000.1246/';

const server = await startTestServer();

async function uploadFile(bytes, options) {
  return getBody(requestUpload(await createUser(server), bytes, options));
}

async function listStoredFiles() {
  const entries = await readdir(getMediaDirectory(server.databaseUrl), { recursive: true, withFileTypes: true }).catch(
    () => [],
  );
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

function createNoise() {
  return sharp({ create: { width: 300, height: 300, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 30 } } });
}

async function truncateFile(pendingBytes) {
  const bytes = await pendingBytes;
  return bytes.subarray(0, bytes.length * 0.6);
}

async function padFile(pendingBytes, size) {
  return Buffer.concat([await pendingBytes], size);
}

describe('a photo', () => {
  it.each(['jpeg', 'png', 'webp'])('is accepted as %s, whatever its file name', async (format) => {
    const photo = await uploadFile(await createImage().toFormat(format).toBuffer(), { filename: 'notes.txt' });
    expect(photo).toMatchObject({ mediaType: 'photo', width: 60, height: 40, thumbhash: expect.any(String) });
  });

  it.each(['b-w', 'cmyk'])('is accepted in the colour space %s', async (colorSpace) => {
    expect((await uploadFile(await createImage().toColourspace(colorSpace).jpeg().toBuffer())).width).toBe(60);
  });

  it('is accepted as HEIC', async () => {
    const photo = await uploadFile(await readFile(new URL('orange_96x64.heic', import.meta.url)));
    expect(photo).toMatchObject({ mediaType: 'photo', width: 96, height: 64 });
  });

  it('is turned upright', async () => {
    const photo = await uploadFile(await createImage(60, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer());
    expect(await sharp(await downloadFile(photo.url)).metadata()).toMatchObject({ width: 40, height: 60 });
  });

  it.each([
    ['url', 2048],
    ['thumbnailUrl', 640],
  ])('has a %s that is %i pixels wide', async (urlField, expectedWidth) => {
    const photo = await uploadFile(await createImage(4000, 3000).jpeg().toBuffer());
    expect((await sharp(await downloadFile(photo[urlField])).metadata()).width).toBe(expectedWidth);
  });

  it.each(['url', 'thumbnailUrl'])('holds no GPS data at its %s', async (urlField) => {
    const original = await createImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
      .jpeg()
      .toBuffer();
    const served = await downloadFile((await uploadFile(original))[urlField]);
    expect((await sharp(original).metadata()).exif).toBeDefined();
    expect((await sharp(served).metadata()).exif).toBeUndefined();
  });
});

describe('a video', () => {
  it.each([
    ['mp4', 'video/mp4'],
    ['mov', 'video/mp4'],
    ['webm', 'video/webm'],
  ])('in %s is served as %s', async (container, expectedType) => {
    const video = await uploadFile(await generateVideo({ container }));
    expect((await fetch(video.url, { method: 'HEAD' })).headers.get('content-type')).toBe(expectedType);
  });

  it('is accepted at exactly 60 seconds', async () => {
    expect(await uploadFile(await generateVideo({ seconds: 60 }))).toMatchObject({
      width: 360,
      height: 640,
      durationSeconds: 60,
    });
  });

  it.each([
    ['mov', '©xyz'],
    ['mp4', '©xyz'],
    ['webm', 'LOCATION'],
  ])('in %s loses its GPS tag %s', async (container, tagName) => {
    const original = await generateVideo({ container, tags: { raw: { [tagName]: GPS_POSITION } } });
    const served = await downloadFile((await uploadFile(original)).url);
    expect([original.includes(GPS_POSITION), served.includes(GPS_POSITION)]).toEqual([true, false]);
  });

  it('answers a Range request with that part', async () => {
    const response = await fetch((await uploadFile(await generateVideo())).url, { headers: { Range: 'bytes=4-7' } });
    expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
  });

  it('refuses a range past its end', async () => {
    const response = await fetch((await uploadFile(await generateVideo())).url, {
      headers: { Range: 'bytes=9000000-' },
    });
    expect((await response.json()).code).toBe('range_not_satisfiable');
  });

  it('gets a thumbnail from its poster frame', async () => {
    const user = await createUser(server);
    const video = await getBody(requestUpload(user, await generateVideo()));
    const { thumbnailUrl } = await getBody(
      requestUpload(user, await createImage().jpeg().toBuffer(), { path: `/media/${video.id}/poster` }),
    );
    expect(await getFileStatus(thumbnailUrl)).toBe(200);
  });

  it('takes no poster frame from another user', async () => {
    const path = `/media/${(await uploadFile(await generateVideo())).id}/poster`;
    expect(
      (await requestUpload(await createUser(server), await createImage().jpeg().toBuffer(), { path })).status,
    ).toBe(404);
  });

  it('is refused for a purpose that needs a photo', async () => {
    expect((await requestUpload(await createUser(server), await generateVideo(), { purpose: 'avatar' })).status).toBe(
      415,
    );
  });
});

describe('a refused upload', () => {
  it.each([
    ['an empty file', 415, 'file_type_unsupported', () => Buffer.alloc(0)],
    ['text named as a photo', 415, 'file_type_unsupported', () => Buffer.from('Shopping list')],
    [
      'an SVG',
      415,
      'file_type_unsupported',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ['a truncated JPEG', 422, 'file_damaged', () => truncateFile(createNoise().jpeg().toBuffer())],
    ['a truncated PNG', 422, 'file_damaged', () => truncateFile(createNoise().png().toBuffer())],
    ['a truncated WebP', 422, 'file_damaged', () => truncateFile(createNoise().webp().toBuffer())],
    ['a truncated MP4', 422, 'file_damaged', () => truncateFile(generateVideo())],
    ['a truncated MOV', 422, 'file_damaged', () => truncateFile(generateVideo({ container: 'mov' }))],
    ['a truncated WebM', 422, 'file_damaged', () => truncateFile(generateVideo({ container: 'webm' }))],
    ['a 61-second video', 413, 'video_too_long', () => generateVideo({ seconds: 61 })],
    ['a video over 50 MB', 413, 'file_too_large', () => padFile(generateVideo(), 50 * MB + 1)],
    ['a photo over 25 MB', 413, 'file_too_large', () => padFile(createImage().jpeg().toBuffer(), 25 * MB + 1)],
    [
      'a photo over 110 megapixels',
      413,
      'photo_too_large',
      () => createImage(11_000, 10_001).jpeg({ optimiseCoding: false }).toBuffer(),
    ],
  ])('of %s is a %i %s and leaves nothing on disk', async (_description, status, code, createBytes) => {
    const filesBefore = await listStoredFiles();
    const { body } = await requestUpload(await createUser(server), await createBytes(), { filename: 'photo.jpg' });
    expect(body).toMatchObject({ status, code, errors: [{ field: 'file' }] });
    expect(await listStoredFiles()).toEqual(filesBefore);
  });

  it('names the field when the request has no file', async () => {
    expect((await (await createUser(server)).post('/media', {})).body.errors).toMatchObject([{ field: 'file' }]);
  });
});
