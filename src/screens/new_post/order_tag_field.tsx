import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/controls/chip';
import { RoundButton } from '@/components/controls/round_button';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stacks';
import { isOrderCompleted, summarizeLines } from '@/components/orders/order_labels';
import { Sheet } from '@/components/overlays/sheet';
import { ListRow } from '@/components/rows/list_row';
import { SettingsGroup } from '@/components/rows/settings_group';
import { SettingsRow } from '@/components/rows/settings_row';
import { EmptyState } from '@/components/states/empty_state';
import { QueryView } from '@/components/states/query_view';
import { RowsSkeleton } from '@/components/states/skeleton';
import { VenuePicture } from '@/components/venues/venue_picture';
import { IconBadge } from '@/components/visuals/icon_badge';
import { useListOrdersQuery, type Order } from '@/generated/api';
import { useAppDispatch } from '@/hooks/use_app_store';
import { useFeedback } from '@/hooks/use_feedback';
import {
  dishTagToggled,
  MAX_TAGGED_DISH_COUNT,
  orderTagged,
  postDraftChanged,
  type OrderTag,
  type PostDraft,
} from '@/store/post_draft_slice';

function OrderSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();

  function tagOrder(order: Order): void {
    dispatch(orderTagged(order));
    onClose();
  }

  function renderOrders(orders: Order[]): ReactNode {
    if (orders.length === 0)
      return (
        <EmptyState
          illustration="receipt"
          title="Nothing to tag yet"
          hint="Once an order has arrived, you can tag it here."
        />
      );
    return orders.map((order) => (
      <ListRow
        key={order.id}
        leading={<VenuePicture venue={order.venue} />}
        title={order.venue.name}
        subtitle={summarizeLines(order.items)}
        onPress={() => tagOrder(order)}
      />
    ));
  }

  return (
    <Sheet title="Tag an order" onClose={onClose}>
      <QueryView query={useListOrdersQuery({})} skeleton={<RowsSkeleton />}>
        {({ items }) => <Column gap="xs">{renderOrders(items.filter(isOrderCompleted))}</Column>}
      </QueryView>
    </Sheet>
  );
}

function TaggedDishes({ venueName, dishes }: OrderTag): ReactElement {
  const dispatch = useAppDispatch();
  const { showMessage } = useFeedback();
  const isAtLimit = dishes.filter(({ isTagged }) => isTagged).length >= MAX_TAGGED_DISH_COUNT;

  function toggleDish({ itemId, isTagged }: OrderTag['dishes'][number]): void {
    if (isAtLimit && !isTagged) showMessage(`You can tag up to ${MAX_TAGGED_DISH_COUNT} dishes.`);
    else dispatch(dishTagToggled(itemId));
  }

  return (
    <Card gap="xs">
      <ListRow
        leading={<IconBadge icon="fast-food" />}
        title={venueName}
        subtitle="Viewers can order the dishes you select."
        trailing={
          <RoundButton icon="close" label="Remove tag" onPress={() => dispatch(postDraftChanged({ orderTag: null }))} />
        }
      />
      <Row isWrapping style={styles.dishes}>
        {dishes.map((dish) => (
          <Chip
            key={dish.itemId}
            role="checkbox"
            label={dish.name}
            isSelected={dish.isTagged}
            onPress={() => toggleDish(dish)}
          />
        ))}
      </Row>
    </Card>
  );
}

export function OrderTagField({ orderTag }: Pick<PostDraft, 'orderTag'>): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  if (orderTag) return <TaggedDishes {...orderTag} />;
  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="restaurant-outline"
          title="Tag an order"
          description="Friends can order the same in one tap"
          onPress={() => setIsChoosing(true)}
        />
      </SettingsGroup>
      {isChoosing && <OrderSheet onClose={() => setIsChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ dishes: { rowGap: 0 } });
