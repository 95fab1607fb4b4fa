import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Illustration } from '@/components/visuals/illustration';
import type { IllustrationName } from '@/constants/illustrations';
import { RADII, SUBTLE_SHADOW } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';

export const MAP_PIN_SIZE = 48;

export function MapPin({ illustration }: { illustration: IllustrationName }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pin}>
      <Illustration name={illustration} size={28} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pin: {
    width: MAP_PIN_SIZE,
    height: MAP_PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.thumb,
    boxShadow: SUBTLE_SHADOW,
  },
}));
