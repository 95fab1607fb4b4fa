import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Conversation, ConversationSkeleton } from '@/components/chat/conversation';
import { Button } from '@/components/controls/button';
import { UnderlineTabs } from '@/components/controls/underline_tabs';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { SidePane } from '@/components/layout/side_pane';
import { Column, Row } from '@/components/layout/stacks';
import { QueryView } from '@/components/states/query_view';
import { SPACING } from '@/constants/layout';
import {
  useAssignTicketMutation,
  useCloseTicketMutation,
  useGetRoomQuery,
  useGetTicketQuery,
  useReopenTicketMutation,
  type TicketDetail,
} from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useFeedback } from '@/hooks/use_feedback';
import { useLayout } from '@/hooks/use_layout';
import { AccountPanel } from './account_panel';
import { AuditSection } from './audit_rows';
import { RecentOrdersSection } from './order_match_rows';
import { OrderPanel } from './order_panel';
import { TicketStatusTag } from './ticket_tags';

function TicketActions({ ticket }: { ticket: TicketDetail }): ReactElement {
  const { showError } = useFeedback();
  const accountId = useAccount().id;
  const [assignTicket, assignment] = useAssignTicketMutation();
  const [closeTicket, closing] = useCloseTicketMutation();
  const [reopenTicket, reopening] = useReopenTicketMutation();
  const { id, status, agentId, userId } = ticket;
  return (
    <Row isWrapping style={styles.actions}>
      <Row isFlexible>
        <TicketStatusTag ticket={ticket} />
      </Row>
      {status === 'closed' && (
        <Button
          label="Reopen"
          variant="tonal"
          isCompact
          isBusy={reopening.isLoading}
          onPress={() => reopenTicket({ id }).unwrap().catch(showError)}
        />
      )}
      {status === 'open' && (
        <Button
          label="Close"
          accessibilityLabel="Close ticket"
          icon="checkmark"
          variant="neutral"
          isCompact
          isBusy={closing.isLoading}
          onPress={() => closeTicket({ id }).unwrap().catch(showError)}
        />
      )}
      {status === 'open' && agentId !== accountId && userId !== accountId && (
        <Button
          label="Take"
          accessibilityLabel="Take ticket"
          isCompact
          isBusy={assignment.isLoading}
          onPress={() => assignTicket({ id }).unwrap().catch(showError)}
        />
      )}
    </Row>
  );
}

function TicketConversation({ ticket }: { ticket: TicketDetail }): ReactElement {
  return (
    <Column isFlexible>
      <TicketActions ticket={ticket} />
      <Divider />
      <QueryView query={useGetRoomQuery({ id: ticket.roomId })} skeleton={<ConversationSkeleton />}>
        {(room) => (
          <Conversation
            room={room}
            emptyTitle="No message yet"
            emptyHint="The customer has opened the chat. You can write first."
          />
        )}
      </QueryView>
    </Column>
  );
}

function TicketContext({ ticket: { orderId, userId } }: { ticket: TicketDetail }): ReactElement {
  return (
    <ScrollContent>
      {orderId !== null && <OrderPanel orderId={orderId} />}
      <AccountPanel userId={userId} />
      <RecentOrdersSection userId={userId} />
      <AuditSection userId={userId} />
    </ScrollContent>
  );
}

function TicketWorkspace({ ticket }: { ticket: TicketDetail }): ReactElement {
  const { isDesktop } = useLayout();
  const [tab, setTab] = useState<'chat' | 'context'>('chat');
  return (
    <>
      {!isDesktop && (
        <UnderlineTabs
          label="Ticket"
          choices={[
            { value: 'chat', label: 'Chat' },
            { value: 'context', label: ticket.orderId ? 'Order and customer' : 'Customer' },
          ]}
          value={tab}
          onChange={setTab}
        />
      )}
      <Row gap="none" align="stretch" isFlexible>
        {(isDesktop || tab === 'chat') && <TicketConversation ticket={ticket} />}
        {(isDesktop || tab === 'context') && (
          <SidePane side="end">
            <TicketContext ticket={ticket} />
          </SidePane>
        )}
      </Row>
    </>
  );
}

export function TicketScreen(): ReactElement {
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  const query = useGetTicketQuery({ id: ticketId });
  return (
    <Screen title={query.currentData?.customer.name ?? 'Ticket'}>
      <QueryView query={query} skeleton={<ConversationSkeleton />}>
        {(ticket) => <TicketWorkspace key={ticket.id} ticket={ticket} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm } });
