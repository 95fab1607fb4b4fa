import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Rail } from '@/components/layout/rail';
import { Section } from '@/components/layout/section';
import { Column } from '@/components/layout/stacks';
import { isOrderCompleted, summarizeLines } from '@/components/orders/order_labels';
import { AppText } from '@/components/visuals/app_text';
import { IconBadge } from '@/components/visuals/icon_badge';
import { Picture } from '@/components/visuals/picture';
import { RADII, SPACING } from '@/constants/layout';
import { useListOrdersQuery, type Order, type VenueType } from '@/generated/api';
import { useCartActions } from '@/hooks/use_cart_actions';
import { useTheme } from '@/hooks/use_theme';
import { getVenueIllustration } from '@/utils/cuisine_illustrations';

/** The latest completed order at each venue of `type`. */
function selectRepeatableOrders(orders: Order[], type: VenueType): Order[] {
  const completedOrders = orders.filter((order) => isOrderCompleted(order) && order.venue.type === type);
  return completedOrders.filter((order) => order === completedOrders.find(({ venueId }) => venueId === order.venueId));
}

export function ReorderRail({ type }: { type: VenueType }): ReactElement | null {
  const { colors } = useTheme();
  const { repeatOrder } = useCartActions();
  const orders = selectRepeatableOrders(useListOrdersQuery({}).data?.items ?? [], type);
  if (orders.length === 0) return null;

  return (
    <Section title="Order again">
      <Rail>
        {orders.map((order) => (
          <Touchable
            key={order.id}
            label={`Order again from ${order.venue.name}`}
            style={[styles.card, { backgroundColor: colors.fill }]}
            onPress={() => repeatOrder(order)}
          >
            <Picture
              url={order.venue.coverThumbnailUrl}
              illustration={getVenueIllustration(order.venue)}
              style={styles.picture}
            />
            <Column gap="xxs" isFlexible>
              <AppText variant="rowTitle" numberOfLines={1}>
                {order.venue.name}
              </AppText>
              <AppText variant="caption" numberOfLines={1}>
                {summarizeLines(order.items)}
              </AppText>
            </Column>
            <IconBadge icon="repeat" size={32} />
          </Touchable>
        ))}
      </Rail>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    width: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADII.card,
  },
  picture: { width: 52, height: 52, borderRadius: RADII.tile },
});
