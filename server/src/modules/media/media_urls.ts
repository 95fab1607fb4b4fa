import { createHmac, timingSafeEqual } from 'node:crypto';
import { getUnixTime } from 'date-fns';
import type { AppConfig } from '../../context/app_config.ts';
import type { AppContext } from '../../context/app_context.ts';
import { extendRow } from '../../db/query_helpers.ts';
import type { MediaVariant } from '../../providers/media_storage.ts';
import type { Media, MediaSignature } from './media_schemas.ts';
import { media, type MediaRow } from './media_tables.ts';

/** A signed URL changes once per period, so that image caches work, and outlives its period by another. */
export const URL_PERIOD_SECONDS = 3_600;

function createSignature(config: AppConfig, mediaId: string, viewerId: string, expires: string): string {
  return createHmac('sha256', config.signingSecret)
    .update(`media:${mediaId}:${viewerId}:${expires}`)
    .digest('base64url');
}

function createSignedQuery({ config, clock }: AppContext, viewerId: string, mediaId: string): string {
  const periodIndex = Math.floor(getUnixTime(clock.getNow()) / URL_PERIOD_SECONDS);
  const expires = String((periodIndex + 2) * URL_PERIOD_SECONDS);
  return `viewer=${viewerId}&expires=${expires}&signature=${createSignature(config, mediaId, viewerId, expires)}`;
}

/** The URL of a menu or venue photo, which anyone may load. */
export function getPublicMediaUrl(config: AppConfig, mediaId: string | null, variant: MediaVariant): string | null {
  return mediaId && `${config.publicUrl}/media/${mediaId}/${variant}`;
}

/** A URL that identifies `viewerId`. It grants nothing by itself: each request is authorised for that viewer. */
export function getSignedMediaUrl(
  context: AppContext,
  viewerId: string,
  mediaId: string | null,
  variant: MediaVariant,
): string | null {
  return (
    mediaId && `${getPublicMediaUrl(context.config, mediaId, variant)}?${createSignedQuery(context, viewerId, mediaId)}`
  );
}

/** The viewer of a signed URL, unless the signature is absent, wrong or expired. */
export function findSignedViewerId(
  { config, clock }: AppContext,
  mediaId: string,
  { viewer = '', expires = '', signature = '' }: MediaSignature,
): string | undefined {
  const expectedBytes = Buffer.from(createSignature(config, mediaId, viewer, expires));
  const actualBytes = Buffer.from(signature);
  const isAuthentic = actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
  return isAuthentic && Number(expires) > getUnixTime(clock.getNow()) ? viewer : undefined;
}

export const mediaColumns = {
  id: media.id,
  mediaType: media.mediaType,
  width: media.width,
  height: media.height,
  durationSeconds: media.durationSeconds,
  thumbhash: media.thumbhash,
};
export type MediaColumns = Pick<MediaRow, keyof typeof mediaColumns>;

export function toMedia(context: AppContext, viewerId: string, row: MediaColumns): Media {
  const signedQuery = createSignedQuery(context, viewerId, row.id);
  const getUrl = (variant: MediaVariant): string =>
    `${getPublicMediaUrl(context.config, row.id, variant)}?${signedQuery}`;
  return extendRow(row, { url: getUrl('full'), thumbnailUrl: row.thumbhash === null ? null : getUrl('thumbnail') });
}
