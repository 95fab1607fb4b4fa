import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Touchable } from '@/components/controls/touchable';
import { Column } from '@/components/layout/stacks';
import { APPEARANCE_BY_STATUS, formatEta } from '@/components/orders/order_labels';
import { AppText } from '@/components/visuals/app_text';
import { Illustration } from '@/components/visuals/illustration';
import { Tag } from '@/components/visuals/tag';
import { FLOATING_SHADOW, RADII, SPACING } from '@/constants/layout';
import type { Order } from '@/generated/api';
import { useNow } from '@/hooks/use_now';
import { createThemedStyles } from '@/hooks/use_theme';

export function ActiveOrderCard({ order }: { order: Order }): ReactElement {
  const styles = useStyles();
  const eta = formatEta(order, useNow());
  const { label, illustration } = APPEARANCE_BY_STATUS[order.status];
  return (
    <Touchable
      label={`Track your order from ${order.venue.name}, ${label}`}
      style={styles.card}
      onPress={() => router.push(`/orders/${order.id}`)}
    >
      <Illustration name={illustration} size={34} />
      <Column isFlexible>
        <AppText variant="rowTitle" numberOfLines={1}>
          {label}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {order.venue.name}
        </AppText>
      </Column>
      {eta !== null && <Tag label={eta} icon="time" tone="primary" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.sheet,
    backgroundColor: colors.thumb,
    boxShadow: FLOATING_SHADOW,
  },
}));
