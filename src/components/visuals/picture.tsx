import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ILLUSTRATIONS, type IllustrationName } from '@/constants/illustrations';
import { PASTEL_GRADIENT_NAMES } from '@/constants/theme';
import { useTheme } from '@/hooks/use_theme';
import { pickByKey } from '@/utils/text';

interface PictureProps {
  url: string | null;
  /** Shown on a pastel ground when there is no photo. */
  illustration?: IllustrationName;
  style: StyleProp<ViewStyle>;
  /** Pills and buttons that lie over the picture. */
  children?: ReactNode;
}

/** The photo of a venue or dish. It is decorative, because its name is always beside it. */
export function Picture({ url, illustration = 'plate', style, children }: PictureProps): ReactElement {
  const { colors, gradients } = useTheme();
  const [pastelColor] = gradients[pickByKey(PASTEL_GRADIENT_NAMES, illustration)];
  return (
    <View style={[styles.frame, { backgroundColor: url ? colors.skeleton : pastelColor }, style]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.center]}>
        {url ? (
          <Image source={url} recyclingKey={url} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        ) : (
          <Image
            source={ILLUSTRATIONS[illustration]}
            accessibilityLabel=""
            contentFit="contain"
            style={styles.illustration}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  center: { alignItems: 'center', justifyContent: 'center' },
  illustration: { width: '52%', height: '52%', maxWidth: 128 },
});
