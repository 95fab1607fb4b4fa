import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Column } from '@/components/layout/stacks';
import { Countdown } from '@/components/payments/countdown';
import { AppText } from '@/components/visuals/app_text';
import { Avatar } from '@/components/visuals/avatar';
import { GradientView } from '@/components/visuals/gradient_view';
import { Icon } from '@/components/visuals/icon';
import { FLOATING_SHADOW, RADII, SPACING } from '@/constants/layout';
import type { Order, SplitShare } from '@/generated/api';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { getFirstName } from '@/utils/text';

export function ShareRequestCard({ order, share }: { order: Order; share: SplitShare }): ReactElement {
  const title = `${getFirstName(order.customerName)} asks you to pay ${useMoneyFormatter()(share.amount)}`;
  return (
    <Touchable label={title} style={styles.target} onPress={() => router.push(`/orders/${order.id}`)}>
      <GradientView gradient="lilac" style={styles.card}>
        <Avatar person={order.shares?.[0]?.user ?? { name: order.customerName }} size={38} />
        <Column isFlexible>
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" numberOfLines={1}>
            {order.splitDueAt !== null && <Countdown deadline={order.splitDueAt} />}
            {` left · ${order.venue.name}`}
          </AppText>
        </Column>
        <Icon name="chevron-forward" />
      </GradientView>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: RADII.sheet, boxShadow: FLOATING_SHADOW },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md, borderRadius: RADII.sheet },
});
