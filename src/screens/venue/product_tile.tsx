import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stepper } from '@/components/controls/stepper';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/visuals/app_text';
import { Picture } from '@/components/visuals/picture';
import { RADII, SPACING, SUBTLE_SHADOW } from '@/constants/layout';
import { useMenuCart } from '@/hooks/use_menu_cart';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { createThemedStyles } from '@/hooks/use_theme';
import { MAX_LINE_QUANTITY } from '@/store/cart_slice';
import { AddItemButton, type MenuItemViewProps } from './add_item_button';

export function ProductTile({ venue, item, onOpen }: MenuItemViewProps): ReactElement {
  const styles = useStyles();
  const price = useMoneyFormatter()(item.price);
  const { quantity, setQuantity } = useMenuCart(venue, item.id);

  return (
    <View>
      <Touchable label={`${item.name}, ${price}`} feedback="dim" style={styles.tile} onPress={onOpen}>
        <Picture
          url={item.photoThumbnailUrl}
          illustration="shoppingBags"
          style={[styles.photo, !item.available && styles.soldOut]}
        />
        <AppText variant="rowTitle" isTabular>
          {price}
        </AppText>
        <AppText variant="secondary" color="text" numberOfLines={2}>
          {item.name}
        </AppText>
        {item.description ? (
          <AppText variant="caption" numberOfLines={1}>
            {item.description}
          </AppText>
        ) : null}
      </Touchable>
      <View style={styles.photoOverlay}>
        {quantity > 0 && item.options.length === 0 ? (
          <View style={styles.stepper}>
            <Stepper label={item.name} value={quantity} min={0} max={MAX_LINE_QUANTITY} onChange={setQuantity} />
          </View>
        ) : (
          <AddItemButton venue={venue} item={item} onOpen={onOpen} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { borderRadius: RADII.card },
  photo: { aspectRatio: 1, marginBottom: SPACING.xs, borderRadius: RADII.card },
  soldOut: { opacity: 0.45 },
  photoOverlay: {
    position: 'absolute',
    width: '100%',
    aspectRatio: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  stepper: {
    alignSelf: 'center',
    marginBottom: SPACING.xxs,
    borderRadius: RADII.full,
    backgroundColor: colors.raised,
    boxShadow: SUBTLE_SHADOW,
  },
}));
