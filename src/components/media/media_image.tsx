import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** A `Media` of the API, or any picture with a URL. One without an `id` is not cached. */
export interface ShownImage {
  url: string;
  id?: string;
  thumbnailUrl?: string | null;
  thumbhash?: string | null;
}

interface MediaImageProps extends Pick<ImageProps, 'contentFit' | 'blurRadius' | 'onLoad' | 'onError'> {
  media: ShownImage;
  variant: 'full' | 'thumbnail';
}

/** Fills its parent, with the thumbhash until the file has loaded. The parent carries the label. */
export function MediaImage({ media, variant, contentFit = 'cover', ...imageProps }: MediaImageProps): ReactElement {
  const uri = variant === 'full' ? media.url : media.thumbnailUrl;
  // A signed URL changes every hour, and the file behind it never does.
  const cacheKey = media.id && `${media.id}_${variant}`;
  return (
    <View aria-hidden style={styles.frame}>
      <Image
        {...imageProps}
        source={uri ? { uri, cacheKey } : null}
        recyclingKey={cacheKey}
        cachePolicy={cacheKey ? 'disk' : 'none'}
        placeholder={media.thumbhash ? { thumbhash: media.thumbhash } : null}
        contentFit={contentFit}
        placeholderContentFit={contentFit}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

// Without pointer events a browser starts no image drag, which would cancel the parent's gestures.
const styles = StyleSheet.create({ frame: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
