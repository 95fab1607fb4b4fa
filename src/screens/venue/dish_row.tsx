import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Column } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { Picture } from '@/components/visuals/picture';
import { RADII, SPACING } from '@/constants/layout';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { getVenueIllustration } from '@/utils/cuisine_illustrations';
import { AddItemButton, type MenuItemViewProps } from './add_item_button';

export function DishRow({ venue, item, onOpen }: MenuItemViewProps): ReactElement {
  const price = useMoneyFormatter()(item.price);
  return (
    <View>
      <Touchable label={`${item.name}, ${price}`} feedback="dim" style={styles.row} onPress={onOpen}>
        <Column gap="xs" isFlexible>
          <AppText variant="rowTitle" numberOfLines={2}>
            {item.name}
          </AppText>
          {item.description ? (
            <AppText variant="secondary" numberOfLines={2}>
              {item.description}
            </AppText>
          ) : null}
          <AppText variant="rowTitle" color={item.available ? 'primary' : 'secondaryText'} isTabular>
            {price}
          </AppText>
        </Column>
        <Picture
          url={item.photoThumbnailUrl}
          illustration={getVenueIllustration(venue)}
          style={[styles.photo, !item.available && styles.soldOut]}
        />
      </Touchable>
      <View style={styles.action}>
        <AddItemButton venue={venue} item={item} onOpen={onOpen} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, borderRadius: RADII.card },
  photo: { width: 104, height: 96, borderRadius: RADII.card, alignSelf: 'flex-end' },
  soldOut: { opacity: 0.45 },
  action: { position: 'absolute', right: 0, bottom: 0 },
});
