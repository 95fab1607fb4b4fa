import type { AppConfig } from '../../context/app_config.ts';

export type MediaVariant = 'full' | 'thumbnail';

/** The URL of a menu or venue photo, which anyone may load. */
export function getPublicMediaUrl(config: AppConfig, mediaId: string | null, variant: MediaVariant): string | null {
  return mediaId && `${config.publicUrl}/media/${mediaId}/${variant}`;
}
