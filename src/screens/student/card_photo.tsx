import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DIALOG_WIDTH, RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/use_theme';

/** ISO/IEC 7810 ID-1, the size of a bank card. */
export const CARD_ASPECT_RATIO = 1.586;

/** A student card's photo. It is never written to the device's image cache. */
export function CardPhoto({ url }: { url: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Image
      source={url}
      accessibilityLabel="Student card"
      contentFit="contain"
      cachePolicy="none"
      style={[styles.photo, { backgroundColor: colors.skeleton }]}
    />
  );
}

const styles = StyleSheet.create({
  photo: {
    width: '100%',
    maxWidth: DIALOG_WIDTH,
    alignSelf: 'center',
    aspectRatio: CARD_ASPECT_RATIO,
    borderRadius: RADII.card,
  },
});
