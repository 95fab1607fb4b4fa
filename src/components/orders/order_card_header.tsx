import type { ReactElement } from 'react';
import { RoundButton } from '@/components/controls/round_button';
import { Column, Row } from '@/components/layout/stacks';
import { StatusLine } from '@/components/rows/status_line';
import { AppText } from '@/components/visuals/app_text';
import type { Order } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { openDialer } from '@/lib/device/external_apps';
import { joinFacts } from '@/utils/text';
import { APPEARANCE_BY_STATUS } from './order_labels';

interface OrderCardHeaderProps {
  order: Order;
  /** By default, the name of the order's status. */
  status?: string;
}

/** Names an order for the people who work on it, with a button to phone its customer. */
export function OrderCardHeader({ order, status }: OrderCardHeaderProps): ReactElement {
  const { showError } = useFeedback();
  const { shortCode, customerName, customerPhone } = order;
  const { label, color } = APPEARANCE_BY_STATUS[order.status];
  return (
    <Row>
      <Column gap="xxs" isFlexible>
        <AppText variant="section">{joinFacts(shortCode, customerName)}</AppText>
        <StatusLine label={status ?? label} color={color} />
      </Column>
      {customerPhone !== null && (
        <RoundButton
          icon="call"
          label={`Call ${customerName} on ${customerPhone}`}
          variant="raised"
          size={36}
          onPress={() => openDialer(customerPhone).catch(showError)}
        />
      )}
    </Row>
  );
}
