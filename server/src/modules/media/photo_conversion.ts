import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { Piscina } from 'piscina';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { createFieldError } from '../../http/api_error.ts';

const MAX_MEGAPIXELS = 110;
const FULL_SIZE = 2_048;
const THUMBNAIL_SIZE = 640;
const THUMBHASH_SIZE = 32;
const WEBP_OPTIONS = { quality: 82, effort: 2 };

export interface ConvertedPhoto {
  full: Buffer;
  thumbnail: Buffer;
  thumbhash: string;
  width: number;
  height: number;
}

/** sharp cannot decode HEIC, and heic-decode blocks its thread for seconds. */
const heicDecoderPool = new Piscina<{ buffer: Uint8Array }, { width: number; height: number; data: Uint8ClampedArray }>(
  {
    filename: createRequire(import.meta.url).resolve('heic-decode'),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 10_000,
  },
);

function fitInside(image: Sharp, size: number): Sharp {
  return image.resize(size, size, { fit: 'inside', withoutEnlargement: true });
}

/** Opens an uploaded photo. The pixel limit is checked from its header, before anything is decoded. */
export async function openPhoto(path: string): Promise<Sharp> {
  const header = await sharp(path, { limitInputPixels: false }).metadata();
  if (header.width * header.height > MAX_MEGAPIXELS * 1_000_000) {
    const message = `${header.width}×${header.height} exceeds ${MAX_MEGAPIXELS} megapixels`;
    throw createFieldError('photo_too_large', 'file', message, { maxMegapixels: MAX_MEGAPIXELS });
  }
  // Some cameras write harmless irregularities, which sharp's default level would refuse.
  if (header.compression !== 'hevc') return sharp(path, { failOn: 'error' });

  const { width, height, data } = await heicDecoderPool.run({ buffer: await readFile(path) });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** Turns `image` upright and resizes it. Only pixels reach the variants, so they hold no metadata. */
export async function convertPhoto(image: Sharp): Promise<ConvertedPhoto> {
  const { data, info } = await fitInside(image.autoOrient(), FULL_SIZE).raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const openPixels = (): Sharp => sharp(data, { raw: { width, height, channels } });

  const [full, thumbnail, preview] = await Promise.all([
    openPixels().webp(WEBP_OPTIONS).toBuffer(),
    fitInside(openPixels(), THUMBNAIL_SIZE).webp(WEBP_OPTIONS).toBuffer(),
    fitInside(openPixels(), THUMBHASH_SIZE).ensureAlpha().raw().toBuffer({ resolveWithObject: true }),
  ]);
  const thumbhash = rgbaToThumbHash(preview.info.width, preview.info.height, preview.data);
  return { full, thumbnail, thumbhash: Buffer.from(thumbhash).toString('base64'), width, height };
}
