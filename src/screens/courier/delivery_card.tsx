import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { RoundButton } from '@/components/controls/round_button';
import { Card } from '@/components/layout/card';
import { OrderCardHeader } from '@/components/orders/order_card_header';
import { summarizeLines } from '@/components/orders/order_labels';
import { ListRow } from '@/components/rows/list_row';
import { Notice } from '@/components/states/notice';
import { AppText } from '@/components/visuals/app_text';
import { IconBadge } from '@/components/visuals/icon_badge';
import { useReleaseOrderMutation, type AssignedOrder } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { openDirections } from '@/lib/device/external_apps';
import type { Position } from '@/lib/device/location';
import { useChangeOrderStatusMutation } from '@/repositories/order_repository';
import { joinFacts } from '@/utils/text';

function NavigateButton({ label, destination }: { label: string; destination: Position | string }): ReactElement {
  const { showError } = useFeedback();
  return (
    <RoundButton
      icon="navigate"
      label={label}
      variant="raised"
      size={36}
      onPress={() => openDirections(destination).catch(showError)}
    />
  );
}

export function DeliveryCard({ order }: { order: AssignedOrder }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { showError } = useFeedback();
  const [changeOrderStatus, statusChange] = useChangeOrderStatusMutation();
  const [releaseOrder, release] = useReleaseOrderMutation();
  const { id, venue, address } = order;
  const notes = joinFacts(address?.note, order.courierNote);
  const nextStatus = order.status === 'on_the_way' ? 'delivered' : 'on_the_way';
  const actionLabel = nextStatus === 'delivered' ? 'Mark delivered' : "I've collected it";
  const canAdvance = order.nextStatuses.includes(nextStatus);

  return (
    <Card role="group" aria-label={`Order ${order.shortCode}`}>
      <OrderCardHeader order={order} />
      <AppText variant="secondary">{summarizeLines(order.items)}</AppText>
      <ListRow
        leading={<IconBadge icon="storefront" />}
        title={venue.name}
        subtitle={venue.addressLine}
        trailing={<NavigateButton label="Navigate to the venue" destination={venue} />}
      />
      {address && (
        <ListRow
          leading={<IconBadge icon="home" />}
          title="Drop-off"
          trailing={
            <NavigateButton
              label="Navigate to the customer"
              destination={address.isApproximate ? address.line : address}
            />
          }
        >
          <AppText variant="secondary">{address.line}</AppText>
        </ListRow>
      )}
      {order.isAddressApproximate && (
        <Notice icon="location" message="The position is approximate. Follow the written address." />
      )}
      {notes ? <Notice icon="chatbox-ellipses" message={notes} /> : null}
      <Notice
        tone="success"
        icon="cash"
        message={
          order.cashDue > 0 ? `Collect ${formatMoney(order.cashDue)} in cash` : 'Already paid. Nothing to collect.'
        }
      />
      <Button
        label={canAdvance ? actionLabel : 'Waiting for the kitchen'}
        isDisabled={!canAdvance}
        isBusy={statusChange.isLoading}
        onPress={() =>
          changeOrderStatus({ id, body: { status: nextStatus } })
            .unwrap()
            .catch(showError)
        }
      />
      {order.canRelease && (
        <Button
          label="Release this delivery"
          variant="text"
          isBusy={release.isLoading}
          onPress={() => releaseOrder({ id }).unwrap().catch(showError)}
        />
      )}
    </Card>
  );
}
