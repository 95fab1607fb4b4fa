import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaImage, type ShownImage } from './media_image';

const BLUR_RADIUS = 40;

/** Fills its dark parent with a dimmed blur of `media`, around a picture that has another shape. */
export function MediaBackdrop({ media }: { media: ShownImage }): ReactElement {
  return (
    <View style={styles.backdrop}>
      <MediaImage media={media} variant="thumbnail" blurRadius={BLUR_RADIUS} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: -BLUR_RADIUS, opacity: 0.45, pointerEvents: 'none' },
});
