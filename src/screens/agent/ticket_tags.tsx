import type { ReactElement } from 'react';
import { Row } from '@/components/layout/stacks';
import { Tag } from '@/components/visuals/tag';
import type { TicketDetail } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { getFirstName, joinFacts } from '@/utils/text';

export function TicketStatusTag({ ticket: { status, agentId, agentName } }: { ticket: TicketDetail }): ReactElement {
  const accountId = useAccount().id;
  if (status === 'closed') return <Tag label="Closed" icon="checkmark-done" />;
  if (agentName === null) return <Tag label="Unassigned" tone="primary" icon="hand-left" />;
  if (agentId === accountId) return <Tag label="Yours" tone="success" icon="person" />;
  return <Tag label={`With ${getFirstName(agentName)}`} icon="person" />;
}

export function TicketTags({ ticket }: { ticket: TicketDetail }): ReactElement {
  return (
    <Row gap="xs" isWrapping>
      <TicketStatusTag ticket={ticket} />
      {ticket.order && <Tag label={joinFacts(ticket.order.shortCode, ticket.order.venueName)} icon="receipt" />}
    </Row>
  );
}
