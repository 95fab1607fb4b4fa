import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { summarizeLines } from '@/components/orders/order_labels';
import { PersonRow } from '@/components/people/person_row';
import { SwitchRow } from '@/components/rows/settings_row';
import { EmptyState } from '@/components/states/empty_state';
import { QueryView } from '@/components/states/query_view';
import { ScreenSkeleton } from '@/components/states/skeleton';
import { AppText } from '@/components/visuals/app_text';
import { useGetGroupOrderQuery, useSetGroupOrderStatusMutation, type GroupOrder } from '@/generated/api';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import { useFeedback } from '@/hooks/use_feedback';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { groupDetailsChanged, selectGroupDetails } from '@/store/checkout_slice';
import { CheckoutForm } from './checkout_form';
import { useGroupSource, type CheckoutSource } from './use_checkout_source';
import { useQuote } from './use_quote';

/** Each member with their share once it is quoted, or with the price of their dishes when the host pays. */
function MemberAmounts({ groupOrder, source }: { groupOrder: GroupOrder; source: CheckoutSource }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const shares = useQuote(source).quote?.shares;
  const orderingMembers = groupOrder.members.filter(({ lines }) => lines.length > 0);
  return (
    <Card gap="sm">
      {orderingMembers.map(({ user, lines, subtotal }) => {
        const amount = source.contents.split ? shares?.find(({ userId }) => userId === user.id)?.amount : subtotal;
        return (
          <PersonRow
            key={user.id}
            person={user}
            subtitle={summarizeLines(lines)}
            trailing={
              amount !== undefined && (
                <AppText variant="rowTitle" isTabular>
                  {formatMoney(amount)}
                </AppText>
              )
            }
          />
        );
      })}
    </Card>
  );
}

function GroupCheckout({ groupOrder }: { groupOrder: GroupOrder }): ReactElement {
  const dispatch = useAppDispatch();
  const source = useGroupSource(groupOrder);
  const { isHostPaying } = useAppSelector((state) => selectGroupDetails(state, groupOrder.id));
  const { showError } = useFeedback();
  const [setStatus, { isLoading: isUnlocking }] = useSetGroupOrderStatusMutation();

  function unlockCart(): Promise<void> {
    return setStatus({ id: groupOrder.id, body: { status: 'open' } })
      .unwrap()
      .then(() => router.dismissTo(`/group-orders/${groupOrder.id}`), showError);
  }

  const splitRow = (
    <SwitchRow
      icon="people-outline"
      title="I'll pay for everyone"
      description={
        isHostPaying ? "It's on you this time" : 'Otherwise each pays for their dishes and their part of the fee'
      }
      isOn={isHostPaying}
      onChange={(isOn) => dispatch(groupDetailsChanged({ groupOrderId: groupOrder.id, isHostPaying: isOn }))}
    />
  );
  return (
    <CheckoutForm source={source} splitRow={splitRow}>
      <Section
        title={groupOrder.venue.name}
        action={
          <Button
            label="Unlock cart"
            icon="lock-open-outline"
            variant="tonal"
            isCompact
            isBusy={isUnlocking}
            onPress={unlockCart}
          />
        }
      >
        <MemberAmounts groupOrder={groupOrder} source={source} />
      </Section>
    </CheckoutForm>
  );
}

export function GroupCheckoutScreen(): ReactElement {
  const { groupOrderId } = useLocalSearchParams<{ groupOrderId: string }>();
  const query = useGetGroupOrderQuery({ id: groupOrderId });
  return (
    <Screen title="Group checkout">
      <QueryView query={query}>
        {(groupOrder) => {
          if (groupOrder.status === 'locked') return <GroupCheckout groupOrder={groupOrder} />;
          if (query.isFetching) return <ScreenSkeleton />;
          return (
            <EmptyState
              illustration="shoppingBags"
              title={groupOrder.status === 'ordered' ? 'This cart has been ordered' : "This cart isn't locked"}
              hint="The group order shows where things stand."
              action={{ label: 'Open group order', onPress: () => router.dismissTo(`/group-orders/${groupOrderId}`) }}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
