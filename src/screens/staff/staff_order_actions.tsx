import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { ChipGroup } from '@/components/controls/chip_group';
import { Row } from '@/components/layout/stacks';
import { ReasonSheet } from '@/components/overlays/reason_sheet';
import { Sheet } from '@/components/overlays/sheet';
import type { ChangeOrderStatusApiArg, Order, OrderStatus } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { useChangeOrderStatusMutation } from '@/repositories/order_repository';

const DEFAULT_PREPARATION_MINUTES = 20;
const PREPARATION_CHOICES = [5, 10, 15, 20, 30, 45, 60].map((value) => ({ value, label: `${value} min` }));
const REJECTION_REASONS = ['Too busy right now', 'An item is sold out', 'Closing soon', "Can't deliver there"];

const ONE_TAP_ACTIONS: { status: OrderStatus; label: string }[] = [
  { status: 'preparing', label: 'Start preparing' },
  { status: 'ready', label: 'Mark ready' },
  { status: 'picked_up', label: 'Mark picked up' },
];

export function StaffOrderActions({ order }: { order: Order }): ReactElement | undefined {
  const { showError } = useFeedback();
  const [changeOrderStatus, { isLoading }] = useChangeOrderStatusMutation();
  const [openSheet, setOpenSheet] = useState<'accept' | 'reject' | null>(null);
  const [preparationMinutes, setPreparationMinutes] = useState(DEFAULT_PREPARATION_MINUTES);

  async function changeStatus(body: ChangeOrderStatusApiArg['body']): Promise<void> {
    await changeOrderStatus({ id: order.id, body }).unwrap().catch(showError);
  }

  if (!order.nextStatuses.includes('accepted')) {
    const action = ONE_TAP_ACTIONS.find(({ status }) => order.nextStatuses.includes(status));
    return (
      action && (
        <Button label={action.label} isBusy={isLoading} onPress={() => changeStatus({ status: action.status })} />
      )
    );
  }
  return (
    <Row>
      <Button label="Reject" variant="danger" onPress={() => setOpenSheet('reject')} />
      <Button label="Accept" style={styles.mainAction} onPress={() => setOpenSheet('accept')} />
      {openSheet === 'accept' && (
        <Sheet
          title="How long will it take?"
          footer={
            <Button
              label="Accept order"
              detail={`${preparationMinutes} min`}
              isBusy={isLoading}
              onPress={() => changeStatus({ status: 'accepted', preparationMinutes })}
            />
          }
          onClose={() => setOpenSheet(null)}
        >
          <ChipGroup
            label="Preparation time"
            choices={PREPARATION_CHOICES}
            value={preparationMinutes}
            onChange={setPreparationMinutes}
          />
        </Sheet>
      )}
      {openSheet === 'reject' && (
        <ReasonSheet
          title={`Reject order ${order.shortCode}?`}
          explanation={`${order.customerName} will see your reason and get a full refund.`}
          suggestedReasons={REJECTION_REASONS}
          confirmLabel="Reject order"
          isBusy={isLoading}
          onConfirm={(reason) => changeStatus({ status: 'rejected', reason })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ mainAction: { flex: 1 } });
