import { skipToken } from '@reduxjs/toolkit/query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/controls/button';
import { RoundButton } from '@/components/controls/round_button';
import { FloatingDock } from '@/components/layout/floating_dock';
import { Screen } from '@/components/layout/screen';
import { Column, Row } from '@/components/layout/stacks';
import { QueryView } from '@/components/states/query_view';
import { ScreenSkeleton } from '@/components/states/skeleton';
import { FLOATING_SHADOW } from '@/constants/layout';
import {
  useGetGroupOrderQuery,
  useGetMenuQuery,
  useGetVenueQuery,
  useSetGroupOrderReadinessMutation,
  type GroupOrder,
  type Venue,
} from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { useGroupCart, useOwnMember } from '@/hooks/use_group_cart';
import { useLayout } from '@/hooks/use_layout';
import { GroupCartContext } from '@/hooks/use_menu_cart';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { goBack } from '@/lib/navigation';
import { VenueMenu } from './venue_menu';

function GroupCartButtons({ groupOrder }: { groupOrder: GroupOrder }): ReactElement {
  const { id, status } = groupOrder;
  const formatMoney = useMoneyFormatter();
  const { showError } = useFeedback();
  const ownMember = useOwnMember(groupOrder);
  const [setReadiness, { isLoading }] = useSetGroupOrderReadinessMutation();
  const openCart = (): void => router.dismissTo(`/group-orders/${id}`);
  if (status !== 'open' || !ownMember?.lines.length) {
    return <Button label="Group cart" icon="people" variant="tonal" style={styles.button} onPress={openCart} />;
  }
  return (
    <Row>
      <RoundButton label="Group cart" icon="people" variant="raised" iconColor="primary" size={50} onPress={openCart} />
      <Button
        label={`I'm ready · ${formatMoney(ownMember.subtotal)}`}
        isBusy={isLoading}
        style={styles.button}
        onPress={() =>
          setReadiness({ id, body: { isReady: true } })
            .unwrap()
            .then(goBack, showError)
        }
      />
    </Row>
  );
}

function GroupMenu({ groupOrder, venue }: { groupOrder: GroupOrder; venue: Venue }): ReactElement {
  const { contentWidth } = useLayout();
  const insets = useSafeAreaInsets();
  const menuQuery = useGetMenuQuery({ id: venue.id });
  return (
    <GroupCartContext value={useGroupCart(groupOrder)}>
      <Column isFlexible>
        <VenueMenu venue={venue} menuQuery={menuQuery} width={contentWidth} />
        <FloatingDock bottomInset={insets.bottom}>
          <GroupCartButtons groupOrder={groupOrder} />
        </FloatingDock>
      </Column>
    </GroupCartContext>
  );
}

/** A venue's menu, whose dishes go into a group's cart. */
export function GroupMenuScreen(): ReactElement {
  const { groupOrderId } = useLocalSearchParams<{ groupOrderId: string }>();
  const groupOrderQuery = useGetGroupOrderQuery({ id: groupOrderId });
  const groupOrder = groupOrderQuery.currentData;
  const venueQuery = useGetVenueQuery(groupOrder ? { id: groupOrder.venue.id } : skipToken);
  if (groupOrder && venueQuery.currentData) return <GroupMenu groupOrder={groupOrder} venue={venueQuery.currentData} />;
  return (
    <Screen title="Group order">
      <QueryView<unknown>
        query={groupOrder ? venueQuery : groupOrderQuery}
        skeleton={<ScreenSkeleton bannerHeight={220} />}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, boxShadow: FLOATING_SHADOW } });
