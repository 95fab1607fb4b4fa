import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Illustration } from '@/components/visuals/illustration';
import { Logo } from '@/components/visuals/logo';
import type { IllustrationName } from '@/constants/illustrations';
import { RADII, SUBTLE_SHADOW } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';

const DISHES: IllustrationName[] = [
  'steamingBowl',
  'avocado',
  'pizza',
  'hotBeverage',
  'sushi',
  'croissant',
  'hamburger',
  'dumpling',
  'taco',
  'shortcake',
];

/** Plates around a table, with the logo in the middle. */
export function FoodCollage({ size }: { size: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.center, { width: size, height: size }]}>
      <View style={[styles.table, { width: size * 0.76, height: size * 0.76 }]} />
      {DISHES.map((dish, index) => {
        const angle = (index / DISHES.length) * 2 * Math.PI;
        const plateSize = size * (index % 2 === 0 ? 0.25 : 0.17);
        const transform = [
          { translateX: Math.sin(angle) * size * 0.38 },
          { translateY: -Math.cos(angle) * size * 0.38 },
        ];
        return (
          <Illustration
            key={dish}
            name={dish}
            size={plateSize * 0.64}
            style={[styles.center, styles.plate, { width: plateSize, height: plateSize, transform }]}
          />
        );
      })}
      <Logo size={size * 0.28} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  center: { alignItems: 'center', justifyContent: 'center' },
  table: { position: 'absolute', borderRadius: RADII.full, backgroundColor: colors.brand, opacity: 0.14 },
  plate: { position: 'absolute', borderRadius: RADII.full, backgroundColor: colors.raised, boxShadow: SUBTLE_SHADOW },
}));
